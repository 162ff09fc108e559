import { deflateSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import { extractCues, extractFile } from "~test/factories/embedded-subtitles";
import { createElement, createMatroska, createTrackEntry } from "~test/factories/matroska";
import { createCountingReader } from "~test/fakes/counting-reader";
import { openEmbeddedTrack } from "./open-embedded-track";

const VIDEO_ID = 1;
const SUBTITLE_ID = 2;
const ZLIB = 0;
const BZLIB = 1;
const HEADER_STRIPPING = 3;

function createEncoding(algorithm: number, settings = ""): Buffer {
	const compression = createElement(
		"ContentCompression",
		createElement("ContentCompAlgo", algorithm),
		createElement("ContentCompSettings", settings),
	);
	return createElement("ContentEncodings", createElement("ContentEncoding", compression));
}

/** Frame `n` is shown from second `n` for 500 ms. */
function createSubtitleFile(
	codecId: string,
	frames: (string | Uint8Array)[],
	...children: Buffer[]
): Uint8Array {
	return createMatroska({
		trackEntries: [createTrackEntry(SUBTITLE_ID, codecId, ...children)],
		blocks: frames.map((data, index) => ({
			trackId: SUBTITLE_ID,
			startMs: index * 1000,
			durationMs: 500,
			data,
		})),
	});
}

describe.each([
	{ cues: "index the track", cuedTrackIds: [VIDEO_ID, SUBTITLE_ID], isIndexed: true },
	{ cues: "index only the video", cuedTrackIds: [VIDEO_ID], isIndexed: false },
	{ cues: "are empty", cuedTrackIds: [], isIndexed: false },
])("a Matroska track when the Cues $cues", ({ cuedTrackIds, isIndexed }) => {
	const minutes = [0, 1, 2, 3, 4, 5];
	const bytes = createMatroska({
		trackEntries: [
			createTrackEntry(VIDEO_ID, "V_VP9"),
			createTrackEntry(SUBTITLE_ID, "S_TEXT/UTF8"),
		],
		blocks: minutes.flatMap((minute) => [
			{ trackId: VIDEO_ID, startMs: minute * 60_000, data: new Uint8Array(200_000) },
			{
				trackId: SUBTITLE_ID,
				startMs: minute * 60_000,
				durationMs: 4000,
				data: `Minute ${minute}`,
			},
		]),
		cuedTrackIds,
	});

	it(`has isIndexed=${isIndexed}`, async () => {
		expect(await openEmbeddedTrack(createMemoryReader(bytes), SUBTITLE_ID)).toMatchObject({
			isIndexed,
		});
	});

	it("yields every cue", async () => {
		const cues = await extractCues(bytes, SUBTITLE_ID);

		expect(cues.map((cue) => cue.text)).toEqual(minutes.map((minute) => `Minute ${minute}`));
	});

	it("yields only the cue that is shown during a range", async () => {
		const cues = await extractCues(bytes, SUBTITLE_ID, { startMs: 182_000, endMs: 200_000 });

		expect(cues).toEqual([{ startMs: 180_000, endMs: 184_000, text: "Minute 3" }]);
	});

	it("skips the video frames", async () => {
		const reader = createCountingReader(bytes);

		await (await openEmbeddedTrack(reader, SUBTITLE_ID))?.extractSubtitles();

		expect(reader.totals.readBytes).toBeLessThan(bytes.length / 20);
	});

	it("stops when the signal is aborted", async () => {
		const track = await openEmbeddedTrack(createMemoryReader(bytes), SUBTITLE_ID);

		await expect(track?.extractSubtitles({ signal: AbortSignal.abort() })).rejects.toMatchObject({
			name: "AbortError",
		});
	});
});

describe("a compressed Matroska track", () => {
	it("restores a stripped header", async () => {
		const bytes = createSubtitleFile(
			"S_TEXT/UTF8",
			["llo"],
			createEncoding(HEADER_STRIPPING, "He"),
		);

		expect(await extractCues(bytes, SUBTITLE_ID)).toMatchObject([{ text: "Hello" }]);
	});

	it.each([
		["is not zlib data", Buffer.from("plain text")],
		["inflates to more than 16 MB", deflateSync(Buffer.alloc(20_000_000, "a"))],
	])("skips a frame that %s", async (_defect, frame) => {
		const bytes = createSubtitleFile(
			"S_TEXT/UTF8",
			[frame, deflateSync("Intact")],
			createEncoding(ZLIB),
		);

		expect(await extractCues(bytes, SUBTITLE_ID)).toMatchObject([{ text: "Intact" }]);
	});

	it("rejects text above 64 MB", async () => {
		const frames = new Array(7).fill(deflateSync(Buffer.alloc(10_000_000, "a")));
		const bytes = createSubtitleFile("S_TEXT/UTF8", frames, createEncoding(ZLIB));

		await expect(extractFile(bytes, SUBTITLE_ID)).rejects.toMatchObject({ code: "too_large" });
	});

	it("cannot be opened with an unsupported algorithm", async () => {
		const bytes = createSubtitleFile("S_TEXT/UTF8", ["Text"], createEncoding(BZLIB));

		expect(await openEmbeddedTrack(createMemoryReader(bytes), SUBTITLE_ID)).toBeNull();
	});
});

describe("Matroska subtitle codecs", () => {
	it("rebuilds an ASS script in its original event order", async () => {
		const header = "[Script Info]\nPlayResX: 640\n\n[Events]\nFormat: Marked, Start, End, Text\n";
		const frames = ["1,0,Main,,0,0,0,,Yes, second", "0,3,Sign,,0,0,0,,First"];
		const bytes = createSubtitleFile("S_TEXT/ASS", frames, createElement("CodecPrivate", header));

		expect(await extractFile(bytes, SUBTITLE_ID)).toEqual({
			format: "ass",
			text: [
				"[Script Info]\nPlayResX: 640\n\n[Events]",
				"Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text",
				"Dialogue: 3,0:00:01.00,0:00:01.50,Sign,,0,0,0,,First",
				"Dialogue: 0,0:00:00.00,0:00:00.50,Main,,0,0,0,,Yes, second\n",
			].join("\n"),
		});
	});

	it("prefixes each PGS segment with its 90 kHz timestamp", async () => {
		const bytes = createSubtitleFile("S_HDMV/PGS", ["", Uint8Array.of(0x14, 0, 1, 7, 0x80, 0, 0)]);
		const prefix = [0x50, 0x47, 0x00, 0x01, 0x5f, 0x90, 0, 0, 0, 0];

		expect(await extractFile(bytes, SUBTITLE_ID)).toEqual({
			format: "pgs",
			bytes: Uint8Array.of(...prefix, 0x14, 0, 1, 7, ...prefix, 0x80, 0, 0),
		});
	});

	it("ends a cue without a duration at the next cue, or after 5 s", async () => {
		const bytes = createMatroska({
			trackEntries: [createTrackEntry(SUBTITLE_ID, "S_TEXT/UTF8")],
			blocks: [0, 2000].map((startMs) => ({ trackId: SUBTITLE_ID, startMs, data: "Text" })),
		});

		expect(await extractCues(bytes, SUBTITLE_ID)).toMatchObject([{ endMs: 2000 }, { endMs: 7000 }]);
	});

	it("does not open VobSub", async () => {
		const reader = createMemoryReader(createSubtitleFile("S_VOBSUB", []));

		expect(await openEmbeddedTrack(reader, SUBTITLE_ID)).toBeNull();
	});
});
