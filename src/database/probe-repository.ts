import { and, eq, getTableColumns, gt, isNull, sql } from "drizzle-orm";
import type { MediaItem } from "~/models/media-item";
import type { MediaMetadata } from "~/services/source-client";
import type { Queryable } from "./database";
import { MEDIA_ROW_ID } from "./media-conditions";
import { mediaItems } from "./schema/media-items";

export interface UnprobedItem extends MediaItem {
	revision: string;
	rowId: number;
}

export type ProbeResult = MediaMetadata & Pick<UnprobedItem, "id" | "revision">;

const UNPROBED_ITEM_COLUMNS = {
	...getTableColumns(mediaItems),
	rowId: sql<number>`${MEDIA_ROW_ID}`,
};
/** The literal matches the condition of the partial index `media_items_to_probe`. */
const IS_UNPROBED = and(sql`${mediaItems.needsProbe} = 1`, isNull(mediaItems.deletedAt));

export async function listUnprobedItems(
	database: Queryable,
	sourceId: string,
	page: { afterRowId: number; limit: number },
): Promise<UnprobedItem[]> {
	return database
		.select(UNPROBED_ITEM_COLUMNS)
		.from(mediaItems)
		.where(and(eq(mediaItems.sourceId, sourceId), IS_UNPROBED, gt(MEDIA_ROW_ID, page.afterRowId)))
		.orderBy(MEDIA_ROW_ID)
		.limit(page.limit);
}

export async function findUnprobedItem(
	database: Queryable,
	mediaId: string,
): Promise<UnprobedItem | undefined> {
	return database
		.select(UNPROBED_ITEM_COLUMNS)
		.from(mediaItems)
		.where(and(eq(mediaItems.id, mediaId), IS_UNPROBED))
		.get();
}

/**
 * Stores `results` in one statement, except for items that a sync has changed meanwhile.
 * A null duration keeps the one that playback has measured.
 */
export async function saveProbeResults(database: Queryable, results: ProbeResult[]): Promise<void> {
	if (results.length === 0) {
		return;
	}
	await database.run(sql`update ${mediaItems}
		set duration_sec = coalesce(result.value ->> 'durationSec', duration_sec),
			formats = result.value ->> 'formats',
			needs_probe = 0
		from json_each(${JSON.stringify(results)}) as result
		where ${mediaItems.id} = result.value ->> 'id' and revision = result.value ->> 'revision'`);
}
