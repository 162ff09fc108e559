import { and, inArray, isNotNull } from "drizzle-orm";
import { mediaItems } from "~/database/schema/media-items";
import type { AppContext } from "~/domain/app-context";
import { enqueueDownloads } from "~/domain/downloads/download-queue";

/** Videos of the stand-in media server. */
const DOWNLOADED_TITLES = ["Re-entry", "Departure", "The Crossing"];

export async function seedDownloads(context: AppContext): Promise<void> {
	const items = await context.database
		.select({ id: mediaItems.id })
		.from(mediaItems)
		.where(and(inArray(mediaItems.title, DOWNLOADED_TITLES), isNotNull(mediaItems.remoteId)));
	await enqueueDownloads(context, { mediaIds: items.map((item) => item.id) });
}
