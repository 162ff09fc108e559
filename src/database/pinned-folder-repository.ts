import { and, eq, inArray, sql } from "drizzle-orm";
import type { MediaEntry } from "~/models/media-item";
import type { Queryable } from "./database";
import { isVisible } from "./media-conditions";
import { selectMediaEntries } from "./media-entry-repository";
import { pinnedFolders } from "./schema/library";
import { mediaItems } from "./schema/media-items";

/** Pins the folder after those that are already pinned. */
export async function insertPinnedFolder(database: Queryable, folderId: string): Promise<void> {
	const order = sql`(select coalesce(max(${pinnedFolders.order}) + 1, 0) from ${pinnedFolders})`;
	await database.insert(pinnedFolders).values({ mediaId: folderId, order }).onConflictDoNothing();
}

export async function deletePinnedFolder(database: Queryable, folderId: string): Promise<void> {
	await database.delete(pinnedFolders).where(eq(pinnedFolders.mediaId, folderId));
}

/** Lists the pinned folders of all sources in the order in which they were pinned. */
export async function listPinnedFolderEntries(database: Queryable): Promise<MediaEntry[]> {
	const pinnedIds = database.select({ mediaId: pinnedFolders.mediaId }).from(pinnedFolders);
	return selectMediaEntries(database)
		.innerJoin(pinnedFolders, eq(pinnedFolders.mediaId, mediaItems.id))
		.where(and(inArray(mediaItems.id, pinnedIds), isVisible(mediaItems)))
		.orderBy(pinnedFolders.order);
}

export async function isFolderPinned(database: Queryable, folderId: string): Promise<boolean> {
	const rows = await database
		.select()
		.from(pinnedFolders)
		.where(eq(pinnedFolders.mediaId, folderId));
	return rows.length > 0;
}
