import type { EmbeddedFont } from "./script";

const FILE_NAME_PREFIX = "fontname:";
const CHARACTER_CODE_OFFSET = 33;
const BITS_PER_CHARACTER = 6;

/** Splits the lines of `[Fonts]` by file, without decoding them. */
export function readEmbeddedFonts(lines: string[]): EmbeddedFont[] {
	const fonts: EmbeddedFont[] = [];
	for (const line of lines) {
		if (line.startsWith(FILE_NAME_PREFIX)) {
			fonts.push({ fileName: line.slice(FILE_NAME_PREFIX.length).trim(), encodedLines: [] });
		} else {
			fonts.at(-1)?.encodedLines.push(line);
		}
	}
	return fonts;
}

/** Decodes SSA's variant of uuencoding, which has no length prefix and no padding. */
export function decodeEmbeddedFont(font: EmbeddedFont): Uint8Array {
	const text = font.encodedLines.join("");
	const bytes = new Uint8Array(Math.floor((text.length * BITS_PER_CHARACTER) / 8));
	let bits = 0;
	let bitCount = 0;
	let byteCount = 0;
	for (let index = 0; index < text.length; index++) {
		bits = (bits << BITS_PER_CHARACTER) | ((text.charCodeAt(index) - CHARACTER_CODE_OFFSET) & 0x3f);
		bitCount += BITS_PER_CHARACTER;
		if (bitCount >= 8) {
			bitCount -= 8;
			bytes[byteCount++] = bits >>> bitCount;
		}
	}
	return bytes;
}
