import { getMediaEntry } from "~/database/media-entry-repository";
import type { MediaItem } from "~/models/media-item";
import { rejectOnAbort } from "~/services/cancellation";
import type { AppContext } from "../../app-context";
import { getSourceClient } from "../../sources/source-clients";
import { saveOfflineSubtitles } from "../../subtitles/offline-subtitles";
import { getDownloadDirectory } from "../download-paths";
import { ExtrasStore } from "./extras-store";

interface ExtrasRequest {
	item: MediaItem;
	versionId?: string;
	signal: AbortSignal;
}

/** Stores what the app shows with a video. It never rejects: an extra that fails is left out. */
export async function saveExtras(context: AppContext, request: ExtrasRequest): Promise<void> {
	const { sourceId, id } = request.item;
	const store = new ExtrasStore(context.fileStorage, getDownloadDirectory(sourceId, id));
	await Promise.allSettled([
		saveArtwork(context, store, request),
		saveTimeline(context, store, request),
		saveTimeThumbs(context, store, request),
		saveOfflineSubtitles(context, request),
	]);
}

/** An episode also brings the artwork of its series. */
async function saveArtwork(
	context: AppContext,
	store: ExtrasStore,
	{ item, signal }: ExtrasRequest,
): Promise<void> {
	const client = await getSourceClient(context, item.sourceId);
	const series = item.seriesId ? (await getMediaEntry(context.database, item.seriesId)).item : null;
	const artworkPaths = new Set([
		item.posterPath,
		item.backdropPath,
		series?.posterPath,
		series?.backdropPath,
	]);
	await Promise.allSettled(
		[...artworkPaths].map(async (path) => {
			if (path && client.readArtwork && !(await store.readArtwork(path))) {
				await store.writeArtwork(
					path,
					await rejectOnAbort(client.readArtwork(path, signal), signal),
				);
			}
		}),
	);
}

async function saveTimeline(
	context: AppContext,
	store: ExtrasStore,
	{ item, signal }: ExtrasRequest,
): Promise<void> {
	const client = await getSourceClient(context, item.sourceId);
	if (client.getTimeline && !(await store.readTimeline())) {
		await store.writeTimeline(await rejectOnAbort(client.getTimeline(item, signal), signal));
	}
}

async function saveTimeThumbs(
	context: AppContext,
	store: ExtrasStore,
	{ item, signal }: ExtrasRequest,
): Promise<void> {
	const client = await getSourceClient(context, item.sourceId);
	if (!client.getTimeThumbs || (await store.readTimeThumbs())) {
		return;
	}
	const thumbs = await rejectOnAbort(client.getTimeThumbs(item, signal), signal);
	if (thumbs) {
		await store.writeTimeThumbs(thumbs, signal);
	}
}
