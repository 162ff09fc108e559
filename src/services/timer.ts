export interface Timer {
	cancel(): void;
}

/** Calls `callback` once, after `delayMs`. */
export type TimerStarter = (callback: () => void, delayMs: number) => Timer;

/** On Android this timer does not fire in the background or in picture-in-picture. */
export const startForegroundTimer: TimerStarter = (callback, delayMs) => {
	const timeoutId = setTimeout(callback, delayMs);
	return { cancel: () => clearTimeout(timeoutId) };
};
