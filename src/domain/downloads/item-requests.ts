import { createDownloadFilter, findDownload } from "~/database/download-repository";
import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import { type RangeReader, readAndClose } from "~/services/range-reader";
import type { SourceClient } from "~/services/source-client";
import { readFileTimeline } from "~/sources/file-based/probe-file";
import { createEmbeddedSubtitleProvider } from "~/sources/file-based/subtitles/embedded-subtitle-provider";
import type { AppContext } from "../app-context";
import { assertSourceAvailable, requestFromSource } from "../sources/source-requests";
import { readOfflineListing } from "../subtitles/offline-subtitles";
import { getDownloadDirectory } from "./download-paths";
import { ExtrasStore } from "./extras/extras-store";

/** The operations of a source that read the content of one item. */
type ItemClient = Pick<
	SourceClient,
	"getStreamUrl" | "getTimeline" | "getTimeThumbs" | "subtitles"
> & {
	readArtwork?(artworkPath: string, signal?: AbortSignal): Promise<Uint8Array | undefined>;
};

/**
 * Runs `request` on the item's finished download if it has one, else on its source. A downloaded
 * episode answers for its series. An `isOptional` request does not wait for a failing source.
 */
export async function requestFromItem<Result>(
	context: AppContext,
	item: MediaItem,
	request: (client: ItemClient) => Result | Promise<Result>,
	{ isOptional = false } = {},
): Promise<Result> {
	const download = await findDownload(context.database, {
		...createDownloadFilter(item),
		states: ["done"],
	});
	if (download?.localPath) {
		const directory = getDownloadDirectory(download.sourceId, download.mediaId);
		return request(createDownloadClient(context, item, directory, download.localPath));
	}
	if (isOptional) {
		await assertSourceAvailable(context, item.sourceId);
	}
	return requestFromSource(context, item.sourceId, request);
}

/** For an extra that the download lacks, the video file answers; for artwork, the source does. */
function createDownloadClient(
	context: AppContext,
	item: MediaItem,
	directory: StoragePath,
	videoPath: StoragePath,
): ItemClient {
	const { fileStorage } = context;
	const extras = new ExtrasStore(fileStorage, directory);
	const openVideo = (): Promise<RangeReader> => fileStorage.openReader(videoPath);
	const embeddedSubtitles = createEmbeddedSubtitleProvider(openVideo);

	return {
		getStreamUrl: async () => ({ url: fileStorage.getUri(videoPath) }),
		getTimeThumbs: () => extras.readTimeThumbs(),
		getTimeline: async () =>
			(await extras.readTimeline()) ?? readAndClose(openVideo(), readFileTimeline),
		async readArtwork(artworkPath, signal) {
			const storedImage = await extras.readArtwork(artworkPath);
			if (storedImage) {
				return storedImage;
			}
			await assertSourceAvailable(context, item.sourceId);
			return requestFromSource(context, item.sourceId, (client) =>
				client.readArtwork?.(artworkPath, signal),
			);
		},
		subtitles: {
			...embeddedSubtitles,
			listSubtitles: async (request) =>
				(await readOfflineListing(context, item)) ?? embeddedSubtitles.listSubtitles(request),
		},
	};
}
