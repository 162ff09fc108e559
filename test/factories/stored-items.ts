import { and, inArray, isNull } from "drizzle-orm";
import { mediaItems } from "~/database/schema/media-items";
import type { AppContext } from "~/domain/app-context";
import { type MediaItem, VIDEO_KINDS } from "~/models/media-item";

/** Lists the videos of all sources that are not soft-deleted, by title. */
export async function listStoredVideos(context: AppContext): Promise<MediaItem[]> {
	return context.database
		.select()
		.from(mediaItems)
		.where(and(inArray(mediaItems.kind, VIDEO_KINDS), isNull(mediaItems.deletedAt)))
		.orderBy(mediaItems.sortKey);
}

export async function listStoredTitles(context: AppContext): Promise<string[]> {
	return (await listStoredVideos(context)).map((item) => item.title);
}
