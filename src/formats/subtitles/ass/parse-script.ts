import { readEmbeddedFonts } from "./embedded-fonts";
import { type Fields, parseEvent, parseHeader, parseStyle, parseStyleName } from "./parse-records";
import type { AssScript, AssStyle } from "./script";

const ASS_STYLE_FORMAT =
	"Name,Fontname,Fontsize,PrimaryColour,SecondaryColour,OutlineColour,BackColour,Bold,Italic,Underline,StrikeOut,ScaleX,ScaleY,Spacing,Angle,BorderStyle,Outline,Shadow,Alignment,MarginL,MarginR,MarginV,Encoding";
const SSA_STYLE_FORMAT =
	"Name,Fontname,Fontsize,PrimaryColour,SecondaryColour,TertiaryColour,BackColour,Bold,Italic,BorderStyle,Outline,Shadow,Alignment,MarginL,MarginR,MarginV,AlphaLevel,Encoding";
const EVENT_FORMAT = "Layer,Start,End,Style,Name,MarginL,MarginR,MarginV,Effect,Text";
const DEFAULT_STYLE_FIELDS: Fields = { outline: "2", marginl: "20", marginr: "20", marginv: "20" };
/** A line of font data can be bracketed too, but has no lowercase letter and no space. */
const SECTION_HEADER = /^\[(?=.*[a-z ]|EVENTS\]|FONTS\])([^\]]*)\]/;

/** Groups the trimmed lines by lowercase section name. */
function splitSections(lines: string[]): Map<string, string[]> {
	const sections = new Map<string, string[]>();
	let sectionLines: string[] = [];
	for (const rawLine of lines) {
		const line = rawLine.trim();
		const name = line.startsWith("[") && SECTION_HEADER.exec(line)?.[1]?.toLowerCase();
		if (name) {
			sectionLines = sections.get(name) ?? [];
			sections.set(name, sectionLines);
		} else if (line) {
			sectionLines.push(line);
		}
	}
	return sections;
}

function splitEntry(line: string): { key: string; value: string } {
	const colonIndex = Math.max(0, line.indexOf(":"));
	return {
		key: line.slice(0, colonIndex).trim().toLowerCase(),
		value: line.slice(colonIndex + 1).trim(),
	};
}

function parseFormat(format: string): string[] {
	return format.split(",").map((name) => name.trim().toLowerCase());
}

/** The last field keeps its commas. Fields past the end of `value` are undefined. */
function splitFields(value: string, fieldNames: string[]): Fields {
	const fields: Fields = {};
	let startIndex = 0;
	fieldNames.forEach((name, index) => {
		const commaIndex = index < fieldNames.length - 1 ? value.indexOf(",", startIndex) : -1;
		const endIndex = commaIndex < 0 ? value.length : commaIndex;
		fields[name] = startIndex > endIndex ? undefined : value.slice(startIndex, endIndex).trim();
		startIndex = endIndex + 1;
	});
	return fields;
}

/** Reads the lines that start with `recordKey`, by the section's `Format` line or `defaultFormat`. */
function readRecords(lines: string[], recordKey: string, defaultFormat: string): Fields[] {
	const records: Fields[] = [];
	let fieldNames = parseFormat(defaultFormat);
	for (const line of lines) {
		const { key, value } = splitEntry(line);
		if (key === recordKey) {
			records.push(splitFields(value, fieldNames));
		} else if (key === "format") {
			fieldNames = parseFormat(value);
		}
	}
	return records;
}

/** Old versions of ffmpeg, recognisable by a shortened event format, expect scaled outlines. */
function readHeaderFields(sections: Map<string, string[]>): Fields {
	const entries = (sections.get("script info") ?? []).map(splitEntry);
	const format = splitEntry(sections.get("events")?.[0] ?? "");
	const hasShortFormat =
		format.key === "format" && parseFormat(format.value).length < parseFormat(EVENT_FORMAT).length;
	return {
		scaledborderandshadow: hasShortFormat ? "yes" : "no",
		...Object.fromEntries(entries.map(({ key, value }) => [key, value])),
	};
}

function readStyles(sections: Map<string, string[]>): Map<string, AssStyle> {
	const isSsa = !sections.has("v4+ styles");
	const lines = sections.get(isSsa ? "v4 styles" : "v4+ styles") ?? [];
	const records = readRecords(lines, "style", isSsa ? SSA_STYLE_FORMAT : ASS_STYLE_FORMAT);
	return new Map(records.map((fields) => [parseStyleName(fields.name), parseStyle(fields, isSsa)]));
}

/**
 * Parses ASS or SSA, except for override tags. An event with invalid times or too few fields is
 * skipped.
 */
export function parseAssScript(lines: string[]): AssScript {
	const sections = splitSections(lines);
	const styles = readStyles(sections);
	return {
		...parseHeader(readHeaderFields(sections)),
		styles,
		defaultStyle: styles.get("Default") ?? parseStyle(DEFAULT_STYLE_FIELDS, false),
		events: readRecords(sections.get("events") ?? [], "dialogue", EVENT_FORMAT)
			.filter((fields) => fields.text !== undefined)
			.map(parseEvent)
			.filter((event) => event.endMs >= event.startMs),
		embeddedFonts: readEmbeddedFonts(sections.get("fonts") ?? []),
	};
}
