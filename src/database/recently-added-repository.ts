import { and, desc, eq, isNull, sql } from "drizzle-orm";
import type { MediaEntry } from "~/models/media-item";
import type { Queryable } from "./database";
import { MEDIA_ROW_ID } from "./media-conditions";
import { listEntryPage } from "./media-entry-repository";
import { IS_MEDIA_TILE, mediaItems } from "./schema/media-items";

/** Lists the newest movies, series and home videos of all sources. */
export function listRecentlyAddedEntries(
	database: Queryable,
	limit: number,
): Promise<MediaEntry[]> {
	const orderBy = [desc(mediaItems.addedAt), desc(mediaItems.sortKey)];
	// `media_tiles_by_date` is sorted within a source, so each source supplies its own newest rows.
	const newestOfSource = database
		.select({ rowId: MEDIA_ROW_ID })
		.from(mediaItems)
		.where(
			and(eq(mediaItems.sourceId, sql`source.id`), IS_MEDIA_TILE, isNull(mediaItems.deletedAt)),
		)
		.orderBy(...orderBy)
		.limit(limit);
	const where = sql`${MEDIA_ROW_ID} in (
		select newest.rowid from sources source
		cross join media_items newest on newest.rowid in ${newestOfSource}
	)`;
	return listEntryPage(database, { where, orderBy, offset: 0, limit });
}
