/** Settles as `operation` does, or rejects as soon as `signal` aborts. `operation` itself continues. */
export function rejectOnAbort<Result>(
	operation: Promise<Result>,
	signal?: AbortSignal,
): Promise<Result> {
	if (!signal) {
		return operation;
	}
	return new Promise((resolve, reject) => {
		const rejectWithReason = (): void => reject(signal.reason);
		if (signal.aborted) {
			rejectWithReason();
		}
		signal.addEventListener("abort", rejectWithReason);
		void operation
			.then(resolve, reject)
			.finally(() => signal.removeEventListener("abort", rejectWithReason));
	});
}
