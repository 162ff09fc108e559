import { and, desc, eq, inArray, type SQL, sql } from "drizzle-orm";
import type { MediaEntry } from "~/models/media-item";
import type { Queryable } from "./database";
import { isVisible } from "./media-conditions";
import { listClipIds, selectMediaEntries } from "./media-entry-repository";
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

/** Lists the home videos among `listFavouriteEntries`, in the same order. */
export function listFavouriteClipIds(database: Queryable): Promise<string[]> {
	return listClipIds(database, {
		where: isVisibleFavourite(database),
		orderBy: [desc(sql`(select created_at from favourites where media_id = ${mediaItems.id})`)],
	});
}

/** Lists the favourites of all sources, the most recently added first. */
export async function listFavouriteEntries(
	database: Queryable,
	limit: number,
	offset = 0,
): Promise<MediaEntry[]> {
	return selectMediaEntries(database)
		.where(isVisibleFavourite(database))
		.orderBy(desc(favourites.createdAt))
		.limit(limit)
		.offset(offset);
}

function isVisibleFavourite(database: Queryable): SQL | undefined {
	const favouriteIds = database.select({ mediaId: favourites.mediaId }).from(favourites);
	return and(inArray(mediaItems.id, favouriteIds), isVisible(mediaItems));
}
