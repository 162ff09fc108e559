import type { StoragePath } from "~/services/file-storage";
import { createObservableStore, type WritableStore } from "~/services/observable-store";

export interface CacheState {
	/** The latest request for each path. Requests for one path run in sequence. */
	pendingRequests: Map<StoragePath, Promise<void>>;
	writtenBytesSinceTrim: number;
	/** Each increment invalidates every URI that the cache has returned. */
	generation: WritableStore<{ value: number }>;
}

export function createCacheState(): CacheState {
	return {
		pendingRequests: new Map(),
		writtenBytesSinceTrim: 0,
		generation: createObservableStore({ value: 0 }),
	};
}
