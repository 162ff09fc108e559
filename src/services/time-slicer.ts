import { unstable_IdlePriority, unstable_scheduleCallback } from "scheduler";

/** Leaves room for one more unit of work within a frame at 120 Hz. */
const TIME_SLICE_MS = 2;

/** Returns a function for a long loop to await. It yields to the event loop once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
	let sliceStartMs = performance.now();
	return async () => {
		if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
			await yieldToEventLoop();
			sliceStartMs = performance.now();
		}
	};
}

/** On a phone, even `setTimeout(0)` waits for the next frame, and Android stops timers in the background. */
function yieldToEventLoop(): Promise<void> {
	return new Promise((resolve) =>
		unstable_scheduleCallback(unstable_IdlePriority, () => resolve()),
	);
}
