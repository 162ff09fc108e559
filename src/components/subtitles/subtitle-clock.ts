/** The playback position on the time axis of one subtitle track, with its offset applied. */
export interface SubtitleClock {
	/** Advances continuously while the clock runs, also between notifications. */
	getTimeMs(): number;
	isRunning(): boolean;
	/** The playback speed; 1 is real time. */
	getRate(): number;
	/** Notifies at least on each seek, pause, resume and change of rate. Returns the unsubscribe function. */
	subscribe(listener: () => void): () => void;
}

/**
 * Calls `drawFrame` now and whenever its last result is outdated. `drawFrame` returns the time of the
 * next change: `timeMs` itself requests the next animation frame. Returns the function that stops it.
 */
export function scheduleFrames(
	clock: SubtitleClock,
	drawFrame: (timeMs: number) => number,
): () => void {
	let drawnTimeMs = Number.NaN;
	let nextChangeMs = Number.NaN;
	let cancelUpdate: (() => void) | undefined;

	function scheduleUpdate(delayMs: number): void {
		if (delayMs <= 0) {
			const requestId = requestAnimationFrame(updateFrame);
			cancelUpdate = () => cancelAnimationFrame(requestId);
		} else if (Number.isFinite(delayMs)) {
			const timeoutId = setTimeout(updateFrame, delayMs);
			cancelUpdate = () => clearTimeout(timeoutId);
		}
	}

	function updateFrame(): void {
		cancelUpdate?.();
		const timeMs = clock.getTimeMs();
		const isCurrent = timeMs === drawnTimeMs || (timeMs > drawnTimeMs && timeMs < nextChangeMs);
		if (!isCurrent) {
			drawnTimeMs = timeMs;
			nextChangeMs = drawFrame(timeMs);
		}
		if (clock.isRunning()) {
			scheduleUpdate((nextChangeMs - timeMs) / clock.getRate());
		}
	}

	const unsubscribe = clock.subscribe(updateFrame);
	updateFrame();
	return () => {
		unsubscribe();
		cancelUpdate?.();
	};
}
