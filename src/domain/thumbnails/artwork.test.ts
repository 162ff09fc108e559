import { describe, expect, it } from "vitest";
import { updateSource } from "~/database/source-repository";
import type { MediaKind } from "~/models/media-item";
import type { TestContext } from "~test/factories/context";
import { createFolderContext, listItemsOfKind } from "~test/factories/local-folders";
import { type ArtworkShape, getArtworkUri } from "./artwork";

const MOVIE_PATH = "Films/Film (2020)/Film (2020).mp4";
const POSTER_PATH = "Films/Film (2020)/poster.jpg";
const EPISODE_PATH = "Show/Season 1/01.mp4";

/** Returns the content of the artwork of the last item of `kind`, or "preview" for a generated frame. */
async function readArtwork(
	context: TestContext,
	kind: MediaKind,
	shape: ArtworkShape = "portrait",
) {
	const items = await listItemsOfKind(context, kind);
	const uri = await getArtworkUri(context, items.at(-1), shape);
	const file = [...context.fileStorage.files.values()].find(({ path }) => uri.endsWith(path));
	return file.path.includes("/preview-") ? "preview" : new TextDecoder().decode(file.bytes);
}

describe("getArtworkUri", () => {
	it.each([
		["movie", "portrait", "movie poster"],
		["movie", "landscape", "preview"],
		["series", "landscape", "series poster"],
		["episode", "portrait", "series poster"],
		["episode", "landscape", "still"],
	] as const)("gives a %s in %s the %s", async (kind, shape, expectedImage) => {
		const { context } = await createFolderContext({
			[MOVIE_PATH]: "video",
			[POSTER_PATH]: "movie poster",
			[EPISODE_PATH]: "video",
			"Show/poster.jpg": "series poster",
			"Show/Season 1/01-thumb.jpg": "still",
		});

		expect(await readArtwork(context, kind, shape)).toBe(expectedImage);
	});

	it("gives a folder the poster of a descendant", async () => {
		const { context } = await createFolderContext({
			[MOVIE_PATH]: "video",
			[POSTER_PATH]: "poster",
		});

		expect(await readArtwork(context, "folder")).toBe("poster");
	});

	it("gives a series without images the preview of an episode", async () => {
		const { context } = await createFolderContext([EPISODE_PATH]);

		expect(await readArtwork(context, "series")).toBe("preview");
	});

	it("replaces a cached poster when its file changes", async () => {
		const { context, tree, runSync } = await createFolderContext([MOVIE_PATH, POSTER_PATH]);
		await readArtwork(context, "movie");
		tree.writeFile(POSTER_PATH, "new poster");

		await runSync();

		expect(await readArtwork(context, "movie")).toBe("new poster");
	});

	it("falls back to the preview when the poster is unreadable", async () => {
		const { context, tree } = await createFolderContext([MOVIE_PATH, POSTER_PATH]);
		tree.errorCodesByPath.set(POSTER_PATH, "forbidden");

		expect(await readArtwork(context, "movie")).toBe("preview");
	});

	it("returns a cached poster of an unreachable source", async () => {
		const { context, source } = await createFolderContext({
			[MOVIE_PATH]: "video",
			[POSTER_PATH]: "poster",
		});
		await readArtwork(context, "movie");

		await updateSource(context.database, source.id, { status: "unreachable" });

		expect(await readArtwork(context, "movie")).toBe("poster");
	});

	it("requests nothing from an unreachable source", async () => {
		const { context, source } = await createFolderContext([MOVIE_PATH, POSTER_PATH]);

		await updateSource(context.database, source.id, { status: "unreachable" });

		await expect(readArtwork(context, "movie")).rejects.toMatchObject({ code: "unreachable" });
	});
});
