import { assert, beforeEach, describe, expect, it } from "vitest";
import { listLinks } from "~/database/link-repository";
import { getSource, listSourceSummaries } from "~/database/source-repository";
import { createLinkServer } from "~dev/servers/link-server";
import { createTestContext, type TestContext } from "~test/factories/context";
import { createPickedFile } from "~test/factories/imports";
import { listStoredVideos } from "~test/factories/stored-items";
import { createSrt } from "~test/factories/subtitle-files";
import { removeSource } from "../sources/remove-source";
import { getSourceClient } from "../sources/source-clients";
import { addSubtitleFile } from "../subtitles/added-tracks";
import { waitForSyncCompletion } from "../sync/sync-source";
import { addLink } from "./add-link";
import { removeLink, renameLink } from "./edit-link";
import { importStrmFiles } from "./import-strm-files";

const VIDEO_URL = "http://nas/videos/Race%20day.mp4";

let context: TestContext;

beforeEach(async () => {
	context = await createTestContext();
	context.network.mountServer("http://nas", createLinkServer().app.fetch);
});

async function addProbedLink(address = VIDEO_URL) {
	const source = await addLink(context, { address, title: "", sourceName: "Links" });
	await waitForSyncCompletion(context, source.id);
	const [item] = await listStoredVideos(context);
	assert(item);
	const client = await getSourceClient(context, source.id);
	return { item, stream: await client.getStreamUrl(item) };
}

function importTexts(textsByName: Record<string, string>) {
	const files = Object.entries(textsByName).map(([name, text]) =>
		createPickedFile(context, name, Buffer.from(text)),
	);
	return importStrmFiles(context, { files, sourceName: "Links" });
}

describe("addLink", () => {
	it.each([
		[VIDEO_URL, "Race day"],
		["nas/videos/3f9a1c", "nas"],
	])("titles %s as %s", async (address, expectedTitle) => {
		expect((await addProbedLink(address)).item.title).toBe(expectedTitle);
	});

	it("reads the video's duration", async () => {
		expect((await addProbedLink()).item.durationSec).toBe(12);
	});

	it("plays with the headers of its suffix", async () => {
		const { stream } = await addProbedLink("http://nas/kodi/a.mp4|User-Agent=Kodi");

		expect(stream).toEqual({ url: "http://nas/kodi/a.mp4", headers: { "User-Agent": "Kodi" } });
	});

	it("recognizes HLS at an address without an extension", async () => {
		context.network.mountServer("https://tv.test", () => new Response("#EXTM3U\n#EXT-X-VERSION:3"));

		expect((await addProbedLink("tv.test/live")).stream.contentType).toBe("hls");
	});

	it("keeps the typed address rather than its redirect's target", async () => {
		context.network.mountServer("https://short.test", () => Response.redirect(VIDEO_URL));

		expect((await addProbedLink("https://short.test/a")).stream.url).toBe("https://short.test/a");
	});

	it("stores no secret of the address in the database", async () => {
		const { item } = await addProbedLink(
			"http://guest:lantern-42@nas/private/a.mp4?sign=lantern|Cookie=lantern",
		);

		const rows = [
			item,
			await listLinks(context.database),
			await listSourceSummaries(context.database),
		];
		expect(JSON.stringify(rows)).not.toContain("lantern");
	});

	it.each([
		["http://nas/", "link_is_web_page"],
		["http://nas/missing.mp4", "link_not_found"],
		["http://nas/private/a.mp4", "link_refused"],
		["http://nas/signed/a.mp4", "link_refused"],
		["http://other-nas/a.mp4", "unreachable"],
		["rtsp://nas/camera", "unsupported_scheme"],
	])("rejects %s with %s", async (address, code) => {
		await expect(addProbedLink(address)).rejects.toMatchObject({ code });
	});

	it("rejects an API's error that has status 200", async () => {
		context.network.mountServer("http://nas", () => Response.json({ message: "sign expired" }));

		await expect(addProbedLink()).rejects.toMatchObject({ code: "not_a_video" });
	});
});

describe("importStrmFiles", () => {
	it("titles each link after its file", async () => {
		await importTexts({ "Harbour.strm": VIDEO_URL, "Tide.STRM.txt": VIDEO_URL });

		expect((await listStoredVideos(context)).map(({ title }) => title).sort()).toEqual([
			"Harbour",
			"Tide",
		]);
	});

	it("reports each bad file and imports the rest", async () => {
		const result = await importTexts({
			"Empty.strm": "",
			"Good.strm": VIDEO_URL,
			"Notes.pdf": VIDEO_URL,
		});

		expect(result).toMatchObject({
			importedCount: 1,
			failures: [
				{ file: { name: "Empty.strm" }, error: { code: "empty_strm" } },
				{ file: { name: "Notes.pdf" }, error: { code: "not_strm" } },
			],
		});
	});

	it("adds no source when every file fails", async () => {
		await importTexts({ "Empty.strm": "" });

		expect(await listSourceSummaries(context.database)).toEqual([]);
	});

	it("keeps no copy of a picked file", async () => {
		await importTexts({ "Good.strm": VIDEO_URL, "Bad.strm": "rtsp://ana:secret@nas" });

		expect(await context.fileStorage.listFiles("cache/picked")).toEqual([]);
	});
});

describe("a saved link", () => {
	it("keeps its item when it is renamed", async () => {
		const { item } = await addProbedLink();

		await renameLink(context, item, " Regatta ");

		expect(await listStoredVideos(context)).toMatchObject([{ id: item.id, title: "Regatta" }]);
	});

	it("leaves the source available when its host is unreachable", async () => {
		const { item } = await addProbedLink();
		context.networkMonitor.update({ isConnected: false });

		await renameLink(context, item, "Regatta");
		await waitForSyncCompletion(context, item.sourceId);

		expect((await getSource(context.database, item.sourceId)).status).toBe("ok");
	});

	it("leaves the library when it is removed", async () => {
		await removeLink(context, (await addProbedLink()).item);

		expect(await listStoredVideos(context)).toEqual([]);
	});

	it("leaves the keychain when it is removed", async () => {
		await removeLink(context, (await addProbedLink()).item);

		expect(context.secureStore.secrets.size).toBe(0);
	});

	it("leaves no added subtitles when it is removed", async () => {
		const { item } = await addProbedLink();
		await addSubtitleFile(
			context,
			item,
			createPickedFile(context, "a.srt", Buffer.from(createSrt("Hi"))),
		);

		await removeLink(context, item);

		expect(context.fileStorage.files.size).toBe(0);
	});

	it("leaves the keychain when its source is removed", async () => {
		await removeSource(context, (await addProbedLink()).item.sourceId);

		expect(context.secureStore.secrets.size).toBe(0);
	});
});
