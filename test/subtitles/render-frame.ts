import assert from "node:assert/strict";
import { AlphaType, ColorType, type SkCanvas, Skia } from "@shopify/react-native-skia";
import { AssRenderer, type AssRendererOptions } from "~/components/subtitles/ass/ass-renderer";
import { createFontLibrary } from "~/components/subtitles/ass/fonts/font-library";
import { getBoundingRect, type Point, type Rect } from "~/formats/geometry";
import type { AssScript } from "~/formats/subtitles/ass/script";
import { createSystemFonts } from "../factories/subtitles";

export const FRAME_SIZE = { width: 1280, height: 720 };
const MASK_THRESHOLD = 127;

export type Background = "black" | "white";

export function createTestRenderer(
	script: AssScript,
	fontFiles: Uint8Array[] = [],
	options: Partial<AssRendererOptions> = {},
): AssRenderer {
	return new AssRenderer({
		script,
		fonts: createFontLibrary(script, fontFiles, createSystemFonts()),
		outputSize: FRAME_SIZE,
		videoSize: FRAME_SIZE,
		topInset: 0,
		bottomInset: 0,
		...options,
	});
}

/** Returns the RGBA pixels of a frame after `draw`. */
export function renderFrame(
	draw: (canvas: SkCanvas) => unknown,
	background: Background = "black",
): Uint8Array {
	const surface = Skia.Surface.Make(FRAME_SIZE.width, FRAME_SIZE.height);
	assert(surface);
	const canvas = surface.getCanvas();
	canvas.clear(Skia.Color(background));
	draw(canvas);
	const pixels = canvas.readPixels(0, 0, {
		...FRAME_SIZE,
		colorType: ColorType.RGBA_8888,
		alphaType: AlphaType.Unpremul,
	});
	surface.dispose();
	assert(pixels instanceof Uint8Array);
	return pixels;
}

/** Returns one element per pixel, with a bit for each channel that is far from `background`. */
export function createMask(pixels: Uint8Array, background: Background = "black"): Uint8Array {
	const backgroundLevel = background === "black" ? 0 : 255;
	const mask = new Uint8Array(pixels.length / 4);
	for (let index = 0; index < mask.length; index++) {
		for (let channel = 0; channel < 3; channel++) {
			const difference = Math.abs(pixels[index * 4 + channel] - backgroundLevel);
			mask[index] |= Number(difference > MASK_THRESHOLD) << channel;
		}
	}
	return mask;
}

export function getMaskBounds(pixels: Uint8Array): Rect {
	const points: Point[] = [];
	createMask(pixels).forEach((bits, index) => {
		if (bits) {
			points.push({ x: index % FRAME_SIZE.width, y: Math.floor(index / FRAME_SIZE.width) });
		}
	});
	return getBoundingRect(points);
}
