import type { Size } from "~/formats/geometry";
import type { MediaFormat } from "~/models/media-item";
import type { ContentFit } from "~/services/playback-engine";

/** A 9:16 clip that fills a 9:21 screen keeps 76% of its picture. */
const MIN_VISIBLE_FRACTION = 0.76;

/** A clip fills the window if little of it is cropped. Any other clip is letterboxed. */
export function getContentFit(
	format: Pick<MediaFormat, "width" | "height"> | undefined,
	windowSize: Size,
): ContentFit {
	if (!format?.width || !format.height) {
		return "contain";
	}
	const relativeAspect = format.width / format.height / (windowSize.width / windowSize.height);
	return Math.min(relativeAspect, 1 / relativeAspect) >= MIN_VISIBLE_FRACTION ? "cover" : "contain";
}
