import { and, eq, isNotNull, isNull } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { AppError } from "~/models/app-error";
import type { MediaEntry } from "~/models/media-item";
import type { Queryable } from "./database";
import { downloads } from "./schema/downloads";
import { favourites } from "./schema/library";
import { mediaItems } from "./schema/media-items";
import { playbackStates } from "./schema/playback";
import { sources } from "./schema/sources";

/** The tables that `selectMediaEntries` reads. */
export const MEDIA_ENTRY_TABLES = [mediaItems, sources, playbackStates, favourites, downloads];

const series = alias(mediaItems, "series");

/** Starts a query whose rows are `MediaEntry` objects. Its builder type is inferred. */
export function selectMediaEntries(database: Queryable) {
	return database
		.select({
			item: mediaItems,
			source: { id: sources.id, type: sources.type, name: sources.name, status: sources.status },
			playbackState: playbackStates,
			seriesTitle: series.title,
			isFavourite: isNotNull(favourites.mediaId).mapWith(Boolean),
			downloadState: downloads.state,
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

export async function listLibraryEntries(
	database: Queryable,
	sourceId: string,
	page: { offset: number; limit: number },
): Promise<MediaEntry[]> {
	return selectMediaEntries(database)
		.where(and(eq(mediaItems.sourceId, sourceId), isNull(mediaItems.deletedAt)))
		.orderBy(mediaItems.sortKey, mediaItems.id)
		.limit(page.limit)
		.offset(page.offset);
}
