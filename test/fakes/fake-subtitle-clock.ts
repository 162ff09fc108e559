import type { SubtitleClock } from "~/components/subtitles/subtitle-clock";

export interface FakeSubtitleClock extends SubtitleClock {
	/** Moves to `timeMs` and follows `Date.now()` from there at `rate`; 0 pauses. */
	seek(timeMs: number, rate?: number): void;
}

export function createFakeSubtitleClock(): FakeSubtitleClock {
	const listeners = new Set<() => void>();
	let state = { timeMs: 0, rate: 0, timestampMs: 0 };
	return {
		getTimeMs: () => state.timeMs + (Date.now() - state.timestampMs) * state.rate,
		isRunning: () => state.rate > 0,
		getRate: () => state.rate,
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		seek(timeMs, rate = 0) {
			state = { timeMs, rate, timestampMs: Date.now() };
			for (const listener of listeners) {
				listener();
			}
		},
	};
}
