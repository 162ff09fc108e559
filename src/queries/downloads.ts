import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { use, useSyncExternalStore } from "react";
import { findDownload } from "~/database/download-repository";
import { MEDIA_ENTRY_TABLES } from "~/database/media-entry-repository";
import { downloads } from "~/database/schema/downloads";
import { getCacheSizeBytes } from "~/domain/cache/cache";
import { type DownloadOverview, getDownloadOverview } from "~/domain/downloads/download-overview";
import { getTransferProgress } from "~/domain/downloads/queue-state";
import type { StorageUsage } from "~/domain/downloads/storage-usage";
import { getStorageUsage } from "~/domain/downloads/storage-usage";
import type { TransferProgress } from "~/domain/downloads/transfer-progress";
import type { Download } from "~/models/download";
import { useAppContext } from "~/state/app-context";
import { ScreenFocusContext } from "~/state/screen-focus";
import { useDatabaseQuery } from "./use-database-query";

const STORAGE_POLL_INTERVAL_MS = 1000;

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

/** Polls, because neither a running transfer nor another app's files change the database. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
	const context = useAppContext();
	return useQuery({
		queryKey: ["storageUsage"],
		queryFn: () => getStorageUsage(context),
		staleTime: 0,
		refetchInterval: STORAGE_POLL_INTERVAL_MS,
		subscribed: use(ScreenFocusContext),
	});
}

/** Measures the cache whenever the screen gains focus. */
export function useCacheSizeBytes(): UseQueryResult<number> {
	const context = useAppContext();
	return useQuery({
		queryKey: ["cacheSizeBytes"],
		queryFn: () => getCacheSizeBytes(context),
		staleTime: 0,
		subscribed: use(ScreenFocusContext),
	});
}
