import type { UseQueryResult } from "@tanstack/react-query";
import {
	getMediaEntry,
	listEntriesByIds,
	MEDIA_ENTRY_TABLES,
} from "~/database/media-entry-repository";
import type { MediaEntry } from "~/models/media-item";
import { useDatabaseQuery } from "./use-database-query";

export function useMediaEntry(mediaId: string): UseQueryResult<MediaEntry> {
	return useDatabaseQuery({
		queryKey: ["mediaEntry", mediaId],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }) => getMediaEntry(database, mediaId),
	});
}

export function useEntriesByIds(mediaIds: string[]): UseQueryResult<MediaEntry[]> {
	return useDatabaseQuery({
		queryKey: ["entriesByIds", mediaIds],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }) => listEntriesByIds(database, mediaIds),
		keepsPreviousData: true,
	});
}
