import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { createFolderContext } from "~test/factories/local-folders";
import { addFakeSource } from "~test/factories/sources";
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
});

describe("getFolderContentType", () => {
	it("returns null for a source that classifies its own items", async () => {
		const context = await createTestContext();
		const { source } = await addFakeSource(context, []);

		expect(await getFolderContentType(context, { sourceId: source.id, folderPath: "" })).toBeNull();
	});
});
