import {
	PaintStyle,
	PathVerb,
	type SkCanvas,
	Skia,
	type SkPaint,
	type SkPath,
	StrokeJoin,
} from "@shopify/react-native-skia";
import { inflateRect, type Point } from "~/formats/geometry";
import type { Drawing } from "~/formats/subtitles/ass/parse-drawing";
import type { TextShaper } from "../fonts/text-shaper";
import { getLineBox, type Shape } from "../layout/shapes";

const PATH_VERBS = { move: PathVerb.Move, line: PathVerb.Line, cubic: PathVerb.Cubic };
const MAX_OUTLINE_STEP_COUNT = 8;
const MIN_OUTLINE_STEP_PX = 1;

export interface DrawingContext {
	canvas: SkCanvas;
	shaper: TextShaper;
}

/** Closes every contour, so that a stroke follows its last edge too. */
export function createPath(drawing: Drawing, scale: Point): SkPath {
	const commands = drawing.commands.flatMap(({ verb, points }) => {
		const command = [PATH_VERBS[verb], ...points.flatMap(({ x, y }) => [x * scale.x, y * scale.y])];
		return verb === "move" ? [[PathVerb.Close], command] : [command];
	});
	return Skia.Path.MakeFromCmds([...commands, [PathVerb.Close]]) ?? Skia.Path.Make();
}

/** Draws the glyphs or the vector drawing of `shape`. `strokeWidth`, in pixels, applies to a stroke paint. */
export function drawContent(
	{ canvas, shaper }: DrawingContext,
	shape: Shape,
	paint: SkPaint,
	strokeWidth = 0,
): void {
	const { drawing, style } = shape.run;
	paint.setStrokeWidth(strokeWidth);
	canvas.save();
	if (drawing) {
		const path = createPath(drawing, shape.scale);
		canvas.translate(0, -shape.ascent);
		canvas.drawPath(path, paint);
		path.dispose();
	} else {
		canvas.scale(shape.scale.x, shape.scale.y);
		const maxScale = Math.max(shape.scale.x, shape.scale.y);
		shaper.drawText(canvas, shape.text, style, paint, strokeWidth / maxScale);
	}
	canvas.restore();
}

/**
 * A stroke has one radius and is scaled with the glyphs, while an ASS outline has two radii and is
 * not scaled. So the widest stroke that fits is repeated at `offsets` along the remaining axis.
 */
function planOutline({ run, scale, outlineRadius }: Shape): { radius: number; offsets: Point[] } {
	const maxScale = Math.max(scale.x, scale.y);
	const strokeScale = run.drawing
		? { x: 1, y: 1 }
		: { x: scale.x / maxScale, y: scale.y / maxScale };
	const radius = Math.min(outlineRadius.x / strokeScale.x, outlineRadius.y / strokeScale.y);
	const remainingX = outlineRadius.x - radius * strokeScale.x;
	const remainingY = outlineRadius.y - radius * strokeScale.y;
	const stepLength = Math.max(radius, MIN_OUTLINE_STEP_PX);
	const stepCount = Math.min(
		Math.ceil(Math.round(remainingX + remainingY) / stepLength),
		MAX_OUTLINE_STEP_COUNT,
	);
	const offsets = Array.from({ length: 2 * stepCount + 1 }, (_, index) => {
		const ratio = stepCount === 0 ? 0 : index / stepCount - 1;
		return { x: remainingX * ratio, y: remainingY * ratio };
	});
	return { radius, offsets };
}

/** Fills the area within the outline of `shape`, or its opaque box. */
export function drawSilhouette(context: DrawingContext, shape: Shape, paint: SkPaint): void {
	const { canvas } = context;
	if (shape.run.style.hasOpaqueBox) {
		canvas.drawRect(inflateRect(getLineBox(shape), shape.outlineRadius), paint);
		return;
	}
	const { radius, offsets } = planOutline(shape);
	paint.setStrokeJoin(StrokeJoin.Round);
	for (const offset of offsets) {
		canvas.save();
		canvas.translate(offset.x, offset.y);
		if (radius > 0) {
			paint.setStyle(PaintStyle.Stroke);
			drawContent(context, shape, paint, 2 * radius);
		}
		paint.setStyle(PaintStyle.Fill);
		drawContent(context, shape, paint);
		canvas.restore();
	}
}
