/** ASS and SSA in Matroska: https://www.matroska.org/technical/subtitles.html */
import { formatTimestamp, type TimedText } from "./timed-text";

const EVENTS_HEADER =
	"[Events]\nFormat: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text";
const SECTION_START = /^(?=\[)/m;
const EVENTS_SECTION = /^\[Events\]/i;

/** Rebuilds a script from its `header` and the blocks of its track. */
export function serializeAss(header: string, blocks: TimedText[]): string {
	// The fields of a block have a fixed order, whatever the header's Format line says.
	const sections = header.split(SECTION_START).filter((section) => !EVENTS_SECTION.test(section));
	const dialogueLines = blocks
		.map(convertBlock)
		.sort((first, second) => first.readOrder - second.readOrder)
		.map(({ line }) => line);
	return [sections.join("").trimEnd(), "", EVENTS_HEADER, ...dialogueLines, ""].join("\n");
}

/** `readOrder` is the event's index in the original script, which decides the drawing order. */
function convertBlock({ startMs, endMs, text }: TimedText): { readOrder: number; line: string } {
	const [readOrder, layer, ...otherFields] = text.trimEnd().replace(/\r?\n/g, "\\N").split(",");
	const fields = [Number(layer) || 0, formatAssTime(startMs), formatAssTime(endMs), ...otherFields];
	return { readOrder: Number(readOrder) || 0, line: `Dialogue: ${fields.join(",")}` };
}

/** Formats `timeMs` as `H:MM:SS.cc`. */
function formatAssTime(timeMs: number): string {
	return formatTimestamp(Math.round(timeMs / 10) * 10)
		.replace(/^0/, "")
		.slice(0, -1);
}
