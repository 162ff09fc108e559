import { isSourceFailure } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import { readJsonFile, writeJsonFile } from "~/services/stored-files";
import type {
	SubtitleListing,
	SubtitleRequest,
	SubtitleResource,
} from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import { getDownloadDirectory } from "../downloads/download-paths";
import { requestFromSource } from "../sources/source-requests";
import { readStorableTrack } from "./subtitle-files";

const LISTING_FILE_NAME = "listing.json";

function getOfflineDirectory(item: MediaItem): StoragePath {
	return `${getDownloadDirectory(item.sourceId, item.id)}/subtitles`;
}

/**
 * Stores the tracks and fonts of a download. Embedded ones stay in the video file, and burn-in
 * needs the server. Rejects only if the listing or the source fails, or `request.signal` aborts.
 */
export function saveOfflineSubtitles(context: AppContext, request: SubtitleRequest): Promise<void> {
	return requestFromSource(context, request.item.sourceId, async ({ subtitles: provider }) => {
		if (!provider || (await readOfflineListing(context, request.item))) {
			return;
		}
		const directory = getOfflineDirectory(request.item);
		const { tracks, fonts } = await provider.listSubtitles(request);
		const listing: SubtitleListing = {
			tracks: await storeResources(context, request, {
				resources: tracks.filter(({ renderer }) => renderer !== "server"),
				directory: `${directory}/tracks`,
				read: (track) => readStorableTrack(provider.openTrack(track, request), track.format),
			}),
			fonts: await storeResources(context, request, {
				resources: fonts,
				directory: `${directory}/fonts`,
				read: (font) => provider.readFont(font, request),
			}),
		};
		await writeJsonFile(context.fileStorage, `${directory}/${LISTING_FILE_NAME}`, listing);
	});
}

/** Returns what `saveOfflineSubtitles` stored for `item`, or null if it never finished. */
export async function readOfflineListing(
	{ fileStorage }: AppContext,
	item: MediaItem,
): Promise<SubtitleListing | null> {
	return readJsonFile(fileStorage, `${getOfflineDirectory(item)}/${LISTING_FILE_NAME}`);
}

interface ResourceGroup<Resource> {
	resources: Resource[];
	directory: StoragePath;
	read(resource: Resource): Promise<Uint8Array>;
}

/** Returns the resources that are available offline. One that cannot be read is omitted. */
async function storeResources<Resource extends SubtitleResource>(
	{ fileStorage }: AppContext,
	{ signal }: SubtitleRequest,
	{ resources, directory, read }: ResourceGroup<Resource>,
): Promise<Resource[]> {
	const storedResources: Resource[] = [];
	for (const [index, resource] of resources.filter(({ isEmbedded }) => !isEmbedded).entries()) {
		const storagePath: StoragePath = `${directory}/${index}`;
		try {
			await fileStorage.writeFile(storagePath, await read(resource));
			storedResources.push({ ...resource, storagePath });
		} catch (error) {
			if (isSourceFailure(error) || signal?.aborted) {
				throw error;
			}
		}
	}
	return [...storedResources, ...resources.filter(({ isEmbedded }) => isEmbedded)];
}
