import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { StoragePath } from "~/services/file-storage";
import { createMediaIdColumn } from "./media-items";

export const subtitlePrefs = sqliteTable("subtitle_prefs", {
	mediaId: createMediaIdColumn().primaryKey(),
	primaryTrack: text(),
	secondaryTrack: text(),
	offsetMs: integer().notNull().default(0),
	loopA: real(),
	loopB: real(),
});

export const fonts = sqliteTable("fonts", {
	id: text().primaryKey(),
	family: text().notNull(),
	filePath: text().$type<StoragePath>().notNull(),
});
