import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { createMediaIdColumn } from "./media-items";

export const playbackStates = sqliteTable(
	"playback_states",
	{
		mediaId: createMediaIdColumn().primaryKey(),
		positionSec: real().notNull(),
		completed: integer({ mode: "boolean" }).notNull(),
		lastPlayedAt: integer({ mode: "timestamp_ms" }).notNull(),
		startedAt: integer({ mode: "timestamp_ms" }).notNull(),
		syncPending: integer({ mode: "boolean" }).notNull().default(false),
		isDismissed: integer({ mode: "boolean" }).notNull().default(false),
	},
	(table) => [index("playback_states_by_recency").on(table.completed, table.lastPlayedAt)],
);

export const bookmarks = sqliteTable(
	"bookmarks",
	{
		id: text().primaryKey(),
		mediaId: createMediaIdColumn(),
		name: text().notNull(),
		timeSec: real().notNull(),
		createdAt: integer({ mode: "timestamp_ms" }).notNull(),
	},
	(table) => [index("bookmarks_by_media").on(table.mediaId, table.timeSec)],
);

/** Series that were removed from Next up. A viewing after `dismissedAt` restores one. */
export const dismissedSeries = sqliteTable("dismissed_series", {
	mediaId: createMediaIdColumn().primaryKey(),
	dismissedAt: integer({ mode: "timestamp_ms" }).notNull(),
});
