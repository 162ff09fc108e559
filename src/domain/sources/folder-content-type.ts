import {
	getFolderContentTypes,
	upsertFolderContentType,
} from "~/database/folder-content-type-repository";
import type { FolderContentType } from "~/models/folder-content-type";
import type { AppContext } from "../app-context";
import { cancelSync, prioritizeFolder, startSync } from "../sync/sync-source";
import { getSourceClient } from "./source-clients";

export interface FolderLocation {
	sourceId: string;
	/** `""` is the source's root. */
	folderPath: string;
}

/** Returns null if the source classifies its own items. */
export async function getFolderContentType(
	context: AppContext,
	{ sourceId, folderPath }: FolderLocation,
): Promise<FolderContentType | null> {
	const client = await getSourceClient(context, sourceId);
	if (!client.supportsContentTypes) {
		return null;
	}
	const contentTypes = await getFolderContentTypes(context.database, sourceId);
	return contentTypes.get(folderPath) ?? "automatic";
}

/** Stores the override and reclassifies the folder's videos in the background. */
export async function setFolderContentType(
	context: AppContext,
	override: FolderLocation & { contentType: FolderContentType },
): Promise<void> {
	await upsertFolderContentType(context.database, override);
	cancelSync(context, override.sourceId);
	prioritizeFolder(context, override.sourceId, override.folderPath);
	startSync(context, override.sourceId);
}
