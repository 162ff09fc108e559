import { listDownloads, type StoredDownload } from "~/database/download-repository";
import { listSources } from "~/database/source-repository";
import type { AppContext } from "../app-context";
import { applyDownloadEvent } from "./apply-event";
import { getDownloadDirectory, getSourceDownloadsDirectory } from "./download-paths";
import { resumeInterruptedDownloads } from "./download-queue";
import { storePartialSize } from "./run-download";
import { stopTransfers } from "./scheduler";

/** Reconciles the stored queue with the files, then continues it. */
export async function restoreDownloadQueue(context: AppContext): Promise<void> {
	await context.downloadQueue.mutex.runExclusive(async () => {
		await stopTransfers(context, {});
		for (const { id: sourceId } of await listSources(context.database)) {
			const downloads = await listDownloads(context.database, { sourceId });
			for (const download of downloads) {
				await reconcileDownload(context, download);
			}
			await deleteOrphanedFiles(context, sourceId, downloads);
		}
	});
	await resumeInterruptedDownloads(context);
}

async function reconcileDownload(context: AppContext, download: StoredDownload): Promise<void> {
	const { mediaId, state, localPath, bytesTotal } = download;
	if (state === "downloading") {
		await applyDownloadEvent(context, { mediaId }, { type: "interrupt", error: null });
	}
	if (localPath === null) {
		return;
	}
	const file = await context.fileStorage.getFile(localPath);
	if (state === "done" && file?.sizeBytes === bytesTotal) {
		return;
	}
	if (state === "done") {
		await applyDownloadEvent(context, { mediaId }, { type: "file_missing" });
	}
	await storePartialSize(context, mediaId);
}

async function deleteOrphanedFiles(
	{ fileStorage }: AppContext,
	sourceId: string,
	downloads: StoredDownload[],
): Promise<void> {
	const rootDirectory = getSourceDownloadsDirectory(sourceId);
	const files = await fileStorage.listFiles(rootDirectory);
	const directoryNames = files.flatMap(({ path }) =>
		path.slice(rootDirectory.length + 1).split("/", 1),
	);
	const mediaIds = new Set(downloads.map((download) => download.mediaId));
	for (const directoryName of new Set(directoryNames)) {
		if (!mediaIds.has(directoryName)) {
			await fileStorage.deletePath(getDownloadDirectory(sourceId, directoryName));
		}
	}
}
