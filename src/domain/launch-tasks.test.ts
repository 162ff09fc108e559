import { describe, expect, it } from "vitest";
import { listFonts } from "~/database/font-repository";
import { getSource, listSources } from "~/database/source-repository";
import type { Source } from "~/models/source";
import { loadSourceLogin, type SourceLogin } from "~/sources/source-login";
import { createTestContext, type TestContext } from "~test/factories/context";
import {
	addLinkedVideo,
	createLinkFixture,
	downloadVideo,
	mountFileServer,
} from "~test/factories/downloads";
import { createPickedFile, importVideo } from "~test/factories/imports";
import { createFolderContext } from "~test/factories/local-folders";
import {
	addMediaServer,
	type MountedServer,
	mountMediaServer,
} from "~test/factories/media-servers";
import { createMp4 } from "~test/factories/mp4";
import { listStoredTitles, listStoredVideos } from "~test/factories/stored-items";
import { createSrt } from "~test/factories/subtitle-files";
import { readRubikFont } from "~test/factories/subtitles";
import { terminateAtEachCall, waitForAllSyncs } from "~test/factories/termination";
import { createFakeEngine } from "~test/fakes/fake-engine";
import { connectMediaServer } from "./connections/connect-media-server";
import { saveSource } from "./connections/save-source";
import { deleteImportedVideo } from "./imports/delete-imports";
import { removeLink } from "./links/edit-link";
import { recordPlayback } from "./playback/record-playback";
import { resolvePlayback } from "./playback/resolve-playback";
import { removeSource } from "./sources/remove-source";
import { addSubtitleFile } from "./subtitles/added-tracks";
import { importFonts } from "./subtitles/imported-fonts";
import { syncAllSources } from "./sync/automatic-sync";
import { getPreviewUri } from "./thumbnails/preview";

const OLD_LOGIN = { baseUrl: "https://old.test", username: "ana", password: "old password" };
const NEW_LOGIN = { baseUrl: "https://new.test", username: "ben", password: "new password" };

async function createEmptyFixture() {
	return { context: await createTestContext() };
}

/** Stores two files: a video and the subtitles added to it. */
async function createImportFixture() {
	const context = await createTestContext();
	const item = await importVideo(context);
	await addSubtitleFile(
		context,
		item,
		createPickedFile(context, "a.srt", Buffer.from(createSrt("Hi"))),
	);
	return { context, item };
}

async function createDownloadedLinkFixture() {
	const { context, item } = await createLinkFixture();
	await downloadVideo(context, item);
	return { context, item };
}

async function createFolderFixture() {
	const { context } = await createFolderContext(["Beach.mp4"]);
	const [item] = await listStoredVideos(context);
	await getPreviewUri(context, item);
	return { context, item };
}

function saveShare(context: TestContext, { password, ...login }: SourceLogin, source?: Source) {
	const fields = { type: "webdav", name: "NAS", ...login } as const;
	return saveSource(context, { source, fields, secret: password });
}

async function createShareFixture() {
	const context = await createTestContext();
	const source = await saveShare(context, OLD_LOGIN);
	await waitForAllSyncs(context);
	return { context, source };
}

async function playServerMovie({ context, getEntry }: MountedServer): Promise<void> {
	const entry = await getEntry("The Keeper");
	const { stream } = await resolvePlayback(context, { mediaId: entry.item.id });
	const engine = createFakeEngine();
	const tracker = recordPlayback(context, { entry, stream, engine }, expect.unreachable);
	const waitForReports = () =>
		context.progressSync.runExclusive(entry.source.id, () => Promise.resolve());
	engine.update({ status: "ready", isPaused: false, durationSec: 6000 });
	await waitForReports();
	engine.update({ positionSec: 1500 });
	tracker.stop();
	await waitForReports();
}

async function countResources({ database, fileStorage, folderAccess, secureStore }: TestContext) {
	return {
		sourceCount: (await listSources(database)).length,
		fileCount: fileStorage.files.size,
		secretCount: secureStore.secrets.size,
		grantCount: folderAccess.grantedBookmarks.size,
	};
}

