import { readFile } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { listSeriesEpisodes } from "~/database/episode-repository";
import { updateMediaItem } from "~/database/media-item-repository";
import type { MediaItem } from "~/models/media-item";
import { PUBLIC_DIRECTORY } from "~dev/servers/serve-sample";
import { downloadVideo, readDownloadedBytes } from "~test/factories/downloads";
import { addMediaServer, type MountedServer, PRODUCTS } from "~test/factories/media-servers";
import { startSession } from "~test/factories/playback";
import { clearCache } from "../cache/cache";
import { isAvailable } from "../library/availability";
import { resolvePlayback } from "../playback/resolve-playback";
import { loadTimeline } from "../playback/timeline";
import { syncRemoteSources } from "../sync/automatic-sync";
import { syncSource } from "../sync/sync-source";
import { getArtworkUri } from "../thumbnails/artwork";
import { requestFromItem } from "./item-requests";
import { planDownload } from "./plan-download";

async function expectSampleFile({ context, state }: MountedServer, item: MediaItem): Promise<void> {
	const [version] = state.catalog.getItemByName(item.title).versions;
	const sample = await readFile(PUBLIC_DIRECTORY + version?.samplePath);
	expect(sample.equals((await readDownloadedBytes(context, item)) ?? new Uint8Array())).toBe(true);
}

async function setConnected({ context }: MountedServer, isConnected: boolean): Promise<void> {
	context.networkMonitor.update({ isConnected });
	await syncRemoteSources(context);
}

