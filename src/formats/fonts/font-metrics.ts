import { getTable, type Tables } from "./font-tables";

const HEAD_UNITS_PER_EM_OFFSET = 18;
const HHEA_OFFSETS = { ascender: 4, descender: 6 };
const OS2_OFFSETS = { strikeoutSize: 26, strikeoutPosition: 28, winAscent: 74, winDescent: 76 };
const POST_OFFSETS = { underlinePosition: 8, underlineThickness: 10 };

interface DecorationLine {
	/** Positive above the baseline. */
	positionEm: number;
	thicknessEm: number;
}

/** Fractions of the em size. The ascent and the descent are both positive. */
export interface FontMetrics {
	ascentEm: number;
	descentEm: number;
	underline: DecorationLine;
	strikeOut: DecorationLine;
}

/** The metrics of Arial, the default font of ASS. */
export const DEFAULT_FONT_METRICS: FontMetrics = {
	ascentEm: 0.905,
	descentEm: 0.212,
	underline: { positionEm: -0.106, thicknessEm: 0.073 },
	strikeOut: { positionEm: 0.259, thicknessEm: 0.05 },
};

/** Prefers the Windows ascent and descent of `OS/2`, because they define an ASS font size. */
export function readFontMetrics(tables: Tables): FontMetrics {
	const unitsPerEm = getTable(tables, "head").getUint16(HEAD_UNITS_PER_EM_OFFSET);
	const readEm = (tag: string, offset: number): number =>
		(tables.get(tag)?.getInt16(offset) ?? 0) / unitsPerEm;
	let ascentEm = readEm("OS/2", OS2_OFFSETS.winAscent);
	let descentEm = readEm("OS/2", OS2_OFFSETS.winDescent);
	if (ascentEm + descentEm <= 0) {
		ascentEm = readEm("hhea", HHEA_OFFSETS.ascender);
		descentEm = -readEm("hhea", HHEA_OFFSETS.descender);
	}
	if (unitsPerEm === 0 || ascentEm + descentEm <= 0) {
		throw new Error(`Invalid unitsPerEm=${unitsPerEm} or lineHeightEm=${ascentEm + descentEm}`);
	}
	return {
		ascentEm,
		descentEm,
		underline: {
			positionEm: readEm("post", POST_OFFSETS.underlinePosition),
			thicknessEm: readEm("post", POST_OFFSETS.underlineThickness),
		},
		strikeOut: {
			positionEm: readEm("OS/2", OS2_OFFSETS.strikeoutPosition),
			thicknessEm: readEm("OS/2", OS2_OFFSETS.strikeoutSize),
		},
	};
}
