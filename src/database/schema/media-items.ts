import { sql } from "drizzle-orm";
import {
	foreignKey,
	index,
	integer,
	sqliteTable,
	text,
	uniqueIndex,
} from "drizzle-orm/sqlite-core";
import type { MediaFormat, MediaKind } from "~/models/media-item";
import { createSourceIdColumn } from "./sources";

/**
 * True for the rows that have their own tile in the Media view. SQLite uses a partial
 * index only for a query that repeats the index's condition, without parameters.
 */
export const IS_MEDIA_TILE = sql`iif(media_items.kind = 'episode', media_items.series_id is null, media_items.kind <> 'folder')`;

/** True for the videos that Pick for me considers. A home video needs 5 minutes. */
export const IS_PICKABLE = sql`iif(media_items.kind = 'home_video', media_items.duration_sec >= 300, media_items.kind in ('movie', 'episode'))`;

export const mediaItems = sqliteTable(
	"media_items",
	{
		id: text().primaryKey(),
		sourceId: createSourceIdColumn(),
		/** `SourceItem.key`. */
		key: text().notNull(),
		/** `SourceItem.revision`. */
		revision: text().notNull(),
		remoteId: text(),
		path: text(),
		kind: text().$type<MediaKind>().notNull(),
		title: text().notNull(),
		sortKey: text().notNull(),
		searchText: text().notNull(),
		overview: text(),
		year: integer(),
		durationSec: integer(),
		seriesId: text(),
		season: integer(),
		episode: integer(),
		posterPath: text(),
		backdropPath: text(),
		blurhash: text(),
		formats: text({ mode: "json" }).$type<MediaFormat[]>().notNull(),
		parentId: text(),
		addedAt: integer({ mode: "timestamp_ms" }).notNull(),
		/** True while `durationSec` and `formats` have yet to be read from the file. */
		needsProbe: integer({ mode: "boolean" }).notNull(),
		/** Set while the source no longer lists the item. Its history stays. */
		deletedAt: integer({ mode: "timestamp_ms" }),
	},
	(table) => [
		foreignKey({ columns: [table.seriesId], foreignColumns: [table.id] }).onDelete("set null"),
		foreignKey({ columns: [table.parentId], foreignColumns: [table.id] }).onDelete("set null"),
		uniqueIndex("media_items_by_key").on(table.sourceId, table.key),
		// The trailing columns of the next six indexes let their queries skip rows without reading the table.
		index("media_tiles_by_name")
			.on(
				table.sourceId,
				table.sortKey,
				table.parentId,
				table.kind,
				table.deletedAt,
				table.seriesId,
			)
			.where(IS_MEDIA_TILE),
		index("media_tiles_by_date")
			.on(table.sourceId, table.addedAt, table.sortKey, table.parentId, table.kind, table.deletedAt)
			.where(IS_MEDIA_TILE),
		index("media_tiles_by_duration")
			.on(
				table.sourceId,
				table.durationSec,
				table.sortKey,
				table.parentId,
				table.kind,
				table.deletedAt,
			)
			.where(IS_MEDIA_TILE),
		index("media_items_by_title").on(table.sortKey, table.searchText, table.deletedAt),
		index("media_items_by_kind").on(table.sourceId, table.kind, table.deletedAt),
		index("media_items_by_parent").on(table.parentId, table.kind, table.deletedAt, table.seriesId),
		index("media_items_by_series").on(table.seriesId, table.season, table.episode),

		index("pickable_items_by_duration").on(table.durationSec, table.sourceId).where(IS_PICKABLE),
		index("media_items_to_probe").on(table.sourceId).where(sql`needs_probe = 1`),
	],
);

/** Declares a column whose row is deleted with its media item. Its builder type is inferred. */
export function createMediaIdColumn() {
	return text()
		.notNull()
		.references(() => mediaItems.id, { onDelete: "cascade" });
}