describe.each(PRODUCTS)("a download from %s", (product) => {
	async function createFixture(title: string) {
		const server = await addMediaServer(product);
		return { server, context: server.context, item: (await server.getEntry(title)).item };
	}

	async function createOfflineFixture(title: string) {
		const fixture = await createFixture(title);
		await downloadVideo(fixture.context, fixture.item);
		await clearCache(fixture.context);
		await setConnected(fixture.server, false);
		return fixture;
	}

	it("fetches the original file", async () => {
		const { server, context, item } = await createFixture("Departure");

		await downloadVideo(context, item);

		await expectSampleFile(server, item);
	});

	it("fetches the target of a STRM item", async () => {
		const { server, context, item } = await createFixture("Departure");
		for (const version of server.state.catalog.getItemByName("Departure").versions) {
			version.strmUrl = "https://files.test/departure.mp4";
		}

		await downloadVideo(context, item);

		await expectSampleFile(server, item);
	});

	it("is refused for an account without permission", async () => {
		const { server, context, item } = await createFixture("Night Mail");
		server.state.policy.canDownload = false;

		await expect(planDownload(context, { item })).rejects.toMatchObject({
			code: "download_forbidden",
		});
	});

	it("offers a compatible copy of the version that the system player cannot open", async () => {
		const { context, item } = await createFixture("Low Tide");

		expect((await planDownload(context, { item })).options).toMatchObject([
			{ versionName: "Theatrical", delivery: "original", needsCompatPlayer: false },
			{ versionName: "Restored", delivery: "original", needsCompatPlayer: true },
			{ versionName: "Restored", delivery: "remux", container: "mp4" },
		]);
	});

	it("offers no copy whose video would be re-encoded", async () => {
		const { server, context, item } = await createFixture("Low Tide");
		for (const version of server.state.catalog.getItemByName("Low Tide").versions) {
			version.videoCodec = "vc1";
		}

		const { options } = await planDownload(context, { item });

		expect(options.map((option) => option.delivery)).toEqual(["original", "original"]);
	});

	it("stores a compatible copy as MP4", async () => {
		const { context, item } = await createFixture("Low Tide");
		const { options } = await planDownload(context, { item });

		const download = await downloadVideo(context, item, options.at(-1));

		expect(download).toMatchObject({ state: "done", localPath: expect.stringMatching(/\.mp4$/) });
	});

	it("pauses a compatible copy that ends before the video does", async () => {
		const { context, item } = await createFixture("Low Tide");
		const { options } = await planDownload(context, { item });
		await updateMediaItem(context.database, item.id, { durationSec: 2 * Number(item.durationSec) });

		expect(await downloadVideo(context, item, options.at(-1))).toMatchObject({ state: "paused" });
	});

	it("plans only the season's episodes that have no download", async () => {
		const { server, context, item } = await createFixture("Night Mail");
		await downloadVideo(context, (await server.getEntry("Departure")).item);
		const episodes = await listSeriesEpisodes(context.database, item.id);
		const seasonIds = episodes.flatMap((episode) =>
			episode.item.season === 1 ? episode.item.id : [],
		);

		const { mediaIds } = await planDownload(context, { item, season: 1 });

		expect(mediaIds).toEqual(seasonIds.slice(1));
	});

	it("plans every video of a folder", async () => {
		const { context, item } = await createFixture("Movies");

		expect((await planDownload(context, { item })).mediaIds).toHaveLength(3);
	});

	it("finishes although every extra fails", async () => {
		const { server, context, item } = await createFixture("Departure");
		server.interceptRequests(({ url }) =>
			/Images|Trickplay|\.bif|MediaSegments|Subtitles|Attachments/.test(url)
				? new Response(null, { status: 500 })
				: undefined,
		);

		expect(await downloadVideo(context, item)).toMatchObject({ state: "done" });
	});

	it("stays in its series after the server deletes the episode", async () => {
		const { server, context, item } = await createFixture("Departure");
		await downloadVideo(context, item);
		server.state.catalog.itemsById.delete(item.remoteId ?? "");

		await syncSource(context, item.sourceId);

		const [firstEpisode] = await listSeriesEpisodes(context.database, item.seriesId ?? "");
		expect(firstEpisode).toMatchObject({ item: { id: item.id }, downloadState: "done" });
	});

	it("plays from its file while the server is reachable", async () => {
		const { context, item } = await createFixture("Departure");
		await downloadVideo(context, item);

		const { stream } = await resolvePlayback(context, { mediaId: item.id });

		expect(stream).toEqual({ url: expect.stringMatching(/^file:.*video\.mp4$/) });
	});

	it("has chapters and skip ranges offline", async () => {
		const { server, context, item } = await createFixture("Departure");
		const serverTimeline = await loadTimeline(context, item);
		await downloadVideo(context, item);
		await setConnected(server, false);

		expect(await loadTimeline(context, item)).toEqual(serverTimeline);
	});

	it("has the server's last sheet of time thumbnails offline", async () => {
		const { server, context, item } = await createFixture("Departure");
		const readLastSheet = () =>
			requestFromItem(context, item, async (client) => {
				const thumbs = (await client.getTimeThumbs?.(item)) ?? expect.unreachable();
				const sheetCount = Math.ceil(thumbs.frameCount / thumbs.columnCount / thumbs.rowCount);
				return Buffer.from(await thumbs.readSheet(sheetCount - 1));
			});
		const serverSheet = await readLastSheet();
		await downloadVideo(context, item);
		await setConnected(server, false);

		expect(serverSheet.equals(await readLastSheet())).toBe(true);
	});

	it("has the server's subtitles offline", async () => {
		const { context, item } = await createOfflineFixture("Low Tide");

		const listing = await requestFromItem(context, item, (client) =>
			client.subtitles?.listSubtitles({ item }),
		);

		expect(listing?.tracks).toContainEqual(
			expect.objectContaining({ storagePath: expect.any(String) }),
		);
	});

	it.each(["Departure", "Night Mail"])("has the artwork of %s offline", async (title) => {
		const { server, context } = await createOfflineFixture("Departure");
		const { item } = await server.getEntry(title);

		expect(await getArtworkUri(context, item, "portrait")).toMatch(/artwork-\w+\.jpg$/);
	});

	it("keeps its series available offline", async () => {
		const { server } = await createOfflineFixture("Departure");

		expect(isAvailable(await server.getEntry("Night Mail"))).toBe(true);
	});

	it("sends the progress of an offline playback on reconnection", async () => {
		const { server, context, item } = await createOfflineFixture("The Crossing");
		const { engine } = await startSession(context, { mediaId: item.id, startPositionSec: 0 });
		engine.update({ positionSec: 300, isPaused: true });
		await expect
			.poll(async () => (await server.getEntry(item.title)).playbackState?.positionSec)
			.toBe(300);

		await setConnected(server, true);

		const { state } = server;
		expect(state.getUserData(state.catalog.getItemByName(item.title)).positionSec).toBe(300);
	});
});
