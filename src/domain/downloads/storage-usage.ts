import { listDownloads } from "~/database/download-repository";
import type { AppContext } from "../app-context";
import { getTransferProgress } from "./queue-state";

export interface StorageUsage {
	/** The size of all video files, partial ones included. */
	usedBytes: number;
	freeBytes: number;
}

export async function getStorageUsage(context: AppContext): Promise<StorageUsage> {
	const downloads = await listDownloads(context.database);
	return {
		usedBytes: sumBytesDone(
			downloads.map((download) => getTransferProgress(context.downloadQueue, download) ?? download),
		),
		freeBytes: await context.fileStorage.getFreeSpaceBytes(),
	};
}

export function sumBytesDone(downloads: { bytesDone: number }[]): number {
	return downloads.reduce((totalBytes, { bytesDone }) => totalBytes + bytesDone, 0);
}
