import { type Cue, compareStartTimes } from "./cue";
import { parseCueMarkup } from "./cue-markup";
import { parseTimestampMs } from "./timestamp";

/** Accepts `- >` and the dash that a word processor substitutes for `--`. */
const TIMING_LINE = /^(?:\d+\s+)?([^\s:]*:\S{0,19}[^\s-])\s*(?:-[- ]?|[–—])>\s*([^\s]*)(.*)$/;
const SEQUENCE_NUMBER = /^\d+$/;
const WEBVTT_METADATA_BLOCK = /^(?:NOTE(?:\s|$)|STYLE$|REGION$|WEBVTT)/;
const TOP_ALIGNMENT_TAG = /\\(?:an[789]|a[567])\b/;
const LINE_SETTING = /\bline:(-?[\d.]+)(%?)/;
const MAX_TOP_LINE_PERCENT = 40;
const MAX_TOP_LINE_NUMBER = 5;

type BlockFormat = "srt" | "webvtt";

interface CueBlock {
	timing: RegExpExecArray;
	/** The lines up to the next timing line. */
	lines: string[];
}

/** Removes the last of `lines` if it is the identifier of the cue that follows. */
function removeNextIdentifier(lines: string[], format: BlockFormat): void {
	const isAdjacent = lines.at(-1) !== "";
	while (lines.at(-1) === "") {
		lines.pop();
	}
	const startsBlock = lines.at(-2) === "";
	const isIdentifier =
		format === "webvtt"
			? isAdjacent && startsBlock
			: SEQUENCE_NUMBER.test(lines.at(-1) ?? "") && (isAdjacent || startsBlock);
	if (isIdentifier) {
		lines.pop();
	}
}

/** Splits at timing lines, because real files both omit blank lines and put them inside a cue. */
function splitBlocks(lines: string[], format: BlockFormat): CueBlock[] {
	const blocks: CueBlock[] = [];
	let blockLines: string[] = [];
	for (const rawLine of lines) {
		const line = rawLine.trim();
		const timing = line.includes(">") ? TIMING_LINE.exec(line) : null;
		if (timing) {
			removeNextIdentifier(blockLines, format);
			blockLines = [];
			blocks.push({ timing, lines: blockLines });
		} else {
			blockLines.push(line);
		}
	}
	return blocks;
}

function getPayload(lines: string[], format: BlockFormat): string {
	const metadataIndex =
		format === "webvtt"
			? lines.findIndex(
					(line, index) => lines[index - 1] === "" && WEBVTT_METADATA_BLOCK.test(line),
				)
			: -1;
	return (metadataIndex < 0 ? lines : lines.slice(0, metadataIndex)).filter(Boolean).join("\n");
}

function isPlacedAtTop(settings: string, payload: string): boolean {
	const lineSetting = settings ? LINE_SETTING.exec(settings) : null;
	if (!lineSetting) {
		return payload.includes("{\\") && TOP_ALIGNMENT_TAG.test(payload);
	}
	const line = Number(lineSetting[1]);
	return line >= 0 && line <= (lineSetting[2] ? MAX_TOP_LINE_PERCENT : MAX_TOP_LINE_NUMBER);
}

/** Parses SRT or WebVTT. A cue with an invalid timestamp or a negative duration is skipped. */
export function parseCueBlocks(lines: string[], format: BlockFormat): Cue[] {
	const cues: Cue[] = [];
	for (const block of splitBlocks(lines, format)) {
		const startMs = parseTimestampMs(block.timing[1] ?? "");
		const endMs = parseTimestampMs(block.timing[2] ?? "");
		if (endMs >= startMs) {
			const payload = getPayload(block.lines, format);
			const spans = parseCueMarkup(payload);
			const text = spans.reduce((joinedText, span) => joinedText + span.text, "").trim();
			const placement = isPlacedAtTop(block.timing[3] ?? "", payload) ? "top" : "bottom";
			cues.push({ startMs, endMs, text, spans, placement });
		}
	}
	return cues.sort(compareStartTimes);
}
