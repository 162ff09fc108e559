import { describe, expect, it } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { getPreviewUri } from "../thumbnails/preview";
import { removeSource } from "./remove-source";

describe("removeSource", () => {
	it("deletes the source's items", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);

		await removeSource(context, item.sourceId);

		await expect(getMediaEntry(context.database, item.id)).rejects.toMatchObject({
			code: "not_found",
		});
	});

	it("deletes the source's documents and cache", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		await getPreviewUri(context, item);

		await removeSource(context, item.sourceId);

		expect(context.fileStorage.files.size).toBe(0);
	});
});
