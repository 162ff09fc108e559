import { describe, expect, it, vi } from "vitest";
import { listFavouriteEntries } from "~/database/favourite-repository";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { setFavourite } from "./favourites";

/** Applies `changes` one second apart, and lists the titles of the favourites. */
async function listFavouritesAfter(changes: [key: string, isFavourite: boolean][]) {
	const { context, itemsByKey } = await createSourceContext([
		createSourceItem("A"),
		createSourceItem("B"),
	]);
	for (const [key, isFavourite] of changes) {
		vi.setSystemTime(Date.now() + 1000);
		await setFavourite(context, { mediaId: itemsByKey[key].id, isFavourite });
	}
	return (await listFavouriteEntries(context.database, 10)).map(({ item }) => item.title);
}

describe("setFavourite", () => {
	it("puts the latest favourite first", async () => {
		expect(
			await listFavouritesAfter([
				["A", true],
				["B", true],
			]),
		).toEqual(["B", "A"]);
	});

	it("adds a favourite once", async () => {
		expect(
			await listFavouritesAfter([
				["A", true],
				["A", true],
			]),
		).toEqual(["A"]);
	});

	it("removes a favourite", async () => {
		expect(
			await listFavouritesAfter([
				["A", true],
				["A", false],
			]),
		).toEqual([]);
	});
});
