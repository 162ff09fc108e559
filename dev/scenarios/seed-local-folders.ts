import { insertSource } from "~/database/source-repository";
import type { AppContext } from "~/domain/app-context";
import { syncSource, waitForSyncCompletion } from "~/domain/sync/sync-source";
import type { Source } from "~/models/source";
import {
	LARGE_FOLDER_NAME,
	SAMPLE_FOLDER_NAME,
} from "../stand-ins/folder-access/browser-folder-access";
import { seedProgress } from "./seed-progress";

/** In viewing order. */
const PLAYED_FRACTIONS_BY_TITLE = {
	"Blue Line": 1,
	"Base Camp": 1,
	"Thin Air": 1,
	"Still Water": 1,
	"Northern Lights": 1,
	Treeline: 1,
	Afterglow: 0.72,
	"The Pass": 0.55,
	"The Narrows": 0.4,
};

export async function seedSampleFolder(context: AppContext): Promise<void> {
	const source = await insertFolderSource(context, SAMPLE_FOLDER_NAME);
	await syncSource(context, source.id);
	await waitForSyncCompletion(context, source.id);
	for (const [title, playedFraction] of Object.entries(PLAYED_FRACTIONS_BY_TITLE)) {
		await seedProgress(context, title, playedFraction);
	}
}

/** The sync at launch scans the folder, so the library fills while it is in use. */
export async function seedLargeFolder(context: AppContext): Promise<void> {
	await insertFolderSource(context, LARGE_FOLDER_NAME);
}

function insertFolderSource(context: AppContext, name: string): Promise<Source> {
	return insertSource(context.database, {
		id: context.createUuid(),
		type: "local_folder",
		name,
		folderBookmark: name,
	});
}
