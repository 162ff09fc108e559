import { type Point, scalePoint } from "~/formats/geometry";
import type { StyledRun } from "~/formats/subtitles/ass/evaluate-event";
import type { TextStyle } from "~/formats/subtitles/ass/script";
import type { Viewport } from "./viewport";

/** A line that holds only its line break has half the height of the font. */
const EMPTY_LINE_HEIGHT_RATIO = 0.5;

export interface Extent {
	width: number;
	ascent: number;
	descent: number;
}

export interface TextMeasurer {
	measureText(text: string, style: TextStyle): Extent;
}

/** A drawing, or a part of a run's text, measured in pixels. */
export interface Fragment extends Extent {
	run: StyledRun;
	text: string;
	/** Pixels per script unit, including `\fscx` and `\fscy`. */
	scale: Point;
	outlineRadius: Point;
}

function measureContent(run: StyledRun, text: string, measurer: TextMeasurer): Extent {
	if (run.drawing) {
		const { width, height } = run.drawing.bounds;
		return {
			width,
			ascent: height - run.drawingBaselineOffset,
			descent: run.drawingBaselineOffset,
		};
	}
	if (text === "\n") {
		const fontSize = run.style.fontSize * EMPTY_LINE_HEIGHT_RATIO;
		return measurer.measureText("", { ...run.style, fontSize });
	}
	return measurer.measureText(text, run.style);
}

export function createFragment(
	run: StyledRun,
	text: string,
	viewport: Viewport,
	measurer: TextMeasurer,
): Fragment {
	const { scaleXPercent, scaleYPercent, outlineX, outlineY } = run.style;
	const scale = {
		x: (Math.max(0, scaleXPercent) / 100) * (run.drawing ? viewport.scale.x : viewport.scale.y),
		y: (Math.max(0, scaleYPercent) / 100) * viewport.scale.y,
	};
	const outline = { x: Math.max(0, outlineX), y: Math.max(0, outlineY) };
	const { width, ascent, descent } = measureContent(run, text, measurer);
	return {
		run,
		text,
		scale,
		outlineRadius: scalePoint(outline, viewport.outlineScale),
		width: width * scale.x,
		ascent: ascent * scale.y,
		descent: descent * scale.y,
	};
}

/** Returns the extent of `extents` set side by side on one baseline. */
export function joinExtents(extents: Extent[]): Extent {
	const joined = { width: 0, ascent: 0, descent: 0 };
	for (const { width, ascent, descent } of extents) {
		joined.width += width;
		joined.ascent = Math.max(joined.ascent, ascent);
		joined.descent = Math.max(joined.descent, descent);
	}
	return joined;
}
