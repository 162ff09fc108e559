import { describe, expect, it } from "vitest";
import type { BrowseScope } from "~/models/browse-scope";
import type { SourceItem } from "~/services/source-client";
import { createBrowseScope } from "~test/factories/browse-scope";
import { createTestContext } from "~test/factories/context";
import { addFakeSource, createSourceItem } from "~test/factories/sources";
import { listScopeEntries, listScopeVideoIds } from "./browse-repository";
import { insertFavourite } from "./favourite-repository";
import { updateMediaItem } from "./media-item-repository";
import { downloads } from "./schema/downloads";

const EPISODE = { kind: "episode", seriesKey: "Show", episode: 1 } as const;

const FOLDER_TREE = [
	createSourceItem("Films", { kind: "folder" }),
	createSourceItem("Classics", { kind: "folder", parentKey: "Films" }),
	createSourceItem("TV", { kind: "folder" }),
	createSourceItem("Season 1", { kind: "folder", parentKey: "TV" }),
	createSourceItem("Season 2", { kind: "folder", parentKey: "TV" }),
	createSourceItem("Clip"),
	createSourceItem("Amélie", { kind: "movie", parentKey: "Films" }),
	createSourceItem("Vertigo", { kind: "movie", parentKey: "Classics" }),
	createSourceItem("Show", { kind: "series", parentKey: "TV" }),
	createSourceItem("Finale", { ...EPISODE, season: 2, parentKey: "Season 2" }),
	createSourceItem("Pilot", { ...EPISODE, season: 1, parentKey: "Season 1" }),
];

type ScopeOverrides = Partial<BrowseScope> & { folderKey?: string };

async function createLibrary(items: SourceItem[]) {
	const context = await createTestContext();
	const { database } = context;
	const { source, itemsByKey } = await addFakeSource(context, items);
	await addFakeSource(context, [createSourceItem("In another source")]);

	const createScope = ({ folderKey, ...overrides }: ScopeOverrides) =>
		createBrowseScope(source.id, { folderId: itemsByKey[folderKey]?.id ?? null, ...overrides });
	const listEntries = (overrides: ScopeOverrides = {}, range = { offset: 0, limit: 100 }) =>
		listScopeEntries(database, createScope(overrides), range);
	return {
		database,
		itemsByKey,
		listEntries,
		async listTitles(...query: Parameters<typeof listEntries>) {
			return (await listEntries(...query)).map(({ item }) => item.title);
		},
		async listVideoTitles(overrides: ScopeOverrides = {}) {
			const ids = await listScopeVideoIds(database, createScope(overrides));
			return ids.map((id) => Object.values(itemsByKey).find((item) => item.id === id)?.title);
		},
	};
}

function createClips(clipCount: number, parentKey?: string): SourceItem[] {
	return Array.from({ length: clipCount }, (_, index) =>
		createSourceItem(`Clip ${index}`, { parentKey }),
	);
}

