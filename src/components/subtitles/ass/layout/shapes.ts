import { clamp } from "~/formats/clamp";
import {
	getBoundingRect,
	getCorners,
	inflateRect,
	type Point,
	type Rect,
	scalePoint,
	scaleRect,
} from "~/formats/geometry";
import type { TextStyle } from "~/formats/subtitles/ass/script";
import type { Fragment } from "./fragments";
import type { EventLayout } from "./layout-event";
import { createFragmentMatrix, type Matrix, transformPoint } from "./transform";
import type { Viewport } from "./viewport";

/** `\blur` gives the half width at half maximum of a Gaussian. */
const SIGMA_PER_BLUR_RADIUS = 0.85;
/** The variance of the [1, 2, 1] kernel that one `\be` pass applies. */
const EDGE_BLUR_VARIANCE = 0.5;
const MAX_BLUR_AMOUNT = 100;
const BLUR_EXTENT_SIGMAS = 3;
/** How far a glyph may extend past its advance and its line, as a fraction of the font size. */
const GLYPH_OVERHANG_RATIO = 0.5;

/** A fragment with everything that drawing it needs, in pixels. */
export interface Shape extends Fragment {
	matrix: Matrix;
	shadowOffset: Point;
	blurSigma: number;
	/** Contains the blurred outline, before `matrix` is applied. */
	localBounds: Rect;
	/** Contains every pixel that the shape draws in the viewport. */
	bounds: Rect;
}

/** Returns the line box of `fragment`, relative to the start of its baseline. */
export function getLineBox({ width, ascent, descent }: Fragment): Rect {
	return { x: 0, y: -ascent, width, height: ascent + descent };
}

function getContentBounds(fragment: Fragment): Rect {
	const { run, scale, ascent } = fragment;
	if (run.drawing) {
		const bounds = scaleRect(run.drawing.bounds, scale);
		return { ...bounds, y: bounds.y - ascent };
	}
	const overhang = run.style.fontSize * GLYPH_OVERHANG_RATIO;
	return inflateRect(getLineBox(fragment), scalePoint({ x: overhang, y: overhang }, scale));
}

function getBlurSigma(style: TextStyle, viewport: Viewport): number {
	const blurRadius = clamp(style.blurRadius, 0, MAX_BLUR_AMOUNT);
	const edgeBlurPassCount = clamp(style.edgeBlurPassCount, 0, MAX_BLUR_AMOUNT);
	const gaussianSigma = blurRadius * SIGMA_PER_BLUR_RADIUS * viewport.blurScale;
	return Math.sqrt(gaussianSigma ** 2 + edgeBlurPassCount * EDGE_BLUR_VARIANCE);
}

export function transformCorners(matrix: Matrix, rect: Rect): Point[] {
	return getCorners(rect).map((corner) => transformPoint(matrix, corner));
}

/** Transforms the fragments of `layout`, after moving them down by `offsetY`. */
export function createShapes(layout: EventLayout, offsetY: number, viewport: Viewport): Shape[] {
	const applyOffset = ({ x, y }: Point): Point => ({ x, y: y + offsetY });
	const origin = applyOffset(layout.rotationOrigin);
	return layout.fragments.map((fragment) => {
		const { style } = fragment.run;
		const position = applyOffset(fragment.position);
		const matrix = createFragmentMatrix({ ...fragment, position }, origin, viewport.blurScale);
		const shadowOffset = scalePoint({ x: style.shadowX, y: style.shadowY }, viewport.outlineScale);
		const blurSigma = getBlurSigma(style, viewport);
		const blurExtent = blurSigma * BLUR_EXTENT_SIGMAS;
		const localBounds = inflateRect(getContentBounds(fragment), {
			x: fragment.outlineRadius.x + blurExtent,
			y: fragment.outlineRadius.y + blurExtent,
		});
		const bounds = inflateRect(getBoundingRect(transformCorners(matrix, localBounds)), {
			x: Math.abs(shadowOffset.x),
			y: Math.abs(shadowOffset.y),
		});
		return { ...fragment, matrix, shadowOffset, blurSigma, localBounds, bounds };
	});
}
