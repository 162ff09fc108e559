import { Mutex } from "async-mutex";
import type { Download } from "~/models/download";
import { createObservableStore, type WritableStore } from "~/services/observable-store";
import type { TransferProgress } from "./transfer-progress";

interface RunningTransfer {
	controller: AbortController;
	/** Resolves once the transfer has stopped writing and has stored its outcome. */
	settled: Promise<unknown>;
}

/** The part of the queue that is not stored. Every key is a media id. */
export interface DownloadQueueState {
	/** Runs one command at a time. */
	mutex: Mutex;
	transfers: Map<string, RunningTransfer>;
	/** Consecutive attempts that ended without adding to the partial file. */
	stalledAttemptCounts: Map<string, number>;
	/** Downloads whose extras were requested since the last return to the foreground or network change. */
	attemptedExtrasIds: Set<string>;
	/** Kept out of the database, where each write would refetch every list of media. */
	progress: WritableStore<Record<string, TransferProgress | undefined>>;
}

export function createDownloadQueueState(): DownloadQueueState {
	return {
		mutex: new Mutex(),
		transfers: new Map(),
		stalledAttemptCounts: new Map(),
		attemptedExtrasIds: new Set(),
		progress: createObservableStore({}),
	};
}

/**
 * Returns undefined unless `download` is running. The last sample outlasts its transfer, so that
 * a screen whose row is not yet refetched does not fall back to an older `bytesDone`.
 */
export function getTransferProgress(
	{ progress }: DownloadQueueState,
	{ mediaId, state }: Download,
): TransferProgress | undefined {
	return state === "downloading" ? progress.getSnapshot()[mediaId] : undefined;
}
