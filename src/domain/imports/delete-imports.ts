import { deleteImportedFile, findImportedFile } from "~/database/imported-file-repository";
import { deleteMediaItem } from "~/database/media-item-repository";
import type { MediaItem } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { getAddedSubtitleDirectory, getItemCacheDirectory } from "../sources/source-directories";
import { runDeletion } from "../storage/run-deletion";
import { restartSync } from "../sync/sync-source";

/** Deletes the app's copy of an imported video, with its history, added subtitles and cache. */
export async function deleteImportedVideo(context: AppContext, item: MediaItem): Promise<void> {
	const { database, fileStorage } = context;
	const name = item.path ?? "";
	const file = await findImportedFile(database, name);
	await fileStorage.deletePath(getItemCacheDirectory(item));
	await runDeletion({
		recordDeletion: () =>
			database.runTransaction(async (transaction) => {
				await deleteMediaItem(transaction, item.id);
				await deleteImportedFile(transaction, name);
			}),
		async deleteFiles() {
			if (file) {
				await fileStorage.deletePath(file.storagePath);
			}
			await fileStorage.deletePath(getAddedSubtitleDirectory(item));
		},
	});
	// The sync hides a series that has lost its last episode.
	await restartSync(context, item.sourceId);
}
