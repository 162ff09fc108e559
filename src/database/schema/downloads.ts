import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { ErrorCode } from "~/models/app-error";
import type { DownloadChoice, DownloadState } from "~/models/download";
import type { StoragePath } from "~/services/file-storage";
import { createMediaIdColumn } from "./media-items";

export const downloads = sqliteTable("downloads", {
	id: text().primaryKey(),
	mediaId: createMediaIdColumn().unique("downloads_by_media"),
	state: text().$type<DownloadState>().notNull(),
	bytesDone: integer().notNull().default(0),
	/** Null while the server has not stated a length. */
	bytesTotal: integer(),
	localPath: text().$type<StoragePath>(),
	error: text().$type<ErrorCode>(),
	isPausedByUser: integer({ mode: "boolean" }).notNull().default(false),
	versionId: text(),
	delivery: text().$type<DownloadChoice["delivery"]>().notNull().default("original"),
	revision: text(),
	/** False once the artwork, subtitles, fonts, timeline and time thumbnails are stored. */
	needsExtras: integer({ mode: "boolean" }).notNull().default(true),
});
