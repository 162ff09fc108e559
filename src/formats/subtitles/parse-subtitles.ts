import { AppError } from "~/models/app-error";
import { assertSizeWithinLimit } from "~/models/size-limit";
import { getPlainText } from "./ass/event-text";
import { parseAssScript } from "./ass/parse-script";
import type { AssEvent, AssScript } from "./ass/script";
import { type Cue, compareStartTimes } from "./cue";
import { parseCueBlocks } from "./parse-cue-blocks";
import { MAX_TEXT_SUBTITLE_SIZE_BYTES } from "./size-limits";

const ASS_SECTION = /^\s*\[(?:Script Info|V4\+? Styles|Events)\]/i;
const WEBVTT_SIGNATURE = /^\s*WEBVTT/i;

/** `cues` are in order of start time. */
export type TextSubtitles =
	{ format: "srt" | "webvtt"; cues: Cue[] } | { format: "ass"; cues: Cue[]; script: AssScript };

/** Also drops the NUL characters that pad an extracted or incompletely downloaded file. */
function splitLines(text: string): string[] {
	return text.replaceAll("\0", "").replaceAll("\r\n", "\n").replaceAll("\r", "\n").split("\n");
}

function detectFormat(lines: string[]): TextSubtitles["format"] {
	for (const line of lines) {
		if (ASS_SECTION.test(line)) {
			return "ass";
		}
		if (WEBVTT_SIGNATURE.test(line)) {
			return "webvtt";
		}
		if (/\d\s*-->/.test(line)) {
			break;
		}
	}
	return "srt";
}

function convertEventToCue({ startMs, endMs, markup }: AssEvent): Cue {
	const text = getPlainText(markup);
	const spans = [{ text, isBold: false, isItalic: false }];
	return { startMs, endMs, text, spans, placement: "bottom" };
}

function parseLines(lines: string[]): TextSubtitles {
	const format = detectFormat(lines);
	if (format !== "ass") {
		return { format, cues: parseCueBlocks(lines, format) };
	}
	const script = parseAssScript(lines);
	return { format, script, cues: script.events.map(convertEventToCue).sort(compareStartTimes) };
}

/** Parses SRT, WebVTT, ASS or SSA, detected by content. Throws `too_large` or `no_subtitles`. */
export function parseSubtitles(text: string): TextSubtitles {
	// Each UTF-16 code unit took at least one byte of the file.
	assertSizeWithinLimit(text.length, MAX_TEXT_SUBTITLE_SIZE_BYTES);
	const subtitles = parseLines(splitLines(text));
	if (subtitles.cues.length === 0) {
		throw new AppError("no_subtitles", `text has no valid cue of format=${subtitles.format}`);
	}
	return subtitles;
}
