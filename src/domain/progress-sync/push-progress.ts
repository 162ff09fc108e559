import {
	acknowledgeProgress,
	listPendingProgress,
	type PendingProgress,
} from "~/database/progress-sync-repository";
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
		const reportingMediaIds = new Set(progressSync.mediaIdBySession.values());
		for (const pending of await listPendingProgress(database, sourceId)) {
			if (!reportingMediaIds.has(pending.item.id)) {
				await resolvePendingProgress(context, client, pending);
			}
		}
	});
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

/** A failure that concerns only this item leaves it pending, unless the server has deleted it. */
async function resolvePendingProgress(
	{ database }: AppContext,
	client: SourceClient,
	{ item, state }: PendingProgress,
): Promise<void> {
	try {
		const serverProgress = await client.getProgress?.(item);
		if (serverProgress && serverProgress.lastPlayedAt > state.lastPlayedAt) {
			await acknowledgeProgress(database, state, serverProgress);
		} else {
			await client.pushProgress?.(item, state);
			await acknowledgeProgress(database, state);
		}
	} catch (error) {
		if (isSourceFailure(error)) {
			throw error;
		}
		if (getErrorCode(error) === "not_found") {
			await acknowledgeProgress(database, state);
		}
	}
}
