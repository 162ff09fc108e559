import { describe, expect, it, vi } from "vitest";
import { getSyncState } from "~/domain/sync/sync-state";
import { createFolderContext, listItemsOfKind } from "~test/factories/local-folders";
import { listStoredTitles, listStoredVideos } from "~test/factories/stored-items";
import { MemoryFileTree } from "~test/fakes/memory-file-tree";
import { createFileSourceClient } from "./file-source-client";

describe("scanFileTree", () => {
	it("classifies movies, episodes and home videos", async () => {
		const { context } = await createFolderContext([
			"A (2020).mkv",
			"B/B S01E01.mp4",
			"C.mov",
			"D.txt",
		]);

		const videos = await listStoredVideos(context);

		expect(videos.map((video) => video.kind)).toEqual(["movie", "episode", "home_video"]);
	});

	it.each([".hidden.mp4", "._clip.mp4", "@eaDir/a.mp4", "#recycle/a.mp4", "$RECYCLE.BIN/a.mp4"])(
		"ignores %s",
		async (path) => {
			const { context } = await createFolderContext([path]);

			expect(await listStoredTitles(context)).toEqual([]);
		},
	);

	it.each(["#1/[G] 100% a+b é.mkv", "007/海辺.mp4", "e\u0301/a:b.mp4", `it's "x"\\.mp4`])(
		"stores the path %s unchanged",
		async (path) => {
			const { context } = await createFolderContext([path]);

			expect(await listStoredVideos(context)).toMatchObject([{ path }]);
		},
	);

	it("stops below a depth of 64 directories", async () => {
		const { context } = await createFolderContext([
			`${"d/".repeat(64)}Inside.mp4`,
			`${"d/".repeat(65)}Outside.mp4`,
		]);

		expect(await listStoredTitles(context)).toEqual(["Inside"]);
	});

	it.each([
		{ reason: "too_deep", name: "Last", files: [`${"d/".repeat(64)}Last/a.mp4`] },
		{ reason: "too_large", name: "a.nfo", files: { "a.mp4": "video", "a.nfo": "x".repeat(2e6) } },
	])("reports $name as $reason on every scan", async ({ files, ...expectedEntry }) => {
		const { context, source, runSync } = await createFolderContext(files);

		await runSync();

		expect(getSyncState(context.syncs, source.id).skippedEntries).toMatchObject([expectedEntry]);
	});

	it("writes no item when nothing has changed", async () => {
		const { context, runSync } = await createFolderContext([
			"Show/poster.jpg",
			"Show/tvshow.nfo",
			"Show/Season 1/01.mp4",
			"Loose S01E01.mkv",
			"Film (2020)/Film (2020).mp4",
		]);
		const onWrite = vi.fn();
		context.database.subscribeToWrites(({ tableName }) => onWrite(tableName));

		await runSync();

		expect(onWrite).not.toHaveBeenCalledWith("media_items");
	});

	it.each(["forbidden", "auth_failed", "timeout"] as const)(
		"keeps the videos of a subfolder that fails with %s",
		async (errorCode) => {
			const { context, tree, runSync } = await createFolderContext(["A/B/Kept.mp4", "AB/Gone.mp4"]);
			tree.errorCodesByPath.set("A", errorCode);
			tree.deleteEntry("AB/Gone.mp4");

			await runSync();

			expect(await listStoredTitles(context)).toEqual(["Kept"]);
		},
	);

	it("keeps a series whose episodes are in an unreadable subfolder", async () => {
		const { context, tree, runSync } = await createFolderContext(["Show.S01.720p/Show.S01E01.mkv"]);
		tree.errorCodesByPath.set("Show.S01.720p", "forbidden");

		await runSync();

		expect(await listItemsOfKind(context, "series")).toHaveLength(1);
	});

	it("fails when the connection is lost after the root was listed", async () => {
		const tree = new MemoryFileTree();
		tree.writeFile("A/clip.mp4");
		const pages = createFileSourceClient(tree).listItems({});

		const listing = Array.fromAsync(pages, () =>
			tree.errorCodesByPath.set("", "unreachable").set("A", "unreachable"),
		);

		await expect(listing).rejects.toMatchObject({ code: "unreachable" });
	});

	it("lists a prioritized folder before its siblings", async () => {
		const tree = new MemoryFileTree();
		for (const name of "ABCDEFGH") {
			tree.writeFile(`${name}/clip.mp4`);
		}
		const client = createFileSourceClient(tree);

		await Array.fromAsync(client.listItems({}), () => client.prioritizeFolder("G"));

		expect(tree.listedPaths.slice(0, 3)).toEqual(["", "G", "A"]);
	});
});
