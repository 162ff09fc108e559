import { describe, expect, it, vi } from "vitest";
import { getSource, listSources } from "~/database/source-repository";
import { createTestContext } from "~test/factories/context";
import { createFolderContext } from "~test/factories/local-folders";
import { listStoredVideos } from "~test/factories/stored-items";
import { addLocalFolder, regrantLocalFolder } from "./local-folders";
import { requestFromSource } from "./source-requests";

describe("addLocalFolder", () => {
	it("adds no source when the picker is cancelled", async () => {
		const context = await createTestContext();
		context.folderAccess.isPickerCancelled = true;

		await addLocalFolder(context);

		expect(await listSources(context.database)).toEqual([]);
	});

	it("returns the existing source for a folder that is picked again", async () => {
		const { context, source } = await createFolderContext([]);

		expect(await addLocalFolder(context)).toMatchObject({ id: source.id });
	});
});

describe("a folder's grant", () => {
	it("resolves a file after a restart, before any scan", async () => {
		const { context, source } = await createFolderContext(["A/B/clip.mp4"]);
		const [item] = await listStoredVideos(context);

		const restartedContext = await createTestContext(context);
		const stream = await requestFromSource(restartedContext, source.id, (client) =>
			client.getStreamUrl(item),
		);

		expect(stream.url).toBe("content://videos/A/B/clip.mp4");
	});

	it("reports access_lost once it is revoked", async () => {
		const { context, source } = await createFolderContext(["clip.mp4"]);
		const [item] = await listStoredVideos(context);
		context.folderAccess.grantedBookmarks.clear();

		const request = requestFromSource(context, source.id, (client) => client.getStreamUrl(item));

		await expect(request).rejects.toMatchObject({ code: "access_lost" });
	});

	async function revokeGrantDuringScan() {
		const { context, source, runSync } = await createFolderContext(["A/a.mp4", "B/b.mp4"]);
		const { folderAccess } = context;
		vi.spyOn(folderAccess, "listChildren")
			.mockResolvedValueOnce(await folderAccess.listChildren("content://videos/"))
			.mockImplementation(async () => {
				folderAccess.grantedBookmarks.clear();
				throw new Error("Permission denied");
			});

		await expect(runSync()).rejects.toMatchObject({ code: "access_lost" });
		return { context, source };
	}

	it("that is revoked during a scan sets auth_failed", async () => {
		const { context, source } = await revokeGrantDuringScan();

		expect(await getSource(context.database, source.id)).toMatchObject({ status: "auth_failed" });
	});

	it("that is revoked during a scan deletes nothing", async () => {
		const { context } = await revokeGrantDuringScan();

		expect(await listStoredVideos(context)).toHaveLength(2);
	});

	it("is stored again when the system renews it", async () => {
		const { context, source, runSync } = await createFolderContext([]);
		const folder = await context.folderAccess.resolveBookmark(source.folderBookmark);
		vi.spyOn(context.folderAccess, "resolveBookmark").mockResolvedValue({
			...folder,
			bookmark: "renewed",
		});

		await runSync();

		expect(await getSource(context.database, source.id)).toMatchObject({
			folderBookmark: "renewed",
		});
	});
});

describe("regrantLocalFolder", () => {
	it("keeps the ids of the source's items", async () => {
		const { context, source, runSync } = await createFolderContext(["clip.mp4"]);
		const [{ id }] = await listStoredVideos(context);
		context.folderAccess.grantedBookmarks.clear();

		await regrantLocalFolder(context, source);
		await runSync();

		expect(await listStoredVideos(context)).toMatchObject([{ id }]);
	});

	it("refuses a folder that belongs to another source", async () => {
		const { context, source } = await createFolderContext([]);
		context.folderAccess.grantedBookmarks.clear();
		await addLocalFolder(context);

		await expect(regrantLocalFolder(context, source)).rejects.toMatchObject({
			code: "folder_already_added",
		});
	});
});
