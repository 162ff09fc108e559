import { integer, sqliteTable } from "drizzle-orm/sqlite-core";
import { createMediaIdColumn } from "./media-items";
import { createSourceIdColumn } from "./sources";

export const favourites = sqliteTable("favourites", {
	mediaId: createMediaIdColumn().primaryKey(),
	createdAt: integer({ mode: "timestamp_ms" }).notNull(),
});

export const pinnedFolders = sqliteTable("pinned_folders", {
	mediaId: createMediaIdColumn().primaryKey(),
	order: integer().notNull(),
});

/** Pinned root folders, which have no item. */
export const pinnedSources = sqliteTable("pinned_sources", {
	sourceId: createSourceIdColumn().primaryKey(),
});
