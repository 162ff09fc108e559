export interface ObservableStore<State> {
	/** Returns the same object until a field changes, as `useSyncExternalStore` requires. */
	getSnapshot(): State;
	/** Returns the function that removes `listener`. */
	subscribe(listener: (state: State) => void): () => void;
}

export interface WritableStore<State> extends ObservableStore<State> {
	update(changes: Partial<State>): void;
}

/** Holds state outside React, for engines and background tasks. */
export function createObservableStore<State extends object>(
	initialState: State,
): WritableStore<State> {
	const listeners = new Set<(state: State) => void>();
	let state = initialState;

	return {
		getSnapshot: () => state,
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		update(changes) {
			const keys = Object.keys(changes) as (keyof State)[];
			if (keys.every((key) => Object.is(state[key], changes[key]))) {
				return;
			}
			state = { ...state, ...changes };
			for (const listener of listeners) {
				listener(state);
			}
		},
	};
}

/** Resolves once the state satisfies `predicate`. Aborting rejects with the signal's reason. */
export function waitForState<State>(
	store: ObservableStore<State>,
	predicate: (state: State) => boolean,
	signal: AbortSignal,
): Promise<void> {
	return new Promise((resolve, reject) => {
		function checkState(): void {
			if (signal.aborted) {
				reject(signal.reason);
			} else if (predicate(store.getSnapshot())) {
				resolve();
			} else {
				return;
			}
			unsubscribe();
			signal.removeEventListener("abort", checkState);
		}

		const unsubscribe = store.subscribe(checkState);
		signal.addEventListener("abort", checkState);
		checkState();
	});
}
