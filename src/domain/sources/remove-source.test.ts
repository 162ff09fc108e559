import { describe, expect, it, vi } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { createFolderContext } from "~test/factories/local-folders";
import { createSourceContext } from "~test/factories/sources";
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

	it("releases a folder's grant", async () => {
		const { context, source } = await createFolderContext([]);

		await removeSource(context, source.id);

		expect(context.folderAccess.grantedBookmarks.size).toBe(0);
	});

	it("deletes the keychain entry although the server never answers", async () => {
		const { context, source, client } = await createSourceContext([], { keychainKey: "key" });
		await context.secureStore.setSecret("key", "token");
		client.revokeAccess = () => Promise.withResolvers().promise;
		vi.useFakeTimers();

		await Promise.all([removeSource(context, source.id), vi.runAllTimersAsync()]);

		expect(await context.secureStore.getSecret("key")).toBeNull();
	});

	it("deletes the source's documents and cache", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		await getPreviewUri(context, item);

		await removeSource(context, item.sourceId);

		expect(context.fileStorage.files.size).toBe(0);
	});
});
