import { describe, expect, it, vi } from "vitest";
import { FRAME_SIZE, getMaskBounds, renderFrame } from "~test/subtitles/render-frame";
import { drawBitmaps, type PgsFrame } from "./draw-bitmaps";

vi.mock("@shopify/react-native-skia", async () =>
	(await import("~test/subtitles/headless-skia")).loadHeadlessSkia(),
);

const pixels = new Uint8Array(300 * 60 * 4).fill(255);
const FRAME: PgsFrame = {
	planeSize: { width: 1920, height: 1080 },
	bitmaps: [{ objectId: 0, x: 810, y: 960, width: 300, height: 60, crop: null, pixels }],
};

describe("drawBitmaps", () => {
	it.each([
		{ name: "scales the plane to the video", height: 720, bottomInset: 0, expectedY: 640 },
		{ name: "keeps a bitmap inside a cropped video", height: 540, bottomInset: 0, expectedY: 460 },
		{ name: "moves a bitmap above bottomInset", height: 720, bottomInset: 100, expectedY: 580 },
	])("$name", ({ height, bottomInset, expectedY }) => {
		const framePixels = renderFrame((canvas) =>
			drawBitmaps(canvas, FRAME, { ...FRAME_SIZE, height }, { topInset: 0, bottomInset }),
		);

		expect(getMaskBounds(framePixels)).toMatchObject({ x: 540, y: expectedY });
	});
});
