import { WrapStyle } from "~/formats/subtitles/ass/script";
import { type Fragment, joinExtents } from "./fragments";

/** Balancing takes quadratic time, and a paragraph with more lines overflows the video anyway. */
const MAX_BALANCED_LINE_COUNT = 32;

/** The fragments between two spaces. A word has several if its style changes. */
interface Word {
	precedingSpaces: Fragment[];
	fragments: Fragment[];
}

/** Splits `text` into words, runs of spaces and line feeds, which is what `wrapLines` expects. */
export function tokenizeText(text: string): string[] {
	return text.split(/( +|\n)/).filter(Boolean);
}

function splitParagraphs(tokens: Fragment[]): Fragment[][] {
	const paragraphs: Fragment[][] = [[]];
	for (const token of tokens) {
		paragraphs.at(-1)?.push(token);
		if (token.text === "\n") {
			paragraphs.push([]);
		}
	}
	return paragraphs;
}

function groupWords(tokens: Fragment[]): Word[] {
	const words: Word[] = [];
	let spaces: Fragment[] = [];
	for (const token of tokens) {
		if (token.text.startsWith(" ") || token.text === "\n") {
			spaces.push(token);
		} else if (spaces.length > 0 || words.length === 0) {
			words.push({ precedingSpaces: spaces, fragments: [token] });
			spaces = [];
		} else {
			words.at(-1)?.fragments.push(token);
		}
	}
	return words;
}

function joinWords(words: Word[]): Fragment[] {
	return words.flatMap(({ precedingSpaces, fragments }, index) =>
		index === 0 ? fragments : [...precedingSpaces, ...fragments],
	);
}

function measureWidth(words: Word[]): number {
	return joinExtents(joinWords(words)).width;
}

function fillLines(words: Word[], maxWidth: number): Word[][] {
	const lines: Word[][] = [];
	let lineWidth = 0;
	for (const word of words) {
		const wordWidth = joinExtents(word.fragments).width;
		lineWidth += joinExtents(word.precedingSpaces).width + wordWidth;
		if (lines.length === 0 || lineWidth > maxWidth) {
			lines.push([]);
			lineWidth = wordWidth;
		}
		lines.at(-1)?.push(word);
	}
	return lines;
}

/** Moves the last word of `line` to `nextLine` if that evens out their widths; returns whether it did. */
function balanceLinePair(line: Word[], nextLine: Word[]): boolean {
	const difference = measureWidth(line) - measureWidth(nextLine);
	const movedDifference =
		measureWidth(line.slice(0, -1)) - measureWidth([...line.slice(-1), ...nextLine]);
	const isImproved = line.length > 1 && Math.abs(movedDifference) < Math.abs(difference);
	if (isImproved) {
		nextLine.unshift(...line.splice(-1));
	}
	return isImproved;
}

function balanceLines(lines: Word[][]): void {
	let hasChanged = true;
	while (hasChanged) {
		hasChanged = false;
		for (const [index, line] of lines.entries()) {
			const nextLine = lines[index + 1];
			if (nextLine && balanceLinePair(line, nextLine)) {
				hasChanged = true;
			}
		}
	}
}

/** Breaks at line feeds and, past `maxWidth`, at spaces. Spaces at the ends of a line are dropped. */
export function wrapLines(tokens: Fragment[], maxWidth: number, wrapStyle: number): Fragment[][] {
	return splitParagraphs(tokens).flatMap((paragraph) => {
		const words = groupWords(paragraph);
		if (words.length === 0) {
			// The whitespace gives a blank line its height.
			return [paragraph];
		}
		const lines = fillLines(words, wrapStyle === WrapStyle.none ? Infinity : maxWidth);
		if (wrapStyle !== WrapStyle.greedy && lines.length <= MAX_BALANCED_LINE_COUNT) {
			balanceLines(lines);
		}
		return lines.map(joinWords);
	});
}
