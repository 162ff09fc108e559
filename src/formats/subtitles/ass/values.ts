import type { Color } from "./script";

const REGULAR_WEIGHT = 400;
const BOLD_WEIGHT = 700;
const MIN_EXPLICIT_WEIGHT = 100;
const MAX_MAGNITUDE = 2 ** 31;

/** Reads the number at the start of `text` and ignores the rest, as ASS renderers do. */
export function parseNumber(text: string | undefined, defaultValue = 0): number {
	const value = Number.parseFloat(text ?? "");
	return Math.abs(value) <= MAX_MAGNITUDE ? value : defaultValue;
}

export function parseNumbers(texts: string[]): number[] {
	return texts.map((text) => parseNumber(text));
}

/** Reads `&HAABBGGRR&`, with or without its delimiters. */
export function parseHexadecimal(text: string): number {
	return Number.parseInt(text.replace(/^[&H]+/i, ""), 16) >>> 0;
}

/** ASS stores transparency: 0 is opaque and 255 is invisible. */
export function convertToAlpha(transparency: number): number {
	return 1 - (transparency & 0xff) / 0xff;
}

export function unpackColor(packedColor: number): Color {
	return {
		red: (packedColor & 0xff) / 0xff,
		green: ((packedColor >>> 8) & 0xff) / 0xff,
		blue: ((packedColor >>> 16) & 0xff) / 0xff,
		alpha: convertToAlpha(packedColor >>> 24),
	};
}

/** A bold value is a flag (0, 1 or -1) or an OpenType weight. */
export function parseFontWeight(text: string | undefined): number {
	const value = parseNumber(text);
	if (value >= MIN_EXPLICIT_WEIGHT) {
		return value;
	}
	return value === 0 ? REGULAR_WEIGHT : BOLD_WEIGHT;
}

/** A leading `@` selects the vertical variant of a family, which is in the same font file. */
export function parseFontFamily(text: string): string {
	return text.replace(/^@/, "");
}

/** SSA numbers the bottom row 1 to 3, the top row 5 to 7 and the middle row 9 to 11. */
export function convertSsaAlignment(alignment: number): number {
	if (alignment >= 9) {
		return alignment - 5;
	}
	return alignment >= 5 ? alignment + 2 : alignment;
}

export function isAlignment(value: number): boolean {
	return Number.isInteger(value) && value >= 1 && value <= 9;
}
