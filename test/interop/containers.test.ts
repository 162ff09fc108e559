import { describe, expect, it } from "vitest";
import type { ContainerInfo } from "~/formats/containers/container-info";
import { isFontAttachment, readFontAttachment } from "~/formats/containers/font-attachments";
import { readContainer } from "~/formats/containers/read-container";
import { createMemoryReader } from "~/services/memory-reader";
import { readRubikFont } from "~test/factories/subtitles";
import { createMuxingDirectory } from "./support/muxing-directory";

const DURATION_TOLERANCE_MS = 150;
const CHAPTERS = [
	{ startMs: 0, title: "Opening" },
	{ startMs: 12_500, title: "第二章" },
];

const { runCommand, readFile } = createMuxingDirectory({
	"font.ttf": readRubikFont(),
	"text.srt": "1\n00:00:01,000 --> 00:00:02,000\nHello\n",
	"chapters.txt": [
		";FFMETADATA1",
		"[CHAPTER]\nTIMEBASE=1/1000\nSTART=0\nEND=12500\ntitle=Opening",
		"[CHAPTER]\nTIMEBASE=1/1000\nSTART=12500\nEND=30000\ntitle=第二章\n",
	].join("\n"),
});

function readInfo(fileName: string): Promise<ContainerInfo | null> {
	return readContainer(createMemoryReader(readFile(fileName)));
}

function remuxSource(options: string, fileName: string): Promise<ContainerInfo | null> {
	runCommand(`ffmpeg -v error -y -i source.mp4 ${options} ${fileName}`);
	return readInfo(fileName);
}

describe("readContainer with ffmpeg's files", () => {
	it.each([
		["out.mp4", "-movflags faststart"],
		["out.mp4", "-movflags frag_keyframe"],
		["out.mp4", "-movflags frag_keyframe+empty_moov"],
		["out.mp4", "-movflags frag_keyframe+empty_moov+skip_trailer"],
		["out.mp4", "-movflags dash+frag_keyframe+separate_moof"],
		["out.mov", ""],
		["out.mkv", ""],
	])("matches ffprobe's duration of %s %s", async (fileName, options) => {
		const info = await remuxSource(`-c copy ${options}`, fileName);

		const expectedSec = runCommand(
			`ffprobe -v error -show_entries format=duration -of csv=p=0 ${fileName}`,
		);
		expect(Math.abs((info?.durationMs ?? 0) - Number(expectedSec) * 1000)).toBeLessThan(
			DURATION_TOLERANCE_MS,
		);
	});

	it.each([
		["out.mp4", "aac", 6],
		["out.mp4", "ac3", 6],
		["out.mp4", "eac3", 6],
		["out.mp4", "mp3", 2],
		["out.mov", "aac", 1],
		["out.mov", "pcm_s16le", 2],
		["out.mkv", "flac", 6],
		["out.mkv", "pcm_s24le", 2],
	])("reads the audio of %s with %s and %d channels", async (fileName, codec, channelCount) => {
		const info = await remuxSource(
			`-t 1 -vn -ar 48000 -c:a ${codec} -ac ${channelCount}`,
			fileName,
		);

		expect(info?.tracks).toMatchObject([{ type: "audio", codec, channelCount }]);
	});

	it.each([
		["out.mp4", "mpeg2video"],
		["out.mov", "prores"],
		["out.webm", "vp9"],
	])("reads the video of %s with %s", async (fileName, codec) => {
		const info = await remuxSource(`-frames:v 1 -an -c:v ${codec}`, fileName);

		expect(info?.tracks).toMatchObject([{ type: "video", codec, width: 160, height: 90 }]);
	});

	it.each([
		["out.mp4", ""],
		["out.mov", "-movflags disable_chpl"],
		["out.mkv", ""],
	])("reads the chapters of %s %s", async (fileName, options) => {
		const info = await remuxSource(`-i chapters.txt -map_chapters 1 -c copy ${options}`, fileName);

		expect(info?.chapters).toEqual(CHAPTERS);
	});

	it.each([
		["out.mp4", "mov_text"],
		["out.mkv", "subrip"],
	])(
		"reads the language, title and forced flag of the subtitles in %s",
		async (fileName, codec) => {
			const labels = "-metadata:s:s language=jpn -metadata:s:s title=Signs -disposition:s forced";

			const info = await remuxSource(`-i text.srt -c copy -c:s ${codec} ${labels}`, fileName);

			expect(info?.tracks[2]).toMatchObject({
				type: "subtitle",
				codec,
				language: "jpn",
				title: "Signs",
				isForced: true,
			});
		},
	);

	it("reads the Macintosh language code of a MOV file", async () => {
		const info = await remuxSource("-vn -c copy -metadata:s:a language=jpn", "out.mov");

		expect(info?.tracks).toMatchObject([{ language: "jpn" }]);
	});
});

describe("readContainer with MKVToolNix's files", () => {
	it("locates an attached font", async () => {
		runCommand("mkvmerge -q -o fonts.mkv source.mp4 --attach-file text.srt --attach-file font.ttf");
		const reader = createMemoryReader(readFile("fonts.mkv"));
		const attachments = (await readContainer(reader))?.attachments.filter(isFontAttachment) ?? [];

		const fonts = await Promise.all(
			attachments.map((attachment) => readFontAttachment(reader, attachment)),
		);

		expect(fonts).toEqual([readRubikFont()]);
	});

	it("finds the tracks that an edit moved to the end of the file", async () => {
		const title = "x".repeat(20_000);
		runCommand("mkvmerge -q -o edited.mkv source.mp4");

		runCommand(
			`mkvpropedit -q edited.mkv --edit track:a1 --set name=${title} --set flag-default=0`,
		);

		expect((await readInfo("edited.mkv"))?.tracks[1]).toMatchObject({ title, isDefault: false });
	});
});
