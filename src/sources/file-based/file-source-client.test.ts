import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { getSourceClient } from "~/domain/sources/source-clients";
import { getLongVideoPath } from "~dev/sample-library/sample-paths";
import { createFolderContext } from "~test/factories/local-folders";
import { listStoredVideos } from "~test/factories/stored-items";

const TARGET_URL = "https://media.example/film.mp4";

async function scanOneFile(path: string, content: string | Uint8Array) {
	const { context, source, tree } = await createFolderContext({ [path]: content });
	const [item] = await listStoredVideos(context);
	return { item, tree, client: await getSourceClient(context, source.id) };
}

describe("createFileSourceClient", () => {
	it("reads a video's chapters", async () => {
		const bytes = readFileSync(`dev/public${getLongVideoPath("episode")}`);
		const { client, item } = await scanOneFile("Film.mp4", bytes);

		const { chapters } = await client.getTimeline(item);

		expect(chapters[1]).toEqual({ startSec: 60, title: "Setting out" });
	});

	it("names a STRM file like a video", async () => {
		const { item } = await scanOneFile("Film (2020).strm", TARGET_URL);

		expect(item).toMatchObject({ kind: "movie", title: "Film", year: 2020 });
	});

	it("streams the target of a STRM file", async () => {
		const { client, item } = await scanOneFile("Film.strm", TARGET_URL);

		expect(await client.getStreamUrl(item)).toMatchObject({ url: TARGET_URL });
	});

	it("does not probe a STRM file", async () => {
		const { tree } = await scanOneFile("Film.strm", TARGET_URL);

		expect(tree.openedPaths).toEqual([]);
	});
});
