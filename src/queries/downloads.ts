import type { UseQueryResult } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { findDownload } from "~/database/download-repository";
import { MEDIA_ENTRY_TABLES } from "~/database/media-entry-repository";
import { downloads } from "~/database/schema/downloads";
import { type DownloadOverview, getDownloadOverview } from "~/domain/downloads/download-overview";
import { getTransferProgress } from "~/domain/downloads/queue-state";
import type { TransferProgress } from "~/domain/downloads/transfer-progress";
import type { Download } from "~/models/download";
import { useAppContext } from "~/state/app-context";
import { useDatabaseQuery } from "./use-database-query";

export function useDownloadOverview(): UseQueryResult<DownloadOverview> {
	return useDatabaseQuery({
		queryKey: ["downloadOverview"],
		tables: MEDIA_ENTRY_TABLES,
		read: getDownloadOverview,
	});
}

export function useDownload(mediaId: string): UseQueryResult<Download | null> {
	return useDatabaseQuery({
		queryKey: ["download", mediaId],
		tables: [downloads],
		read: async ({ database }) => (await findDownload(database, { mediaId })) ?? null,
	});
}

/** Returns undefined unless the video is being transferred. */
export function useTransferProgress(download: Download): TransferProgress | undefined {
	const { downloadQueue } = useAppContext();
	return useSyncExternalStore(downloadQueue.progress.subscribe, () =>
		getTransferProgress(downloadQueue, download),
	);
}
