import { describe, expect, it } from "vitest";
import { updateSettings } from "~/database/settings-repository";
import { createPickedFile } from "~test/factories/imports";
import { playToEnd, waitForLoadCount } from "~test/factories/playback";
import { createSrt } from "~test/factories/subtitle-files";
import {
	playFromFolder,
	startSubtitledSession,
	waitForCueTexts,
} from "~test/factories/subtitle-tracks";
import { type AddedTrack, listAddedTracks } from "./added-tracks";
import { replayLine } from "./line-playback";

const FILES = { "a.mkv": "", "a.en.srt": createSrt("One", "Two"), "a.fr.srt": createSrt("Un") };
const EPISODE_FILES = {
	"Show S01E01.mkv": "",
	"Show S01E01.en.default.srt": createSrt("First"),
	"Show S01E01.fr.srt": createSrt("Premier"),
	"Show S01E02.mkv": "",
	"Show S01E02.en.default.srt": createSrt("Second"),
	"Show S01E02.fr.srt": createSrt("Deuxième"),
};

describe("SubtitleSession", () => {
	it("restores both tracks and the offset of a video", async () => {
		const { context, item, subtitles, tracks } = await playFromFolder(FILES);
		subtitles.selectTrack("primary", tracks[1]);
		subtitles.selectTrack("secondary", tracks[0]);
		subtitles.shiftOffset(300);

		const reopened = await startSubtitledSession(context, item.id);

		expect(reopened.subtitles.getSnapshot()).toMatchObject({
			primary: { track: { language: "fr" } },
			secondary: { track: { language: "en" } },
			offsetMs: 300,
		});
	});

	it("selects the preferred language of the settings", async () => {
		const { context, item } = await playFromFolder(FILES);
		await updateSettings(context.database, { preferredSubtitleLanguage: "fr" });

		const { session } = await startSubtitledSession(context, item.id);

		expect(await waitForCueTexts(session)).toEqual(["Un"]);
	});

	it("swaps the roles when the primary track is chosen as the secondary", async () => {
		const { subtitles, tracks } = await playFromFolder(FILES);
		subtitles.selectTrack("primary", tracks[0]);
		subtitles.selectTrack("secondary", tracks[1]);

		subtitles.selectTrack("secondary", tracks[0]);

		expect(subtitles.getSnapshot().primary?.track).toBe(tracks[1]);
	});

	it("limits the offset to 10 s", async () => {
		const { subtitles } = await playFromFolder(FILES);

		subtitles.shiftOffset(-10_100);

		expect(subtitles.getSnapshot().offsetMs).toBe(-10_000);
	});

	it("keeps the loaded track across an engine switch", async () => {
		const { session, subtitles, tracks } = await playFromFolder(FILES);
		subtitles.selectTrack("primary", tracks[0]);
		await waitForCueTexts(session);
		const { primary } = subtitles.getSnapshot();

		await session.switchEngine("compat");

		expect(subtitles.getSnapshot().primary).toBe(primary);
	});

	it.each([
		{ choice: "French", trackIndex: 1, expectedFileName: "Show S01E02.fr.srt" },
		{ choice: "Off", trackIndex: -1, expectedFileName: undefined },
	])("carries $choice to the next episode", async ({ trackIndex, expectedFileName }) => {
		const { engine, subtitles, tracks } = await playFromFolder(EPISODE_FILES);
		subtitles.selectTrack("primary", tracks[trackIndex] ?? null);

		playToEnd(engine);
		await waitForLoadCount(engine, 2);
		engine.update({ status: "ready", durationSec: 600 });

		await expect.poll(() => subtitles.getSnapshot().isListing).toBe(false);
		expect(subtitles.getSnapshot().primary?.track.fileName).toBe(expectedFileName);
	});

	it("names a file that holds no subtitles, and keeps playing", async () => {
		const { session, notices } = await playFromFolder({ "a.mkv": "", "a.srt": "<html></html>" });

		await expect
			.poll(() => notices)
			.toMatchObject([{ track: { fileName: "a.srt" }, error: { code: "no_subtitles" } }]);
		expect(session.getSnapshot().error).toBeNull();
	});

	it("reports missing fonts once per video", async () => {
		const { subtitles, notices } = await playFromFolder(FILES);

		subtitles.reportMissingFonts(["Gandhi Sans"]);
		subtitles.reportMissingFonts(["Gandhi Sans"]);

		expect(notices).toEqual([{ kind: "missingFonts", families: ["Gandhi Sans"] }]);
	});
});

describe("replayLine", () => {
	it.each([
		{ when: "during a line", positionSec: 21, offsetMs: 0, expectedSec: 20 },
		{ when: "between two lines", positionSec: 17, offsetMs: 0, expectedSec: 10 },
		{ when: "with an offset", positionSec: 20.2, offsetMs: 300, expectedSec: 10.3 },
		{ when: "before the first line", positionSec: 4, offsetMs: 0, expectedSec: 4 },
	])("$when leads to $expectedSec s", async ({ positionSec, offsetMs, expectedSec }) => {
		const { session, engine, subtitles, tracks } = await playFromFolder(FILES);
		subtitles.selectTrack("primary", tracks[0]);
		subtitles.shiftOffset(offsetMs);
		await waitForCueTexts(session);
		engine.update({ positionSec, isPaused: true });

		replayLine(session);

		expect(engine.getSnapshot().positionSec).toBe(expectedSec);
	});
});

describe("an added subtitle file", () => {
	async function addFile(name: string, text: string, sizeBytes = text.length) {
		const playback = await playFromFolder({ "a.mkv": "" });
		const file = createPickedFile(playback.context, name, Buffer.from(text));
		await playback.subtitles.addFiles("primary", [{ ...file, sizeBytes }]);
		return playback;
	}

	it("is selected again when the video is reopened", async () => {
		const { context, item } = await addFile("download.txt", createSrt("Added"));

		const { session } = await startSubtitledSession(context, item.id);

		expect(await waitForCueTexts(session)).toEqual(["Added"]);
	});

	it("takes its language from the end of its name", async () => {
		const { subtitles } = await addFile("The.Man.2020.de.srt", createSrt("Hallo"));

		expect(subtitles.getSnapshot().primary?.track.language).toBe("de");
	});

	it.each([
		{ code: "no_subtitles", text: "Shopping list", sizeBytes: 13 },
		{ code: "too_large", text: createSrt("Added"), sizeBytes: 65 * 1024 * 1024 },
	])("is refused by name with $code, leaving no copy", async ({ code, text, sizeBytes }) => {
		const { context, notices } = await addFile("bad.srt", text, sizeBytes);

		expect(notices).toMatchObject([{ fileName: "bad.srt", error: { code } }]);
		expect(await context.fileStorage.listFiles("documents/sources")).toEqual([]);
	});

	it("can be removed with its copy", async () => {
		const { context, item, subtitles } = await addFile("extra.srt", createSrt("Added"));

		await subtitles.removeTrack(subtitles.getSnapshot().tracks[0] as AddedTrack);

		expect(await listAddedTracks(context, item)).toEqual([]);
		expect(await context.fileStorage.listFiles("documents/sources")).toEqual([]);
	});
});
