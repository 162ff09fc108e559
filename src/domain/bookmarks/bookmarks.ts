import { z } from "zod";
import { insertBookmark, updateBookmarkName } from "~/database/bookmark-repository";
import type { Bookmark } from "~/models/bookmark";
import type { AppContext } from "../app-context";

export const bookmarkNameSchema = z.string().trim().min(1).max(60);

export async function addBookmark(
	context: AppContext,
	{ mediaId, name, timeSec }: Pick<Bookmark, "mediaId" | "name" | "timeSec">,
): Promise<void> {
	await insertBookmark(context.database, {
		id: context.createUuid(),
		mediaId,
		name: bookmarkNameSchema.parse(name),
		timeSec,
		createdAt: new Date(),
	});
}

export async function renameBookmark(
	context: AppContext,
	bookmarkId: string,
	name: string,
): Promise<void> {
	await updateBookmarkName(context.database, bookmarkId, bookmarkNameSchema.parse(name));
}
