import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { listSeriesEpisodes } from "~/database/episode-repository";
import { listEntriesByIds } from "~/database/media-entry-repository";
import type { Channel } from "~/models/channel";
import { libraryArbitrary, storeLibrary } from "~test/factories/arbitrary-library";
import { addChannel } from "~test/factories/channels";
import { storeProgress } from "~test/factories/progress";
import { createSeriesItems } from "~test/factories/series";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { getChannelPlaylist } from "./playlist";

const ITEMS = [
	createSourceItem("Movie", { kind: "movie", durationSec: 6000 }),
	...createSeriesItems("Show", ["S2E1", "S1E2", "S1E1"]),
	createSourceItem("Trips", { kind: "folder" }),
	createSourceItem("Iceland", { kind: "folder", parentKey: "Trips" }),
	createSourceItem("Clip 10", { parentKey: "Trips" }),
	createSourceItem("Clip 2", { parentKey: "Iceland" }),
];

async function createChannelOf(keys: string[], overrides?: Partial<Channel>) {
	const { context, itemsByKey } = await createSourceContext(ITEMS);
	const channelId = await addChannel(
		context,
		keys.map((key) => itemsByKey[key]),
		overrides,
	);

	async function listTitles(): Promise<string[]> {
		const { videoIds } = await getChannelPlaylist(context, channelId);
		return (await listEntriesByIds(context.database, videoIds)).map(({ item }) => item.title);
	}

	return { context, itemsByKey, channelId, listTitles };
}

describe("expansion", () => {
	it.each([
		{ keys: ["Show", "Movie"], expectedTitles: ["S1E1", "S1E2", "S2E1", "Movie"] },
		{ keys: ["Trips"], expectedTitles: ["Clip 2", "Clip 10"] },
		{ keys: ["Clip 10", "Iceland", "Trips"], expectedTitles: ["Clip 10", "Clip 2"] },
		{ keys: ["S2E1", "Movie", "S1E1"], expectedTitles: ["S1E1", "Movie", "S2E1"] },
	])("expands $keys to $expectedTitles", async ({ keys, expectedTitles }) => {
		const { listTitles } = await createChannelOf(keys);

		expect(await listTitles()).toEqual(expectedTitles);
	});

	it("never reorders the episodes of a series", async () => {
		const itemIndexes = fc.array(fc.nat(), { minLength: 1, maxLength: 12 });
		const exclusions = fc.record({
			excludeFinished: fc.boolean(),
			excludeRecentlyStarted: fc.boolean(),
		});
		const property = fc.asyncProperty(
			libraryArbitrary,
			itemIndexes,
			exclusions,
			async (videos, indexes, overrides) => {
				const { context, items } = await storeLibrary(videos);
				const channelId = await addChannel(
					context,
					indexes.map((index) => items[index % items.length]),
					overrides,
				);

				const { videoIds } = await getChannelPlaylist(context, channelId);

				for (const series of items.filter(({ kind }) => kind === "series")) {
					const episodeIds = (await listSeriesEpisodes(context.database, series.id)).map(
						({ item }) => item.id,
					);
					expect(videoIds.filter((id) => episodeIds.includes(id))).toEqual(
						episodeIds.filter((id) => videoIds.includes(id)),
					);
				}
			},
		);
		await fc.assert(property, { seed: 9, numRuns: 80 });
	});
});

describe("exclusions", () => {
	it.each([
		{ excludeFinished: true, expectedTitles: ["Clip 2"] },
		{ excludeFinished: false, expectedTitles: ["Movie", "Clip 2"] },
	])(
		"lists $expectedTitles when excludeFinished is $excludeFinished",
		async ({ excludeFinished, expectedTitles }) => {
			const { context, itemsByKey, listTitles } = await createChannelOf(["Movie", "Clip 2"], {
				excludeFinished,
			});

			await storeProgress(context, itemsByKey.Movie, { completed: true });

			expect(await listTitles()).toEqual(expectedTitles);
		},
	);

	it.each([
		{ positionSec: 100, ageDays: 6, expectedTitles: [] },
		{ positionSec: 100, ageDays: 8, expectedTitles: ["Movie"] },
		{ positionSec: 0, ageDays: 0, expectedTitles: ["Movie"] },
	])(
		"lists $expectedTitles at $positionSec s, started $ageDays days ago",
		async ({ expectedTitles, ...progress }) => {
			const { context, itemsByKey, listTitles } = await createChannelOf(["Movie"], {
				excludeRecentlyStarted: true,
			});

			await storeProgress(context, itemsByKey.Movie, progress);

			expect(await listTitles()).toEqual(expectedTitles);
		},
	);

	it("excludes a video that was marked unwatched long ago and started today", async () => {
		const { context, itemsByKey, listTitles } = await createChannelOf(["Movie"], {
			excludeRecentlyStarted: true,
		});
		await storeProgress(context, itemsByKey.Movie, { positionSec: 0, ageDays: 30 });

		await storeProgress(context, itemsByKey.Movie, { positionSec: 100 });

		expect(await listTitles()).toEqual([]);
	});

	it("excludes the episodes after a recently started one", async () => {
		const { context, itemsByKey, listTitles } = await createChannelOf(["Show", "Movie"], {
			excludeRecentlyStarted: true,
		});

		await storeProgress(context, itemsByKey.S1E2, { positionSec: 100 });

		expect(await listTitles()).toEqual(["S1E1", "Movie"]);
	});

	it("keeps the episodes after a recently finished one", async () => {
		const { context, itemsByKey, listTitles } = await createChannelOf(["Show"], {
			excludeRecentlyStarted: true,
		});

		await storeProgress(context, itemsByKey.S1E1, { completed: true });

		expect(await listTitles()).toEqual(["S1E2", "S2E1"]);
	});

	it("counts each excluded video under one reason", async () => {
		const { context, itemsByKey, channelId } = await createChannelOf(["Show"], {
			excludeFinished: true,
			excludeRecentlyStarted: true,
		});
		await storeProgress(context, itemsByKey.S1E1, { completed: true });
		await storeProgress(context, itemsByKey.S1E2, { positionSec: 100 });

		const { excludedCounts } = await getChannelPlaylist(context, channelId);

		expect(excludedCounts).toEqual({ finished: 1, recentlyStarted: 1, laterEpisode: 1 });
	});

	it("omits excluded videos from the total duration", async () => {
		const { context, itemsByKey, channelId } = await createChannelOf(["Movie", "Trips"], {
			excludeFinished: true,
		});
		await storeProgress(context, itemsByKey.Movie, { completed: true });

		expect((await getChannelPlaylist(context, channelId)).totalDurationSec).toBe(1200);
	});
});
