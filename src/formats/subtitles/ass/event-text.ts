const DRAWING_MODE_TAG = /^.*\\p(\d+)/;

/** Text, with the content of the override blocks that directly precede it. */
export interface MarkupSegment {
	block: string;
	text: string;
}

/** An unclosed `{` is text. */
export function splitMarkup(markup: string): MarkupSegment[] {
	const segments: MarkupSegment[] = [];
	let block = "";
	let textIndex = 0;
	while (true) {
		const openIndex = markup.indexOf("{", textIndex);
		const closeIndex = openIndex < 0 ? -1 : markup.indexOf("}", openIndex);
		if (closeIndex < 0) {
			segments.push({ block, text: markup.slice(textIndex) });
			return segments;
		}
		if (openIndex > 0) {
			segments.push({ block, text: markup.slice(textIndex, openIndex) });
		}
		block = markup.slice(openIndex + 1, closeIndex);
		textIndex = closeIndex + 1;
	}
}

/** Replaces `\N` by a line feed, `\h` by a no-break space and `\n` by `softBreak`. */
export function unescapeText(text: string, softBreak: string): string {
	return text.replaceAll("\\N", "\n").replaceAll("\\n", softBreak).replaceAll("\\h", "\u00a0");
}

/** Finds `\p` followed by a digit. On a large script this is far faster than a regular expression. */
function hasDrawingModeTag(block: string): boolean {
	for (let index = block.indexOf("\\p"); index >= 0; index = block.indexOf("\\p", index + 2)) {
		if (block.charAt(index + 2) <= "9") {
			return true;
		}
	}
	return false;
}

/** Returns the readable text of an event, without override blocks and drawings. */
export function getPlainText(markup: string): string {
	let plainText = "";
	let isDrawing = false;
	for (const { block, text } of splitMarkup(markup)) {
		if (hasDrawingModeTag(block)) {
			isDrawing = Number(DRAWING_MODE_TAG.exec(block)?.[1]) > 0;
		}
		if (!isDrawing) {
			plainText += text;
		}
	}
	return unescapeText(plainText, " ").trim();
}
