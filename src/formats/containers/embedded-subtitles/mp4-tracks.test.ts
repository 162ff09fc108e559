import { describe, expect, it } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import { extractCues } from "~test/factories/embedded-subtitles";
import {
	createBox,
	createFragment,
	createMp4Movie,
	createTextSample,
	createTextTrack,
	createVideoTrack,
	encodeUint32s,
	type Mp4Sample,
	type Mp4Track,
} from "~test/factories/mp4-boxes";
import { openEmbeddedTrack } from "./open-embedded-track";

const TRACK_ID = 1;

function createMovie(track: Mp4Track): Uint8Array {
	return createMp4Movie({ durationMs: 60_000, tracks: [track] });
}

/** Each text is shown for one second. */
function createTimedTextTrack(texts: string[]): Mp4Track {
	return createTextTrack(
		"tx3g",
		texts.map((text) => createTextSample(text, 1000)),
	);
}

function createWebVttSample(texts: string[]): Mp4Sample {
	const cues = texts.map((text) => createBox("vttc", createBox("payl", Buffer.from(text))));
	return { durationMs: 1000, data: cues.length > 0 ? Buffer.concat(cues) : createBox("vtte") };
}

describe("an MP4 subtitle track", () => {
	it("omits empty samples", async () => {
		const bytes = createMovie(createTimedTextTrack(["", "Hello", ""]));

		expect(await extractCues(bytes, TRACK_ID)).toEqual([
			{ startMs: 1000, endMs: 2000, text: "Hello" },
		]);
	});

	it("keeps markup characters in timed text literal", async () => {
		const text = "<b> &amp; 1 --> 2";

		expect(await extractCues(createMovie(createTimedTextTrack([text])), TRACK_ID)).toMatchObject([
			{ text },
		]);
	});

	it("yields only the samples that overlap a range", async () => {
		const bytes = createMovie(createTimedTextTrack(["A", "B", "C", "D"]));

		const cues = await extractCues(bytes, TRACK_ID, { startMs: 1500, endMs: 2500 });

		expect(cues).toMatchObject([{ text: "B" }, { text: "C" }]);
	});

	it.each([
		{ edit: "an empty edit", entry: [3000, -1], startMs: 4000 },
		{ edit: "a trimmed start", entry: [3000, 400], startMs: 600 },
	])("applies $edit", async ({ entry, startMs }) => {
		const edts = createBox("edts", createBox("elst", encodeUint32s([0, 1, ...entry, 0x10000])));
		const bytes = createMovie({ ...createTimedTextTrack(["", "Hello"]), boxes: [edts] });

		expect(await extractCues(bytes, TRACK_ID)).toMatchObject([{ startMs }]);
	});

	it("merges the WebVTT samples of overlapping cues", async () => {
		const samples = [[], ["A"], ["A", "B"], ["B"]].map(createWebVttSample);

		expect(await extractCues(createMovie(createTextTrack("wvtt", samples)), TRACK_ID)).toEqual([
			{ startMs: 1000, endMs: 3000, text: "A" },
			{ startMs: 2000, endMs: 4000, text: "B" },
		]);
	});

	it("reads every fragment of a long file", async () => {
		const movie = createMp4Movie({
			durationMs: 0,
			tracks: [createTimedTextTrack([])],
			boxes: [createBox("mvex")],
		});
		const fragments = Array.from({ length: 3000 }, (_, index) =>
			createFragment(index * 2000, createTextSample(`Line ${index}`, 1000)),
		);

		const cues = await extractCues(Buffer.concat([movie, ...fragments]), TRACK_ID);

		expect(cues.at(-1)).toEqual({ startMs: 5_998_000, endMs: 5_999_000, text: "Line 2999" });
	});

	it("does not open a video track", async () => {
		const reader = createMemoryReader(createMovie(createVideoTrack()));

		expect(await openEmbeddedTrack(reader, TRACK_ID)).toBeNull();
	});
});
