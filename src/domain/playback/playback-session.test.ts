import { describe, expect, it, vi } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { type Settings, updateSettings } from "~/database/settings-repository";
import { createTestContext } from "~test/factories/context";
import { playToEnd, startSession, waitForLoadCount } from "~test/factories/playback";
import { addFakeSeries } from "~test/factories/series";
import { PlaybackSession } from "./playback-session";
import { storeQueue } from "./queue";

async function playFirstEpisode(settings: Partial<Settings> = { autoplayNextEpisode: true }) {
	const context = await createTestContext();
	await updateSettings(context.database, settings);
	const { itemsByKey } = await addFakeSeries(context, ["S1E1", "S1E2"]);
	return { context, itemsByKey, ...(await startSession(context, { mediaId: itemsByKey.S1E1.id })) };
}

function createTracks(...languages: string[]) {
	return languages.map((language, index) => ({ id: String(index), language, title: null }));
}

describe("PlaybackSession at the end of an episode", () => {
	it("loads the file and title of the next episode", async () => {
		const { engine, itemsByKey } = await playFirstEpisode();

		playToEnd(engine);

		await waitForLoadCount(engine, 2);
		expect(engine.loadRequests[1]).toMatchObject({
			stream: { url: `fake://${itemsByKey.S1E2.id}` },
			metadata: { title: "S1E2" },
			startPositionSec: 0,
			isPaused: false,
		});
	});

	it("saves each episode's progress to that episode", async () => {
		const { context, engine, itemsByKey } = await playFirstEpisode();
		playToEnd(engine);
		await waitForLoadCount(engine, 2);

		engine.update({ status: "ready", durationSec: 600, positionSec: 45, isPaused: true });

		const getState = async (key) =>
			(await getMediaEntry(context.database, itemsByKey[key].id)).playbackState;
		await expect.poll(() => getState("S1E2")).toMatchObject({ positionSec: 45, completed: false });
		expect(await getState("S1E1")).toMatchObject({ completed: true });
	});

	it("carries the audio choice over by language, not by index", async () => {
		const { session, engine } = await playFirstEpisode();
		await session.selectAudioTrack(createTracks("en", "ja")[1]);
		playToEnd(engine);
		await waitForLoadCount(engine, 2);

		engine.update({ audioTracks: createTracks("jpn", "eng") });

		expect(engine.getSnapshot().audioTrackId).toBe("0");
	});

	it.each([
		["the countdown was cancelled", (session) => session.cancelAutoplay()],
		["the sleep timer ends with the video", (session) => session.setSleepTimer("endOfVideo")],
	])("stays on the episode if %s", async (_condition, arrange) => {
		const { session, engine } = await playFirstEpisode();
		arrange(session);

		playToEnd(engine);

		expect(session.getSnapshot().requestedEntry.item.title).toBe("S1E1");
	});

	it("stays on the episode if autoplayNextEpisode is false", async () => {
		const { session, engine } = await playFirstEpisode({ autoplayNextEpisode: false });

		playToEnd(engine);

		expect(session.getSnapshot().requestedEntry.item.title).toBe("S1E1");
	});

	it("follows an explicit queue even if autoplayNextEpisode is false", async () => {
		const { context, itemsByKey } = await playFirstEpisode({ autoplayNextEpisode: false });
		const queueId = storeQueue(context, [itemsByKey.S1E2.id, itemsByKey.S1E1.id]);
		const { session, engine } = await startSession(context, {
			mediaId: itemsByKey.S1E2.id,
			queueId,
		});

		playToEnd(engine);

		expect(session.getSnapshot().requestedEntry.item.title).toBe("S1E1");
	});
});

describe("PlaybackSession sleep timer", () => {
	it("pauses at the first engine event after the deadline, without a JavaScript timer", async () => {
		const { session, engine } = await playFirstEpisode();
		session.setSleepTimer(15);
		vi.setSystemTime(Date.now() + 15 * 60_000);

		engine.update({ positionSec: 100 });

		expect(engine.getSnapshot().isPaused).toBe(true);
	});

	it("lets playback resume if the deadline passed during a pause", async () => {
		const { session, engine } = await playFirstEpisode();
		session.setSleepTimer(15);
		engine.pause();
		vi.setSystemTime(Date.now() + 60 * 60_000);

		engine.play();

		expect(engine.getSnapshot().isPaused).toBe(false);
	});
});

describe("PlaybackSession.start", () => {
	it("selects the audio track of preferredAudioLanguage", async () => {
		const { engine } = await playFirstEpisode({ preferredAudioLanguage: "de" });

		engine.update({ audioTracks: createTracks("English", "German") });

		expect(engine.getSnapshot().audioTrackId).toBe("1");
	});

	it("passes backgroundAudio to the engine", async () => {
		const { engine } = await playFirstEpisode({ backgroundAudio: true });

		expect(engine.options.playsInBackground).toBe(true);
	});

	it("uses the system engine for a remote video when defaultPlayer is compat", async () => {
		const { engine } = await playFirstEpisode({ defaultPlayer: "compat" });

		expect(engine.kind).toBe("system");
	});

	it("reports not_found for an unknown mediaId", async () => {
		const session = new PlaybackSession(
			await createTestContext(),
			{ mediaId: "missing" },
			vi.fn(),
			vi.fn(),
		);

		await session.start();

		expect(session.getSnapshot().error).toMatchObject({ code: "not_found" });
	});

	it("creates no engine if the session closes first", async () => {
		const context = await createTestContext();
		const { itemsByKey } = await addFakeSeries(context, ["S1E1"]);
		const session = new PlaybackSession(context, { mediaId: itemsByKey.S1E1.id }, vi.fn(), vi.fn());

		await Promise.all([session.start(), session.close()]);

		expect(context.engines).toEqual([]);
	});
});
