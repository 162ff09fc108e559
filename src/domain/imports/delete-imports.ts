import { deleteImportedFile, listImportedFiles } from "~/database/imported-file-repository";
import { deleteMediaItem } from "~/database/media-item-repository";
import { findSourceByType } from "~/database/source-repository";
import type { MediaEntry, MediaItem } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { getAddedSubtitleDirectory, getItemCacheDirectory } from "../sources/source-directories";
import { getImportDirectory } from "./copy-picked-video";

export function isImportedVideo({ item, source }: MediaEntry): boolean {
	return source.type === "imported" && item.path !== null;
}

/** Deletes the app's copy of an imported video, with its history, added subtitles and cache. */
export async function deleteImportedVideo(context: AppContext, item: MediaItem): Promise<void> {
	const file = await context.database.runTransaction(async (transaction) => {
		await deleteMediaItem(transaction, item.id);
		return deleteImportedFile(transaction, item.path ?? "");
	});
	if (file) {
		await context.fileStorage.deletePath(file.storagePath);
	}
	await context.fileStorage.deletePath(getAddedSubtitleDirectory(item));
	await context.fileStorage.deletePath(getItemCacheDirectory(item));
}

/** Deletes the copies that have no row, because the process ended during an import or a deletion. */
export async function deleteIncompleteImports({
	database,
	fileStorage,
}: AppContext): Promise<void> {
	const source = await findSourceByType(database, "imported");
	if (!source) {
		return;
	}
	const storedFiles = await fileStorage.listFiles(getImportDirectory(source.id));
	const importedFiles = await listImportedFiles(database);
	const recordedPaths = new Set(importedFiles.map((file) => file.storagePath));
	for (const { path } of storedFiles) {
		if (!recordedPaths.has(path)) {
			await fileStorage.deletePath(path);
		}
	}
}
