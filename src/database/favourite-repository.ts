import { and, desc, eq, inArray } from "drizzle-orm";
import type { MediaEntry } from "~/models/media-item";
import type { Queryable } from "./database";
import { isVisible } from "./media-conditions";
import { selectMediaEntries } from "./media-entry-repository";
import { favourites } from "./schema/library";
import { mediaItems } from "./schema/media-items";

export async function insertFavourite(database: Queryable, mediaId: string): Promise<void> {
	await database
		.insert(favourites)
		.values({ mediaId, createdAt: new Date() })
		.onConflictDoNothing();
}

export async function deleteFavourite(database: Queryable, mediaId: string): Promise<void> {
	await database.delete(favourites).where(eq(favourites.mediaId, mediaId));
}

/** Lists the favourites of all sources, the most recently added first. */
export async function listFavouriteEntries(
	database: Queryable,
	limit: number,
	offset = 0,
): Promise<MediaEntry[]> {
	const favouriteIds = database.select({ mediaId: favourites.mediaId }).from(favourites);
	return selectMediaEntries(database)
		.where(and(inArray(mediaItems.id, favouriteIds), isVisible(mediaItems)))
		.orderBy(desc(favourites.createdAt))
		.limit(limit)
		.offset(offset);
}
