import { and, eq, getTableColumns, inArray, isNull, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { MediaItem } from "~/models/media-item";
import type { Queryable } from "./database";
import { mediaItems } from "./schema/media-items";

export type MediaItemRow = typeof mediaItems.$inferInsert;

/** Assigns the rejected row's value to every column except `id`. */
const UPSERT_ASSIGNMENTS = Object.fromEntries(
	Object.keys(getTableColumns(mediaItems))
		.filter((field) => field !== "id")
		.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
);

/** Inserts `rows`. A row whose key is already stored replaces it and keeps the stored `id`. */
export async function upsertMediaItems(database: Queryable, rows: MediaItemRow[]): Promise<void> {
	if (rows.length === 0) {
		return;
	}
	await database
		.insert(mediaItems)
		.values(rows)
		.onConflictDoUpdate({ target: [mediaItems.sourceId, mediaItems.key], set: UPSERT_ASSIGNMENTS });
}

export async function updateMediaItem(
	database: Queryable,
	mediaId: string,
	changes: Partial<MediaItemRow>,
): Promise<void> {
	await database.update(mediaItems).set(changes).where(eq(mediaItems.id, mediaId));
}

export async function deleteMediaItem(database: Queryable, mediaId: string): Promise<void> {
	await database.delete(mediaItems).where(eq(mediaItems.id, mediaId));
}

export async function softDeleteMediaItems(
	database: Queryable,
	sourceId: string,
	keys: string[],
): Promise<void> {
	if (keys.length === 0) {
		return;
	}
	// One JSON parameter avoids SQLite's limit on the parameter count.
	const keyList = sql`(select value from json_each(${JSON.stringify(keys)}))`;
	await database
		.update(mediaItems)
		.set({ deletedAt: new Date() })
		.where(
			and(
				eq(mediaItems.sourceId, sourceId),
				inArray(mediaItems.key, keyList),
				isNull(mediaItems.deletedAt),
			),
		);
}

export type StoredItem = Pick<typeof mediaItems.$inferSelect, "id" | "revision" | "deletedAt">;

export async function getStoredItemsByKey(
	database: Queryable,
	sourceId: string,
): Promise<Map<string, StoredItem>> {
	const { id, key, revision, deletedAt } = mediaItems;
	const rows = await database
		.select({ id, key, revision, deletedAt })
		.from(mediaItems)
		.where(eq(mediaItems.sourceId, sourceId));
	return new Map(rows.map((row) => [row.key, row]));
}

export async function listItemsToProbe(
	database: Queryable,
	sourceId: string,
): Promise<MediaItem[]> {
	return database
		.select()
		.from(mediaItems)
		.where(
			and(
				eq(mediaItems.sourceId, sourceId),
				eq(mediaItems.needsProbe, true),
				isNull(mediaItems.deletedAt),
			),
		);
}
