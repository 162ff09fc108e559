import type { Cue, CueTiming } from "~/formats/subtitles/cue";
import { normalizeForSearch } from "~/formats/text/collation";
import type { TrackContent } from "./track-content";

const BREAKING_WHITESPACE = /[^\S\u00a0]+/g;

export interface TranscriptLine extends CueTiming {
	/** Plain text on one line. */
	text: string;
	/** `text` as `normalizeForSearch` returns it. */
	searchText: string;
}

/**
 * Lists the dialogue of `cues`. ASS repeats a line once per layer or animation step,
 * so equal texts that overlap or adjoin become one line.
 */
export function createTranscript(cues: Cue[]): TranscriptLine[] {
	const lines: TranscriptLine[] = [];
	const lastLineByText = new Map<string, TranscriptLine>();
	for (const { startMs, endMs, text: cueText } of cues) {
		const text = cueText.replace(BREAKING_WHITESPACE, " ").trim();
		const lastLine = lastLineByText.get(text);
		if (lastLine && startMs <= lastLine.endMs) {
			lastLine.endMs = Math.max(lastLine.endMs, endMs);
		} else if (text !== "") {
			const line = { startMs, endMs, text, searchText: normalizeForSearch(text) };
			lines.push(line);
			lastLineByText.set(text, line);
		}
	}
	return lines;
}

/** Lists when each line of a text or image track is shown, in order of start time. */
export function listLineTimings(content: TrackContent): CueTiming[] {
	return content.format === "pgs"
		? content.displaySets.filter(({ composition }) => composition.placements.length > 0)
		: createTranscript(content.cues);
}

/** Converts a playback position to the time axis of the subtitles. */
export function convertToTrackTimeMs(positionSec: number, offsetMs: number): number {
	return Math.round(positionSec * 1000) - offsetMs;
}

/** Returns the playback position at which `line` appears. */
export function getLinePositionSec(line: CueTiming, offsetMs: number): number {
	return Math.max(0, line.startMs + offsetMs) / 1000;
}

/** Returns the index of the line that started last, also after it has ended; -1 before the first. */
export function findCurrentLineIndex(
	lines: CueTiming[],
	positionSec: number,
	offsetMs: number,
): number {
	const timeMs = convertToTrackTimeMs(positionSec, offsetMs);
	return lines.findLastIndex(({ startMs }) => startMs <= timeMs);
}
