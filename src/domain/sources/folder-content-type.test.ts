import { describe, expect, it } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { createFolderContext, listItemsOfKind } from "~test/factories/local-folders";
import { storeProgress } from "~test/factories/progress";
import { createSourceContext } from "~test/factories/sources";
import { listStoredVideos } from "~test/factories/stored-items";
import { getFolderContentType, setFolderContentType } from "./folder-content-type";

describe("setFolderContentType", () => {
	it.each([
		[{ A: "movies" }, ["movie", "home_video"]],
		[{ "A/B": "series" }, ["episode", "home_video"]],
		[{ "": "movies" }, ["movie", "movie"]],
		[{ "": "movies", A: "home_videos" }, ["home_video", "movie"]],
		[{ "": "movies", A: "automatic" }, ["movie", "movie"]],
	])("applies the overrides %j", async (overrides, expectedKinds) => {
		const { context, source, runSync } = await createFolderContext(["A/B/Inner.mp4", "Outer.mp4"]);

		for (const [folderPath, contentType] of Object.entries(overrides)) {
			await setFolderContentType(context, { sourceId: source.id, folderPath, contentType });
		}
		await runSync();

		expect((await listStoredVideos(context)).map((video) => video.kind)).toEqual(expectedKinds);
	});

	it("keeps the progress of a video that it reclassifies", async () => {
		const { context, source, runSync } = await createFolderContext(["Show S01E01.mp4"]);
		const [episode] = await listStoredVideos(context);
		await storeProgress(context, episode, { positionSec: 200 });

		await setFolderContentType(context, {
			sourceId: source.id,
			folderPath: "",
			contentType: "movies",
		});
		await runSync();

		expect(await getMediaEntry(context.database, episode.id)).toMatchObject({
			item: { kind: "movie", seriesId: null },
			playbackState: { positionSec: 200 },
		});
	});

	it("restores the same series when the override is removed", async () => {
		const { context, source, runSync } = await createFolderContext(["Show S01E01.mp4"]);
		const expectedSeries = await listItemsOfKind(context, "series");

		for (const contentType of ["home_videos", "automatic"]) {
			await setFolderContentType(context, { sourceId: source.id, folderPath: "", contentType });
			await runSync();
		}

		expect(await listItemsOfKind(context, "series")).toEqual(expectedSeries);
	});
});

describe("getFolderContentType", () => {
	it("returns null for a source that classifies its own items", async () => {
		const { context, source } = await createSourceContext([]);

		expect(await getFolderContentType(context, { sourceId: source.id, folderPath: "" })).toBeNull();
	});
});
