import type { UseQueryResult } from "@tanstack/react-query";
import { listScopeEntries } from "~/database/browse-repository";
import { getMediaEntry, MEDIA_ENTRY_TABLES } from "~/database/media-entry-repository";
import { pinnedFolders, pinnedSources } from "~/database/schema/library";
import { searchEntries } from "~/database/search-repository";
import { isLocationPinned } from "~/domain/library/pinned-folders";
import { getSeriesDetail, type SeriesDetail } from "~/domain/library/series";
import type { BrowseLocation, BrowseScope } from "~/models/browse-scope";
import type { MediaEntry } from "~/models/media-item";
import { type PagedRows, useDatabaseQuery, usePagedDatabaseQuery } from "./use-database-query";

export function useScopeEntries(scope: BrowseScope): PagedRows<MediaEntry> {
	return usePagedDatabaseQuery({
		// The play order does not affect the grid, which would return to its start on a new key.
		queryKey: ["scopeEntries", { ...scope, playOrder: undefined }],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }, range) => listScopeEntries(database, scope, range),
	});
}

export function useSearchResults(searchText: string): PagedRows<MediaEntry> {
	return usePagedDatabaseQuery({
		queryKey: ["searchResults", searchText],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }, range) => searchEntries(database, searchText, range),
	});
}

/** The data is null if `mediaId` is null, as the `folderId` of a source's root is. */
export function useOptionalEntry(mediaId: string | null): UseQueryResult<MediaEntry | null> {
	return useDatabaseQuery({
		queryKey: ["optionalEntry", mediaId],
		tables: MEDIA_ENTRY_TABLES,
		read: async ({ database }) => (mediaId === null ? null : getMediaEntry(database, mediaId)),
	});
}

export function useSeriesDetail(seriesId: string): UseQueryResult<SeriesDetail> {
	return useDatabaseQuery({
		queryKey: ["seriesDetail", seriesId],
		tables: MEDIA_ENTRY_TABLES,
		read: (context) => getSeriesDetail(context, seriesId),
	});
}

export function useIsFolderPinned(location: BrowseLocation): UseQueryResult<boolean> {
	return useDatabaseQuery({
		queryKey: ["isFolderPinned", location],
		tables: [pinnedFolders, pinnedSources],
		read: (context) => isLocationPinned(context, location),
	});
}
