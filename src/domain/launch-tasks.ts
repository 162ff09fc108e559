import { listSourceSummaries } from "~/database/source-repository";
import type { AppContext } from "./app-context";
import { deleteIncompleteImports } from "./imports/delete-imports";
import { syncSource } from "./sync/sync-source";

/** Finishes the work that a terminated process left behind. No screen waits for it. */
export async function runLaunchTasks(context: AppContext): Promise<void> {
	await deleteIncompleteImports(context);
	const sources = await listSourceSummaries(context.database);
	await Promise.all(sources.map((source) => syncSource(context, source.id)));
}
