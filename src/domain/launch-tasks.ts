import type { AppContext } from "./app-context";
import { deleteIncompleteImports } from "./imports/delete-imports";
import { syncAllSources } from "./sync/automatic-sync";
import { trimCache } from "./thumbnails/cache";

/** Finishes the work that a terminated process left behind. No screen waits for it. */
export async function runLaunchTasks(context: AppContext): Promise<void> {
	await deleteIncompleteImports(context);
	await syncAllSources(context);
	await trimCache(context);
}
