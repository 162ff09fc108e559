import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getErrorCode } from "~/models/app-error";
import { createMemoryReader } from "~/services/memory-reader";
import { encodeDisplaySet } from "~test/factories/subtitles";
import { decodeDisplaySet, type PgsBitmap } from "./decode-display-set";
import { indexDisplaySets } from "./index-display-sets";

const OBJECT = { width: 2, height: 2, runs: [1, 0, 1, 0, 0, 0, 0x82, 1, 0, 0] };
const STREAM = Uint8Array.from([
	...encodeDisplaySet({ timeMs: 1000, object: OBJECT }),
	...encodeDisplaySet({ timeMs: 2000, alpha: 100 }),
]);
const WHITE = [255, 255, 255, 255];

async function decodeStream(bytes: Uint8Array): Promise<PgsBitmap[]> {
	const reader = createMemoryReader(bytes);
	const displaySets = await indexDisplaySets(reader);
	return (await Promise.all(displaySets.map((set) => decodeDisplaySet(reader, set)))).flat();
}

describe("indexDisplaySets", () => {
	it("ends each display set at the start of the next", async () => {
		expect(await indexDisplaySets(createMemoryReader(STREAM))).toMatchObject([
			{ startMs: 1000, endMs: 2000 },
			{ startMs: 2000, endMs: Infinity },
		]);
	});

	it("keeps the complete display sets of a truncated file", async () => {
		expect(await indexDisplaySets(createMemoryReader(STREAM.subarray(0, -20)))).toHaveLength(1);
	});

	it("throws too_large past 256 MB", async () => {
		const reader = { ...createMemoryReader(STREAM), sizeBytes: 256 * 1024 * 1024 + 1 };

		await expect(indexDisplaySets(reader)).rejects.toMatchObject({ code: "too_large" });
	});
});

describe("decodeDisplaySet", () => {
	it("expands runs to RGBA pixels", async () => {
		const [bitmap] = await decodeStream(STREAM);

		expect(bitmap?.pixels).toEqual(Uint8Array.from([WHITE, [0, 0, 0, 0], WHITE, WHITE].flat()));
	});

	it("applies a palette update to the object of an earlier display set", async () => {
		const [, bitmap] = await decodeStream(STREAM);

		expect(bitmap?.pixels[3]).toBe(100);
	});

	it("throws too_large for a bitmap wider than 4096 pixels", async () => {
		const bytes = Uint8Array.from(
			encodeDisplaySet({ timeMs: 0, object: { ...OBJECT, width: 4097 } }),
		);

		await expect(decodeStream(bytes)).rejects.toMatchObject({ code: "too_large" });
	});

	it("decodes a corrupted stream or throws an AppError", async () => {
		const property = fc.asyncProperty(
			fc.nat(STREAM.length - 1),
			fc.nat(255),
			async (index, byte) => {
				expect(await decodeStream(STREAM.with(index, byte)).catch(getErrorCode)).not.toBe(
					"unknown",
				);
			},
		);
		await fc.assert(property, { seed: 1, numRuns: 1000 });
	});
});
