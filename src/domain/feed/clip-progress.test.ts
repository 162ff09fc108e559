import { describe, expect, it } from "vitest";
import { upsertPlaybackState } from "~/database/playback-repository";
import { createClips, startFeed } from "~test/factories/feed";
import { addMediaServer } from "~test/factories/media-servers";
import { playToEnd, startSession } from "~test/factories/playback";

/** Starts a feed whose first clip has the saved `progress`. */
async function startFeedWithProgress(progress: { positionSec: number; completed: boolean }) {
	const clips = await createClips(3);
	await upsertPlaybackState(clips.context.database, clips.clipIds[0], {
		...progress,
		lastPlayedAt: new Date(),
	});
	return startFeed(clips);
}

describe("swiping away from a clip", () => {
	it.each([
		[30, 0],
		[31, 31],
	])("at %i s saves positionSec=%i", async (positionSec, expectedPositionSec) => {
		const { clipIds, getEngine, swipeBy, getSavedState } = await startFeed(await createClips(3));
		getEngine().update({ positionSec });

		await swipeBy(1);

		expect(await getSavedState(clipIds[0])).toMatchObject({
			positionSec: expectedPositionSec,
			completed: false,
		});
	});

	it("completes a short clip that played to its end", async () => {
		const feed = await startFeed(await createClips(3));

		feed.getEngine().update({ status: "ended", isPaused: true, positionSec: 12, durationSec: 12 });
		await feed.finishLoading();

		expect(await feed.getSavedState(feed.clipIds[0])).toMatchObject({ completed: true });
	});

	it("leaves a watched clip watched", async () => {
		const feed = await startFeedWithProgress({ positionSec: 600, completed: true });
		feed.getEngine().update({ positionSec: 2 });

		await feed.swipeBy(1);

		expect(await feed.getSavedState(feed.clipIds[0])).toMatchObject({ completed: true });
	});

	it.each([
		[12, 0],
		[100, 100],
	])("at %i s and back plays it from %i s", async (positionSec, expectedPositionSec) => {
		const { getEngine, swipeBy } = await startFeed(await createClips(3));
		getEngine().update({ positionSec });

		await swipeBy(1);
		await swipeBy(-1);

		expect(getEngine().getSnapshot()).toMatchObject({
			positionSec: expectedPositionSec,
			isPaused: false,
		});
	});
});

describe("a clip in the feed", () => {
	it("resumes from its saved position", async () => {
		const { getEngine } = await startFeedWithProgress({ positionSec: 100, completed: false });

		expect(getEngine().getSnapshot().positionSec).toBe(100);
	});

	it("plays from its beginning after it has ended", async () => {
		const { getEngine, swipeBy } = await startFeed(await createClips(3));
		playToEnd(getEngine());

		await swipeBy(-1);

		expect(getEngine().getSnapshot()).toMatchObject({ positionSec: 0, isPaused: false });
	});

	it("continues from the position at which the Player closed", async () => {
		const { context, clipIds, session, getEngine } = await startFeed(await createClips(3));
		session.stop();
		const player = await startSession(context, { mediaId: clipIds[0] });
		player.engine.update({ positionSec: 8 });

		player.session.close();
		await session.start();

		expect(getEngine().getSnapshot()).toMatchObject({ positionSec: 8, isPaused: false });
	});
});

describe("a preloaded clip", () => {
	it("saves no progress", async () => {
		const { session, clipIds, getSavedState } = await startFeed(await createClips(3));

		session.stop();

		await expect.poll(() => getSavedState(clipIds[0])).not.toBeNull();
		expect(await getSavedState(clipIds[1])).toBeNull();
	});

	it("is not reported to its server", async () => {
		const { context, getEntry, interceptRequests } = await addMediaServer("jellyfin");
		const entries = await Promise.all(["Race day", "Up early"].map(getEntry));
		const reportPaths: string[] = [];
		interceptRequests(({ url }) => {
			reportPaths.push(...(url.match(/\/Sessions\/Playing.*/) ?? []));
			return undefined;
		});
		const { session } = await startFeed({ context, clipIds: entries.map(({ item }) => item.id) });

		session.stop();

		await expect
			.poll(() => reportPaths)
			.toEqual(["/Sessions/Playing", "/Sessions/Playing/Stopped"]);
	});
});
