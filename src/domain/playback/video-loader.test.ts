import { describe, expect, it } from "vitest";
import { updateSettings } from "~/database/settings-repository";
import type { PlaybackReport } from "~/services/media-stream";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { startSession, waitForLoadCount } from "~test/factories/playback";
import { addFakeSource, createSourceItem } from "~test/factories/sources";

const SERVER_TRACKS = [
	{ id: "1", language: "eng", title: null, codec: "aac", channelCount: 2 },
	{ id: "2", language: "fra", title: null, codec: "aac", channelCount: 2 },
];

async function playLocalVideo(defaultPlayer = "system") {
	const context = await createTestContext();
	await updateSettings(context.database, { defaultPlayer });
	const item = await importVideo(context);
	return { context, ...(await startSession(context, { mediaId: item.id })) };
}

async function playRemoteVideo(getStreamUrl, preferredAudioLanguage = null) {
	const context = await createTestContext();
	await updateSettings(context.database, { preferredAudioLanguage });
	const { client, itemsByKey } = await addFakeSource(context, [createSourceItem("Film")]);
	client.getStreamUrl = getStreamUrl;
	return { context, client, ...(await startSession(context, { mediaId: itemsByKey.Film.id })) };
}

/** Plays from a server whose stream URL is `<versionId>/<delivery>/<audioTrackId>`. */
async function playServerVideo(preferredAudioLanguage = null) {
	const reports: PlaybackReport[] = [];
	const getStreamUrl = async (
		_item,
		{ versionId = "a", audioTrackId = "1", bestDelivery = "original" },
	) => ({
		url: `${versionId}/${bestDelivery}/${audioTrackId}`,
		session: {
			delivery: bestDelivery,
			versionId,
			audioTrackId,
			audioTracks: SERVER_TRACKS,
			sendReport: async (report) => reports.push(report),
		},
	});
	return { reports, ...(await playRemoteVideo(getStreamUrl, preferredAudioLanguage)) };
}

describe("switching the engine", () => {
	it.each([
		["system", "compat"],
		["compat", "system"],
	])("keeps position, pause state and rate from %s to %s", async (fromKind, toKind) => {
		const { context, session, engine } = await playLocalVideo(fromKind);
		engine.update({ positionSec: 83, isPaused: true, rate: 1.25 });

		await session.switchEngine(toKind);

		expect(context.engines.map(({ kind }) => kind)).toEqual([fromKind, toKind]);
		expect(context.engines[1].getSnapshot()).toMatchObject({
			positionSec: 83,
			isPaused: true,
			rate: 1.25,
		});
	});

	it("keeps a playing video playing", async () => {
		const { context, session } = await playLocalVideo();

		await session.switchEngine("compat");

		expect(context.engines[1].getSnapshot().isPaused).toBe(false);
	});

	it("releases the previous engine", async () => {
		const { session, engine } = await playLocalVideo();

		await session.switchEngine("compat");

		expect(engine.isReleased).toBe(true);
	});

	it("applies only the last of two overlapping switches", async () => {
		const { context, session, engine } = await playLocalVideo();
		engine.update({ positionSec: 12, isPaused: true });

		await Promise.all([session.switchEngine("compat"), session.switchEngine("system")]);

		expect(context.engines).toMatchObject([
			{ kind: "system", loadRequests: [{}, { startPositionSec: 12 }] },
		]);
	});
});

describe("an engine failure", () => {
	it("is unsupported_format for a local file", async () => {
		const { session, engine } = await playLocalVideo();

		engine.update({ status: "failed" });

		await expect
			.poll(() => session.getSnapshot().error)
			.toMatchObject({ code: "unsupported_format" });
	});

	it.each([
		{ mode: "refusing", code: "auth_failed" },
		{ mode: "unreachable", code: "unreachable" },
	])("is $code if the server is $mode", async ({ mode, code }) => {
		const { session, engine, client } = await playServerVideo();
		client.mode = mode;

		engine.update({ status: "failed" });

		await expect.poll(() => session.getSnapshot().error).toMatchObject({ code });
	});

	it.each([
		{ status: 404, hasFirstFrame: false, code: "not_found" },
		{ status: 403, hasFirstFrame: false, code: "forbidden" },
		{ status: 206, hasFirstFrame: false, code: "unsupported_format" },
		{ status: 206, hasFirstFrame: true, code: "playback_interrupted" },
	])(
		"is $code for HTTP $status with hasFirstFrame=$hasFirstFrame",
		async ({ status, hasFirstFrame, code }) => {
			const { context, session, engine } = await playRemoteVideo(async () => ({
				url: "https://nas.test/a.mkv",
			}));
			context.network.mountServer("https://nas.test", () => new Response("x", { status }));

			engine.update({ status: "failed", hasFirstFrame });

			await expect.poll(() => session.getSnapshot().error).toMatchObject({ code });
		},
	);

	it("is retried at the position of the failure", async () => {
		const { session, engine } = await playLocalVideo();
		engine.update({ status: "failed", positionSec: 20 });

		await session.retry();

		expect(engine.loadRequests[1].startPositionSec).toBe(20);
	});
});

describe("a server stream", () => {
	it("falls back to the next delivery at the same position", async () => {
		const { engine } = await playServerVideo();

		engine.update({ status: "failed", positionSec: 200 });

		await waitForLoadCount(engine, 2);
		expect(engine.loadRequests[1]).toMatchObject({
			stream: { url: "a/remux/1" },
			startPositionSec: 200,
		});
	});

	it("falls back only once", async () => {
		const { session, engine } = await playServerVideo();
		engine.update({ status: "failed" });
		await waitForLoadCount(engine, 2);

		engine.update({ status: "failed" });

		await expect
			.poll(() => session.getSnapshot().error)
			.toMatchObject({ code: "unsupported_format" });
	});

	it.each([
		["audio track", (session) => session.selectAudioTrack(SERVER_TRACKS[1]), "a/original/2"],
		["version", (session) => session.selectVersion("b"), "b/original/1"],
	])("changes its %s at the same position", async (_option, selectOption, url) => {
		const { session, engine } = await playServerVideo();
		engine.update({ positionSec: 200, isPaused: true });

		await selectOption(session);

		expect(engine.loadRequests[1]).toMatchObject({
			stream: { url },
			startPositionSec: 200,
			isPaused: true,
		});
	});

	it("selects the server's audio track by language in an original file", async () => {
		const { engine } = await playServerVideo("fr");

		engine.update({
			audioTracks: [
				{ id: "1", language: "fr", title: null },
				{ id: "2", language: "en", title: null },
			],
		});

		expect(engine.getSnapshot().audioTrackId).toBe("1");
	});

	it("requests the track of preferredAudioLanguage", async () => {
		const { engine } = await playServerVideo("fr");

		expect(engine.loadRequests).toMatchObject([{ stream: { url: "a/original/2" } }]);
	});

	it("is reported from start to stop", async () => {
		const { session, reports } = await playServerVideo();

		session.close();

		await expect.poll(() => reports.map(({ event }) => event)).toEqual(["start", "stop"]);
	});
});
