import { describe, expect, it } from "vitest";
import { readFontFaces } from "~/formats/fonts/read-font-faces";
import { getBoundingRect, type Point } from "~/formats/geometry";
import type { Cue } from "~/formats/subtitles/cue";
import { parseSubtitles } from "~/formats/subtitles/parse-subtitles";
import { decodeDisplaySet, type PgsBitmap } from "~/formats/subtitles/pgs/decode-display-set";
import { indexDisplaySets } from "~/formats/subtitles/pgs/index-display-sets";
import { decodeText } from "~/formats/text/decode-text";
import { getErrorCode } from "~/models/app-error";
import { createMemoryReader } from "~/services/memory-reader";
import { readDataFile } from "./data-directory";

/** The parser accepts malformed timings that the WebVTT specification rejects. */
const MIN_CONFORMING_FILE_COUNT = 17;

interface ExpectedText {
	cueCount: number;
	timingLineCount: number;
	specificationCueCount?: number;
	firstCue: { startMs: number; endMs: number; rawText: string } | null;
}

function readExpectations<Expected>(directory: string): [string, Expected][] {
	return Object.entries(JSON.parse(readDataFile("corpus", directory, "expected.json").toString()));
}

function readCues(fileName: string): Cue[] {
	try {
		return parseSubtitles(decodeText(readDataFile("corpus", "subtitles-text", fileName))).cues;
	} catch (error) {
		expect(getErrorCode(error)).toBe("no_subtitles");
		return [];
	}
}

function listVisiblePixels({ x, y, width, height, pixels }: PgsBitmap): Point[] {
	return Array.from({ length: width * height }, (_, index) => index)
		.filter((index) => pixels[index * 4 + 3] > 0)
		.map((index) => ({ x: x + (index % width), y: y + Math.floor(index / width) }));
}

function summarizeBitmaps(bitmaps: PgsBitmap[]) {
	const visiblePixels = bitmaps.flatMap(listVisiblePixels);
	const { x, y, width, height } = getBoundingRect(visiblePixels);
	return {
		rectangleCount: bitmaps.length,
		visiblePixelCount: visiblePixels.length,
		boundingBox: [x, y, x + width, y + height],
	};
}

describe("text subtitles", () => {
	const files = readExpectations<ExpectedText>("subtitles-text");
	const ordinaryFiles = files.filter(([fileName]) => !fileName.startsWith("wpt--"));
	// ffprobe's first cue is reliable only where it found every cue.
	const firstCues = ordinaryFiles.flatMap(([fileName, { firstCue, cueCount, timingLineCount }]) =>
		firstCue && cueCount === timingLineCount ? { fileName, ...firstCue } : [],
	);

	it.each(ordinaryFiles)("reads one cue per timing line of %s", (fileName, expected) => {
		expect(readCues(fileName)).toHaveLength(expected.timingLineCount);
	});

	it.each(firstCues)("reads the first times of $fileName", ({ fileName, startMs, endMs }) => {
		expect(readCues(fileName)[0]).toMatchObject({ startMs, endMs });
	});

	it.each(firstCues.filter(({ rawText }) => !/[<{&\\]/.test(rawText)))(
		"reads the first text of $fileName",
		({ fileName, rawText }) => {
			expect(readCues(fileName)[0]?.text.split(/\s+/)).toEqual(rawText.trim().split(/\s+/));
		},
	);

	it("reports the WebVTT conformance files", () => {
		const conformanceFiles = files.filter(([fileName]) => fileName.startsWith("wpt--"));
		const differingNames = conformanceFiles
			.filter(
				([fileName, expected]) => readCues(fileName).length !== expected.specificationCueCount,
			)
			.map(([fileName]) => fileName);
		const conformingCount = conformanceFiles.length - differingNames.length;

		console.log(`wpt: ${conformingCount}/${conformanceFiles.length}; differing: ${differingNames}`);
		expect(conformingCount).toBeGreaterThanOrEqual(MIN_CONFORMING_FILE_COUNT);
	});
});

describe("PGS", () => {
	const files = readExpectations<{ events: { rectangleCount: number }[] }>("subtitles-image");

	it.each(files.filter(([fileName]) => fileName.endsWith(".sup")))(
		"decodes %s as ffmpeg does",
		async (fileName, expected) => {
			const reader = createMemoryReader(readDataFile("corpus", "subtitles-image", fileName));

			const events = await Promise.all(
				(await indexDisplaySets(reader)).map(async (displaySet) => ({
					startMs: displaySet.startMs,
					durationMs: null,
					...summarizeBitmaps(await decodeDisplaySet(reader, displaySet)),
				})),
			);

			// ffmpeg also reports an empty event for an end segment that precedes the first display set.
			const firstVisibleIndex = expected.events.findIndex((event) => event.rectangleCount > 0);
			expect(events).toMatchObject(expected.events.slice(firstVisibleIndex));
		},
	);
});

describe("fonts", () => {
	it.each([
		["Aileron-Regular.otf", "Aileron", 400],
		["Arimo-Bold.ttf", "Arimo", 700],
		["Arimo-Regular.ttf", "Arimo", 400],
		["DejaVuSans.ttf", "DejaVu Sans", 400],
		["FansubBlock-CFF.otf", "Fansub Block CFF", 400],
		["fansubBlock.ttf", "Fansub Block", 400],
	])("reads %s as the family %s with weight %d", (fileName, family, weight) => {
		expect(readFontFaces(readDataFile("corpus", "fonts", fileName))).toMatchObject([
			{ family, weight },
		]);
	});
});
