import type { UseQueryResult } from "@tanstack/react-query";
import { listBookmarks } from "~/database/bookmark-repository";
import { bookmarks } from "~/database/schema/playback";
import type { Bookmark } from "~/models/bookmark";
import { useDatabaseQuery } from "./use-database-query";

export function useBookmarks(mediaId: string): UseQueryResult<Bookmark[]> {
	return useDatabaseQuery({
		queryKey: ["bookmarks", mediaId],
		tables: [bookmarks],
		read: ({ database }) => listBookmarks(database, mediaId),
	});
}
