import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { use } from "react";
import { getCacheSizeBytes } from "~/domain/cache/cache";
import { getStorageUsage, type StorageUsage } from "~/domain/downloads/storage-usage";
import { useAppContext } from "~/state/app-context";
import { ScreenFocusContext } from "~/state/screen-focus";

const STORAGE_POLL_INTERVAL_MS = 1000;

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
