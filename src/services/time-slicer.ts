/** A quarter of a frame at 60 Hz. */
const TIME_SLICE_MS = 4;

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
