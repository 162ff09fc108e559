import { describe, expect, it } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import { createAttachedFile, createMatroska, createTrackEntry } from "~test/factories/matroska";
import { isFontAttachment, readFontAttachment } from "./font-attachments";
import { readContainer } from "./read-container";

describe("isFontAttachment", () => {
	it.each([
		["a", "application/x-truetype-font", true],
		["a", "application/vnd.ms-opentype", true],
		["Sans.TTC", "application/octet-stream", true],
		["cover.jpg", "image/jpeg", false],
	])("returns for %s of type %s: %s", (fileName, mimeType, expected) => {
		expect(isFontAttachment({ fileName, mimeType, offsetBytes: 0, sizeBytes: 1 })).toBe(expected);
	});
});

describe("readFontAttachment", () => {
	it("returns the body of each attachment", async () => {
		const bodies = [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5)];
		const attachedFiles = bodies.map((body) => createAttachedFile("a.ttf", "font/ttf", body));
		const reader = createMemoryReader(
			createMatroska({ trackEntries: [createTrackEntry(1, "V_VP9")], attachedFiles }),
		);
		const attachments = (await readContainer(reader))?.attachments ?? [];

		const fonts = await Promise.all(
			attachments.map((attachment) => readFontAttachment(reader, attachment)),
		);

		expect(fonts).toEqual(bodies);
	});

	it("rejects an attachment above 64 MB", async () => {
		const attachment = { fileName: "a.ttf", mimeType: "", offsetBytes: 0, sizeBytes: 2 ** 26 + 1 };

		await expect(
			readFontAttachment(createMemoryReader(new Uint8Array(0)), attachment),
		).rejects.toMatchObject({ code: "too_large" });
	});
});
