/** The statements of a sync. Each takes its rows as one JSON parameter. */
import { and, type Column, eq, getTableColumns, gt, inArray, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { MediaKind } from "~/models/media-item";
import type { Queryable } from "./database";
import { selectFolderTreeIds, selectValues } from "./media-conditions";
import type { MediaItemRow } from "./media-item-repository";
import { mediaItems } from "./schema/media-items";

const COLUMNS = Object.entries<Column>(getTableColumns(mediaItems))
	.filter(([, column]) => !column.generated)
	.map(([field, column]) => ({
		field: field as keyof MediaItemRow,
		name: `"${toSnakeCase(field)}"`,
		column,
	}));

/** These keep their stored values until the changed file has been probed again. */
const PROBED_FIELDS: (keyof MediaItemRow)[] = ["durationSec", "formats"];

const COLUMN_NAMES = joinFragments(COLUMNS.map(({ name }) => name));
const COLUMN_VALUES = joinFragments(COLUMNS.map((_column, index) => `value ->> ${index}`));
const UPSERT_ASSIGNMENTS = joinFragments(
	COLUMNS.filter(({ field }) => field !== "id").map(({ field, name }) =>
		PROBED_FIELDS.includes(field)
			? `${name} = iif(excluded.needs_probe, ${name}, excluded.${name})`
			: `${name} = excluded.${name}`,
	),
);

function joinFragments(fragments: string[]): SQL {
	return sql.raw(fragments.join(", "));
}

/** Returns the JSON array of the row's column values. */
export function serializeMediaItem(row: MediaItemRow): string {
	const values = COLUMNS.map(({ field, column }) => {
		const value = row[field] ?? column.default;
		return value === undefined ? null : column.mapToDriverValue(value);
	});
	return JSON.stringify(values);
}

/**
 * Inserts rows from `serializeMediaItem`. One whose key is already stored replaces it and keeps its `id`.
 * Drizzle's insert builder is avoided because it builds SQL for every value, which would dominate a scan.
 */
export async function upsertMediaItems(database: Queryable, rows: string[]): Promise<void> {
	if (rows.length === 0) {
		return;
	}
	const rowsJson = `[${rows.join(",")}]`;
	// Materializing each row as JSONB parses it once instead of once for each column.
	// Without "where true", SQLite parses "on conflict" as a join constraint.
	await database.run(sql`insert into ${mediaItems} (${COLUMN_NAMES})
		with new_items as materialized (select jsonb(value) as value from json_each(${rowsJson}))
		select ${COLUMN_VALUES} from new_items where true
		on conflict (source_id, key) do update set ${UPSERT_ASSIGNMENTS}`);
}

/** Soft-deletes the items, or restores them if `deletedAt` is null. */
export async function setItemsDeletedAt(
	database: Queryable,
	mediaIds: string[],
	deletedAt: Date | null,
): Promise<void> {
	if (mediaIds.length === 0) {
		return;
	}
	await database
		.update(mediaItems)
		.set({ deletedAt })
		.where(inArray(mediaItems.id, selectValues(mediaIds)));
}

/** Lists the ids of all items below `folderIds`, and of the series of the episodes among them. */
export async function listFolderContentIds(
	database: Queryable,
	folderIds: string[],
): Promise<string[]> {
	const rowsByFolder = await Promise.all(
		folderIds.map((folderId) =>
			database.values<[string, string | null]>(
				sql`select id, series_id from media_items where parent_id in ${selectFolderTreeIds(folderId)}`,
			),
		),
	);
	return rowsByFolder.flat(2).filter((id) => id !== null);
}

export interface StoredItem {
	id: string;
	key: string;
	kind: MediaKind;
	revision: string;
	seriesId: string | null;
	isDeleted: boolean;
}

type StoredItemValues = [string, string, MediaKind, string, string | null, number | null];

/** Lists the source's items in key order, soft-deleted ones included. */
export async function listStoredItems(
	database: Queryable,
	sourceId: string,
	page: { afterKey: string | undefined; limit: number },
): Promise<StoredItem[]> {
	const { id, key, kind, revision, seriesId, deletedAt } = mediaItems;
	const query = database
		.select({ id, key, kind, revision, seriesId, deletedAt })
		.from(mediaItems)
		.where(
			and(
				eq(mediaItems.sourceId, sourceId),
				page.afterKey === undefined ? undefined : gt(key, page.afterKey),
			),
		)
		.orderBy(key)
		.limit(page.limit);
	// `values` skips drizzle's mapping of each row, which takes longer than the query.
	return (await database.values<StoredItemValues>(query.getSQL())).map(createStoredItem);
}

function createStoredItem(values: StoredItemValues): StoredItem {
	const [id, key, kind, revision, seriesId, deletedAtMs] = values;
	return { id, key, kind, revision, seriesId, isDeleted: deletedAtMs !== null };
}
