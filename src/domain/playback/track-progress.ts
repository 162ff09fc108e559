import { isVideoLoaded } from "~/services/engine-store";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";
import type { PlaybackPosition } from "./save-progress";

const SAVE_INTERVAL_MS = 10_000;

export interface ProgressTracker {
	/** Saves the latest position, unless it is already saved. */
	flush(): void;
	/** Flushes and stops observing the engine. */
	stop(): void;
}

/**
 * Calls `onSave` every 10 s, on pause, on failure and at the end, but never before the video
 * has reached its start position. Engine events drive it, because Android stops
 * JavaScript timers in picture-in-picture.
 */
export function trackProgress(
	engine: PlaybackEngine,
	onSave: (position: PlaybackPosition) => void,
): ProgressTracker {
	let latestPosition: PlaybackPosition | null = null;
	let savedPositionSec: number | null = null;
	let savedAtMs = Date.now();

	function flush(): void {
		if (latestPosition && latestPosition.positionSec !== savedPositionSec) {
			savedPositionSec = latestPosition.positionSec;
			savedAtMs = Date.now();
			onSave(latestPosition);
		}
	}

	function handleSnapshot(snapshot: PlaybackSnapshot): void {
		const { status, isPaused, positionSec, durationSec } = snapshot;
		if (status === "failed") {
			flush();
		}
		if (!isVideoLoaded(snapshot) || durationSec === null) {
			return;
		}
		latestPosition = { positionSec, durationSec };
		if (isPaused || status === "ended" || Date.now() - savedAtMs >= SAVE_INTERVAL_MS) {
			flush();
		}
	}

	const unsubscribe = engine.subscribe(handleSnapshot);
	return {
		flush,
		stop() {
			unsubscribe();
			flush();
		},
	};
}
