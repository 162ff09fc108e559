import { Mutex } from "async-mutex";
import type { ServerSession } from "~/services/media-stream";

export interface ProgressSyncState {
	/** Items whose progress reaches their server through playback reports until playback stops. */
	mediaIdBySession: Map<ServerSession, string>;
	/** Sources with a background push that has yet to start, and so will include any newer progress. */
	queuedSourceIds: Set<string>;
	/** Sources that can still show a playback that the previous process did not stop. */
	uncheckedSourceIds: Set<string>;
	/** Runs the progress requests of one source in order, because a later one overwrites an earlier. */
	runExclusive(sourceId: string, task: () => Promise<void>): Promise<void>;
}

export function createProgressSyncState(): ProgressSyncState {
	const mutexBySourceId = new Map<string, Mutex>();
	return {
		mediaIdBySession: new Map(),
		queuedSourceIds: new Set(),
		uncheckedSourceIds: new Set(),
		runExclusive(sourceId, task) {
			const mutex = mutexBySourceId.get(sourceId) ?? new Mutex();
			mutexBySourceId.set(sourceId, mutex);
			return mutex.runExclusive(task);
		},
	};
}
