import type { ErrorCode } from "~/models/app-error";
import type { SkippedEntry } from "~/models/skipped-entry";
import { createObservableStore, type WritableStore } from "~/services/observable-store";

export interface SyncState {
	isScanning: boolean;
	/** The number of videos that the running scan has listed so far. */
	foundCount: number;
	/** Why the last sync failed; null if it did not. */
	errorCode: ErrorCode | null;
	/** What the last complete scan left out. */
	skippedEntries: SkippedEntry[];
}

export const IDLE_SYNC_STATE: SyncState = {
	isScanning: false,
	foundCount: 0,
	errorCode: null,
	skippedEntries: [],
};

/** One sync of one source: its listing, then the probe pass. */
export interface SyncRun {
	controller: AbortController;
	listing: Promise<void>;
	/** Resolves when the probe pass has ended too. It never rejects. */
	completion: Promise<unknown>;
}

/** Both members are keyed by source id. */
export interface SyncRegistry {
	runs: Map<string, SyncRun>;
	states: WritableStore<Record<string, SyncState>>;
}

export function createSyncRegistry(): SyncRegistry {
	return { runs: new Map(), states: createObservableStore({}) };
}

export function getSyncState({ states }: SyncRegistry, sourceId: string): SyncState {
	return states.getSnapshot()[sourceId] ?? IDLE_SYNC_STATE;
}
