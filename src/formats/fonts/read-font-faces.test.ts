import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getErrorCode } from "~/models/app-error";
import { readRubikFont } from "~test/factories/subtitles";
import { copyWithFaceFirst, MAX_FONT_SIZE_BYTES, readFontFaces } from "./read-font-faces";

function createCollection(fonts: Uint8Array[]): Uint8Array {
	const header = Buffer.alloc(12 + fonts.length * 4);
	header.write("ttcf");
	header.writeUint32BE(fonts.length, 8);
	const collection = Buffer.concat([header, ...fonts]);
	let faceOffset = header.length;
	fonts.forEach((font, faceIndex) => {
		collection.writeUint32BE(faceOffset, 12 + faceIndex * 4);
		for (let tableIndex = 0; tableIndex < collection.readUint16BE(faceOffset + 4); tableIndex++) {
			const pointerOffset = faceOffset + 20 + tableIndex * 16;
			collection.writeUint32BE(collection.readUint32BE(pointerOffset) + faceOffset, pointerOffset);
		}
		faceOffset += font.length;
	});
	return collection;
}

const FONT = readRubikFont();
const COLLECTION = createCollection([FONT, readRubikFont("700Bold")]);

describe("readFontFaces", () => {
	it("reads the family and the style", () => {
		expect(readFontFaces(readRubikFont("700Bold_Italic"))).toMatchObject([
			{ family: "Rubik", weight: 700, isItalic: true },
		]);
	});

	it("reads every face of a collection", () => {
		expect(readFontFaces(COLLECTION).map((face) => face.weight)).toEqual([400, 700]);
	});

	it.each([
		["an empty file", new Uint8Array(0), "invalid_font"],
		["a truncated file", FONT.subarray(0, FONT.length / 2), "invalid_font"],
		["a file past the limit", new Uint8Array(MAX_FONT_SIZE_BYTES + 1), "too_large"],
	])("rejects %s", (_, bytes, code) => {
		expect(() => readFontFaces(bytes)).toThrow(expect.objectContaining({ code }));
	});

	it("reads a file with a corrupted table directory or throws an AppError", async () => {
		const property = fc.asyncProperty(fc.nat(400), fc.nat(255), async (index, byte) => {
			const result = Promise.resolve(FONT.with(index, byte)).then(readFontFaces);

			expect(await result.catch(getErrorCode)).not.toBe("unknown");
		});
		await fc.assert(property, { seed: 1, numRuns: 500 });
	});
});

describe("copyWithFaceFirst", () => {
	it("makes the selected face the first of the collection", () => {
		expect(readFontFaces(copyWithFaceFirst(COLLECTION, 1))[0]?.weight).toBe(700);
	});
});
