import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { FolderContentType } from "~/models/folder-content-type";
import type { SourceStatus, SourceType } from "~/models/source";
import type { StoragePath } from "~/services/file-storage";

export const sources = sqliteTable("sources", {
	id: text().primaryKey(),
	type: text().$type<SourceType>().notNull(),
	name: text().notNull(),
	baseUrl: text(),
	username: text(),
	serverUserId: text(),
	keychainKey: text(),
	folderBookmark: text(),
	status: text().$type<SourceStatus>().notNull().default("ok"),
	lastSyncAt: integer({ mode: "timestamp_ms" }),
	initialName: text(),
	/** A launch removes such a source. A new source also has this set until it is complete. */
	isBeingRemoved: integer({ mode: "boolean" }).notNull().default(false),
});

/** Keyed by path, because the root has no item. */
export const folderContentTypes = sqliteTable(
	"folder_content_types",
	{
		sourceId: createSourceIdColumn(),
		folderPath: text().notNull(),
		contentType: text().$type<FolderContentType>().notNull(),
	},
	(table) => [primaryKey({ columns: [table.sourceId, table.folderPath] })],
);

/** The directory listing of the `imported` source. */
export const importedFiles = sqliteTable("imported_files", {
	name: text().primaryKey(),
	sourceId: createSourceIdColumn(),
	storagePath: text().$type<StoragePath>().notNull(),
	sizeBytes: integer().notNull(),
	importedAt: integer({ mode: "timestamp_ms" }).notNull(),
});

/** The listing of the `link` source. Each link's address is in the keychain. */
export const links = sqliteTable("links", {
	id: text().primaryKey(),
	sourceId: createSourceIdColumn(),
	title: text().notNull(),
	addedAt: integer({ mode: "timestamp_ms" }).notNull(),
	/** A launch removes such a link. A new link also has this set until its address is stored. */
	isBeingRemoved: integer({ mode: "boolean" }).notNull().default(false),
});

/** Declares a column whose row is deleted with its source. Its builder type is inferred. */
export function createSourceIdColumn() {
	return text()
		.notNull()
		.references(() => sources.id, { onDelete: "cascade" });
}
