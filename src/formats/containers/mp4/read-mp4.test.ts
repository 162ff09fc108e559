import { describe, expect, it } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import { createMp4 } from "~test/factories/mp4";
import {
	createBox,
	createFragment,
	createMp4Movie,
	createTextSample,
	createTextTrack,
	createVideoTrack,
	encodeUint32s,
} from "~test/factories/mp4-boxes";
import { createCountingReader } from "~test/fakes/counting-reader";
import type { ContainerInfo } from "../container-info";
import { readContainer } from "../read-container";

function readInfo(bytes: Uint8Array): Promise<ContainerInfo | null> {
	return readContainer(createMemoryReader(bytes));
}

function createMovieWithChapterTrack(titles: (string | Buffer)[]): Uint8Array {
	const tref = createBox("tref", createBox("chap", encodeUint32s([2])));
	const chapterTrack = createTextTrack(
		"text",
		titles.map((title) => createTextSample(title, 4000)),
	);
	return createMp4Movie({
		durationMs: 8000,
		tracks: [{ ...createVideoTrack(), boxes: [tref] }, chapterTrack],
	});
}

describe("readContainer with MP4", () => {
	it("reads the duration", async () => {
		expect(await readInfo(createMp4({ durationSec: 83.5 }))).toMatchObject({ durationMs: 83_500 });
	});

	it("has no duration when all bits of the field are set", async () => {
		const bytes = createMp4Movie({ durationMs: 0xffffffff, tracks: [createVideoTrack()] });

		expect(await readInfo(bytes)).toMatchObject({ durationMs: null });
	});

	it("reads the declared duration of a fragmented file", async () => {
		const mvex = createBox("mvex", createBox("mehd", encodeUint32s([0, 42_000])));
		const bytes = createMp4Movie({ durationMs: 0, tracks: [createVideoTrack()], boxes: [mvex] });

		expect(await readInfo(bytes)).toMatchObject({ durationMs: 42_000 });
	});

	it("takes an undeclared duration from the last fragment", async () => {
		const movie = createMp4Movie({
			durationMs: 0,
			tracks: [createVideoTrack()],
			boxes: [createBox("mvex")],
		});
		const sample = { durationMs: 2000, data: new Uint8Array(300_000) };
		const fragments = [0, 2000, 4000].map((startMs) => createFragment(startMs, sample));

		expect(await readInfo(Buffer.concat([movie, ...fragments]))).toMatchObject({
			durationMs: 6000,
		});
	});

	it("reads the video track", async () => {
		const info = await readInfo(createMp4({ width: 1280, height: 720 }));

		expect(info?.tracks).toMatchObject([
			{ type: "video", codec: "h264", width: 1280, height: 720 },
		]);
	});

	it.each([0, 90, 180, 270])("reads a rotation of %d degrees", async (rotationDegrees) => {
		const info = await readInfo(createMp4({ rotationDegrees }));

		expect(info?.tracks).toMatchObject([{ rotationDegrees }]);
	});

	it("reads the UTF-8 and UTF-16 titles of a chapter track", async () => {
		const utf16Title = Buffer.from("\ufeff終章", "utf16le").swap16();

		const info = await readInfo(createMovieWithChapterTrack(["Début", utf16Title]));

		expect(info?.chapters).toEqual([
			{ startMs: 0, title: "Début" },
			{ startMs: 4000, title: "終章" },
		]);
	});

	it("does not list a chapter track as subtitles", async () => {
		const info = await readInfo(createMovieWithChapterTrack(["One"]));

		expect(info?.tracks).toMatchObject([{ type: "video" }]);
	});

	it("skips the media data before the moov box", async () => {
		const reader = createCountingReader(createMp4({ mediaDataBytes: 5_000_000 }));

		await readContainer(reader);

		expect(reader.totals.readCount).toBe(2);
	});

	it("returns null when the moov box is truncated", async () => {
		expect(await readInfo(createMp4().slice(0, -10))).toBeNull();
	});
});
