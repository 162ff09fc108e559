import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { StoragePath } from "~/services/file-storage";
import type { SubtitleFormat, TrackChoice } from "~/services/subtitle-provider";
import { createMediaIdColumn } from "./media-items";

export const subtitlePrefs = sqliteTable("subtitle_prefs", {
	mediaId: createMediaIdColumn().primaryKey(),
	primaryTrack: text({ mode: "json" }).$type<TrackChoice>(),
	secondaryTrack: text({ mode: "json" }).$type<TrackChoice>(),
	/** Null until the user has chosen tracks. From then on, a null track means Off. */
	tracksChosenAt: integer({ mode: "timestamp_ms" }),
	offsetMs: integer().notNull().default(0),
	loopA: real(),
	loopB: real(),
});

export const addedSubtitles = sqliteTable(
	"added_subtitles",
	{
		filePath: text().$type<StoragePath>().primaryKey(),
		mediaId: createMediaIdColumn(),
		fileName: text().notNull(),
		format: text().$type<SubtitleFormat>().notNull(),
	},
	(table) => [index("added_subtitles_by_media").on(table.mediaId)],
);

export const fonts = sqliteTable("fonts", {
	id: text().primaryKey(),
	family: text().notNull(),
	filePath: text().$type<StoragePath>().notNull(),
	fileName: text().notNull().default(""),
	/** Every internal name by which a script can select one of the file's faces. */
	names: text({ mode: "json" }).$type<string[]>().notNull().default([]),
});
