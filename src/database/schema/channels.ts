import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import { createMediaIdColumn } from "./media-items";

export const channels = sqliteTable("channels", {
	id: text().primaryKey(),
	name: text().notNull(),
	excludeFinished: integer({ mode: "boolean" }).notNull().default(false),
	excludeRecentlyStarted: integer({ mode: "boolean" }).notNull().default(false),
});

export const channelEntries = sqliteTable(
	"channel_entries",
	{
		id: text().primaryKey(),
		channelId: text()
			.notNull()
			.references(() => channels.id, { onDelete: "cascade" }),
		mediaId: createMediaIdColumn(),
		order: integer().notNull(),
	},
	(table) => [
		index("channel_entries_by_order").on(table.channelId, table.order),
		uniqueIndex("channel_entries_by_media").on(table.mediaId, table.channelId),
	],
);