describe("a launch after a termination at any call", () => {
	it("of an import keeps a copy only if its video is listed", async () => {
		const launches = terminateAtEachCall(createEmptyFixture, ({ context }) => importVideo(context));

		for await (const { context } of launches) {
			expect(await listStoredVideos(context)).toHaveLength(context.fileStorage.files.size);
		}
	});

	it("of the first import keeps the source only if it has a video", async () => {
		const launches = terminateAtEachCall(createEmptyFixture, ({ context }) => importVideo(context));

		for await (const { context } of launches) {
			const sources = await listSources(context.database);
			expect(await listStoredVideos(context)).toHaveLength(sources.length);
		}
	});

	it("of an import's deletion keeps its files only if it is listed", async () => {
		const launches = terminateAtEachCall(createImportFixture, ({ context, item }) =>
			deleteImportedVideo(context, item),
		);

		for await (const { context } of launches) {
			const isListed = (await listStoredVideos(context)).length > 0;
			expect(context.fileStorage.files.size).toBe(isListed ? 2 : 0);
		}
	});

	it("of a font import keeps a copy only if its font is listed", async () => {
		const launches = terminateAtEachCall(createEmptyFixture, ({ context }) =>
			importFonts(context, [createPickedFile(context, "Rubik.ttf", readRubikFont())]),
		);

		for await (const { context } of launches) {
			expect(await listFonts(context.database)).toHaveLength(context.fileStorage.files.size);
		}
	});

	it("of a sign-in keeps the source and its token, or neither", async () => {
		const launches = terminateAtEachCall(
			() => mountMediaServer("jellyfin"),
			({ context, values }) => connectMediaServer(context, values),
		);

		for await (const { context } of launches) {
			const sources = await listSources(context.database);
			expect(context.secureStore.secrets.size).toBe(sources.length);
		}
	});

	it("of a source's edit keeps its old login or its new one", async () => {
		const launches = terminateAtEachCall(createShareFixture, ({ context, source }) =>
			saveShare(context, NEW_LOGIN, source),
		);

		for await (const { context, source } of launches) {
			const storedSource = await getSource(context.database, source.id);
			const login = await loadSourceLogin(storedSource, context.secureStore);
			expect(login).toBeOneOf([OLD_LOGIN, NEW_LOGIN]);
		}
	});

	it("of adding the first link keeps its source, video and address, or none", async () => {
		const launches = terminateAtEachCall(createEmptyFixture, ({ context }) =>
			addLinkedVideo(context, mountFileServer(context), "Film"),
		);

		for await (const { context } of launches) {
			const videoCount = (await listStoredVideos(context)).length;
			expect(await countResources(context)).toMatchObject({
				sourceCount: videoCount,
				secretCount: videoCount,
			});
		}
	});

	it("of removing a link keeps its video and its address, or neither", async () => {
		const launches = terminateAtEachCall(createDownloadedLinkFixture, ({ context, item }) =>
			removeLink(context, item),
		);

		for await (const { context } of launches) {
			expect(await listStoredVideos(context)).toHaveLength(context.secureStore.secrets.size);
		}
	});

	it("of a scan lists and probes the folder's current videos", async () => {
		const launches = terminateAtEachCall(createFolderFixture, async ({ context }) => {
			context.folderAccess.tree.deleteEntry("Beach.mp4");
			context.folderAccess.tree.writeFile("Show/Season 1/02.mp4", createMp4({ durationSec: 90 }));
			await syncAllSources(context);
			await waitForAllSyncs(context);
		});

		for await (const { context } of launches) {
			expect(await listStoredVideos(context)).toMatchObject([
				{ episode: 2, durationSec: 90, seriesId: expect.any(String) },
			]);
		}
	});

	it("of a server's first sync lists all of its videos", async () => {
		const expectedTitles = await listStoredTitles((await addMediaServer("jellyfin")).context);
		const launches = terminateAtEachCall(
			() => mountMediaServer("jellyfin"),
			async ({ context, values }) => {
				await connectMediaServer(context, values);
				await waitForAllSyncs(context);
			},
		);

		for await (const { context } of launches) {
			const hasToken = context.secureStore.secrets.size > 0;
			expect(await listStoredTitles(context)).toEqual(hasToken ? expectedTitles : []);
		}
	});

	it("of a playback leaves the app and the server at one position", async () => {
		const launches = terminateAtEachCall(() => addMediaServer("jellyfin"), playServerMovie);

		for await (const { state, getEntry } of launches) {
			const { playbackState } = await getEntry("The Keeper");
			const { positionSec } = state.getUserData(state.catalog.getItemByName("The Keeper"));
			expect(playbackState?.positionSec ?? 0).toBe(positionSec);
		}
	});

	it("of a playback leaves no active playback on the server", async () => {
		const launches = terminateAtEachCall(() => addMediaServer("jellyfin"), playServerMovie);

		for await (const { state } of launches) {
			expect(state.activePlaybacks.size).toBe(0);
		}
	});

	it.each([
		["imports", createImportFixture],
		["links", createDownloadedLinkFixture],
		["a folder", createFolderFixture],
	])("of removing %s leaves all of the source or nothing", async (_description, createFixture) => {
		const initialCounts = await countResources((await createFixture()).context);
		const launches = terminateAtEachCall(createFixture, ({ context, item }) =>
			removeSource(context, item.sourceId),
		);

		for await (const { context } of launches) {
			expect(await countResources(context)).toBeOneOf([
				initialCounts,
				{ sourceCount: 0, fileCount: 0, secretCount: 0, grantCount: 0 },
			]);
		}
	});
});
