import { and, eq, inArray, isNotNull, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { AppError } from "~/models/app-error";
import type { DownloadState } from "~/models/download";
import { type MediaEntry, VIDEO_KINDS } from "~/models/media-item";
import type { Queryable } from "./database";
import { isVisible, MEDIA_ROW_ID, selectFolderTreeIds } from "./media-conditions";
import { downloads } from "./schema/downloads";
import { favourites } from "./schema/library";
import { mediaItems } from "./schema/media-items";
import { playbackStates } from "./schema/playback";
import { sources } from "./schema/sources";

/** The tables that `selectMediaEntries` reads. */
export const MEDIA_ENTRY_TABLES = [mediaItems, sources, playbackStates, favourites, downloads];

export interface RowRange {
	offset: number;
	limit: number;
}

const series = alias(mediaItems, "series");
const video = alias(mediaItems, "video");

const VIDEO_COUNT = sql<number>`case ${mediaItems.kind}
	when 'series' then (
		select count(*) from media_items video
		where video.series_id = ${mediaItems.id} and ${isVisible(video)}
	)
	when 'folder' then (
		select count(*) from media_items video
		where video.parent_id in ${selectFolderTreeIds(mediaItems.id)}
			and ${inArray(video.kind, VIDEO_KINDS)} and video.deleted_at is null
	)
	else 1
end`;

const IS_WATCHED = sql`case ${mediaItems.kind}
	when 'series' then (
		select min(video_state.completed is true) is true from media_items video
		left join playback_states video_state on video_state.media_id = video.id
		where video.series_id = ${mediaItems.id} and ${isVisible(video)}
	)
	else ${playbackStates.completed} is true
end`.mapWith(Boolean);

const DOWNLOAD_STATE = sql<DownloadState | null>`case ${mediaItems.kind}
	when 'series' then (
		select video_download.state from media_items video
		cross join downloads video_download on video_download.media_id = video.id
		where video.series_id = ${mediaItems.id} and video_download.state = 'done'
		limit 1
	)
	else ${downloads.state}
end`;

/** Starts a query whose rows are `MediaEntry` objects. Its builder type is inferred. */
export function selectMediaEntries(database: Queryable) {
	return database
		.select({
			item: mediaItems,
			source: { id: sources.id, type: sources.type, name: sources.name, status: sources.status },
			playbackState: playbackStates,
			seriesTitle: series.title,
			videoCount: VIDEO_COUNT,
			isWatched: IS_WATCHED,
			isFavourite: isNotNull(favourites.mediaId).mapWith(Boolean),
			downloadState: DOWNLOAD_STATE,
		})
		.from(mediaItems)
		.innerJoin(sources, eq(sources.id, mediaItems.sourceId))
		.leftJoin(playbackStates, eq(playbackStates.mediaId, mediaItems.id))
		.leftJoin(series, eq(series.id, mediaItems.seriesId))
		.leftJoin(favourites, eq(favourites.mediaId, mediaItems.id))
		.leftJoin(downloads, eq(downloads.mediaId, mediaItems.id));
}

export async function getMediaEntry(database: Queryable, mediaId: string): Promise<MediaEntry> {
	const entry = await selectMediaEntries(database).where(eq(mediaItems.id, mediaId)).get();
	if (!entry) {
		throw new AppError("not_found", `No media item has id=${mediaId}`);
	}
	return entry;
}

/** Lists entries in the order of `mediaIds`, omitting ids that no longer exist. */
export async function listEntriesByIds(
	database: Queryable,
	mediaIds: string[],
): Promise<MediaEntry[]> {
	const entries = await selectMediaEntries(database).where(inArray(mediaItems.id, mediaIds));
	const entriesById = new Map(entries.map((entry) => [entry.item.id, entry]));
	return mediaIds.flatMap((mediaId) => entriesById.get(mediaId) ?? []);
}

interface ItemQuery {
	/** Like `orderBy`, refers to the columns of `media_items` only. */
	where: SQL | undefined;
	orderBy: SQL[];
}

/** Lists the ids of the home videos that match the query. */
export async function listClipIds(
	database: Queryable,
	{ where, orderBy }: ItemQuery,
): Promise<string[]> {
	// The unary plus stops SQLite from preferring `media_items_by_kind` to the index of `where`.
	const isClip = sql`+${mediaItems.kind} = 'home_video'`;
	const query = database
		.select({ id: mediaItems.id })
		.from(mediaItems)
		.where(and(where, isClip))
		.orderBy(...orderBy);
	const rows = await database.values<[string]>(query.getSQL());
	return rows.map((row) => row[0]);
}

/** Finds the page's rows first, so that the rows before `offset` are never joined. */
export async function listEntryPage(
	database: Queryable,
	{ where, orderBy, offset, limit }: ItemQuery & RowRange,
): Promise<MediaEntry[]> {
	const pageRowIds = database
		.select({ rowId: MEDIA_ROW_ID })
		.from(mediaItems)
		.where(where)
		.orderBy(...orderBy)
		.limit(limit)
		.offset(offset);
	return selectMediaEntries(database)
		.where(inArray(MEDIA_ROW_ID, pageRowIds))
		.orderBy(...orderBy);
}
