import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { createPickedFile } from "~test/factories/imports";
import { importFiles } from "../imports/import-files";
import { importStrmFiles } from "../links/import-strm-files";
import { processPickedFiles } from "./process-picked-files";

/** Returns the number of picked files that exist after the import has refused the only one. */
async function countFilesAfterRefusal(isTemporaryCopy: boolean): Promise<number> {
	const context = await createTestContext();
	const file = createPickedFile(context, "link.url", Buffer.from("http://ana:secret@nas/a.mp4"));
	context.filePicker.selectedFiles.push({ ...file, isTemporaryCopy });
	await processPickedFiles(context, (files) =>
		importStrmFiles(context, { files, sourceName: "Links" }),
	);
	return context.fileStorage.pickedFiles.size;
}

describe("processPickedFiles", () => {
	it("deletes the picker's copy of a refused file", async () => {
		expect(await countFilesAfterRefusal(true)).toBe(0);
	});

	it("keeps the user's original of a refused file", async () => {
		expect(await countFilesAfterRefusal(false)).toBe(1);
	});
});

describe("importing the picker's copy", () => {
	it("needs no space for a second copy", async () => {
		const context = await createTestContext();
		const file = { ...createPickedFile(context, "a.mp4"), sizeBytes: 10e9, isTemporaryCopy: true };
		context.fileStorage.freeSpaceBytes = 5e9;

		const { failures } = await importFiles(context, { files: [file], sourceName: "Imported" });

		expect(failures).toEqual([]);
	});
});
