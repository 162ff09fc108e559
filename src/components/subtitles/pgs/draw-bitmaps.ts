import {
	AlphaType,
	ColorType,
	FilterMode,
	MipmapMode,
	type SkCanvas,
	Skia,
} from "@shopify/react-native-skia";
import { type Rect, type Size, scaleRect } from "~/formats/geometry";
import type { PgsBitmap } from "~/formats/subtitles/pgs/decode-display-set";
import { findCollisionOffset, getReservedRects, type ReservedInsets } from "../collisions";

export interface PgsFrame {
	/** The size of the plane that the bitmaps are positioned on. */
	planeSize: Size;
	bitmaps: PgsBitmap[];
}

function getSourceRect({ crop, width, height }: PgsBitmap): Rect {
	return crop ?? { x: 0, y: 0, width, height };
}

/**
 * A video whose black bars were cropped is smaller than the plane along one axis. A bitmap keeps its
 * aspect ratio, its distance from the horizontal centre and its distance from the nearer horizontal edge.
 */
function getTargetRect(bitmap: PgsBitmap, planeSize: Size, outputSize: Size): Rect {
	const scale = Math.max(outputSize.width / planeSize.width, outputSize.height / planeSize.height);
	const rect = scaleRect(
		{ ...getSourceRect(bitmap), x: bitmap.x, y: bitmap.y },
		{ x: scale, y: scale },
	);
	const croppedWidth = planeSize.width * scale - outputSize.width;
	const croppedHeight = planeSize.height * scale - outputSize.height;
	const y = isInLowerHalf(bitmap, planeSize) ? rect.y - croppedHeight : rect.y;
	return { ...rect, x: rect.x - croppedWidth / 2, y };
}

function isInLowerHalf(bitmap: PgsBitmap, planeSize: Size): boolean {
	return bitmap.y + getSourceRect(bitmap).height / 2 >= planeSize.height / 2;
}

function drawBitmap(canvas: SkCanvas, bitmap: PgsBitmap, targetRect: Rect): void {
	const { width, height, pixels } = bitmap;
	const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
	const image = Skia.Image.MakeImage(format, Skia.Data.fromBytes(pixels), pixels.length / height);
	if (image) {
		canvas.drawImageRectOptions(
			image,
			getSourceRect(bitmap),
			targetRect,
			FilterMode.Linear,
			MipmapMode.Linear,
		);
		image.dispose();
	}
}

/** Scales the bitmaps of `frame` to `outputSize` and moves them out of the bands of `insets`. */
export function drawBitmaps(
	canvas: SkCanvas,
	{ planeSize, bitmaps }: PgsFrame,
	outputSize: Size,
	insets: ReservedInsets,
): void {
	const obstacles = getReservedRects(outputSize, insets);
	const getCenterDistance = (bitmap: PgsBitmap): number =>
		Math.abs(bitmap.y - planeSize.height / 2);
	// The outermost bitmap is first, so that it displaces the next one when it moves inwards.
	for (const bitmap of [...bitmaps].sort(
		(first, second) => getCenterDistance(second) - getCenterDistance(first),
	)) {
		const rect = getTargetRect(bitmap, planeSize, outputSize);
		const direction = isInLowerHalf(bitmap, planeSize) ? "up" : "down";
		const movedRect = { ...rect, y: rect.y + findCollisionOffset(rect, obstacles, direction) };
		const fitsOutput = movedRect.y >= 0 && movedRect.y + movedRect.height <= outputSize.height;
		drawBitmap(canvas, bitmap, fitsOutput ? movedRect : rect);
		obstacles.push(movedRect);
	}
}
