import { describe, expect, it } from "vitest";
import { downloads } from "~/database/schema/downloads";
import { readFontFaces } from "~/formats/fonts/read-font-faces";
import type { Product } from "~dev/servers/media-server/catalog";
import { addMediaServer, PRODUCTS } from "~test/factories/media-servers";
import { waitForLoadCount } from "~test/factories/playback";
import { startSubtitledSession, waitForCueTexts } from "~test/factories/subtitle-tracks";
import { loadFontFiles } from "./load-fonts";
import { saveOfflineSubtitles } from "./offline-subtitles";

const FRENCH_INDEX = 1;
const PGS_INDEX = 3;
const VOBSUB_INDEX = 4;

type Playback = Awaited<ReturnType<typeof playFromServer>>;

async function playFromServer(product: Product, version?: string) {
	const server = await addMediaServer(product, version);
	const { item } = await server.getEntry("Low Tide");
	return { ...server, item, ...(await startSubtitledSession(server.context, item.id)) };
}

async function listFontFamilies({ context, item, subtitles }: Playback): Promise<string[]> {
	const files = await loadFontFiles(context, {
		item,
		attachedFonts: subtitles.getSnapshot().fonts,
		families: [],
		onFailure: (_font, error) => expect.unreachable(String(error)),
	});
	return files.flatMap(readFontFaces).map(({ family }) => family);
}

async function startBurnIn({ engine, subtitles, tracks }: Playback): Promise<void> {
	subtitles.selectTrack("primary", tracks[VOBSUB_INDEX]);
	await waitForLoadCount(engine, 2);
}

it.each([
	["jellyfin", "12.4.0", "app"],
	["jellyfin", "10.9.11", "server"],
	["emby", "4.10.2.0", "server"],
] as const)("PGS from %s %s is drawn by the %s", async (product, version, expectedRenderer) => {
	const { tracks } = await playFromServer(product, version);

	expect(tracks[PGS_INDEX].renderer).toBe(expectedRenderer);
});

describe.each(PRODUCTS)("subtitles from %s", (product) => {
	it("load as text", async () => {
		const { session, subtitles, tracks } = await playFromServer(product);

		subtitles.selectTrack("primary", tracks[FRENCH_INDEX]);

		expect(await waitForCueTexts(session)).toContain("Le chien, si.");
	});

	it("come with their fonts", async () => {
		expect(await listFontFamilies(await playFromServer(product))).toEqual(["Rubik Black"]);
	});

	it("are burned in from the same position if they are VobSub", async () => {
		const playback = await playFromServer(product);
		playback.engine.update({ positionSec: 83, isPaused: true });

		await startBurnIn(playback);

		expect(playback.engine.loadRequests[1]).toMatchObject({
			stream: { url: expect.stringContaining("SubtitleStreamIndex=14&SubtitleMethod=Encode") },
			startPositionSec: 83,
		});
	});

	it("return to the original stream when burn-in is turned off", async () => {
		const playback = await playFromServer(product);
		await startBurnIn(playback);

		playback.subtitles.selectTrack("primary", null);

		await waitForLoadCount(playback.engine, 3);
		expect(playback.engine.loadRequests[2].stream.session?.delivery).toBe("original");
	});

	it("are turned off with a notice if the account may not convert", async () => {
		const { state, subtitles, tracks, notices } = await playFromServer(product);
		state.policy.canConvert = false;

		subtitles.selectTrack("primary", tracks[VOBSUB_INDEX]);

		await expect.poll(() => notices).toEqual([{ kind: "burnInFailed" }]);
		expect(subtitles.getSnapshot().primary).toBeNull();
	});

	it("fall back to the original stream if the burned one fails", async () => {
		const playback = await playFromServer(product);
		await startBurnIn(playback);

		playback.engine.update({ status: "failed" });

		await waitForLoadCount(playback.engine, 3);
		expect(playback.session.getSnapshot().error).toBeNull();
	});
});

describe("a finished download whose server is down", () => {
	async function playOffline(): Promise<Playback> {
		const playback = await playFromServer("jellyfin");
		const { context, item } = playback;
		await saveOfflineSubtitles(context, { item });
		await context.database
			.insert(downloads)
			.values({ id: "1", mediaId: item.id, state: "done", localPath: "documents/video.mp4" });
		playback.interceptRequests(() => new Response(null, { status: 503 }));
		await playback.subtitles.loadTracks();
		return { ...playback, tracks: playback.subtitles.getSnapshot().tracks };
	}

	it("offers every track that needs no burn-in", async () => {
		const { tracks } = await playOffline();

		expect(tracks.map(({ format }) => format)).toEqual(["srt", "ass", "webvtt", "pgs"]);
	});

	it("loads its tracks", async () => {
		const { session, subtitles, tracks } = await playOffline();

		subtitles.selectTrack("primary", tracks[FRENCH_INDEX]);

		expect(await waitForCueTexts(session)).toContain("Le chien, si.");
	});

	it("loads its fonts", async () => {
		expect(await listFontFamilies(await playOffline())).toEqual(["Rubik Black"]);
	});
});
