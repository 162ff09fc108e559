import { splitMarkup } from "./event-text";
import { type OverrideTag, parseOverrideTags } from "./override-tags";
import { type Drawing, parseDrawing } from "./parse-drawing";
import { parseNumber } from "./values";

/** The tags of one override block and the content that follows it. */
export interface TaggedSegment {
	tags: OverrideTag[];
	/** Still escaped; empty in drawing mode. */
	text: string;
	drawing: Drawing | null;
}

/** Parses the tags and drawings of one event. */
export function parseMarkup(markup: string): TaggedSegment[] {
	let drawingPrecision = 0;
	return splitMarkup(markup).map(({ block, text }) => {
		const tags = parseOverrideTags(block);
		for (const tag of tags.filter(({ name }) => name === "p")) {
			drawingPrecision = parseNumber(tag.args[0]);
		}
		return drawingPrecision > 0 && text
			? { tags, text: "", drawing: parseDrawing(text, drawingPrecision) }
			: { tags, text, drawing: null };
	});
}
