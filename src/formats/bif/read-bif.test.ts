import { describe, expect, it } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import { encodeBif } from "~dev/servers/media-server/encode-bif";
import { readBifFrames } from "./read-bif";

const IMAGES = [new Uint8Array(10), new Uint8Array(20)];

describe("readBifFrames", () => {
	it("returns the time and byte range of each image", async () => {
		const reader = createMemoryReader(encodeBif(IMAGES, 10_000));

		expect(await readBifFrames(reader)).toEqual([
			{ timeMs: 0, offsetBytes: 88, lengthBytes: 10 },
			{ timeMs: 10_000, offsetBytes: 98, lengthBytes: 20 },
		]);
	});

	it("reads a timestamp unit of 0 as 1000 ms", async () => {
		const frames = await readBifFrames(createMemoryReader(encodeBif(IMAGES, 0)));

		expect(frames.map((frame) => frame.timeMs)).toEqual([0, 1000]);
	});

	it("returns no frames for a header-only file", async () => {
		const reader = createMemoryReader(encodeBif([], 10_000).subarray(0, 64));

		expect(await readBifFrames(reader)).toEqual([]);
	});

	it.each([
		["another file type", new Uint8Array(200)],
		["a truncated index", encodeBif(IMAGES, 1000).subarray(0, 70)],
		["a truncated image", encodeBif(IMAGES, 1000).subarray(0, 100)],
	])("rejects %s", async (_description, bytes) => {
		await expect(readBifFrames(createMemoryReader(bytes))).rejects.toMatchObject({
			code: "unreadable_file",
		});
	});

	it("rejects a file above 256 MiB", async () => {
		const reader = { ...createMemoryReader(encodeBif(IMAGES, 1000)), sizeBytes: 300e6 };

		await expect(readBifFrames(reader)).rejects.toMatchObject({ code: "too_large" });
	});
});
