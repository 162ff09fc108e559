import { describe, expect, it } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { upsertServerProgress } from "~/database/progress-sync-repository";
import type { MediaEntry } from "~/models/media-item";
import { createTestContext } from "~test/factories/context";
import { storeProgress } from "~test/factories/progress";
import { addFakeSeries } from "~test/factories/series";
import { addFakeSource, createSourceItem } from "~test/factories/sources";
import { removeFromContinue, removeFromNextUp } from "../playback/continue-watching";
import { getHomeRows } from "./home-rows";

function getTitles(entries: MediaEntry[]): string[] {
	return entries.map(({ item }) => item.title);
}

async function createStartedSeries(positionSec: number) {
	const context = await createTestContext();
	const { itemsByKey } = await addFakeSeries(context, ["S1E1", "S1E2"]);
	await storeProgress(context, itemsByKey.S1E1, { completed: true, ageDays: 1 });
	await storeProgress(context, itemsByKey.S1E2, { positionSec });
	return { context, episode: itemsByKey.S1E2 };
}

describe("getHomeRows", () => {
	it.each([
		{ positionSec: 11, expectedTitles: [[], ["S1E2"]] },
		{ positionSec: 12, expectedTitles: [["S1E2"], []] },
	])(
		"lists an episode at $positionSec of 600 s in either Continue or Next up",
		async ({ positionSec, expectedTitles }) => {
			const { context } = await createStartedSeries(positionSec);

			const { continueEntries, nextUpEntries } = await getHomeRows(context);

			expect([continueEntries, nextUpEntries].map(getTitles)).toEqual(expectedTitles);
		},
	);

	it("merges the recently added items of all sources", async () => {
		const context = await createTestContext();
		for (const years of [
			["2021", "2023"],
			["2022", "2024"],
		]) {
			await addFakeSource(
				context,
				years.map((year) => createSourceItem(year, { addedAt: new Date(year) })),
			);
		}

		const { recentlyAddedEntries } = await getHomeRows(context);

		expect(getTitles(recentlyAddedEntries)).toEqual(["2024", "2023", "2022", "2021"]);
	});
});

describe("removeFromContinue", () => {
	it("leaves an unfinished episode as its series' Next up", async () => {
		const { context, episode } = await createStartedSeries(200);

		await removeFromContinue(context, episode.id);

		expect(getTitles((await getHomeRows(context)).nextUpEntries)).toEqual(["S1E2"]);
	});
	it("keeps the resume position", async () => {
		const { context, episode } = await createStartedSeries(200);

		await removeFromContinue(context, episode.id);

		expect((await getMediaEntry(context.database, episode.id)).playbackState.positionSec).toBe(200);
	});

	it("lasts until the video is played again", async () => {
		const { context, episode } = await createStartedSeries(200);
		await removeFromContinue(context, episode.id);

		await storeProgress(context, episode, { positionSec: 205 });

		expect((await getHomeRows(context)).continueEntries).toHaveLength(1);
	});

	it.each([
		{ positionSec: 200, expectedCount: 0 },
		{ positionSec: 209, expectedCount: 0 },
		{ positionSec: 400, expectedCount: 1 },
	])(
		"leaves $expectedCount entries when the server later reports $positionSec s for 200 s",
		async ({ positionSec, expectedCount }) => {
			const { context, episode } = await createStartedSeries(200);
			await removeFromContinue(context, episode.id);

			await upsertServerProgress(context.database, [
				{ mediaId: episode.id, positionSec, completed: false, lastPlayedAt: new Date() },
			]);

			expect((await getHomeRows(context)).continueEntries).toHaveLength(expectedCount);
		},
	);
});

describe("removeFromNextUp", () => {
	it("hides the series", async () => {
		const { context, episode } = await createStartedSeries(0);

		await removeFromNextUp(context, episode.seriesId);

		expect((await getHomeRows(context)).nextUpEntries).toEqual([]);
	});

	it("lasts until the series is played again", async () => {
		const { context, episode } = await createStartedSeries(0);
		await removeFromNextUp(context, episode.seriesId);

		await storeProgress(context, episode, { positionSec: 5, ageDays: -1 });

		expect(getTitles((await getHomeRows(context)).nextUpEntries)).toEqual(["S1E2"]);
	});
});
