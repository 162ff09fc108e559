import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Holds one row. Appearance and browse scopes are preferences; see `state/`. */
export const settings = sqliteTable("settings", {
	id: integer().primaryKey(),
	defaultPlayer: text({ enum: ["system", "compat"] }).notNull(),
	thumbIntervalSec: integer().notNull(),
	introSec: integer().notNull(),
	outroSec: integer().notNull(),
	autoplayNextEpisode: integer({ mode: "boolean" }).notNull(),
	backgroundAudio: integer({ mode: "boolean" }).notNull(),
	subtitleSize: text({ enum: ["small", "medium", "large"] }).notNull(),
	preferredAudioLanguage: text(),
	preferredSubtitleLanguage: text(),
	downloadOnWifiOnly: integer({ mode: "boolean" }).notNull(),
});
