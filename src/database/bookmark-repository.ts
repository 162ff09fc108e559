import { eq } from "drizzle-orm";
import type { Bookmark } from "~/models/bookmark";
import type { Queryable } from "./database";
import { bookmarks } from "./schema/playback";

export async function listBookmarks(database: Queryable, mediaId: string): Promise<Bookmark[]> {
	return database
		.select()
		.from(bookmarks)
		.where(eq(bookmarks.mediaId, mediaId))
		.orderBy(bookmarks.timeSec, bookmarks.createdAt);
}

export async function insertBookmark(database: Queryable, bookmark: Bookmark): Promise<void> {
	await database.insert(bookmarks).values(bookmark);
}

export async function updateBookmarkName(
	database: Queryable,
	bookmarkId: string,
	name: string,
): Promise<void> {
	await database.update(bookmarks).set({ name }).where(eq(bookmarks.id, bookmarkId));
}

export async function deleteBookmark(database: Queryable, bookmarkId: string): Promise<void> {
	await database.delete(bookmarks).where(eq(bookmarks.id, bookmarkId));
}
