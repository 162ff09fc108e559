import type { Size } from "../../geometry";
import type { CueTiming } from "../cue";

/** Any other value wraps into lines of similar width. */
export const WrapStyle = { greedy: 1, none: 2 } as const;

/** Each channel is from 0 to 1; an `alpha` of 1 is opaque. */
export interface Color {
	red: number;
	green: number;
	blue: number;
	alpha: number;
}

export interface Margins {
	left: number;
	right: number;
	vertical: number;
}

/** The properties that override tags can change within a line. Lengths are in script units. */
export interface TextStyle {
	fontFamily: string;
	/** The line height, not the em size. */
	fontSize: number;
	fontWeight: number;
	isItalic: boolean;
	isUnderlined: boolean;
	isStruckOut: boolean;
	fillColor: Color;
	/** The fill of a karaoke syllable before its start time. */
	karaokeColor: Color;
	outlineColor: Color;
	shadowColor: Color;
	scaleXPercent: number;
	scaleYPercent: number;
	letterSpacing: number;
	rotationXDeg: number;
	rotationYDeg: number;
	rotationZDeg: number;
	shearX: number;
	shearY: number;
	outlineX: number;
	outlineY: number;
	shadowX: number;
	shadowY: number;
	blurRadius: number;
	edgeBlurPassCount: number;
	hasOpaqueBox: boolean;
}

export interface AssStyle {
	text: TextStyle;
	/** 1 to 9, arranged as on a numeric keypad. */
	alignment: number;
	margins: Margins;
}

export interface AssEvent extends CueTiming {
	/** The position in the file, which orders the events of one layer. */
	readOrder: number;
	layer: number;
	styleName: string;
	/** A margin of 0 selects the style's margin. */
	margins: Margins;
	/** The text with its override blocks, unparsed. */
	markup: string;
}

export interface AssHeader {
	/** The size of the video in script units. */
	playResolution: Size;
	/** The video size that blur and unscaled outlines were authored for, if the script states it. */
	layoutResolution: Size | null;
	wrapStyle: number;
	scalesOutlines: boolean;
	hasKerning: boolean;
}

export interface EmbeddedFont {
	fileName: string;
	encodedLines: string[];
}

export interface AssScript extends AssHeader {
	styles: Map<string, AssStyle>;
	/** Applies to an event whose `styleName` is not in `styles`. */
	defaultStyle: AssStyle;
	events: AssEvent[];
	embeddedFonts: EmbeddedFont[];
}

export function getEventStyle(script: AssScript, event: AssEvent): AssStyle {
	return script.styles.get(event.styleName) ?? script.defaultStyle;
}
