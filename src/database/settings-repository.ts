import type { Queryable } from "./database";
import { settings } from "./schema/settings";

const SETTINGS_ROW_ID = 1;

export type Settings = Omit<typeof settings.$inferSelect, "id">;

export const DEFAULT_SETTINGS: Settings = {
	defaultPlayer: "system",
	thumbIntervalSec: 10,
	introSec: 0,
	outroSec: 0,
	autoplayNextEpisode: true,
	backgroundAudio: false,
	subtitleSize: "medium",
	preferredAudioLanguage: null,
	preferredSubtitleLanguage: null,
	downloadOnWifiOnly: true,
};

export async function getSettings(database: Queryable): Promise<Settings> {
	return (await database.select().from(settings).get()) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(
	database: Queryable,
	changes: Partial<Settings>,
): Promise<void> {
	await database
		.insert(settings)
		.values({ ...DEFAULT_SETTINGS, ...changes, id: SETTINGS_ROW_ID })
		.onConflictDoUpdate({ target: settings.id, set: changes });
}
