import { interpolate } from "./animation-clock";
import type { OverrideTag } from "./override-tags";
import type { Color, TextStyle } from "./script";
import {
	convertToAlpha,
	parseFontFamily,
	parseFontWeight,
	parseHexadecimal,
	parseNumber,
	unpackColor,
} from "./values";

/** `\fs+2` enlarges the font by two steps. */
const RELATIVE_FONT_SIZE_STEP = 0.1;

type PropertyOf<Value> = {
	[Key in keyof TextStyle]: TextStyle[Key] extends Value ? Key : never;
}[keyof TextStyle];

interface StyleChange {
	/** Modified in place. */
	style: TextStyle;
	/** Supplies the value for a tag without an argument. */
	baseStyle: TextStyle;
	/** Below 1 while an enclosing `\t` is incomplete. */
	progress: number;
}

type TagHandler = (change: StyleChange, argument: string | undefined) => void;

function createNumberHandler(...properties: PropertyOf<number>[]): TagHandler {
	return ({ style, baseStyle, progress }, argument) => {
		for (const property of properties) {
			style[property] = argument
				? interpolate(style[property], parseNumber(argument), progress)
				: baseStyle[property];
		}
	};
}

function createFlagHandler(property: PropertyOf<boolean>): TagHandler {
	return ({ style, baseStyle }, argument) => {
		style[property] = argument ? parseNumber(argument) !== 0 : baseStyle[property];
	};
}

function createColorHandler(property: PropertyOf<Color>): TagHandler {
	return ({ style, baseStyle, progress }, argument) => {
		const { red, green, blue, alpha } = style[property];
		const target = argument ? unpackColor(parseHexadecimal(argument)) : baseStyle[property];
		style[property] = {
			red: interpolate(red, target.red, progress),
			green: interpolate(green, target.green, progress),
			blue: interpolate(blue, target.blue, progress),
			alpha,
		};
	};
}

function createAlphaHandler(...properties: PropertyOf<Color>[]): TagHandler {
	return ({ style, baseStyle, progress }, argument) => {
		for (const property of properties) {
			const color = style[property];
			const transparency = interpolate(
				(1 - color.alpha) * 0xff,
				parseHexadecimal(argument ?? ""),
				progress,
			);
			const alpha = argument ? convertToAlpha(transparency) : baseStyle[property].alpha;
			style[property] = { ...color, alpha };
		}
	};
}

const setFontSize: TagHandler = ({ style, baseStyle, progress }, argument = "") => {
	const value = parseNumber(argument);
	const isRelative = /^[+-]/.test(argument);
	const target = isRelative ? style.fontSize * (1 + value * RELATIVE_FONT_SIZE_STEP) : value;
	const fontSize = interpolate(style.fontSize, target, progress);
	style.fontSize = fontSize > 0 ? fontSize : baseStyle.fontSize;
};

const setFontFamily: TagHandler = ({ style, baseStyle }, argument = "0") => {
	style.fontFamily = argument === "0" ? baseStyle.fontFamily : parseFontFamily(argument);
};

const setFontWeight: TagHandler = ({ style, baseStyle }, argument) => {
	style.fontWeight = argument ? parseFontWeight(argument) : baseStyle.fontWeight;
};

const TAG_HANDLERS: Record<string, TagHandler> = {
	fn: setFontFamily,
	fs: setFontSize,
	b: setFontWeight,
	i: createFlagHandler("isItalic"),
	u: createFlagHandler("isUnderlined"),
	s: createFlagHandler("isStruckOut"),
	c: createColorHandler("fillColor"),
	"1c": createColorHandler("fillColor"),
	"2c": createColorHandler("karaokeColor"),
	"3c": createColorHandler("outlineColor"),
	"4c": createColorHandler("shadowColor"),
	alpha: createAlphaHandler("fillColor", "karaokeColor", "outlineColor", "shadowColor"),
	"1a": createAlphaHandler("fillColor"),
	"2a": createAlphaHandler("karaokeColor"),
	"3a": createAlphaHandler("outlineColor"),
	"4a": createAlphaHandler("shadowColor"),
	fsc: createNumberHandler("scaleXPercent", "scaleYPercent"),
	fscx: createNumberHandler("scaleXPercent"),
	fscy: createNumberHandler("scaleYPercent"),
	fsp: createNumberHandler("letterSpacing"),
	fr: createNumberHandler("rotationZDeg"),
	frx: createNumberHandler("rotationXDeg"),
	fry: createNumberHandler("rotationYDeg"),
	frz: createNumberHandler("rotationZDeg"),
	fax: createNumberHandler("shearX"),
	fay: createNumberHandler("shearY"),
	bord: createNumberHandler("outlineX", "outlineY"),
	xbord: createNumberHandler("outlineX"),
	ybord: createNumberHandler("outlineY"),
	shad: createNumberHandler("shadowX", "shadowY"),
	xshad: createNumberHandler("shadowX"),
	yshad: createNumberHandler("shadowY"),
	blur: createNumberHandler("blurRadius"),
	be: createNumberHandler("edgeBlurPassCount"),
};

/** Ignores a `tag` that sets no property of `TextStyle`. */
export function applyStyleTag(tag: OverrideTag, change: StyleChange): void {
	TAG_HANDLERS[tag.name]?.(change, tag.args[0]);
}
