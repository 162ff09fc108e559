import type { ReservedInsets } from "~/components/subtitles/collisions";
import type { Settings } from "~/database/settings-repository";
import { clamp } from "~/formats/clamp";
import type { Rect, Size } from "~/formats/geometry";
import type { ContentFit } from "~/services/playback-engine";

const DEFAULT_VIDEO_SIZE = { width: 16, height: 9 };
const FONT_SIZE_PER_WIDTH = 0.03;
const MIN_FONT_SIZE = 15;
const MAX_FONT_SIZE = 32;
const FONT_SCALES: Record<Settings["subtitleSize"], number> = { small: 0.8, medium: 1, large: 1.3 };

/**
 * Returns the rectangle that subtitles are laid out in: the picture, centred in `area`.
 * A picture that `cover` crops at the sides counts as fitted, so that no text is cut off.
 */
export function getVideoRect(area: Rect, videoSize: Size | null, contentFit: ContentFit): Rect {
	const size = videoSize ?? DEFAULT_VIDEO_SIZE;
	const widthScale = area.width / size.width;
	const scale =
		contentFit === "cover" ? widthScale : Math.min(widthScale, area.height / size.height);
	const width = size.width * scale;
	const height = size.height * scale;
	return {
		x: area.x + (area.width - width) / 2,
		y: area.y + (area.height - height) / 2,
		width,
		height,
	};
}

/** Returns how much of `videoRect` lies above `minY` and below `maxY`. */
export function getHiddenInsets(videoRect: Rect, minY: number, maxY: number): ReservedInsets {
	return {
		topInset: Math.max(0, minY - videoRect.y),
		bottomInset: Math.max(0, videoRect.y + videoRect.height - maxY),
	};
}

export function getFontSize(videoRect: Rect, subtitleSize: Settings["subtitleSize"]): number {
	const mediumSize = clamp(videoRect.width * FONT_SIZE_PER_WIDTH, MIN_FONT_SIZE, MAX_FONT_SIZE);
	return Math.round(mediumSize * FONT_SCALES[subtitleSize]);
}
