import { integer, sqliteTable } from "drizzle-orm/sqlite-core";
import { createMediaIdColumn } from "./media-items";

export const favourites = sqliteTable("favourites", {
	mediaId: createMediaIdColumn().primaryKey(),
	createdAt: integer({ mode: "timestamp_ms" }).notNull(),
});

export const pinnedFolders = sqliteTable("pinned_folders", {
	mediaId: createMediaIdColumn().primaryKey(),
	order: integer().notNull(),
});
