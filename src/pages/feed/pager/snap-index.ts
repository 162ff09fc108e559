/** A swipe counts as if the finger had kept its velocity for this long. */
const PROJECTION_SEC = 0.2;
const MIN_SWIPE_PAGES = 0.2;

/** Distances are in pages, and positive towards the next page. */
interface Swipe {
	scrollPosition: number;
	distance: number;
	velocityPerSec: number;
}

/** Returns the index of the page that a released swipe settles on. */
export function getSnapIndex(
	{ scrollPosition, distance, velocityPerSec }: Swipe,
	currentIndex: number,
): number {
	"worklet";
	const projectedDistance = distance + velocityPerSec * PROJECTION_SEC;
	if (Math.abs(projectedDistance) < MIN_SWIPE_PAGES) {
		return currentIndex;
	}
	// `currentIndex` changes during the swipe if the clip ends, so the target is the page in view.
	return projectedDistance > 0 ? Math.ceil(scrollPosition) : Math.floor(scrollPosition);
}
