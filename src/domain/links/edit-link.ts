import { z } from "zod";
import {
	deleteLink,
	listLinksBeingRemoved,
	markLinkForRemoval,
	updateLinkTitle,
} from "~/database/link-repository";
import { deleteMediaItem } from "~/database/media-item-repository";
import type { MediaItem } from "~/models/media-item";
import { deleteLinkStream } from "~/sources/link/link-secrets";
import { getLinkId } from "~/sources/link/link-source-client";
import type { AppContext } from "../app-context";
import { deleteDownloads } from "../downloads/download-queue";
import { getAddedSubtitleDirectory, getItemCacheDirectory } from "../sources/source-directories";
import { restartSync } from "../sync/sync-source";

export const MAX_LINK_TITLE_LENGTH = 255;

export const linkTitleSchema = z.string().trim().min(1).max(MAX_LINK_TITLE_LENGTH);

export async function renameLink(
	context: AppContext,
	item: MediaItem,
	title: string,
): Promise<void> {
	await updateLinkTitle(context.database, getLinkId(item), linkTitleSchema.parse(title));
	await restartSync(context, item.sourceId);
}

/** Deletes the link with its address, download, history, added subtitles and cache. */
export async function removeLink(context: AppContext, item: MediaItem): Promise<void> {
	const linkId = getLinkId(item);
	await deleteDownloads(context, { mediaId: item.id });
	await context.fileStorage.deletePath(getItemCacheDirectory(item));
	await context.database.runTransaction(async (transaction) => {
		await markLinkForRemoval(transaction, linkId);
		await deleteMediaItem(transaction, item.id);
	});
	await context.fileStorage.deletePath(getAddedSubtitleDirectory(item));
	await deleteMarkedLink(context, linkId);
}

export async function finishLinkRemovals(context: AppContext): Promise<void> {
	for (const { id } of await listLinksBeingRemoved(context.database)) {
		await deleteMarkedLink(context, id);
	}
}

/** Deletes the row last, so that the next launch can finish an interrupted removal. */
async function deleteMarkedLink(context: AppContext, linkId: string): Promise<void> {
	await deleteLinkStream(context.secureStore, linkId);
	await deleteLink(context.database, linkId);
}
