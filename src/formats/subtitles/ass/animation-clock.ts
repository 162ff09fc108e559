import type { CueTiming } from "../cue";

/** Evaluates the animations of one event at one time, and tracks how long the results hold. */
export interface AnimationClock {
	durationMs: number;
	/** The video times at which every `getProgress` call so far has the same result. Empty during an animation. */
	validity: CueTiming;
	/** Returns 0 before `startMs` and 1 from `endMs`, both relative to the start of the event. */
	getProgress(startMs: number, endMs: number): number;
}

export function createAnimationClock(event: CueTiming, timeMs: number): AnimationClock {
	const elapsedMs = timeMs - event.startMs;
	const validity = { startMs: event.startMs, endMs: event.endMs };
	return {
		durationMs: event.endMs - event.startMs,
		validity,
		getProgress(startMs, endMs) {
			if (elapsedMs < startMs) {
				validity.endMs = Math.min(validity.endMs, event.startMs + startMs);
				return 0;
			}
			if (elapsedMs >= endMs) {
				validity.startMs = Math.max(validity.startMs, event.startMs + Math.max(startMs, endMs));
				return 1;
			}
			validity.startMs = timeMs;
			validity.endMs = timeMs;
			return (elapsedMs - startMs) / (endMs - startMs);
		},
	};
}

export function interpolate(startValue: number, endValue: number, progress: number): number {
	return startValue + (endValue - startValue) * progress;
}
