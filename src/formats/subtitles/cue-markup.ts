import { decodeHTMLStrict } from "entities/decode";
import type { CueSpan } from "./cue";

const TAG_NAMES = "b|i|u|s|c|v|p|br|em|strong|font|span|lang|ruby|rt";
/** Matches a known tag, a WebVTT timestamp or an ASS block, so that `a < b` and `<sighs>` stay text. */
const MARKUP = new RegExp(
	String.raw`(</?(?:${TAG_NAMES})(?:[\s./][^<>]*)?>|<\d+:[\d:.]+>|\{\\[^{}]*\})`,
	"i",
);
const MARKUP_CHARACTER = /[<{&]/;
const BOLD_TAG = /^<(\/?)(?:b|strong)\b|\\b([01])\b/i;
const ITALIC_TAG = /^<(\/?)(?:i|em)\b|\\i([01])\b/i;
const LINE_BREAK_TAG = /^<br\b/i;

/** Returns whether `markup` enables or disables the emphasis of `pattern`; undefined if neither. */
function readEmphasis(markup: string, pattern: RegExp): boolean | undefined {
	const match = pattern.exec(markup);
	return match ? match[1] === "" || match[2] === "1" : undefined;
}

/** Splits the payload of an SRT or WebVTT cue by emphasis, and drops all other markup. */
export function parseCueMarkup(payload: string): CueSpan[] {
	let isBold = false;
	let isItalic = false;
	if (!MARKUP_CHARACTER.test(payload)) {
		return [{ text: payload, isBold, isItalic }];
	}
	const spans: CueSpan[] = [];
	// `split` returns text at even indexes and the captured markup at odd indexes.
	payload.split(MARKUP).forEach((part, index) => {
		if (index % 2 === 0) {
			spans.push({ text: decodeHTMLStrict(part), isBold, isItalic });
		} else if (LINE_BREAK_TAG.test(part)) {
			spans.push({ text: "\n", isBold, isItalic });
		} else {
			isBold = readEmphasis(part, BOLD_TAG) ?? isBold;
			isItalic = readEmphasis(part, ITALIC_TAG) ?? isItalic;
		}
	});
	return spans.filter((span) => span.text !== "");
}
