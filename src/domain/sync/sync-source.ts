import { getErrorCode } from "~/models/app-error";
import type { AppContext } from "../app-context";
import { requestFromSource } from "../sources/source-requests";
import { probeSourceItems } from "./probe-items";
import { storeListing } from "./store-listing";
import { getSyncState, IDLE_SYNC_STATE, type SyncState } from "./sync-state";

/**
 * Syncs the source, or joins its running sync. Resolves once the listing is stored or
 * the sync is cancelled; the probe pass continues in the background.
 */
export function syncSource(context: AppContext, sourceId: string): Promise<void> {
	const run = context.syncs.runs.get(sourceId);
	return run && getSyncState(context.syncs, sourceId).isScanning
		? run.listing
		: restartSync(context, sourceId);
}

/** `syncSource` in the background. A failure shows in the source's status and `SyncState`. */
export function startSync(context: AppContext, sourceId: string): void {
	void Promise.allSettled([syncSource(context, sourceId)]);
}

/** `syncSource` for a source that has changed since its running sync started. */
export function restartSync(context: AppContext, sourceId: string): Promise<void> {
	cancelSync(context, sourceId);
	const controller = new AbortController();
	const { signal } = controller;
	const cancellation = new Promise<void>((resolve) => {
		signal.addEventListener("abort", () => resolve());
	});
	const listing = Promise.race([cancellation, runListing(context, sourceId, signal)]);
	const probePass = listing.then(() => probeSourceItems(context, sourceId, signal));
	context.syncs.runs.set(sourceId, {
		controller,
		listing,
		completion: Promise.allSettled([probePass]),
	});
	return listing;
}

/** Stops the listing and the probe pass. What has been stored stays. */
export function cancelSync({ syncs }: AppContext, sourceId: string): void {
	syncs.runs.get(sourceId)?.controller.abort();
	syncs.runs.delete(sourceId);
	syncs.states.update({ [sourceId]: IDLE_SYNC_STATE });
}

/** Makes the running scan, or else the next one, list `folderPath` before the rest of the source. */
export function prioritizeFolder(context: AppContext, sourceId: string, folderPath: string): void {
	context.sourceClients.get(sourceId)?.prioritizeFolder?.(folderPath);
}

/** Resolves once the source's current sync has ended, probe pass included. */
export async function waitForSyncCompletion(context: AppContext, sourceId: string): Promise<void> {
	await context.syncs.runs.get(sourceId)?.completion;
}

async function runListing(
	context: AppContext,
	sourceId: string,
	signal: AbortSignal,
): Promise<void> {
	function publishState(changes: Partial<SyncState>): void {
		// The state of a cancelled run belongs to its successor.
		if (!signal.aborted) {
			context.syncs.states.update({ [sourceId]: { ...IDLE_SYNC_STATE, ...changes } });
		}
	}

	const skippedEntries: SyncState["skippedEntries"] = [];
	publishState({ isScanning: true });
	try {
		await requestFromSource(context, sourceId, (client) =>
			storeListing(context, {
				sourceId,
				client,
				signal,
				onProgress: (foundCount) => publishState({ isScanning: true, foundCount }),
				onEntrySkipped: (entry) => skippedEntries.push(entry),
			}),
		);
		publishState({ skippedEntries });
	} catch (error) {
		publishState({ errorCode: getErrorCode(error) });
		throw error;
	}
}
