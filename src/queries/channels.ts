import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { listChannelIdsOfItem } from "~/database/channel-repository";
import { MEDIA_ENTRY_TABLES } from "~/database/media-entry-repository";
import { channelEntries, channels } from "~/database/schema/channels";
import { downloads } from "~/database/schema/downloads";
import { mediaItems } from "~/database/schema/media-items";
import { playbackStates } from "~/database/schema/playback";
import { listEntriesOfKind, searchEntries } from "~/database/search-repository";
import { getChannelDraft, listChannelSummaries } from "~/domain/channels/channels";
import { type ChannelPlaylist, getChannelPlaylist } from "~/domain/channels/playlist";
import type { ChannelDraft, ChannelSummary } from "~/models/channel";
import type { MediaEntry, MediaKind } from "~/models/media-item";
import { useAppContext } from "~/state/app-context";
import { type PagedRows, useDatabaseQuery, usePagedDatabaseQuery } from "./use-database-query";

const CHANNEL_TABLES = [channels, channelEntries, mediaItems, downloads];

export function useChannelSummaries(): UseQueryResult<ChannelSummary[]> {
	return useDatabaseQuery({
		queryKey: ["channelSummaries"],
		tables: CHANNEL_TABLES,
		read: listChannelSummaries,
	});
}

export function useChannelPlaylist(channelId: string): UseQueryResult<ChannelPlaylist> {
	return useDatabaseQuery({
		queryKey: ["channelPlaylist", channelId],
		tables: [...CHANNEL_TABLES, playbackStates],
		read: (context) => getChannelPlaylist(context, channelId),
	});
}

export function useChannelIdsOfItem(mediaId: string): UseQueryResult<string[]> {
	return useDatabaseQuery({
		queryKey: ["channelIdsOfItem", mediaId],
		tables: [channelEntries],
		read: ({ database }) => listChannelIdsOfItem(database, mediaId),
	});
}

/** Reads the editor's initial values once. A cached draft could overwrite later changes. */
export function useInitialChannelDraft(channelId: string): UseQueryResult<ChannelDraft> {
	const context = useAppContext();
	return useQuery({
		queryKey: ["initialChannelDraft", channelId],
		queryFn: () => getChannelDraft(context, channelId),
		gcTime: 0,
	});
}

/** Lists the matches of `searchText`, or the entries of `kind` while `searchText` is empty. */
export function usePickerEntries(searchText: string, kind: MediaKind): PagedRows<MediaEntry> {
	return usePagedDatabaseQuery({
		queryKey: ["pickerEntries", searchText, kind],
		tables: MEDIA_ENTRY_TABLES,
		read: ({ database }, range) =>
			searchText === ""
				? listEntriesOfKind(database, kind, range)
				: searchEntries(database, searchText, range),
	});
}
