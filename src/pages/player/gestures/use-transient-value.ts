import { useEffect, useState } from "react";

/** State that returns to null `durationMs` after it was last set. */
export function useTransientValue<Value>(
	durationMs: number,
	initialValue: Value | null = null,
): [Value | null, (value: Value) => void] {
	// The wrapper object restarts the timer when the same value is set again.
	const [state, setState] = useState({ value: initialValue });

	useEffect(() => {
		if (state.value !== null) {
			const timer = setTimeout(() => setState({ value: null }), durationMs);
			return () => clearTimeout(timer);
		}
	}, [state, durationMs]);

	return [state.value, (value) => setState({ value })];
}
