import {
	acknowledgeProgress,
	listPendingProgress,
	type PendingProgress,
} from "~/database/progress-sync-repository";
import { listSources } from "~/database/source-repository";
import { getErrorCode, isSourceFailure } from "~/models/app-error";
import type { SourceClient } from "~/services/source-client";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";
import { assertSourceAvailable, requestFromSource } from "../sources/source-requests";

/** Resolves each pending item against its server: the later `lastPlayedAt` wins. */
export function pushPendingProgress(context: AppContext, sourceId: string): Promise<void> {
	const { database, progressSync } = context;
	return progressSync.runExclusive(sourceId, async () => {
		progressSync.queuedSourceIds.delete(sourceId);
		const client = await getSourceClient(context, sourceId);
		const pendingRows = await listPendingProgress(database, sourceId);
		const reportingMediaIds = new Set(progressSync.mediaIdBySession.values());
		const isStopUncertain = pendingRows.length > 0 || progressSync.uncheckedSourceIds.has(sourceId);
		if (isStopUncertain && reportingMediaIds.size === 0) {
			await client.stopStalePlayback?.().catch(rethrowSourceFailure);
			progressSync.uncheckedSourceIds.delete(sourceId);
		}
		for (const pending of pendingRows.filter(({ item }) => !reportingMediaIds.has(item.id))) {
			await resolvePendingProgress(context, client, pending).catch(rethrowSourceFailure);
		}
	});
}

/** Makes each source's next push stop a stale playback, which can predate any saved progress. */
export async function scheduleStalePlaybackChecks(context: AppContext): Promise<void> {
	for (const { id } of await listSources(context.database)) {
		context.progressSync.uncheckedSourceIds.add(id);
	}
}

/** `pushPendingProgress` in the background. After a failure, the next sync tries again. */
export function startProgressPush(context: AppContext, sourceId: string): void {
	const { queuedSourceIds } = context.progressSync;

	async function pushIfAvailable(): Promise<void> {
		await assertSourceAvailable(context, sourceId);
		if (!queuedSourceIds.has(sourceId)) {
			queuedSourceIds.add(sourceId);
			await requestFromSource(context, sourceId, () => pushPendingProgress(context, sourceId));
		}
	}

	void Promise.allSettled([pushIfAvailable()]);
}

async function resolvePendingProgress(
	{ database }: AppContext,
	client: SourceClient,
	{ item, state }: PendingProgress,
): Promise<void> {
	try {
		const serverProgress = await client.getProgress?.(item);
		if (serverProgress && serverProgress.lastPlayedAt > state.lastPlayedAt) {
			await acknowledgeProgress(database, state, serverProgress);
			return;
		}
		await client.pushProgress?.(item, state);
	} catch (error) {
		// An item that the server has deleted has nothing left to sync.
		if (getErrorCode(error) !== "not_found") {
			throw error;
		}
	}
	await acknowledgeProgress(database, state);
}

/** Any other failure concerns one request, and must not hold back the remaining items. */
function rethrowSourceFailure(error: unknown): void {
	if (isSourceFailure(error)) {
		throw error;
	}
}
