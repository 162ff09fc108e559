/** Leaves room for one more unit of work within a frame at 120 Hz. */
const TIME_SLICE_MS = 3;

/** Returns a function for a long loop to await. It yields to the event loop once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
	let sliceStartMs = performance.now();
	return async () => {
		if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
			await new Promise((resolve) => setTimeout(resolve, 0));
			sliceStartMs = performance.now();
		}
	};
}
