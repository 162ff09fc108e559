import { describe, expect, it, vi } from "vitest";
import { listDownloads } from "~/database/download-repository";
import { listSources } from "~/database/source-repository";
import { getErrorCode } from "~/models/app-error";
import { createTestContext } from "~test/factories/context";
import { addLinkedVideo, downloadVideo, mountFileServer } from "~test/factories/downloads";
import { fillDisk } from "~test/factories/full-disk";
import { createPickedFile, importVideo } from "~test/factories/imports";
import { createFolderContext } from "~test/factories/local-folders";
import { createSourceContext } from "~test/factories/sources";
import { listStoredTitles, listStoredVideos } from "~test/factories/stored-items";
import { createSrt } from "~test/factories/subtitle-files";
import { startSubtitledSession, waitForCueTexts } from "~test/factories/subtitle-tracks";
import { readRubikFont } from "~test/factories/subtitles";
import { relaunchApp } from "~test/factories/termination";
import { saveSource } from "../connections/save-source";
import { deleteDownloads } from "../downloads/download-queue";
import { deleteImportedVideo } from "../imports/delete-imports";
import { importFiles } from "../imports/import-files";
import { saveProgress } from "../playback/save-progress";
import { removeSource } from "../sources/remove-source";
import { importFonts } from "../subtitles/imported-fonts";
import { getSyncState } from "../sync/sync-state";

describe("on a full disk", () => {
	it("a launch keeps the library", async () => {
		const { context } = await createFolderContext(["Beach.mp4"]);
		await fillDisk(context);

		expect(await listStoredTitles(await relaunchApp(context))).toEqual(["Beach"]);
	});

	it("a scan fails with not_enough_space", async () => {
		const { context, source } = await createFolderContext(["Beach.mp4"]);
		await fillDisk(context);

		const { syncs } = await relaunchApp(context);

		expect(getSyncState(syncs, source.id).errorCode).toBe("not_enough_space");
	});

	it("saving progress fails with not_enough_space", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		await fillDisk(context);

		const save = saveProgress(context, item, { positionSec: 40, durationSec: 600 });

		expect(await save.catch(getErrorCode)).toBe("not_enough_space");
	});

	it("a font import fails with not_enough_space", async () => {
		const context = await createTestContext();
		await fillDisk(context);

		const { failures } = await importFonts(context, [
			createPickedFile(context, "a.ttf", readRubikFont()),
		]);

		expect(failures).toMatchObject([{ error: { code: "not_enough_space" } }]);
	});

	it("an import whose row cannot be stored leaves no copy", async () => {
		const context = await createTestContext();
		await importVideo(context);
		await fillDisk(context);
		vi.mocked(context.fileStorage.getFreeSpaceBytes).mockResolvedValueOnce(1e9);
		vi.mocked(context.fileStorage.writeFile).mockRestore();

		await importFiles(context, {
			files: [createPickedFile(context, "B.mp4")],
			sourceName: "Imported",
		});

		expect(context.fileStorage.files.size).toBe(1);
	});

	it("a failed edit keeps the old password", async () => {
		const { context, source } = await createSourceContext([], {
			baseUrl: "https://old.test",
			keychainKey: "key",
		});
		await context.secureStore.setSecret("key", "old password");
		const fields = { ...source, baseUrl: "https://new.test" };
		await fillDisk(context);

		await Promise.allSettled([saveSource(context, { source, fields, secret: "new password" })]);

		expect(await context.secureStore.getSecret("key")).toBe("old password");
	});

	it("subtitles load without the cache", async () => {
		const { context } = await createFolderContext({ "a.mp4": "video", "a.srt": createSrt("Hi") });
		const [item] = await listStoredVideos(context);
		await fillDisk(context);

		const { session } = await startSubtitledSession(context, item.id);

		expect(await waitForCueTexts(session)).toEqual(["Hi"]);
		// Closing the session saves its progress.
		vi.restoreAllMocks();
	});

	it("an import can be deleted", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		await fillDisk(context);

		await deleteImportedVideo(context, item);

		expect(await listStoredTitles(context)).toEqual([]);
	});

	it("a download can be deleted", async () => {
		const context = await createTestContext();
		const { item } = await addLinkedVideo(context, mountFileServer(context), "Film");
		await downloadVideo(context, item);
		await fillDisk(context);

		await deleteDownloads(context, { mediaId: item.id });

		expect(await listDownloads(context.database)).toEqual([]);
	});

	it("a source can be removed", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		await fillDisk(context);

		await removeSource(context, item.sourceId);

		expect(await listSources(context.database)).toEqual([]);
	});
});
