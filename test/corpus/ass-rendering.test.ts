import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, it, vi } from "vitest";
import { parseSubtitles } from "~/formats/subtitles/parse-subtitles";
import { compareWithLibass } from "../subtitles/compare-with-libass";
import { getDataPath } from "./data-directory";

vi.mock("@shopify/react-native-skia", async () =>
	(await import("../subtitles/headless-skia")).loadHeadlessSkia(),
);

const MAX_FRAME_COUNT = 4;

const scriptsDirectory = getDataPath("corpus", "subtitles-text");
const fontsDirectory = getDataPath("corpus", "fonts");

/** Returns the distinct midpoints of the first events. */
function selectFrameTimesMs(scriptPath: string): number[] {
	const { cues } = parseSubtitles(readFileSync(scriptPath, "utf8"));
	const midpointsMs = cues.map(({ startMs, endMs }) => Math.round((startMs + endMs) / 2));
	return [...new Set(midpointsMs)].slice(0, MAX_FRAME_COUNT);
}

// These scripts probe the edge cases of libass, so their scores are reported and have no target.
// Black text and outlines are visible on white only.
describe.each(["black", "white"] as const)("libass regression scripts on %s", (background) => {
	const fileNames = readdirSync(scriptsDirectory).filter((name) => name.startsWith("libass--"));

	it.each(fileNames)("draws %s in an area that libass draws in", (fileName) => {
		const scriptPath = `${scriptsDirectory}/${fileName}`;

		const scores = selectFrameTimesMs(scriptPath).map(
			(timeMs) => compareWithLibass({ scriptPath, fontsDirectory, timeMs, background }).maskIou,
		);

		console.log(`${fileName} on ${background}: maskIou=${scores.map((score) => score.toFixed(2))}`);
		expect(scores).not.toContain(0);
	});
});
