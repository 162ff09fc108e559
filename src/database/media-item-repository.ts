import { and, eq, inArray, isNull } from "drizzle-orm";
import { type MediaItem, VIDEO_KINDS } from "~/models/media-item";
import type { Queryable } from "./database";
import { mediaItems } from "./schema/media-items";

export type MediaItemRow = typeof mediaItems.$inferInsert;

/** Bounds the breadth-first search of `findFirstDescendant`. */
const MAX_FOLDERS_PER_LEVEL = 20;

export async function updateMediaItem(
	database: Queryable,
	mediaId: string,
	changes: Partial<MediaItemRow>,
): Promise<void> {
	await database.update(mediaItems).set(changes).where(eq(mediaItems.id, mediaId));
}

export async function deleteMediaItem(database: Queryable, mediaId: string): Promise<void> {
	await database.delete(mediaItems).where(eq(mediaItems.id, mediaId));
}

export async function findFirstEpisode(
	database: Queryable,
	seriesId: string,
): Promise<MediaItem | undefined> {
	return database
		.select()
		.from(mediaItems)
		.where(and(eq(mediaItems.seriesId, seriesId), isNull(mediaItems.deletedAt)))
		.orderBy(mediaItems.season, mediaItems.episode)
		.limit(1)
		.get();
}

/** Returns the nearest video or series below `folderIds`. The cost is independent of their size. */
export async function findFirstDescendant(
	database: Queryable,
	folderIds: string[],
): Promise<MediaItem | undefined> {
	const { id, parentId, kind, deletedAt } = mediaItems;
	for (const folderId of folderIds) {
		const child = await database
			.select()
			.from(mediaItems)
			.where(
				and(eq(parentId, folderId), inArray(kind, [...VIDEO_KINDS, "series"]), isNull(deletedAt)),
			)
			.limit(1)
			.get();
		if (child) {
			return child;
		}
	}
	const subfolders = await database
		.select({ id })
		.from(mediaItems)
		.where(and(inArray(parentId, folderIds), eq(kind, "folder"), isNull(deletedAt)))
		.limit(MAX_FOLDERS_PER_LEVEL);
	const subfolderIds = subfolders.map((subfolder) => subfolder.id);
	return subfolderIds.length > 0 ? findFirstDescendant(database, subfolderIds) : undefined;
}
