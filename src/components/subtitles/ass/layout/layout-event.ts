import {
	getBoundingRect,
	getCorners,
	inflateRect,
	type Point,
	type Rect,
	scalePoint,
} from "~/formats/geometry";
import { interpolate } from "~/formats/subtitles/ass/animation-clock";
import type { EventState, StyledRun } from "~/formats/subtitles/ass/evaluate-event";
import { createFragment, type Fragment, joinExtents, type TextMeasurer } from "./fragments";
import type { Viewport } from "./viewport";
import { tokenizeText, wrapLines } from "./wrap-lines";

export interface PlacedFragment extends Fragment {
	/** The start of the baseline. */
	position: Point;
}

/** The geometry of an event in pixels, before rotation and shear. */
export interface EventLayout {
	fragments: PlacedFragment[];
	rotationOrigin: Point;
	/** The lines and their outlines. */
	collisionBox: Rect;
}

/** Returns the point of a text block that its alignment fixes, as fractions of its size. */
function getAnchorRatio(alignment: number): Point {
	return { x: ((alignment - 1) % 3) / 2, y: 1 - Math.floor((alignment - 1) / 3) / 2 };
}

function getAnchor({ position, alignment, margins }: EventState, viewport: Viewport): Point {
	const { width, height, scale } = viewport;
	if (position) {
		return scalePoint(position, scale);
	}
	const ratio = getAnchorRatio(alignment);
	return {
		x: interpolate(margins.left * scale.x, width - margins.right * scale.x, ratio.x),
		y: interpolate(margins.vertical * scale.y, height - margins.vertical * scale.y, ratio.y),
	};
}

/** Returns the text that each run has among the `tokens` of one line. */
function joinTextByRun(tokens: Fragment[]): [StyledRun, string][] {
	const textByRun = new Map<StyledRun, string>();
	for (const { run, text } of tokens) {
		textByRun.set(run, (textByRun.get(run) ?? "") + text);
	}
	return [...textByRun];
}

/** Letter spacing follows the horizontal scale of `viewport`, although glyphs follow the vertical. */
function correctLetterSpacing(run: StyledRun, { scale }: Viewport): StyledRun {
	const letterSpacing = (run.style.letterSpacing * scale.x) / scale.y;
	return letterSpacing === 0 ? run : { ...run, style: { ...run.style, letterSpacing } };
}

/** Runs stay in left-to-right order even in Arabic, because scripts are authored for that. */
function breakLines(state: EventState, viewport: Viewport, measurer: TextMeasurer): Fragment[][] {
	const measureFragment = (run: StyledRun, text: string): Fragment =>
		createFragment(run, text, viewport, measurer);
	const runs = state.runs.map((run) => correctLetterSpacing(run, viewport));
	const tokens = runs.flatMap((run) =>
		run.drawing
			? measureFragment(run, "")
			: tokenizeText(run.text).map((text) => measureFragment(run, text)),
	);
	const maxWidth = viewport.width - (state.margins.left + state.margins.right) * viewport.scale.x;
	return wrapLines(tokens, maxWidth, state.wrapStyle).map((line) =>
		joinTextByRun(line).map(([run, text]) => measureFragment(run, text)),
	);
}

function placeFragments(lines: Fragment[][], anchor: Point, ratio: Point): PlacedFragment[] {
	const height = lines.map(joinExtents).reduce((sum, line) => sum + line.ascent + line.descent, 0);
	const placedFragments: PlacedFragment[] = [];
	let lineTop = anchor.y - height * ratio.y;
	for (const line of lines) {
		const { width, ascent, descent } = joinExtents(line);
		let x = anchor.x - width * ratio.x;
		for (const fragment of line) {
			placedFragments.push({ ...fragment, position: { x, y: lineTop + ascent } });
			x += fragment.width;
		}
		lineTop += ascent + descent;
	}
	return placedFragments;
}

function getOutlinedCorners(fragment: PlacedFragment): Point[] {
	const { position, width, ascent, descent, outlineRadius } = fragment;
	const box = { x: position.x, y: position.y - ascent, width, height: ascent + descent };
	return getCorners(inflateRect(box, outlineRadius));
}

export function layoutEvent(
	state: EventState,
	viewport: Viewport,
	measurer: TextMeasurer,
): EventLayout {
	const anchor = getAnchor(state, viewport);
	const lines = breakLines(state, viewport, measurer);
	const fragments = placeFragments(lines, anchor, getAnchorRatio(state.alignment));
	return {
		fragments: fragments.filter(({ text, scale }) => text !== "\n" && scale.x > 0 && scale.y > 0),
		rotationOrigin: state.rotationOrigin
			? scalePoint(state.rotationOrigin, viewport.scale)
			: anchor,
		collisionBox: getBoundingRect(fragments.flatMap(getOutlinedCorners)),
	};
}
