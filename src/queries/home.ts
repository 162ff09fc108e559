import type { UseQueryResult } from "@tanstack/react-query";
import { listFavouriteEntries } from "~/database/favourite-repository";
import { MEDIA_ENTRY_TABLES } from "~/database/media-entry-repository";
import { pinnedFolders, pinnedSources } from "~/database/schema/library";
import { dismissedSeries } from "~/database/schema/playback";
import { listContinueEntries } from "~/domain/playback/continue-watching";
import { getHomeRows, type HomeRows } from "~/domain/recommendations/home-rows";
import { getPickPage, type PickPage, type PickRequest } from "~/domain/recommendations/picks";
import type { MediaEntry } from "~/models/media-item";
import { type PagedRows, useDatabaseQuery, usePagedDatabaseQuery } from "./use-database-query";

export function useHomeRows(): UseQueryResult<HomeRows> {
	return useDatabaseQuery({
		queryKey: ["homeRows"],
		tables: [...MEDIA_ENTRY_TABLES, pinnedFolders, pinnedSources, dismissedSeries],
		read: getHomeRows,
	});
}

export function useContinueEntries(): PagedRows<MediaEntry> {
	return usePagedDatabaseQuery({
		queryKey: ["continueEntries"],
		tables: MEDIA_ENTRY_TABLES,
		read: (context, { limit, offset }) => listContinueEntries(context, limit, offset),
	});
}

export function useFavouriteEntries(): PagedRows<MediaEntry> {
	return usePagedDatabaseQuery({
		queryKey: ["favouriteEntries"],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }, { limit, offset }) => listFavouriteEntries(database, limit, offset),
	});
}

export function usePickPage(request: PickRequest): UseQueryResult<PickPage> {
	return useDatabaseQuery({
		queryKey: ["pickPage", request],
		tables: MEDIA_ENTRY_TABLES,
		read: (context) => getPickPage(context, request),
		keepsPreviousData: true,
	});
}
