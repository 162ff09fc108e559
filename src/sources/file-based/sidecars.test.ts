import { describe, expect, it } from "vitest";
import { createFolderContext, listItemsOfKind } from "~test/factories/local-folders";
import { listStoredTitles, listStoredVideos } from "~test/factories/stored-items";
import { getReferencedPath } from "./sidecars";

const MOVIE_NFO =
	"<movie><title>Harbour</title><year>2023</year><plot>A ferry stalls.</plot></movie>";

describe("sidecar images", () => {
	it.each(["Film (2020)-poster.jpg", "FILM (2020).PNG", "poster.jpg", "Folder.jpeg"])(
		"uses %s as the poster",
		async (imagePath) => {
			const { context } = await createFolderContext(["Film (2020).mp4", imagePath]);

			const [movie] = await listStoredVideos(context);

			expect(getReferencedPath(movie.posterPath)).toBe(imagePath);
		},
	);

	it("finds a poster that was added beside an unchanged video", async () => {
		const { context, tree, runSync } = await createFolderContext(["Film (2020).mp4"]);
		tree.writeFile("poster.jpg");

		await runSync();

		expect(await listStoredVideos(context)).toMatchObject([{ posterPath: expect.any(String) }]);
	});

	it("clears a poster that was deleted beside an unchanged video", async () => {
		const { context, tree, runSync } = await createFolderContext(["Film (2020).mp4", "poster.jpg"]);
		tree.deleteEntry("poster.jpg");

		await runSync();

		expect(await listStoredVideos(context)).toMatchObject([{ posterPath: null }]);
	});

	it("gives a directory's poster only to the video that the directory is named after", async () => {
		const { context } = await createFolderContext([
			"Film (2020)/Film (2020).mp4",
			"Film (2020)/Interview.mp4",
			"Film (2020)/poster.jpg",
		]);

		expect(await listStoredVideos(context)).toMatchObject([
			{ posterPath: expect.any(String) },
			{ posterPath: null },
		]);
	});
});

describe("NFO files", () => {
	it("turns a home video into a movie", async () => {
		const { context } = await createFolderContext({ "clip.mp4": "video", "clip.nfo": MOVIE_NFO });

		expect(await listStoredVideos(context)).toMatchObject([
			{ kind: "movie", title: "Harbour", year: 2023, overview: "A ferry stalls." },
		]);
	});

	it("describes a series with tvshow.nfo", async () => {
		const { context } = await createFolderContext({
			"Show/Season 1/01.mp4": "video",
			"Show/tvshow.nfo": "<tvshow><plot>A year in the hills.</plot></tvshow>",
		});

		expect(await listItemsOfKind(context, "series")).toMatchObject([
			{ overview: "A year in the hills." },
		]);
	});

	it("does not read an unchanged file again", async () => {
		const { tree, runSync } = await createFolderContext({
			"clip.mp4": "video",
			"clip.nfo": MOVIE_NFO,
		});

		await runSync();

		expect(tree.openedPaths.filter((path) => path === "clip.nfo")).toHaveLength(1);
	});

	it("reads a changed file again", async () => {
		const { context, tree, runSync } = await createFolderContext({
			"clip.mp4": "video",
			"clip.nfo": MOVIE_NFO,
		});
		tree.writeFile("clip.nfo", "<movie><title>Renamed</title></movie>");

		await runSync();

		expect(await listStoredTitles(context)).toEqual(["Renamed"]);
	});

	it("retries a file that was unreadable", async () => {
		const { context, tree, runSync } = await createFolderContext(["clip.mp4"]);
		tree.writeFile("clip.nfo", MOVIE_NFO);
		tree.errorCodesByPath.set("clip.nfo", "timeout");
		await runSync();
		tree.errorCodesByPath.clear();

		await runSync();

		expect(await listStoredTitles(context)).toEqual(["Harbour"]);
	});
});
