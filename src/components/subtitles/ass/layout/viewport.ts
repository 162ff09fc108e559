import type { Point, Rect, Size } from "~/formats/geometry";
import type { AssHeader } from "~/formats/subtitles/ass/script";

/** The output area in pixels, with the pixels per unit of each kind of length in a script. */
export interface Viewport extends Rect {
	/** For positions, margins and drawings. Glyphs use `y` on both axes, so that they keep their shape. */
	scale: Point;
	/** For outlines and shadows. */
	outlineScale: Point;
	blurScale: number;
}

/** `videoSize` is the resolution of the video, to which ASS relates blur and unscaled outlines. */
export function createViewport(header: AssHeader, outputSize: Size, videoSize: Size): Viewport {
	const getScale = (size: Size): Point => ({
		x: outputSize.width / size.width,
		y: outputSize.height / size.height,
	});
	const scale = getScale(header.playResolution);
	const videoScale = getScale(header.layoutResolution ?? videoSize);
	return {
		x: 0,
		y: 0,
		...outputSize,
		scale,
		outlineScale: header.scalesOutlines ? scale : videoScale,
		blurScale: videoScale.y,
	};
}
