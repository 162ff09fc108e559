import type { PlaybackEngine } from "~/services/playback-engine";

export const SEEK_STEP_SEC = 10;

/** Seeks `offsetSec` from the current position, staying within the video. */
export function seekByOffset(engine: PlaybackEngine, offsetSec: number): void {
	const { positionSec, durationSec } = engine.getSnapshot();
	if (durationSec !== null) {
		engine.seek(Math.min(durationSec, Math.max(0, positionSec + offsetSec)));
	}
}

/** Pauses or plays. A video that has ended plays from its start. */
export function togglePlayback(engine: PlaybackEngine): void {
	const { status, isPaused } = engine.getSnapshot();
	if (status === "ended") {
		engine.seek(0);
	}
	if (isPaused) {
		engine.play();
	} else {
		engine.pause();
	}
}
