import { settings } from "~/database/schema/settings";
import {
	DEFAULT_SETTINGS,
	getSettings,
	type Settings,
	updateSettings,
} from "~/database/settings-repository";
import { useDatabaseQuery } from "./use-database-query";
import { useWorkflow } from "./use-workflow";

/** Returns the stored settings, and the defaults until they have loaded. */
export function useSettings(): Settings {
	const { data } = useDatabaseQuery({
		queryKey: ["settings"],
		tables: [settings],
		read: ({ database }) => getSettings(database),
	});
	return data ?? DEFAULT_SETTINGS;
}

export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
	return useWorkflow(({ database }, changes: Partial<Settings>) =>
		updateSettings(database, changes),
	).mutate;
}
