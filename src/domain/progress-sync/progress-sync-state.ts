import { Mutex } from "async-mutex";

export interface ProgressSyncState {
	/** Items whose progress reaches their server through playback reports until playback stops. */
	reportingMediaIds: Set<string>;
	/** Runs the progress requests of one source in order, because a later one overwrites an earlier. */
	runExclusive(sourceId: string, task: () => Promise<void>): Promise<void>;
}

export function createProgressSyncState(): ProgressSyncState {
	const mutexBySourceId = new Map<string, Mutex>();
	return {
		reportingMediaIds: new Set(),
		runExclusive(sourceId, task) {
			const mutex = mutexBySourceId.get(sourceId) ?? new Mutex();
			mutexBySourceId.set(sourceId, mutex);
			return mutex.runExclusive(task);
		},
	};
}
