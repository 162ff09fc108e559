import { listEntriesByIds } from "~/database/queue-repository";
import type { MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { isAvailable } from "../library/availability";

const MAX_BATCH_SIZE = 1024;

/**
 * Keeps `mediaIds` for the Player, because they can be too many for a route parameter.
 * Returns the `queueId` of a `PlaybackRequest`. Only the latest queue is kept.
 */
export function storeQueue(context: AppContext, mediaIds: string[]): string {
	const queueId = context.createUuid();
	context.playbackQueues.clear();
	context.playbackQueues.set(queueId, mediaIds);
	return queueId;
}

/** Returns the first entry of `mediaIds` that can play now, or null if none can. */
export async function findAvailableEntry(
	context: AppContext,
	mediaIds: string[],
): Promise<MediaEntry | null> {
	let offset = 0;
	while (offset < mediaIds.length) {
		// The first id usually qualifies, so batches start at one id and double.
		const batchIds = mediaIds.slice(offset, offset + Math.min(offset + 1, MAX_BATCH_SIZE));
		const entry = (await listEntriesByIds(context.database, batchIds)).find(isAvailable);
		if (entry) {
			return entry;
		}
		offset += batchIds.length;
	}
	return null;
}
