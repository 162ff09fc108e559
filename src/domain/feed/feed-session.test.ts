import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { createClips, startFeed } from "~test/factories/feed";
import { playToEnd } from "~test/factories/playback";
import { FeedSession } from "./feed-session";

const PAGE_OFFSETS = [-1, 0, 1];

describe("FeedSession's players", () => {
	it("preloads both neighbours", async () => {
		const clips = await createClips(5);

		const { getLoadedId } = await startFeed(clips, { firstId: clips.clipIds[2] });

		expect(PAGE_OFFSETS.map(getLoadedId)).toEqual(clips.clipIds.slice(1, 4));
	});

	it("loads the first clip before it lists the scope", async () => {
		const clips = await createClips(5);
		let engineCountAtListing = 0;

		await startFeed(clips, {
			async listClipIds() {
				engineCountAtListing = clips.context.engines.length;
				return clips.clipIds;
			},
		});

		expect(engineCountAtListing).toBe(1);
	});

	it("loads the first clip when the settings cannot be read", async () => {
		const { context, clipIds } = await createClips(1);
		await context.database.run(sql`drop table settings`);
		const request = {
			firstId: clipIds[0],
			playOrder: "sequential",
			listClipIds: async () => clipIds,
		};
		const session = new FeedSession(context, request, vi.fn());

		await session.start();

		expect(context.engines[0].loadRequests).toHaveLength(1);
	});

	it("plays only the current clip after a swipe", async () => {
		const { swipeBy, getEngine } = await startFeed(await createClips(5));

		await swipeBy(1);

		const pauseStates = PAGE_OFFSETS.map((offset) => getEngine(offset).getSnapshot().isPaused);
		expect(pauseStates).toEqual([true, false, true]);
	});

	it("loads each of 9 clips once, into three engines", async () => {
		const { context, swipeBy } = await startFeed(await createClips(9));

		for (let swipeCount = 0; swipeCount < 8; swipeCount++) {
			await swipeBy(1);
		}

		expect(context.engines.map((engine) => engine.loadRequests.length)).toEqual([3, 3, 3]);
	});

	it("discards the loads of clips that were swiped past", async () => {
		const { session, clipIds, finishLoading, getLoadedId } = await startFeed(await createClips(9));

		for (const pageIndex of [1, 2, 3, 4, 5, 6]) {
			session.showPage(pageIndex);
		}
		await finishLoading();

		expect(PAGE_OFFSETS.map(getLoadedId)).toEqual(clipIds.slice(5, 8));
	});

	it("keeps a clip paused that loads after pause", async () => {
		const { session, finishLoading, getEngine } = await startFeed(await createClips(5));
		session.showPage(1);
		session.showPage(2);

		session.pause();
		await finishLoading();

		expect(getEngine().getSnapshot().isPaused).toBe(true);
	});

	it("releases every engine on stop", async () => {
		const { context, session, swipeBy } = await startFeed(await createClips(5));
		await swipeBy(1);

		session.stop();

		expect(context.engines.map((engine) => engine.isReleased)).toEqual([true, true, true]);
	});

	it("reports why a neighbour cannot load", async () => {
		const clips = await createClips(5);
		const { swipeBy, getSlot } = await startFeed(clips);
		clips.client.mode = "unreachable";

		await swipeBy(1);

		expect(getSlot(1).player.getSnapshot().error).toMatchObject({ code: "unreachable" });
	});

	it("reports a clip that was deleted after the listing", async () => {
		const { context, clipIds } = await createClips(1);

		const { getSlot } = await startFeed({ context, clipIds: [...clipIds, "deleted-id"] });

		expect(getSlot(1).player.getSnapshot().error).toMatchObject({ code: "not_found" });
	});
});

describe("FeedSession's pages", () => {
	it("advances when the clip ends", async () => {
		const { clipIds, getEngine, getLoadedId } = await startFeed(await createClips(3));

		playToEnd(getEngine());

		expect(getLoadedId()).toBe(clipIds[1]);
	});

	it("stays on the end page", async () => {
		const { swipeBy, getSlot } = await startFeed(await createClips(1));

		await swipeBy(1);
		await swipeBy(1);

		expect(getSlot().page).toEqual({ type: "end" });
	});

	it("restarts at the first clip of the sort order", async () => {
		const clips = await createClips(3);
		const feed = await startFeed(clips, { firstId: clips.clipIds[2] });
		await feed.swipeBy(1);

		feed.session.restart();
		await feed.finishLoading();

		expect(feed.getLoadedId()).toBe(clips.clipIds[0]);
	});

	it("shows the second clip of a shuffle after next, next, previous", async () => {
		const { swipeBy, getLoadedId } = await startFeed(await createClips(9), {
			playOrder: "shuffle",
		});
		await swipeBy(1);
		const secondId = getLoadedId();

		await swipeBy(1);
		await swipeBy(-1);

		expect(getLoadedId()).toBe(secondId);
	});

	it("shuffles only the opened clip if the scope has become empty", async () => {
		const { session } = await startFeed(await createClips(1), {
			playOrder: "shuffle",
			listClipIds: async () => [],
		});

		expect(session.getSnapshot().clipCount).toBe(1);
	});

	it("keeps the current clip playing when the play order changes", async () => {
		const { session, getEngine } = await startFeed(await createClips(9));
		getEngine().update({ positionSec: 7 });

		session.setPlayOrder("shuffle");

		expect(getEngine().getSnapshot()).toMatchObject({ positionSec: 7, isPaused: false });
	});

	it("continues in the sort order when shuffle is turned off", async () => {
		const clips = await createClips(30);
		const feed = await startFeed(clips, { firstId: clips.clipIds[10], playOrder: "shuffle" });

		feed.session.setPlayOrder("sequential");
		await feed.finishLoading();

		expect(PAGE_OFFSETS.map(feed.getLoadedId)).toEqual(clips.clipIds.slice(9, 12));
	});
});
