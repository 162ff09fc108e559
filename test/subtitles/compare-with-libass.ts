import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parseSubtitles } from "~/formats/subtitles/parse-subtitles";
import { decodeText } from "~/formats/text/decode-text";
import { findProgram } from "../find-program";
import {
	type Background,
	createMask,
	createTestRenderer,
	FRAME_SIZE,
	renderFrame,
} from "./render-frame";

interface FrameRequest {
	scriptPath: string;
	fontsDirectory: string;
	timeMs: number;
	background: Background;
}

export interface FrameComparison {
	/** The intersection over union of the two masks; NaN if both are empty. */
	maskIou: number;
	/** As `maskIou`, counting a pixel only if the same channels are set in both masks. */
	colorIou: number;
}

function renderWithLibass({
	scriptPath,
	fontsDirectory,
	timeMs,
	background,
}: FrameRequest): Uint8Array {
	const { width, height } = FRAME_SIZE;
	const filters = [
		`color=${background}:size=${width}x${height}`,
		// Without it, ffmpeg renders further frames while it probes this input.
		"trim=end_frame=1",
		"format=rgb24",
		"settb=1/1000",
		`setpts=${timeMs}`,
		`ass=filename='${scriptPath}':fontsdir='${fontsDirectory}':shaping=complex`,
	];
	const outputOptions = ["-frames:v", "1", "-pix_fmt", "rgba", "-f", "rawvideo", "-"];
	return execFileSync(
		findProgram("ffmpeg"),
		["-v", "error", "-f", "lavfi", "-i", filters.join(","), ...outputOptions],
		{ maxBuffer: width * height * 8 },
	);
}

function renderWithSkia({
	scriptPath,
	fontsDirectory,
	timeMs,
	background,
}: FrameRequest): Uint8Array {
	const subtitles = parseSubtitles(decodeText(readFileSync(scriptPath)));
	assert(subtitles.format === "ass");
	const fontFiles = readdirSync(fontsDirectory).map((name) =>
		readFileSync(join(fontsDirectory, name)),
	);
	const renderer = createTestRenderer(subtitles.script, fontFiles);
	const pixels = renderFrame((canvas) => renderer.drawFrame(canvas, timeMs), background);
	renderer.dispose();
	return pixels;
}

/** Renders one frame with the app's renderer and with ffmpeg's `ass` filter. */
export function compareWithLibass(request: FrameRequest): FrameComparison {
	const actualPixels = renderWithSkia(request);
	const expectedPixels = renderWithLibass(request);
	const expectedMask = createMask(expectedPixels, request.background);
	let unionCount = 0;
	let intersectionCount = 0;
	let sameColorCount = 0;
	createMask(actualPixels, request.background).forEach((actualBits, index) => {
		const expectedBits = expectedMask[index];
		if (actualBits || expectedBits) {
			unionCount += 1;
			intersectionCount += actualBits && expectedBits ? 1 : 0;
			sameColorCount += actualBits === expectedBits ? 1 : 0;
		}
	});
	return { maskIou: intersectionCount / unionCount, colorIou: sameColorCount / unionCount };
}
