import type { UseQueryResult } from "@tanstack/react-query";
import { getMediaEntry, MEDIA_ENTRY_TABLES } from "~/database/media-entry-repository";
import { listContinueEntries } from "~/domain/playback/continue-watching";
import type { MediaEntry } from "~/models/media-item";
import { useDatabaseQuery } from "./use-database-query";

export function useMediaEntry(mediaId: string): UseQueryResult<MediaEntry> {
	return useDatabaseQuery({
		queryKey: ["mediaEntry", mediaId],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }) => getMediaEntry(database, mediaId),
	});
}

export function useContinueEntries(limit: number): UseQueryResult<MediaEntry[]> {
	return useDatabaseQuery({
		queryKey: ["continueEntries", limit],
		tables: MEDIA_ENTRY_TABLES,
		read: (context) => listContinueEntries(context, limit),
	});
}
