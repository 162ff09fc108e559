import { listSources, updateSourceStatus } from "~/database/source-repository";
import { isRemoteSource, type Source } from "~/models/source";
import type { AppContext } from "../app-context";
import { pushPendingProgress } from "../progress-sync/push-progress";
import { requestFromSource } from "../sources/source-requests";
import { cancelSync, syncSource } from "./sync-source";

/** Switching between apps must not rescan a large share each time. */
const MIN_REMOTE_SYNC_INTERVAL_MS = 5 * 60 * 1000;

/** For launch and pull to refresh. Each source's failure shows in its status and `SyncState`. */
export function syncAllSources(context: AppContext): Promise<void> {
	return runForEachSource(context, (source) => syncSource(context, source.id));
}

/** For a return to the foreground. A recently synced remote source only receives its pending progress. */
export function syncStaleSources(context: AppContext): Promise<void> {
	return runForEachSource(context, async (source) => {
		// Repeating a refused password can lock the account.
		if (isRemoteSource(source) && source.status === "auth_failed") {
			return;
		}
		await (isStale(source)
			? syncSource(context, source.id)
			: requestFromSource(context, source.id, () => pushPendingProgress(context, source.id)));
	});
}

/** Syncs the unreachable sources that answer again. */
export function retryUnreachableSources(context: AppContext): Promise<void> {
	return runForEachSource(context, async ({ id, status }) => {
		if (status === "unreachable") {
			await requestFromSource(context, id, (client) => client.testConnection());
			await syncSource(context, id);
		}
	});
}

/** Marks remote sources unreachable when the device goes offline, and syncs them on any other network change. */
export function syncRemoteSources(context: AppContext): Promise<void> {
	return runForEachSource(context, async (source) => {
		if (isRemoteSource(source) && source.status !== "auth_failed") {
			await syncSource(context, source.id);
		}
	});
}

/** Runs `task` for all sources at once. While the device is offline, remote ones become unreachable instead. */
async function runForEachSource(
	context: AppContext,
	task: (source: Source) => Promise<void>,
): Promise<void> {
	const sources = await listSources(context.database);
	const { isConnected } = context.networkMonitor.getSnapshot();
	await Promise.allSettled(
		sources.map((source) =>
			isConnected || !isRemoteSource(source) ? task(source) : markOffline(context, source),
		),
	);
}

async function markOffline(context: AppContext, source: Source): Promise<void> {
	cancelSync(context, source.id);
	if (source.status === "ok") {
		await updateSourceStatus(context.database, source.id, "unreachable");
	}
}

function isStale(source: Source): boolean {
	const elapsedMs = Date.now() - (source.lastSyncAt?.getTime() ?? 0);
	return (
		!isRemoteSource(source) || source.status !== "ok" || elapsedMs >= MIN_REMOTE_SYNC_INTERVAL_MS
	);
}
