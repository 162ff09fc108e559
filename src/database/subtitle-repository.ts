import { and, desc, eq, isNotNull, or } from "drizzle-orm";
import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import type { Queryable } from "./database";
import { mediaItems } from "./schema/media-items";
import { addedSubtitles, subtitlePrefs } from "./schema/subtitles";

export type SubtitlePrefs = Omit<typeof subtitlePrefs.$inferSelect, "mediaId">;
export type TrackChoices = Pick<SubtitlePrefs, "primaryTrack" | "secondaryTrack">;
export type AddedSubtitle = typeof addedSubtitles.$inferSelect;

export async function findSubtitlePrefs(
	database: Queryable,
	mediaId: string,
): Promise<SubtitlePrefs | undefined> {
	return database.select().from(subtitlePrefs).where(eq(subtitlePrefs.mediaId, mediaId)).get();
}

export async function updateSubtitlePrefs(
	database: Queryable,
	mediaId: string,
	changes: Partial<SubtitlePrefs>,
): Promise<void> {
	await database
		.insert(subtitlePrefs)
		.values({ ...changes, mediaId })
		.onConflictDoUpdate({ target: subtitlePrefs.mediaId, set: changes });
}

/** Returns the tracks chosen for `item`, else those chosen most recently within its series. */
export async function findTrackChoices(
	database: Queryable,
	{ id, seriesId }: MediaItem,
): Promise<TrackChoices | undefined> {
	const isItem = eq(mediaItems.id, id);
	const isInSeries = seriesId === null ? undefined : eq(mediaItems.seriesId, seriesId);
	return database
		.select({
			primaryTrack: subtitlePrefs.primaryTrack,
			secondaryTrack: subtitlePrefs.secondaryTrack,
		})
		.from(subtitlePrefs)
		.innerJoin(mediaItems, eq(mediaItems.id, subtitlePrefs.mediaId))
		.where(and(isNotNull(subtitlePrefs.tracksChosenAt), or(isItem, isInSeries)))
		.orderBy(desc(isItem), desc(subtitlePrefs.tracksChosenAt))
		.limit(1)
		.get();
}

export async function listAddedSubtitles(
	database: Queryable,
	mediaId: string,
): Promise<AddedSubtitle[]> {
	return database
		.select()
		.from(addedSubtitles)
		.where(eq(addedSubtitles.mediaId, mediaId))
		.orderBy(addedSubtitles.fileName);
}

export async function listAddedSubtitlePaths(database: Queryable): Promise<StoragePath[]> {
	const rows = await database.select().from(addedSubtitles);
	return rows.map((row) => row.filePath);
}

export async function insertAddedSubtitle(
	database: Queryable,
	subtitle: AddedSubtitle,
): Promise<void> {
	await database.insert(addedSubtitles).values(subtitle);
}

export async function deleteAddedSubtitle(
	database: Queryable,
	filePath: StoragePath,
): Promise<void> {
	await database.delete(addedSubtitles).where(eq(addedSubtitles.filePath, filePath));
}
