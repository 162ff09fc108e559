import type { Size } from "../../geometry";
import { parseTimestampMs } from "../timestamp";
import type { AssEvent, AssHeader, AssStyle, Color, Margins, TextStyle } from "./script";
import {
	convertSsaAlignment,
	isAlignment,
	parseFontFamily,
	parseFontWeight,
	parseHexadecimal,
	parseNumber,
	unpackColor,
} from "./values";

const DEFAULT_PLAY_RESOLUTION: Size = { width: 384, height: 288 };
const SXGA: Size = { width: 1280, height: 1024 };
const DEFAULT_ASPECT_RATIO = 4 / 3;
const DEFAULT_FONT_SIZE = 18;
const BOTTOM_CENTER_ALIGNMENT = 2;
const OPAQUE_BOX_BORDER_STYLE = 3;

/** The values of one line, or of `[Script Info]`, by lowercase field name. */
export type Fields = Record<string, string | undefined>;

/** Derives a missing dimension as VSFilter does. */
function parsePlayResolution(fields: Fields): Size {
	const width = parseNumber(fields.playresx);
	const height = parseNumber(fields.playresy);
	if (width > 0 && height > 0) {
		return { width, height };
	}
	if (width === SXGA.width || height === SXGA.height) {
		return SXGA;
	}
	if (width > 0) {
		return { width, height: width / DEFAULT_ASPECT_RATIO };
	}
	return height > 0 ? { width: height * DEFAULT_ASPECT_RATIO, height } : DEFAULT_PLAY_RESOLUTION;
}

function parseBoolean(text = ""): boolean {
	return /^yes/i.test(text) || parseNumber(text) !== 0;
}

export function parseHeader(fields: Fields): AssHeader {
	const width = parseNumber(fields.layoutresx);
	const height = parseNumber(fields.layoutresy);
	return {
		playResolution: parsePlayResolution(fields),
		layoutResolution: width > 0 && height > 0 ? { width, height } : null,
		wrapStyle: parseNumber(fields.wrapstyle),
		scalesOutlines: parseBoolean(fields.scaledborderandshadow),
		hasKerning: parseBoolean(fields.kerning),
	};
}

/** ASS writes colours in hexadecimal and SSA in decimal. */
function parseStyleColor(text = "0"): Color {
	return unpackColor(/^&?H/i.test(text) ? parseHexadecimal(text) : Number(text));
}

function parseMargins(fields: Fields): Margins {
	return {
		left: parseNumber(fields.marginl),
		right: parseNumber(fields.marginr),
		vertical: parseNumber(fields.marginv),
	};
}

function parseTextStyle(fields: Fields): TextStyle {
	const outline = parseNumber(fields.outline);
	const shadow = Math.max(0, parseNumber(fields.shadow));
	return {
		fontFamily: parseFontFamily(fields.fontname ?? ""),
		fontSize: parseNumber(fields.fontsize, DEFAULT_FONT_SIZE),
		fontWeight: parseFontWeight(fields.bold),
		isItalic: parseBoolean(fields.italic),
		isUnderlined: parseBoolean(fields.underline),
		isStruckOut: parseBoolean(fields.strikeout),
		fillColor: parseStyleColor(fields.primarycolour ?? "&HFFFFFF"),
		karaokeColor: parseStyleColor(fields.secondarycolour),
		outlineColor: parseStyleColor(fields.outlinecolour ?? fields.backcolour),
		shadowColor: parseStyleColor(fields.backcolour),
		scaleXPercent: parseNumber(fields.scalex, 100),
		scaleYPercent: parseNumber(fields.scaley, 100),
		letterSpacing: parseNumber(fields.spacing),
		rotationXDeg: 0,
		rotationYDeg: 0,
		rotationZDeg: parseNumber(fields.angle),
		shearX: 0,
		shearY: 0,
		outlineX: outline,
		outlineY: outline,
		shadowX: shadow,
		shadowY: shadow,
		blurRadius: 0,
		edgeBlurPassCount: 0,
		hasOpaqueBox: parseNumber(fields.borderstyle) === OPAQUE_BOX_BORDER_STYLE,
	};
}

export function parseStyle(fields: Fields, isSsa: boolean): AssStyle {
	const storedAlignment = parseNumber(fields.alignment);
	const alignment = isSsa ? convertSsaAlignment(storedAlignment) : storedAlignment;
	return {
		text: parseTextStyle(fields),
		alignment: isAlignment(alignment) ? alignment : BOTTOM_CENTER_ALIGNMENT,
		margins: parseMargins(fields),
	};
}

/** SSA editors prefix some style names with `*`. */
export function parseStyleName(text = ""): string {
	return text.startsWith("*") ? text.slice(1) : text;
}

/** An invalid timestamp becomes NaN. */
export function parseEvent(fields: Fields, readOrder: number): AssEvent {
	return {
		startMs: parseTimestampMs(fields.start ?? ""),
		endMs: parseTimestampMs(fields.end ?? ""),
		readOrder,
		layer: parseNumber(fields.layer),
		styleName: parseStyleName(fields.style),
		margins: parseMargins(fields),
		markup: fields.text ?? "",
	};
}
