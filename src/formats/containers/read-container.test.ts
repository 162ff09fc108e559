import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { createMp4 } from "~test/factories/mp4";
import { createMemoryReader } from "~test/fakes/memory-reader";
import { readContainer } from "./read-container";

describe("readContainer", () => {
	it("reads the duration", async () => {
		const reader = createMemoryReader(createMp4({ durationSec: 83.5 }));

		expect(await readContainer(reader)).toMatchObject({ durationMs: 83_500 });
	});

	it("reads the video track", async () => {
		const reader = createMemoryReader(createMp4({ width: 1280, height: 720 }));

		const info = await readContainer(reader);

		expect(info?.tracks).toMatchObject([
			{ type: "video", codec: "h264", width: 1280, height: 720 },
		]);
	});

	it.each([0, 90, 180, 270])("reads a rotation of %d degrees", async (rotationDegrees) => {
		const reader = createMemoryReader(createMp4({ rotationDegrees }));

		const info = await readContainer(reader);

		expect(info?.tracks).toMatchObject([{ rotationDegrees }]);
	});

	it("skips the media data before the moov box", async () => {
		const reader = createMemoryReader(createMp4({ mediaDataBytes: 5_000_000 }));
		const readRange = vi.spyOn(reader, "readRange");

		await readContainer(reader);

		expect(readRange).toHaveBeenCalledTimes(2);
	});

	it("returns null for a truncated file", async () => {
		const reader = createMemoryReader(createMp4().slice(0, -10));

		expect(await readContainer(reader)).toBeNull();
	});

	it("resolves when any one byte is corrupt", async () => {
		const bytes = createMp4();
		const property = fc.asyncProperty(
			fc.nat(bytes.length - 1),
			fc.nat(255),
			async (offset, value) => {
				const reader = createMemoryReader(bytes.with(offset, value));

				await expect(readContainer(reader)).resolves.toBeDefined();
			},
		);

		await fc.assert(property, { seed: 1, numRuns: 1000 });
	});
});
