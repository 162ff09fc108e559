import { upsertPlaybackState } from "~/database/playback-repository";
import type { MediaItem } from "~/models/media-item";
import type { PlaybackProgress } from "~/models/playback-state";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";
import { startProgressPush } from "./push-progress";

/**
 * Stores `progress` for each of `items`, and pushes it in the background to the sources
 * that keep progress. After a failed push, `syncPending` stays set for the next attempt.
 */
export async function recordProgress(
	context: AppContext,
	items: Pick<MediaItem, "id" | "sourceId">[],
	progress: PlaybackProgress,
): Promise<void> {
	const pendingSourceIds: string[] = [];
	for (const sourceId of new Set(items.map((item) => item.sourceId))) {
		const client = await getSourceClient(context, sourceId);
		if (client.pushProgress) {
			pendingSourceIds.push(sourceId);
		}
	}
	await context.database.runTransaction(async (transaction) => {
		for (const { id, sourceId } of items) {
			const syncPending = pendingSourceIds.includes(sourceId);
			await upsertPlaybackState(transaction, id, { ...progress, syncPending });
		}
	});
	for (const sourceId of pendingSourceIds) {
		startProgressPush(context, sourceId);
	}
}
