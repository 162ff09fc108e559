import { describe, expect, it } from "vitest";
import { downloads } from "~/database/schema/downloads";
import { updateSource } from "~/database/source-repository";
import type { SourceItem } from "~/services/source-client";
import { storeProgress } from "~test/factories/progress";
import { createSeriesItems } from "~test/factories/series";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import type { AppContext } from "../app-context";
import { getPickPage } from "./picks";

/** Returns movies that are titled by their length in minutes. */
function createMovies(...lengthsMinutes: number[]): SourceItem[] {
	return lengthsMinutes.map((minutes) =>
		createSourceItem(String(minutes), { kind: "movie", durationSec: minutes * 60 }),
	);
}

async function listPickTitles(context: AppContext, offset = 0): Promise<string[]> {
	const { picks } = await getPickPage(context, { budgetMinutes: 45, offset });
	return picks.map(({ item }) => item.title);
}

describe("candidates", () => {
	it("includes a movie that exactly fills the budget", async () => {
		const { context } = await createSourceContext(createMovies(45, 46));

		expect(await listPickTitles(context)).toEqual(["45"]);
	});

	it("matches a started movie by its remaining time", async () => {
		const { context, itemsByKey } = await createSourceContext(createMovies(40, 100));
		await storeProgress(context, itemsByKey[100], { positionSec: 82 * 60 });

		expect(await listPickTitles(context)).toEqual(["100", "40"]);
	});

	it.each([
		{ durationSec: 299, expectedTitles: [] },
		{ durationSec: 300, expectedTitles: ["Clip"] },
		{ durationSec: null, expectedTitles: [] },
	])(
		"picks $expectedTitles from a home video of $durationSec s",
		async ({ durationSec, expectedTitles }) => {
			const { context } = await createSourceContext([createSourceItem("Clip", { durationSec })]);

			expect(await listPickTitles(context)).toEqual(expectedTitles);
		},
	);

	it("includes only the Next up episode of a series", async () => {
		const { context, itemsByKey } = await createSourceContext(
			createSeriesItems("Show", ["S1E1", "S1E2", "S1E3", "S2E1"]),
		);
		await storeProgress(context, itemsByKey.S1E1, { completed: true });

		expect(await listPickTitles(context)).toEqual(["S1E2"]);
	});

	it("includes only the downloads of an unreachable source", async () => {
		const { context, source, itemsByKey } = await createSourceContext(createMovies(30, 40));
		await context.database
			.insert(downloads)
			.values({ id: "download", mediaId: itemsByKey[30].id, state: "done" });
		await updateSource(context.database, source.id, { status: "unreachable" });

		expect(await listPickTitles(context)).toEqual(["30"]);
	});
});

describe("re-roll", () => {
	it.each([
		{ lengths: [10, 20, 30], offset: 0, expectedOffset: null },
		{ lengths: [10, 20, 30, 40], offset: 0, expectedOffset: 3 },
		{ lengths: [10, 20, 30, 40], offset: 3, expectedOffset: 0 },
	])(
		"continues from $offset to $expectedOffset among $lengths",
		async ({ lengths, offset, expectedOffset }) => {
			const { context } = await createSourceContext(createMovies(...lengths));

			const page = await getPickPage(context, { budgetMinutes: 45, offset });

			expect(page.nextOffset).toBe(expectedOffset);
		},
	);

	it("returns the first page when offset is past the last candidate", async () => {
		const { context } = await createSourceContext(createMovies(10, 20, 30));

		expect(await listPickTitles(context, 3)).toEqual(["30", "20", "10"]);
	});
});

describe("suggested budget", () => {
	it.each([
		{ lengths: [100, 61.5], expectedMinutes: 62 },
		{ lengths: [601], expectedMinutes: null },
		{ lengths: [], expectedMinutes: null },
	])("is $expectedMinutes for movies of $lengths minutes", async ({ lengths, expectedMinutes }) => {
		const { context } = await createSourceContext(createMovies(...lengths));

		const page = await getPickPage(context, { budgetMinutes: 20, offset: 0 });

		expect(page.suggestedBudgetMinutes).toBe(expectedMinutes);
	});
});
