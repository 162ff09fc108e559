import type { AppContext } from "./app-context";
import { trimCache } from "./cache/cache";
import { restoreDownloadQueue } from "./downloads/restore-queue";
import { finishLinkRemovals } from "./links/edit-link";
import { scheduleStalePlaybackChecks } from "./progress-sync/push-progress";
import { finishSourceRemovals } from "./sources/remove-source";
import { deleteOrphanedCopies } from "./storage/orphaned-files";
import { syncAllSources } from "./sync/automatic-sync";

/** Finishes the work that a terminated process left behind. No screen waits for it. */
export async function runLaunchTasks(context: AppContext): Promise<void> {
	await deleteOrphanedCopies(context);
	await finishLinkRemovals(context);
	await finishSourceRemovals(context);
	await scheduleStalePlaybackChecks(context);
	await Promise.all([restoreDownloadQueue(context), syncAllSources(context)]);
	await trimCache(context);
}
