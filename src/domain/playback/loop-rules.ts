import { isPlaying } from "~/services/engine-store";
import type { PlaybackEngine } from "~/services/playback-engine";
import { estimatePositionSec, playFrom } from "./transport";

const MIN_LOOP_MS = 500;

/** `startSec` is point A and `endSec` is point B. */
export interface LoopPoints {
	startSec: number | null;
	endSec: number | null;
}

interface ActiveLoop {
	startSec: number;
	endSec: number;
}

export const NO_LOOP: LoopPoints = { startSec: null, endSec: null };

/** A loop needs B > A + 0.5 s. */
export function isActiveLoop(loop: LoopPoints): loop is ActiveLoop {
	const { startSec, endSec } = loop;
	return (
		startSec !== null && endSec !== null && Math.round((endSec - startSec) * 1000) > MIN_LOOP_MS
	);
}

/**
 * Returns to A whenever playback reaches B. A position before A is left alone, because an inexact
 * seek to A lands there. Returns the function that stops the loop.
 */
export function runLoop(engine: PlaybackEngine, { startSec, endSec }: ActiveLoop): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;

	function checkPosition(): void {
		clearTimeout(timer);
		const snapshot = engine.getSnapshot();
		const remainingSec = endSec - estimatePositionSec(snapshot);
		if (snapshot.status === "ended") {
			playFrom(engine, startSec);
		} else if (remainingSec <= 0 && snapshot.status !== "loading") {
			engine.seek(startSec);
		} else if (isPlaying(snapshot)) {
			// The timer ends the pass between two position events. In picture-in-picture,
			// where Android stops timers, the next event does.
			timer = setTimeout(checkPosition, Math.ceil((remainingSec * 1000) / snapshot.rate));
		}
	}

	const unsubscribe = engine.subscribe(checkPosition);
	checkPosition();
	return () => {
		unsubscribe();
		clearTimeout(timer);
	};
}

/**
 * Decides how a video with a saved loop starts. It resumes inside the loop,
 * but a requested position after B, such as a bookmark, plays without the loop.
 */
export function applySavedLoop(
	loop: LoopPoints,
	startPositionSec: number,
	isPositionRequested: boolean,
): { loop: LoopPoints; startPositionSec: number } {
	if (!isActiveLoop(loop)) {
		return { loop, startPositionSec };
	}
	const isBeforeEnd = startPositionSec < loop.endSec;
	if (isPositionRequested) {
		return { loop: isBeforeEnd ? loop : NO_LOOP, startPositionSec };
	}
	return { loop, startPositionSec: Math.max(loop.startSec, isBeforeEnd ? startPositionSec : 0) };
}
