import { listSeriesEpisodes } from "~/database/episode-repository";
import { getMediaEntry, listEntriesByIds } from "~/database/media-entry-repository";
import { type MediaEntry, type MediaItem, SPECIALS_SEASON } from "~/models/media-item";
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

export function findQueue(context: AppContext, queueId: string | undefined): string[] | undefined {
	return queueId ? context.playbackQueues.get(queueId) : undefined;
}

/** Returns the entry of `mediaId`, or the next available entry of `queue` if that one cannot play now. */
export async function findFirstEntry(
	context: AppContext,
	mediaId: string,
	queue: string[] = [],
): Promise<MediaEntry> {
	const index = queue.indexOf(mediaId);
	const entry = index === -1 ? null : await findAvailableEntry(context, queue.slice(index));
	return entry ?? getMediaEntry(context.database, mediaId);
}

/** Finds the available entries before and after `item`. `queue` defaults to the item's series. */
export async function findAdjacentEntries(
	context: AppContext,
	item: MediaItem,
	queue?: string[],
): Promise<Record<"previousEntry" | "nextEntry", MediaEntry | null>> {
	const mediaIds = queue ?? (await listSeriesQueue(context, item));
	const index = mediaIds.indexOf(item.id);
	if (index === -1) {
		return { previousEntry: null, nextEntry: null };
	}
	return {
		previousEntry: await findAvailableEntry(context, mediaIds.slice(0, index).reverse()),
		nextEntry: await findAvailableEntry(context, mediaIds.slice(index + 1)),
	};
}

/** Specials form their own queue, so that a finale does not continue into them. */
async function listSeriesQueue(
	context: AppContext,
	{ seriesId, season }: MediaItem,
): Promise<string[]> {
	const episodes = seriesId ? await listSeriesEpisodes(context.database, seriesId) : [];
	const isSpecial = season === SPECIALS_SEASON;
	return episodes
		.filter(({ item }) => (item.season === SPECIALS_SEASON) === isSpecial)
		.map(({ item }) => item.id);
}

/** Returns the first entry of `mediaIds` that can play now, or null if none can. */
async function findAvailableEntry(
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
