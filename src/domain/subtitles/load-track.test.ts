import { describe, expect, it } from "vitest";
import { createFileSubtitleProvider } from "~/sources/file-based/subtitles/file-subtitle-provider";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { createSrt, createSubtitledMatroska } from "~test/factories/subtitle-files";
import {
	playFromFolder,
	startSubtitledSession,
	waitForCueTexts,
} from "~test/factories/subtitle-tracks";
import { encodeDisplaySet } from "~test/factories/subtitles";
import { MemoryFileTree } from "~test/fakes/memory-file-tree";
import type { LoadedVideo } from "../playback/session-state";
import { loadTrack } from "./load-track";

/** Starts to load the embedded track of a remote Matroska file. */
async function loadRemoteTrack(cuedTrackIds: number[]) {
	const { context, client, itemsByKey } = await createSourceContext([
		createSourceItem("a", { path: "a.mkv" }),
	]);
	const { session, engine } = await startSubtitledSession(context, itemsByKey.a.id);
	const tree = new MemoryFileTree();
	tree.writeFile("a.mkv", createSubtitledMatroska("S_TEXT/UTF8", { cuedTrackIds }));
	const subtitles = createFileSubtitleProvider(tree);
	Object.assign(client, { subtitles });
	const { tracks } = await subtitles.listSubtitles({ item: itemsByKey.a });
	const video = session.getSnapshot().video as LoadedVideo;
	const results = loadTrack(context, video, tracks[0], new AbortController().signal);
	return { engine, results };
}

function describeResult(isComplete: boolean, ...texts: string[]) {
	return { isComplete, content: { cues: texts.map((text) => ({ text })) } };
}

describe("an embedded track", () => {
	it("yields the cues around the position before the whole track", async () => {
		const { results } = await loadRemoteTrack([1, 2]);

		expect(await Array.fromAsync(results)).toMatchObject([
			describeResult(false, "Near"),
			describeResult(true, "Near", "Far"),
		]);
	});

	it("follows the position if a remote file has no index for it", async () => {
		const { engine, results } = await loadRemoteTrack([1]);
		const iterator = results[Symbol.asyncIterator]();
		await iterator.next();

		engine.seek(495);

		expect((await iterator.next()).value).toMatchObject(describeResult(false, "Far"));
	});
});

describe("a sidecar track", () => {
	const FILES = { "a.mkv": "", "a.srt": createSrt("Old") };

	it("is read from the source once", async () => {
		const { context, item, session, tree } = await playFromFolder(FILES);
		await waitForCueTexts(session);

		await waitForCueTexts((await startSubtitledSession(context, item.id)).session);

		expect(tree.openedPaths.filter((path) => path === "a.srt")).toHaveLength(1);
	});

	it("is read again after the file has changed", async () => {
		const { context, item, session, tree } = await playFromFolder(FILES);
		await waitForCueTexts(session);
		tree.writeFile("a.srt", createSrt("New"), 2000);

		const reopened = await startSubtitledSession(context, item.id);

		expect(await waitForCueTexts(reopened.session)).toEqual(["New"]);
	});

	it.each([
		{ encoding: "latin1", prefix: "" },
		{ encoding: "utf16le", prefix: "\ufeff" },
	] as const)("is decoded from $encoding", async ({ encoding, prefix }) => {
		// Detection is statistical, and misreads a file whose only cue is the first of these.
		const texts = [
			"¿Qué? No lo sé, señor.",
			"Mañana estaré en la estación.",
			"¿Qué pasó con el último tren?",
		];
		const file = Buffer.from(prefix + createSrt(...texts), encoding);

		const { session } = await playFromFolder({ "a.mkv": "", "a.srt": file });

		expect(await waitForCueTexts(session)).toEqual(texts);
	});

	it("is indexed in place if it is a .sup file", async () => {
		const object = { width: 1, height: 1, runs: [1, 0, 0] };
		const file = Uint8Array.from(encodeDisplaySet({ timeMs: 5000, object }));

		const { context, subtitles } = await playFromFolder({ "a.mkv": "", "a.sup": file });

		await expect
			.poll(() => subtitles.getSnapshot().primary?.content)
			.toMatchObject({ displaySets: [{ startMs: 5000 }] });
		expect(await context.fileStorage.listFiles("cache/sources")).toEqual([]);
	});
});
