import { updateDownload } from "~/database/download-repository";
import { getMediaEntry } from "~/database/media-entry-repository";
import { isPermanentFailure } from "~/models/app-error";
import type { Download } from "~/models/download";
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

/** Stores the missing extras of a download, and records whether a later attempt could add more. */
export async function saveExtras(
	context: AppContext,
	{ sourceId, mediaId, versionId }: Download,
	signal: AbortSignal,
): Promise<void> {
	context.downloadQueue.attemptedExtrasIds.add(mediaId);
	const { item } = await getMediaEntry(context.database, mediaId);
	const request: ExtrasRequest = { item, versionId: versionId ?? undefined, signal };
	const store = new ExtrasStore(context.fileStorage, getDownloadDirectory(sourceId, mediaId));
	const artworkPaths = await listArtworkPaths(context, item);
	const results = await Promise.allSettled([
		...artworkPaths.map((path) => saveArtwork(context, store, request, path)),
		saveTimeline(context, store, request),
		saveTimeThumbs(context, store, request),
		saveOfflineSubtitles(context, request),
	]);
	const needsExtras = results.some(
		(result) => result.status === "rejected" && !isPermanentFailure(result.reason),
	);
	if (!needsExtras) {
		await updateDownload(context.database, mediaId, { needsExtras });
	}
}

/** An episode also brings the artwork of its series. */
async function listArtworkPaths({ database }: AppContext, item: MediaItem): Promise<string[]> {
	const series = item.seriesId ? (await getMediaEntry(database, item.seriesId)).item : null;
	const paths = [item.posterPath, item.backdropPath, series?.posterPath, series?.backdropPath];
	return [...new Set(paths)].filter((path) => typeof path === "string");
}

async function saveArtwork(
	context: AppContext,
	store: ExtrasStore,
	{ item, signal }: ExtrasRequest,
	path: string,
): Promise<void> {
	const client = await getSourceClient(context, item.sourceId);
	if (client.readArtwork && !(await store.readArtwork(path))) {
		await store.writeArtwork(path, await rejectOnAbort(client.readArtwork(path, signal), signal));
	}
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
