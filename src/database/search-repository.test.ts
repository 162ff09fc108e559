import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { addFakeSource, createSourceContext, createSourceItem } from "~test/factories/sources";
import { searchEntries } from "./search-repository";

/** Searches a library that has one source for each of `titles`. */
async function searchTitles(
	titles: string[],
	searchText: string,
	range = { offset: 0, limit: 10 },
) {
	const context = await createTestContext();
	for (const title of titles) {
		await addFakeSource(context, [createSourceItem(title)]);
	}
	const entries = await searchEntries(context.database, searchText, range);
	return entries.map(({ item }) => item.title);
}

describe("searchEntries", () => {
	const titles = ["Amélie", "東京物語", "100% Wolf", "VID_0042", "Ocean's Eleven", "БРАТ"];

	it.each([
		["AMELIE", ["Amélie"]],
		["éleven", ["Ocean's Eleven"]],
		["брат", ["БРАТ"]],
		["京", ["東京物語"]],
		["%", ["100% Wolf"]],
		["_", ["VID_0042"]],
		["10", ["100% Wolf"]],
		["vid_00", ["VID_0042"]],
		["'", ["Ocean's Eleven"]],
		["  eleven   ocean ", ["Ocean's Eleven"]],
		["ocean’s", ["Ocean's Eleven"]],
		["ocean wolf", []],
		[" ", []],
	])("for searchText=%j returns %j", async (searchText, expectedTitles) => {
		expect(await searchTitles(titles, searchText)).toEqual(expectedTitles);
	});

	it.each([
		[{ offset: 0, limit: 10 }, ["Up", "Upgrade", "Blow-Up", "Superman"]],
		[{ offset: 0, limit: 2 }, ["Up", "Upgrade"]],
		[{ offset: 1, limit: 2 }, ["Upgrade", "Blow-Up"]],
		[{ offset: 3, limit: 2 }, ["Superman"]],
	])("ranks prefix matches first in range=%j", async (range, expectedTitles) => {
		const results = await searchTitles(["Superman", "Upgrade", "Blow-Up", "Up"], "up", range);

		expect(results).toEqual(expectedTitles);
	});

	it.each([
		["omits", "Alien (1979)", ["Alien"], ["Alien"]],
		["lists", "Alien films", ["Alien", "Aliens"], ["Alien", "Alien films", "Aliens"]],
		["lists", "Alien films", ["Prometheus"], ["Alien films"]],
		["lists", "Alien films", [], ["Alien films"]],
	])("%s the folder %j with the movies %j", async (_, folderTitle, movieTitles, expectedTitles) => {
		const { context } = await createSourceContext([
			createSourceItem(folderTitle, { kind: "folder" }),
			createSourceItem("Subs", { kind: "folder", parentKey: folderTitle }),
			...movieTitles.map((title) =>
				createSourceItem(title, { kind: "movie", parentKey: folderTitle }),
			),
		]);

		const entries = await searchEntries(context.database, "alien", { offset: 0, limit: 10 });

		expect(entries.map(({ item }) => item.title)).toEqual(expectedTitles);
	});
});
