import type { UseQueryResult } from "@tanstack/react-query";
import { listScopeEntries } from "~/database/browse-repository";
import { getMediaEntry, MEDIA_ENTRY_TABLES } from "~/database/media-entry-repository";
import { listContinueEntries } from "~/domain/playback/continue-watching";
import { DEFAULT_BROWSE_OPTIONS } from "~/models/browse-scope";
import type { MediaEntry } from "~/models/media-item";
import { type PagedRows, useDatabaseQuery, usePagedDatabaseQuery } from "./use-database-query";

export function useMediaEntry(mediaId: string): UseQueryResult<MediaEntry> {
	return useDatabaseQuery({
		queryKey: ["mediaEntry", mediaId],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }) => getMediaEntry(database, mediaId),
	});
}

export function useLibraryEntries(sourceId: string): PagedRows<MediaEntry> {
	return usePagedDatabaseQuery({
		queryKey: ["libraryEntries", sourceId],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }, page) =>
			listScopeEntries(
				database,
				{ ...DEFAULT_BROWSE_OPTIONS, sourceId, folderId: null, searchText: "" },
				page,
			),
	});
}

export function useContinueEntries(limit: number): UseQueryResult<MediaEntry[]> {
	return useDatabaseQuery({
		queryKey: ["continueEntries", limit],
		tables: MEDIA_ENTRY_TABLES,
		read: (context) => listContinueEntries(context, limit),
	});
}
