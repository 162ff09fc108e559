import { ClipOp, type SkCanvas, type SkImage, Skia } from "@shopify/react-native-skia";
import {
	getBoundingRect,
	getCorners,
	intersectRects,
	type Point,
	type Rect,
	scaleRect,
} from "~/formats/geometry";
import type { EventState } from "~/formats/subtitles/ass/evaluate-event";
import type { Clips } from "~/formats/subtitles/ass/event-tags";
import type { TextShaper } from "../fonts/text-shaper";
import type { Shape } from "../layout/shapes";
import type { Viewport } from "../layout/viewport";
import { createPath, type DrawingContext } from "./draw-geometry";
import { drawFill, drawOutline, drawShadow } from "./draw-shape";

const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };

export interface DrawableEvent {
	state: EventState;
	shapes: Shape[];
	viewport: Viewport;
}

export interface EventBitmap extends Point {
	image: SkImage;
}

function getClipRect({ rectangle }: Clips, viewport: Viewport): Rect {
	return intersectRects(scaleRect(rectangle.rect, viewport.scale), viewport) ?? EMPTY_RECT;
}

function getClipOperation(clip: { isInverse: boolean }): ClipOp {
	return clip.isInverse ? ClipOp.Difference : ClipOp.Intersect;
}

function applyClips(canvas: SkCanvas, clips: Clips, viewport: Viewport): void {
	// Antialiasing would leave seams between the adjacent clips that make up a gradient.
	canvas.clipRect(getClipRect(clips, viewport), getClipOperation(clips.rectangle), false);
	if (clips.vector) {
		const path = createPath(clips.vector.drawing, viewport.scale);
		canvas.clipPath(path, getClipOperation(clips.vector), true);
		path.dispose();
	}
}

export function drawEvent(
	context: DrawingContext,
	{ state, shapes, viewport }: DrawableEvent,
): void {
	context.canvas.save();
	applyClips(context.canvas, state.clips, viewport);
	// Each pass covers all shapes, so that an outline never hides the fill of its neighbour.
	for (const draw of [drawShadow, drawOutline, drawFill]) {
		for (const shape of shapes) {
			draw(context, shape, state.opacity);
		}
	}
	context.canvas.restore();
}

function getVisibleBounds({ state: { clips }, shapes, viewport }: DrawableEvent): Rect | null {
	const bounds = getBoundingRect(shapes.flatMap((shape) => getCorners(shape.bounds)));
	return intersectRects(
		bounds,
		clips.rectangle.isInverse ? viewport : getClipRect(clips, viewport),
	);
}

/** Draws `event` into an image of its own size. Returns null if none of it is visible. */
export function rasterizeEvent(shaper: TextShaper, event: DrawableEvent): EventBitmap | null {
	const bounds = getVisibleBounds(event);
	const surface =
		bounds && Skia.Surface.Make(Math.ceil(bounds.width) + 1, Math.ceil(bounds.height) + 1);
	if (!bounds || !surface) {
		return null;
	}
	const x = Math.floor(bounds.x);
	const y = Math.floor(bounds.y);
	const canvas = surface.getCanvas();
	canvas.clear(Skia.Color("transparent"));
	canvas.translate(-x, -y);
	drawEvent({ canvas, shaper }, event);
	const image = surface.makeImageSnapshot();
	surface.dispose();
	return { image, x, y };
}
