import type { TimeThumbsLayout } from "~/services/time-thumbs";

const MIN_PREVIEW_FRAME_COUNT = 10;

/** Rounds `positionSec` down to `thumbIntervalSec`, or to a tenth of a video that is too short for it. */
export function getPreviewTimeSec(
	layout: TimeThumbsLayout,
	positionSec: number,
	thumbIntervalSec: number,
): number {
	const durationSec = layout.frameCount * layout.intervalSec;
	const intervalSec = Math.min(thumbIntervalSec, Math.ceil(durationSec / MIN_PREVIEW_FRAME_COUNT));
	return Math.floor(positionSec / intervalSec) * intervalSec;
}
