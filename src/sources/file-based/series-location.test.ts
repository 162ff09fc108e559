import { describe, expect, it } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { createFolderContext, listItemsOfKind } from "~test/factories/local-folders";

describe("locateSeries", () => {
	it.each([
		[
			"season directories",
			["Show/Season 1/01.mp4", "Show/Season 2/01.mp4", "Show/Specials/01.mp4"],
		],
		["season packs", ["Show.S01.1080p/Show.S01E01.mkv", "Show.S02.1080p/Show.S02E01.mkv"]],
		["release directories", ["Show.S01E01.720p/a.mkv", "Show.S01E02.720p/b.mkv"]],
		["disc directories", ["Show/Disc 1/Show S01E01.mkv", "Show/Disc 2/Show S01E05.mkv"]],
		["loose files", ["Downloads/Show.S01E01.mkv", "Downloads/show 1x02.mkv"]],
	])("forms one series from %s", async (_layout, paths) => {
		const { context } = await createFolderContext(paths);

		expect(await listItemsOfKind(context, "series")).toMatchObject([{ title: "Show" }]);
	});

	it("separates remakes that have their own directories", async () => {
		const { context } = await createFolderContext([
			"Show (1963)/Show S01E01.mp4",
			"Show (2005)/Show S01E01.mp4",
		]);

		expect(await listItemsOfKind(context, "series")).toHaveLength(2);
	});

	it("names a series at the root after its source", async () => {
		const { context, source } = await createFolderContext(["Season 1/01.mp4", "Season 2/01.mp4"]);

		expect(await listItemsOfKind(context, "series")).toMatchObject([{ title: source.name }]);
	});

	it.each([
		["series", "TV"],
		["episode", "TV/Show/Season 1"],
	] as const)("gives the %s the parent %s", async (kind, expectedPath) => {
		const { context } = await createFolderContext(["TV/Show/Season 1/01.mp4"]);
		const [item] = await listItemsOfKind(context, kind);

		const { item: parent } = await getMediaEntry(context.database, item.parentId);

		expect(parent.path).toBe(expectedPath);
	});
});
