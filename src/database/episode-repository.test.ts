import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { addFakeSeries, createSeriesItems } from "~test/factories/series";
import { addFakeSource } from "~test/factories/sources";
import { findNextUpEntry, listNextUpEntries, listSeriesEpisodes } from "./episode-repository";
import { updateMediaItem } from "./media-item-repository";
import { upsertPlaybackState } from "./playback-repository";

const PROGRESS = {
	watched: { positionSec: 600, completed: true },
	unfinished: { positionSec: 200, completed: false },
	unwatched: { positionSec: 0, completed: false },
};

/** Stores the progress of each key in `history`, `intervalMs` apart. */
async function saveHistory(
	context,
	itemsByKey,
	history: Record<string, string>,
	intervalMs = 1000,
) {
	for (const [index, [key, state]] of Object.entries(history).entries()) {
		await upsertPlaybackState(context.database, itemsByKey[key].id, {
			...PROGRESS[state],
			lastPlayedAt: new Date(index * intervalMs),
		});
	}
}

describe("listSeriesEpisodes", () => {
	it("orders numbered seasons, then episodes without a season, then specials", async () => {
		const context = await createTestContext();
		const expectedTitles = ["S1E2", "S1E10", "Extra S1", "S2E1", "S10E1", "E7", "S0E1"];
		const { series } = await addFakeSeries(context, expectedTitles.toReversed());

		const episodes = await listSeriesEpisodes(context.database, series.id);

		expect(episodes.map(({ item }) => item.title)).toEqual(expectedTitles);
	});
});

describe("findNextUpEntry", () => {
	const episodeKeys = ["S0E1", "S1E1", "S1E2", "S1E3", "S2E1", "S10E1"];

	it.each([
		["the first episode of an unplayed series", {}, "S1E1"],
		["the episode after the last watched", { S1E2: "watched" }, "S1E3"],
		["the first episode of the next season", { S1E3: "watched" }, "S2E1"],
		["the first unwatched episode after a rewatch", { S1E2: "watched", S1E1: "watched" }, "S1E3"],
		["the unfinished episode played last", { S1E1: "unfinished", S2E1: "unfinished" }, "S2E1"],
		["an earlier episode in progress", { S2E1: "watched", S1E2: "unfinished" }, "S1E2"],
		[
			"an unfinished episode before the last watched",
			{ S1E1: "unfinished", S1E2: "watched" },
			"S1E1",
		],
		["no episode for being marked unwatched", { S1E1: "watched", S2E1: "unwatched" }, "S1E2"],
		["no unfinished special", { S1E1: "watched", S0E1: "unfinished" }, "S1E2"],
		["the same episode after a special", { S1E1: "watched", S0E1: "watched" }, "S1E2"],
		["nothing after the last episode", { S10E1: "watched" }, undefined],
	])("returns %s", async (_description, history, expectedTitle) => {
		const context = await createTestContext();
		const { series, itemsByKey } = await addFakeSeries(context, episodeKeys);
		await saveHistory(context, itemsByKey, history);

		const nextUp = await findNextUpEntry(context.database, series.id);

		expect(nextUp?.item.title).toBe(expectedTitle);
	});

	it("continues after the latest of the episodes with equal lastPlayedAt", async () => {
		const context = await createTestContext();
		const { series, itemsByKey } = await addFakeSeries(context, episodeKeys);
		await saveHistory(context, itemsByKey, { S1E1: "watched", S1E3: "watched" }, 0);

		expect((await findNextUpEntry(context.database, series.id))?.item.title).toBe("S2E1");
	});

	it("skips a soft-deleted episode", async () => {
		const context = await createTestContext();
		const { series, itemsByKey } = await addFakeSeries(context, episodeKeys);
		await updateMediaItem(context.database, itemsByKey.S1E1.id, { deletedAt: new Date() });

		expect((await findNextUpEntry(context.database, series.id))?.item.title).toBe("S1E2");
	});
});

describe("listNextUpEntries", () => {
	it("lists only the series in progress, the most recently played first", async () => {
		const context = await createTestContext();
		const items = ["Older", "Newer", "Finished", "Unplayed"].flatMap((name) =>
			createSeriesItems(name, [`${name} E1`, `${name} E2`]),
		);
		const { itemsByKey } = await addFakeSource(context, items);
		await saveHistory(context, itemsByKey, {
			"Older E1": "watched",
			"Newer E1": "unfinished",
			"Finished E2": "watched",
		});

		const entries = await listNextUpEntries(context.database, { maxFraction: 1, limit: 10 });

		expect(entries.map(({ item }) => item.title)).toEqual(["Newer E1", "Older E2"]);
	});
});
