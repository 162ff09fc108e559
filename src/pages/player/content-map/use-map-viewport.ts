import { useState } from "react";
import { getInitialIntervalSec, listMapIntervals } from "~/domain/frames/content-map";
import type { ZoomDirection } from "../gestures/use-pinch-steps";

export interface TimeRange {
	startSec: number;
	endSec: number;
}

/** A time, and its position from the top (0) to the bottom (1) of the grid. */
export interface ScrollAnchor {
	timeSec: number;
	viewFraction: number;
}

export interface MapViewport {
	intervalsSec: number[];
	intervalSec: number;
	anchor: ScrollAnchor;
	visibleRange: TimeRange;
	setVisibleRange(range: TimeRange): void;
	scrollToTime(timeSec: number): void;
	/** Keeps the time at `viewFraction` in place: by default a visible `positionSec`, else the centre. */
	selectInterval(intervalSec: number, viewFraction?: number): void;
	canZoom(direction: ZoomDirection): boolean;
	zoomByStep(direction: ZoomDirection, viewFraction?: number): void;
}

const CENTER_FRACTION = 0.5;

/** The interval of the Content Map and the range that it shows. */
export function useMapViewport(
	durationSec: number,
	minIntervalSec: number,
	positionSec: number,
): MapViewport {
	const intervalsSec = listMapIntervals(durationSec, minIntervalSec);
	const [intervalSec, setIntervalSec] = useState(getInitialIntervalSec(durationSec, intervalsSec));
	const [anchor, setAnchor] = useState({ timeSec: positionSec, viewFraction: CENTER_FRACTION });
	const [visibleRange, setVisibleRange] = useState({ startSec: positionSec, endSec: positionSec });

	function getDefaultViewFraction(): number {
		const { startSec, endSec } = visibleRange;
		const isPositionVisible = positionSec >= startSec && positionSec < endSec;
		return isPositionVisible ? (positionSec - startSec) / (endSec - startSec) : CENTER_FRACTION;
	}

	function selectInterval(
		selectedIntervalSec: number,
		viewFraction = getDefaultViewFraction(),
	): void {
		const { startSec, endSec } = visibleRange;
		const timeSec = startSec + (endSec - startSec) * viewFraction;
		setAnchor({ timeSec, viewFraction });
		// A further step before the grid has reported its range keeps the same anchor.
		setVisibleRange({ startSec: timeSec, endSec: timeSec });
		setIntervalSec(selectedIntervalSec);
	}

	function findAdjacentInterval(direction: ZoomDirection): number | undefined {
		return intervalsSec[intervalsSec.indexOf(intervalSec) + (direction === "in" ? -1 : 1)];
	}

	return {
		intervalsSec,
		intervalSec,
		anchor,
		visibleRange,
		setVisibleRange,
		selectInterval,
		scrollToTime: (timeSec) => setAnchor({ timeSec, viewFraction: CENTER_FRACTION }),
		canZoom: (direction) => findAdjacentInterval(direction) !== undefined,
		zoomByStep(direction, viewFraction) {
			const adjacentIntervalSec = findAdjacentInterval(direction);
			if (adjacentIntervalSec !== undefined) {
				selectInterval(adjacentIntervalSec, viewFraction);
			}
		},
	};
}
