import { type DownloadFilter, listDownloads, updateDownload } from "~/database/download-repository";
import type { AppContext } from "../app-context";
import { type DownloadEvent, getNextStatus } from "./transitions";

/** Stores the result of `event` for the downloads of `filter`. No other function changes a status. */
export function applyDownloadEvent(
	{ database }: AppContext,
	filter: DownloadFilter,
	event: DownloadEvent,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		for (const download of await listDownloads(transaction, filter)) {
			const status = getNextStatus(download, event);
			if (status) {
				await updateDownload(transaction, download.mediaId, status);
			}
		}
	});
}
