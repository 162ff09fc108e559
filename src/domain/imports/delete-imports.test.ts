import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { listItemsOfKind } from "~test/factories/local-folders";
import { listStoredTitles } from "~test/factories/stored-items";
import { getPreviewUri } from "../thumbnails/preview";
import { deleteImportedVideo } from "./delete-imports";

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

	it("hides a series that loses its last episode", async () => {
		const context = await createTestContext();
		const item = await importVideo(context, { name: "Show S01E01.mp4" });

		await deleteImportedVideo(context, item);

		expect(await listItemsOfKind(context, "series")).toEqual([]);
	});
});
