import { clamp } from "~/formats/clamp";
import { isPlaying } from "~/services/engine-store";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";

export const SEEK_STEP_SEC = 10;
const COUNTDOWN_SEC = 10;
/** Engines report four times per second, so a longer gap means that playback has stalled. */
const MAX_EXTRAPOLATION_SEC = 1;

/** Seeks `offsetSec` from the current position, staying within the video. */
export function seekByOffset(engine: PlaybackEngine, offsetSec: number): void {
	const { positionSec, durationSec } = engine.getSnapshot();
	if (durationSec !== null) {
		engine.seek(clamp(positionSec + offsetSec, 0, durationSec));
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

export function playFrom(engine: PlaybackEngine, positionSec: number): void {
	engine.seek(positionSec);
	engine.play();
}

/** Returns the position at this moment, between two of the engine's reports. */
export function estimatePositionSec(snapshot: PlaybackSnapshot): number {
	const elapsedSec = isPlaying(snapshot) ? (Date.now() - snapshot.positionTimestampMs) / 1000 : 0;
	return snapshot.positionSec + Math.min(elapsedSec, MAX_EXTRAPOLATION_SEC) * snapshot.rate;
}

/** Returns the seconds until the video ends, or null if more than 10 s or half of the video remain. */
export function getCountdownSec({
	positionSec,
	durationSec,
	rate,
}: PlaybackSnapshot): number | null {
	if (durationSec === null || positionSec < durationSec / 2) {
		return null;
	}
	const remainingSec = Math.ceil((durationSec - positionSec) / rate);
	return remainingSec > 0 && remainingSec <= COUNTDOWN_SEC ? remainingSec : null;
}

export function isWaitingForData({ status }: PlaybackSnapshot): boolean {
	return status === "loading" || status === "buffering";
}
