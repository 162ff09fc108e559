import {
	acknowledgeProgress,
	listPendingProgress,
	type PendingProgress,
} from "~/database/progress-sync-repository";
import { getErrorCode } from "~/models/app-error";
import type { SourceClient } from "~/services/source-client";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";

/** Resolves each pending item against its server: the later `lastPlayedAt` wins. */
export function pushPendingProgress(context: AppContext, sourceId: string): Promise<void> {
	const { database, progressSync } = context;
	return progressSync.runExclusive(sourceId, async () => {
		const client = await getSourceClient(context, sourceId);
		for (const pending of await listPendingProgress(database, sourceId)) {
			if (!progressSync.reportingMediaIds.has(pending.item.id)) {
				await resolvePendingProgress(context, client, pending);
			}
		}
	});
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
		if (getErrorCode(error) !== "not_found") {
			throw error;
		}
	}
	await acknowledgeProgress(database, state);
}
