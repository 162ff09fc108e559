import { listScopeVideoIds } from "~/database/browse-repository";
import { listDownloads } from "~/database/download-repository";
import { listSeriesEpisodes } from "~/database/episode-repository";
import { getMediaEntry } from "~/database/media-entry-repository";
import { isConnectionFailure } from "~/models/app-error";
import { DEFAULT_BROWSE_OPTIONS } from "~/models/browse-scope";
import { DEFAULT_DOWNLOAD_CHOICE, type DownloadOption } from "~/models/download";
import { isVideo, type MediaItem } from "~/models/media-item";
import { rejectOnAbort } from "~/services/cancellation";
import type { AppContext } from "../app-context";
import { requestFromSource } from "../sources/source-requests";
import { openRemoteFile } from "./remote-file";

/** The user is waiting. A slower source gives its refusal in the queue instead. */
const CHECK_TIMEOUT_MS = 4000;

/** A video, a folder, a series, or one `season` of a series. */
export interface DownloadScope {
	item: MediaItem;
	season?: number | null;
}

export interface DownloadPlan {
	/** The videos of the scope that have no download, in play order. */
	mediaIds: string[];
	/** Empty if the source offers nothing to choose, or did not answer. */
	options: DownloadOption[];
}

/** Finds what a download of `scope` would fetch. Rejects if the source refuses it. */
export async function planDownload(
	context: AppContext,
	scope: DownloadScope,
): Promise<DownloadPlan> {
	const downloads = await listDownloads(context.database, { sourceId: scope.item.sourceId });
	const existingIds = new Set(downloads.map((download) => download.mediaId));
	const mediaIds = (await listVideoIds(context, scope)).filter((id) => !existingIds.has(id));
	const [firstId] = mediaIds;
	if (firstId === undefined) {
		return { mediaIds, options: [] };
	}
	const { item: firstVideo } = await getMediaEntry(context.database, firstId);
	const listOptions = isVideo(scope.item) ? listVideoOptions : listBatchOptions;
	const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
	try {
		return { mediaIds, options: await listOptions(context, firstVideo, signal) };
	} catch (error) {
		if (signal.aborted || isConnectionFailure(error)) {
			return { mediaIds, options: [] };
		}
		throw error;
	}
}

async function listVideoIds(
	{ database }: AppContext,
	{ item, season }: DownloadScope,
): Promise<string[]> {
	if (item.kind === "folder") {
		const location = { sourceId: item.sourceId, folderId: item.id };
		return listScopeVideoIds(database, { ...DEFAULT_BROWSE_OPTIONS, ...location, searchText: "" });
	}
	if (item.kind === "series") {
		return (await listSeriesEpisodes(database, item.id))
			.filter((episode) => season === undefined || episode.item.season === season)
			.map((episode) => episode.item.id);
	}
	return [item.id];
}

async function listVideoOptions(
	context: AppContext,
	video: MediaItem,
	signal: AbortSignal,
): Promise<DownloadOption[]> {
	const options = await requestOptions(context, video, signal);
	if (options.length === 0) {
		// Only its first bytes show that a link is an HLS stream.
		await openRemoteFile(context, video, DEFAULT_DOWNLOAD_CHOICE, signal);
	}
	return options;
}

/** Each video has its own versions, so a batch offers only the deliveries of its first file. */
async function listBatchOptions(
	context: AppContext,
	firstVideo: MediaItem,
	signal: AbortSignal,
): Promise<DownloadOption[]> {
	const options = await requestOptions(context, firstVideo, signal);
	return options
		.filter((option) => option.versionId === options[0]?.versionId)
		.map((option) => ({ ...option, versionId: null, versionName: null, sizeBytes: null }));
}

function requestOptions(
	context: AppContext,
	video: MediaItem,
	signal: AbortSignal,
): Promise<DownloadOption[]> {
	const pendingOptions = requestFromSource(
		context,
		video.sourceId,
		(client) => client.listDownloadOptions?.(video, signal) ?? [],
	);
	return rejectOnAbort(pendingOptions, signal);
}
