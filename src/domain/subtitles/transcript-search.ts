import { compareStartTimes } from "~/formats/subtitles/cue";
import { normalizeForSearch, splitSearchWords } from "~/formats/text/collation";
import type { TranscriptLine } from "./transcript";

/** Thai, kana and Han have no spaces between words, so a line can break inside a search term. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff]/;
const PATTERN_SYNTAX = /[\\^$.*+?()[\]{}|]/;

export interface TextSegment {
	text: string;
	isMatch: boolean;
}

/** Returns the pattern that finds `query` in `TranscriptLine.searchText`; null for a blank query. */
export function createSearchPattern(query: string): RegExp | null {
	const words = splitSearchWords(query);
	return words.length === 0 ? null : new RegExp(words.map(createWordPattern).join(" *"), "g");
}

function createWordPattern(word: string): string {
	return [...word]
		.map((character) => character.replace(PATTERN_SYNTAX, "\\$&"))
		.join(UNSPACED_SCRIPT.test(word) ? " ?" : "");
}

/** Returns the matching lines of all `transcripts`, in order of start time. */
export function searchTranscripts(
	transcripts: TranscriptLine[][],
	pattern: RegExp,
): TranscriptLine[] {
	return transcripts
		.flatMap((lines) => lines.filter(({ searchText }) => searchText.search(pattern) !== -1))
		.sort(compareStartTimes);
}

/** Splits the original text of `line` at the ends of each match. */
export function splitAtMatches(line: TranscriptLine, pattern: RegExp): TextSegment[] {
	const matches = [...line.searchText.matchAll(pattern)];
	const segments: TextSegment[] = [];
	// Normalizing changes lengths: `œ` becomes two characters and a combining accent none.
	let normalizedLength = 0;
	for (const character of line.text) {
		normalizedLength += normalizeForSearch(character).length;
		const isMatch = matches.some(
			({ index, 0: text }) => index < normalizedLength && normalizedLength <= index + text.length,
		);
		const lastSegment = segments.at(-1);
		if (lastSegment?.isMatch === isMatch) {
			lastSegment.text += character;
		} else {
			segments.push({ text: character, isMatch });
		}
	}
	return segments;
}
