import type { StoragePath } from "~/services/file-storage";
import { createObservableStore, type WritableStore } from "~/services/observable-store";

export interface CacheState {
	/** The latest request for each path. Requests for one path run in sequence. */
	pendingRequests: Map<StoragePath, Promise<void>>;
	writtenBytesSinceTrim: number;
	/** Each increment invalidates every URI that the cache has returned. */
	clearings: WritableStore<{ count: number }>;
}

export function createCacheState(): CacheState {
	return {
		pendingRequests: new Map(),
		writtenBytesSinceTrim: 0,
		clearings: createObservableStore({ count: 0 }),
	};
}
