import { serializeSrt } from "~/formats/containers/embedded-subtitles/timed-text";
import { createElement, createMatroska, createTrackEntry, type MatroskaFile } from "./matroska";

/** Line `n` of `texts`, counted from 1, is shown for 2 s from second `10 × n`. */
export function createSrt(...texts: string[]): string {
	return serializeSrt(
		texts.map((text, index) => {
			const startMs = (index + 1) * 10_000;
			return { startMs, endMs: startMs + 2000, text };
		}),
	);
}

/** A 10-minute file with one English track that shows "Near" at 0:10 and "Far" at 8:20. */
export function createSubtitledMatroska(
	codecId = "S_TEXT/UTF8",
	overrides: Partial<MatroskaFile> = {},
): Uint8Array {
	return createMatroska({
		durationMs: 600_000,
		trackEntries: [
			createTrackEntry(1, "V_MPEG4/ISO/AVC"),
			createTrackEntry(2, codecId, createElement("Language", "eng")),
		],
		blocks: [
			{ trackId: 1, startMs: 0, data: "frame" },
			{ trackId: 2, startMs: 10_000, durationMs: 2000, data: "Near" },
			{ trackId: 1, startMs: 300_000, data: "frame" },
			{ trackId: 2, startMs: 500_000, durationMs: 2000, data: "Far" },
		],
		...overrides,
	});
}
