import { describe, expect, it } from "vitest";
import { extractCues, extractFile } from "~test/factories/embedded-subtitles";
import { createAssText, encodeDisplaySet } from "~test/factories/subtitles";
import { createMuxingDirectory } from "./support/muxing-directory";

/** The subtitles follow the video and audio tracks. */
const TRACK_ID = 3;
const CUES = [
	{ startMs: 1000, endMs: 2500, text: "Déjà vu\n字幕" },
	{ startMs: 14_000, endMs: 19_000, text: "Second" },
	{ startMs: 28_000, endMs: 29_000, text: "Third" },
];
const SRT_TEXT = [
	"1\n00:00:01,000 --> 00:00:02,500\nDéjà <i>vu</i>\n字幕\n",
	"2\n00:00:14,000 --> 00:00:19,000\nSecond\n",
	"3\n00:00:28,000 --> 00:00:29,000\nThird\n",
].join("\n");
const DIALOGUE_LINES = [
	"Dialogue: 0,0:00:20.00,0:00:21.00,Default,,0,0,0,,Late, but first",
	String.raw`Dialogue: 2,0:00:01.00,0:00:02.50,Default,Ann,1,2,3,,{\pos(1,2)}Sign`,
	"Dialogue: 1,0:00:01.00,0:00:03.00,Default,,0,0,0,,Simultaneous",
];
const SUP_BYTES = Uint8Array.from(
	[1000, 2500, 20_000].flatMap((timeMs) => encodeDisplaySet({ timeMs })),
);

const { runCommand, readFile } = createMuxingDirectory({
	"text.srt": SRT_TEXT,
	"text.vtt": `WEBVTT\n\n${SRT_TEXT.replaceAll(",", ".")}`,
	"text.ass": `${createAssText(DIALOGUE_LINES)}\n`,
	"images.sup": SUP_BYTES,
});

function muxWithMkvmerge(subtitleInput: string): Uint8Array {
	runCommand(`mkvmerge -q -o out.mkv source.mp4 ${subtitleInput}`);
	return readFile("out.mkv");
}

function muxWithFfmpeg(subtitleInput: string): Uint8Array {
	// By default, ffmpeg delays all tracks by the length of the AAC priming samples.
	const options = "-c:v copy -c:a copy -avoid_negative_ts disabled";
	runCommand(`ffmpeg -v error -y -i source.mp4 -i ${subtitleInput} ${options} output`);
	return readFile("output");
}

describe.each([
	["text.srt", muxWithMkvmerge],
	["text.vtt", muxWithMkvmerge],
	["--compression 0:zlib text.srt", muxWithMkvmerge],
	["--cues 0:none text.srt", muxWithMkvmerge],
	["--no-cues text.srt", muxWithMkvmerge],
	["--engage no_cue_relative_position text.srt", muxWithMkvmerge],
	["--timestamp-scale 100000 text.srt", muxWithMkvmerge],
	["text.srt -f matroska -c:s srt", muxWithFfmpeg],
	["text.srt -f matroska -c:s srt -live 1", muxWithFfmpeg],
	["text.vtt -f matroska -c:s copy", muxWithFfmpeg],
	["text.srt -f mp4 -c:s mov_text", muxWithFfmpeg],
	["text.srt -f mov -c:s mov_text", muxWithFfmpeg],
	["text.srt -f mp4 -c:s mov_text -movflags frag_custom+delay_moov", muxWithFfmpeg],
])("text subtitles muxed from %s", (subtitleInput, muxFile) => {
	it("keep their cues", async () => {
		expect(await extractCues(muxFile(subtitleInput), TRACK_ID)).toEqual(CUES);
	});

	it("keep their italics", async () => {
		expect(await extractFile(muxFile(subtitleInput), TRACK_ID)).toMatchObject({
			text: expect.stringContaining("Déjà <i>vu</i>"),
		});
	});

	it("include a cue that starts before the requested range", async () => {
		const cues = await extractCues(muxFile(subtitleInput), TRACK_ID, {
			startMs: 18_000,
			endMs: 20_000,
		});

		expect(cues).toContainEqual(CUES[1]);
	});
});

describe("ASS in Matroska", () => {
	it.each([
		["text.ass", muxWithMkvmerge],
		["text.ass -f matroska -c:s copy", muxWithFfmpeg],
	])("keeps the events of %s", async (subtitleInput, muxFile) => {
		expect(await extractFile(muxFile(subtitleInput), TRACK_ID)).toEqual({
			format: "ass",
			text: expect.stringContaining(DIALOGUE_LINES.join("\n")),
		});
	});
});

describe("PGS in Matroska", () => {
	it.each(["none", "zlib"])("restores the .sup file with compression %s", async (compression) => {
		const bytes = muxWithMkvmerge(`--compression 0:${compression} images.sup`);

		expect(await extractFile(bytes, TRACK_ID)).toEqual({ format: "pgs", bytes: SUP_BYTES });
	});
});
