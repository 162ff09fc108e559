import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { listStoredTitles } from "~test/factories/stored-items";
import { getPreviewUri } from "../thumbnails/preview";
import { getImportDirectory } from "./copy-picked-video";
import { deleteImportedVideo, deleteIncompleteImports } from "./delete-imports";

describe("deleteImportedVideo", () => {
	it("deletes only that item", async () => {
		const context = await createTestContext();
		const item = await importVideo(context, { name: "First.mp4" });
		await importVideo(context, { name: "Second.mp4" });

		await deleteImportedVideo(context, item);

		expect(await listStoredTitles(context)).toEqual(["Second"]);
	});

	it("deletes the copy and its preview", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		await getPreviewUri(context, item);

		await deleteImportedVideo(context, item);

		expect(context.fileStorage.files.size).toBe(0);
	});
});

describe("deleteIncompleteImports", () => {
	it("deletes only the copy that has no row", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		const expectedPaths = [...context.fileStorage.files.keys()];
		await context.fileStorage.writeFile(
			`${getImportDirectory(item.sourceId)}/partial.mp4`,
			new Uint8Array(5),
		);

		await deleteIncompleteImports(context);

		expect([...context.fileStorage.files.keys()]).toEqual(expectedPaths);
	});
});
