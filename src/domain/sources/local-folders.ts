import { insertSource, listSources, updateSource } from "~/database/source-repository";
import { AppError } from "~/models/app-error";
import type { Source } from "~/models/source";
import type { GrantedFolder } from "~/services/folder-access";
import type { AppContext } from "../app-context";
import { cancelSync, startSync } from "../sync/sync-source";
import { closeSourceClient } from "./source-clients";

/**
 * Opens the folder picker and starts scanning the picked folder. A folder that is already
 * a source is not added twice. Returns null if the user cancels.
 */
export async function addLocalFolder(context: AppContext): Promise<Source | null> {
	const folder = await context.folderAccess.pickFolder();
	if (!folder) {
		return null;
	}
	const source =
		(await findSourceOfFolder(context, folder)) ??
		(await insertSource(context.database, {
			id: context.createUuid(),
			type: "local_folder",
			name: folder.name,
			folderBookmark: folder.bookmark,
		}));
	startSync(context, source.id);
	return source;
}

/** Replaces the grant of `source` with a newly picked one. Items keep their paths, and so their history. */
export async function regrantLocalFolder(context: AppContext, source: Source): Promise<void> {
	const folder = await context.folderAccess.pickFolder();
	if (!folder) {
		return;
	}
	// On Android two sources would share one grant, and removing either would revoke both.
	const owner = await findSourceOfFolder(context, folder);
	if (owner && owner.id !== source.id) {
		throw new AppError("folder_already_added", `The folder belongs to source id=${owner.id}`);
	}
	cancelSync(context, source.id);
	if (source.folderBookmark !== null && source.folderBookmark !== folder.bookmark) {
		await context.folderAccess.releaseBookmark(source.folderBookmark);
	}
	await updateSource(context.database, source.id, { folderBookmark: folder.bookmark });
	closeSourceClient(context, source.id);
	startSync(context, source.id);
}

/** Compares URIs, because iOS creates a different bookmark each time a folder is picked. */
async function findSourceOfFolder(
	{ database, folderAccess }: AppContext,
	folder: GrantedFolder,
): Promise<Source | null> {
	for (const source of await listSources(database)) {
		if (source.folderBookmark !== null) {
			const granted = await folderAccess.resolveBookmark(source.folderBookmark).catch(() => null);
			if (granted?.uri === folder.uri) {
				return source;
			}
		}
	}
	return null;
}