describe("listScopeEntries", () => {
	it.each([
		["all media of the source, with episodes grouped", {}, ["Amélie", "Clip", "Show", "Vertigo"]],
		["the media of a folder and its descendants", { folderKey: "Films" }, ["Amélie", "Vertigo"]],
		["the series of a season's folder", { folderKey: "Season 2" }, ["Show"]],
		["the direct subfolders of the root", { view: "subfolders" }, ["Films", "TV"]],
		["the subfolders of a folder", { view: "subfolders", folderKey: "Films" }, ["Classics"]],
		["the matches of a search", { searchText: " AMELIE " }, ["Amélie"]],
		["an episode that matches a search", { searchText: "pil", folderKey: "TV" }, ["Pilot"]],
		["no match outside the folder", { searchText: "clip", folderKey: "Films" }, []],
	])("lists %s", async (_description, overrides, expectedTitles) => {
		const library = await createLibrary(FOLDER_TREE);

		expect(await library.listTitles(overrides)).toEqual(expectedTitles);
	});

	it("lists only the descendants of a folder that is read through a sort index", async () => {
		const library = await createLibrary([...FOLDER_TREE, ...createClips(2000, "Season 1")]);

		const titles = await library.listTitles({ folderKey: "Season 1", direction: "descending" });

		expect(titles.slice(0, 2)).toEqual(["Show", "Clip 1999"]);
	});

	it("counts the videos of a folder with those of its descendants", async () => {
		const library = await createLibrary(FOLDER_TREE);

		const [films] = await library.listEntries({ view: "subfolders" });

		expect(films.videoCount).toBe(2);
	});

	it("lists only favourites, episodes included, if onlyFavourites is set", async () => {
		const { database, itemsByKey, listTitles } = await createLibrary(FOLDER_TREE);
		await insertFavourite(database, itemsByKey.Pilot.id);
		await insertFavourite(database, itemsByKey.Clip.id);

		expect(await listTitles({ onlyFavourites: true })).toEqual(["Clip", "Pilot"]);
	});

	it("omits soft-deleted items unless they or their episodes are downloaded", async () => {
		const { database, itemsByKey, listTitles } = await createLibrary(FOLDER_TREE);
		for (const { id } of Object.values(itemsByKey)) {
			await updateMediaItem(database, id, { deletedAt: new Date() });
		}
		for (const { id } of [itemsByKey.Pilot, itemsByKey.Vertigo]) {
			await database.insert(downloads).values({ id, mediaId: id, state: "done" });
		}

		expect(await listTitles()).toEqual(["Show", "Vertigo"]);
	});

	it.each([
		["name", "ascending", ["2", "10", "11", "100"]],
		["name", "descending", ["100", "11", "10", "2"]],
		["date_added", "ascending", ["10", "100", "11", "2"]],
		["date_added", "descending", ["2", "11", "100", "10"]],
		["duration", "ascending", ["11", "2", "10", "100"]],
		["duration", "descending", ["10", "2", "11", "100"]],
	])("sorts by %s, %s", async (sort, direction, expectedTitles) => {
		const library = await createLibrary([
			createSourceItem("10", { addedAt: new Date(1000), durationSec: 30 }),
			createSourceItem("100", { addedAt: new Date(2000), durationSec: null }),
			createSourceItem("11", { addedAt: new Date(3000), durationSec: 10 }),
			createSourceItem("2", { addedAt: new Date(4000), durationSec: 20 }),
		]);

		expect(await library.listTitles({ sort, direction })).toEqual(expectedTitles);
	});

	it("keeps the random order across pages", async () => {
		const library = await createLibrary(createClips(30));
		const scope = { sort: "random", shuffleSeed: 2 ** 31 - 1 } as const;

		const firstPage = await library.listTitles(scope, { offset: 0, limit: 15 });
		const secondPage = await library.listTitles(scope, { offset: 15, limit: 15 });

		expect([...firstPage, ...secondPage]).toEqual(await library.listTitles(scope));
	});

	it("changes the random order with shuffleSeed", async () => {
		const library = await createLibrary(createClips(30));

		const titles = await library.listTitles({ sort: "random", shuffleSeed: 1 });

		expect(titles).not.toEqual(await library.listTitles({ sort: "random", shuffleSeed: 2 }));
	});
});

describe("listScopeVideoIds", () => {
	it.each([
		[
			"a series as its episodes in play order",
			{},
			["Amélie", "Clip", "Pilot", "Finale", "Vertigo"],
		],
		[
			"episodes forwards in a descending scope",
			{ folderKey: "TV", direction: "descending" },
			["Pilot", "Finale"],
		],
		["only the episodes of a season's folder", { folderKey: "Season 2" }, ["Finale"]],
		[
			"the videos of a scope that shows subfolders",
			{ folderKey: "Films", view: "subfolders" },
			["Amélie", "Vertigo"],
		],
		[
			"an episode once if its series matches too",
			{ folderKey: "TV", searchText: "o" },
			["Pilot", "Finale"],
		],
	])("lists %s", async (_description, overrides, expectedTitles) => {
		const library = await createLibrary(FOLDER_TREE);

		expect(await library.listVideoTitles(overrides)).toEqual(expectedTitles);
	});

	it.each(["name", "date_added", "duration", "random"])(
		"follows the grid's order by %s",
		async (sort) => {
			const library = await createLibrary(createClips(30));

			expect(await library.listVideoTitles({ sort })).toEqual(await library.listTitles({ sort }));
		},
	);
});
