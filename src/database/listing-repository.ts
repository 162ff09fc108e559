/** The statements of a sync. Each takes its rows as one JSON parameter. */
import { and, type Column, eq, getTableColumns, gt, inArray, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { Queryable } from "./database";
import { selectValues } from "./media-conditions";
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

function getDriverValues(row: MediaItemRow): unknown[] {
	return COLUMNS.map(({ field, column }) => {
		const value = row[field] ?? column.default;
		return value === undefined ? null : column.mapToDriverValue(value);
	});
}

/**
 * Inserts `rows`. A row whose key is already stored replaces it and keeps the stored `id`.
 * Drizzle's insert builder is avoided because it builds SQL for every value, which would dominate a scan.
 */
export async function upsertMediaItems(database: Queryable, rows: MediaItemRow[]): Promise<void> {
	if (rows.length === 0) {
		return;
	}
	// Without "where true", SQLite parses "on conflict" as a join constraint.
	await database.run(sql`insert into ${mediaItems} (${COLUMN_NAMES})
		select ${COLUMN_VALUES} from json_each(${JSON.stringify(rows.map(getDriverValues))}) where true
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

export type StoredItem = Pick<
	typeof mediaItems.$inferSelect,
	"id" | "key" | "kind" | "revision" | "seriesId" | "deletedAt"
>;

/** Lists the source's items in key order, soft-deleted ones included. */
export async function listStoredItems(
	database: Queryable,
	sourceId: string,
	page: { afterKey: string | undefined; limit: number },
): Promise<StoredItem[]> {
	const { id, key, kind, revision, seriesId, deletedAt } = mediaItems;
	return database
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
}
