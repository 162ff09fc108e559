import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findNextUpEntry } from "~/database/episode-repository";
import { selectMediaEntries } from "~/database/media-entry-repository";
import type { MediaEntry } from "~/models/media-item";
import { libraryArbitrary, storeLibrary } from "~test/factories/arbitrary-library";
import type { AppContext } from "../app-context";
import { getRemainingSec, isResumable } from "../playback/progress-rules";
import { getPickPage } from "./picks";

interface PickSample {
	context: AppContext;
	budgetSec: number;
	/** Every pick, from re-rolling until the offset wraps around. */
	picks: MediaEntry[];
}

function assertForAllPicks(assertSample: (sample: PickSample) => unknown): Promise<void> {
	const property = fc.asyncProperty(
		libraryArbitrary,
		fc.integer({ min: 5, max: 70 }),
		async (videos, budgetMinutes) => {
			const { context } = await storeLibrary(videos);
			const picks: MediaEntry[] = [];
			let offset = 0;
			do {
				const page = await getPickPage(context, { budgetMinutes, offset });
				picks.push(...page.picks);
				offset = page.nextOffset ?? 0;
			} while (offset > 0);
			await assertSample({ context, budgetSec: budgetMinutes * 60, picks });
		},
	);
	return fc.assert(property, { seed: 9, numRuns: 50 });
}

async function hasCandidateKind({ database }: AppContext, { item }: MediaEntry): Promise<boolean> {
	if (item.seriesId !== null) {
		return (await findNextUpEntry(database, item.seriesId))?.item.id === item.id;
	}
	return item.kind === "movie" || (item.kind === "home_video" && item.durationSec >= 300);
}

describe("picks from any library", () => {
	it("never exceed the budget", () =>
		assertForAllPicks(({ picks, budgetSec }) => {
			expect(picks.filter((pick) => getRemainingSec(pick) > budgetSec)).toEqual([]);
		}));

	it("are never finished", () =>
		assertForAllPicks(({ picks }) => {
			expect(picks.filter((pick) => pick.isWatched)).toEqual([]);
		}));

	it("rank resumable videos first, then by descending score", () =>
		assertForAllPicks(({ picks }) => {
			const rankedPicks = picks.toSorted(
				(first, second) =>
					Number(isResumable(second)) - Number(isResumable(first)) ||
					getRemainingSec(second) - getRemainingSec(first),
			);
			expect(picks).toEqual(rankedPicks);
		}));

	it("contain each fitting candidate exactly once", () =>
		assertForAllPicks(async ({ context, picks, budgetSec }) => {
			const expectedIds: string[] = [];
			for (const entry of await selectMediaEntries(context.database)) {
				if (
					!entry.isWatched &&
					getRemainingSec(entry) <= budgetSec &&
					(await hasCandidateKind(context, entry))
				) {
					expectedIds.push(entry.item.id);
				}
			}
			expect(picks.map(({ item }) => item.id).sort()).toEqual(expectedIds.sort());
		}));
});
