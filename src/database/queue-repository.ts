import { inArray } from "drizzle-orm";
import type { MediaEntry } from "~/models/media-item";
import type { Queryable } from "./database";
import { selectMediaEntries } from "./media-entry-repository";
import { mediaItems } from "./schema/media-items";

/** Lists entries in the order of `mediaIds`, omitting ids that no longer exist. */
export async function listEntriesByIds(
	database: Queryable,
	mediaIds: string[],
): Promise<MediaEntry[]> {
	const entries = await selectMediaEntries(database).where(inArray(mediaItems.id, mediaIds));
	const entriesById = new Map(entries.map((entry) => [entry.item.id, entry]));
	return mediaIds.flatMap((mediaId) => entriesById.get(mediaId) ?? []);
}
