import {
	BlendMode,
	ClipOp,
	type SkCanvas,
	Skia,
	type SkPaint,
	TileMode,
} from "@shopify/react-native-skia";
import type { Color } from "~/formats/subtitles/ass/script";
import { type Shape, transformCorners } from "../layout/shapes";
import { type DrawingContext, drawContent, drawSilhouette } from "./draw-geometry";

/** One colour of a shape. */
interface Pass {
	color: Color;
	opacity: number;
	blurSigma: number;
	/** Set if `draw` erases pixels, which must not affect earlier passes. */
	isIsolated?: boolean;
	/** Draws relative to the start of the shape's baseline. */
	draw(paint: SkPaint): void;
}

/** Opens a layer, so that overlapping strokes are blurred and made translucent as one. */
function saveEffectLayer(canvas: SkCanvas, shape: Shape, alpha: number, blurSigma: number): void {
	const paint = Skia.Paint();
	paint.setAlphaf(alpha);
	if (blurSigma > 0) {
		const filter = Skia.ImageFilter.MakeBlur(blurSigma, blurSigma, TileMode.Decal);
		paint.setImageFilter(filter);
		filter.dispose();
	}
	canvas.saveLayer(paint, shape.bounds);
	paint.dispose();
}

function drawPass(canvas: SkCanvas, shape: Shape, pass: Pass): void {
	const { color, opacity, blurSigma, isIsolated, draw } = pass;
	const alpha = color.alpha * opacity;
	if (alpha <= 0) {
		return;
	}
	if (isIsolated || alpha < 1 || blurSigma > 0) {
		saveEffectLayer(canvas, shape, alpha, blurSigma);
	} else {
		canvas.save();
	}
	const paint = Skia.Paint();
	paint.setColor(Float32Array.of(color.red, color.green, color.blue, 1));
	canvas.concat(shape.matrix.flat());
	draw(paint);
	canvas.restore();
	paint.dispose();
}

function hasOutline({ outlineRadius }: Shape): boolean {
	return outlineRadius.x > 0 || outlineRadius.y > 0;
}

export function drawShadow(context: DrawingContext, shape: Shape, opacity: number): void {
	const { canvas } = context;
	const { shadowOffset, blurSigma, run } = shape;
	const hasShadow = hasOutline(shape) || run.style.fillColor.alpha > 0;
	if (!hasShadow || (shadowOffset.x === 0 && shadowOffset.y === 0)) {
		return;
	}
	canvas.save();
	canvas.translate(shadowOffset.x, shadowOffset.y);
	drawPass(canvas, shape, {
		color: run.style.shadowColor,
		opacity,
		blurSigma,
		draw: (paint) => drawSilhouette(context, shape, paint),
	});
	canvas.restore();
}

export function drawOutline(context: DrawingContext, shape: Shape, opacity: number): void {
	const { style, isOutlineHidden } = shape.run;
	if (!hasOutline(shape) || isOutlineHidden) {
		return;
	}
	const isFillTranslucent = Math.min(style.fillColor.alpha, style.karaokeColor.alpha, opacity) < 1;
	drawPass(context.canvas, shape, {
		color: style.outlineColor,
		opacity,
		blurSigma: shape.blurSigma,
		isIsolated: isFillTranslucent,
		draw(paint) {
			drawSilhouette(context, shape, paint);
			// The video, not the outline, must show through a translucent fill.
			if (isFillTranslucent && !style.hasOpaqueBox) {
				paint.setBlendMode(BlendMode.DstOut);
				drawContent(context, shape, paint);
			}
		},
	});
}

/** Keeps the part of `shape` that a karaoke sweep has passed or, with `Difference`, the rest. */
function clipToSweep(canvas: SkCanvas, shape: Shape, operation: ClipOp): void {
	const width = shape.width * shape.run.karaokeProgress - shape.localBounds.x;
	const path = Skia.Path.Polygon(
		transformCorners(shape.matrix, { ...shape.localBounds, width }),
		true,
	);
	canvas.clipPath(path, operation, false);
	path.dispose();
}

export function drawFill(context: DrawingContext, shape: Shape, opacity: number): void {
	const { canvas } = context;
	const { style, karaokeProgress } = shape.run;
	// Where a shape has an outline, only the outline is blurred.
	const blurSigma = hasOutline(shape) && !style.hasOpaqueBox ? 0 : shape.blurSigma;
	const draw = (paint: SkPaint): void => drawContent(context, shape, paint);
	if (karaokeProgress === 0 || karaokeProgress === 1) {
		const color = karaokeProgress === 1 ? style.fillColor : style.karaokeColor;
		drawPass(canvas, shape, { color, opacity, blurSigma, draw });
		return;
	}
	for (const { color, operation } of [
		{ color: style.fillColor, operation: ClipOp.Intersect },
		{ color: style.karaokeColor, operation: ClipOp.Difference },
	]) {
		canvas.save();
		clipToSweep(canvas, shape, operation);
		drawPass(canvas, shape, { color, opacity, blurSigma, draw });
		canvas.restore();
	}
}
