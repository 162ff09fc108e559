import { isPermanentFailure, isSourceFailure } from "~/models/app-error";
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

interface OfflineListing extends SubtitleListing {
	/** True if a track or font could not be stored. */
	isPartial?: boolean;
}

function getOfflineDirectory(item: MediaItem): StoragePath {
	return `${getDownloadDirectory(item.sourceId, item.id)}/subtitles`;
}

/**
 * Stores the tracks and fonts of a download. Embedded ones stay in the video file, and burn-in
 * needs the server. If one cannot be read, it stores the others and then rejects with that error.
 */
export function saveOfflineSubtitles(context: AppContext, request: SubtitleRequest): Promise<void> {
	return requestFromSource(context, request.item.sourceId, async ({ subtitles: provider }) => {
		const storedListing = await readOfflineListing(context, request.item);
		if (!provider || (storedListing && !storedListing.isPartial)) {
			return;
		}
		const directory = getOfflineDirectory(request.item);
		const { tracks, fonts } = await provider.listSubtitles(request);
		const storedTracks = await storeResources(context, request, {
			resources: tracks.filter(({ renderer }) => renderer !== "server"),
			directory: `${directory}/tracks`,
			read: (track) => readStorableTrack(provider.openTrack(track, request), track.format),
		});
		const storedFonts = await storeResources(context, request, {
			resources: fonts,
			directory: `${directory}/fonts`,
			read: (font) => provider.readFont(font, request),
		});
		const errors = [...storedTracks.errors, ...storedFonts.errors];
		const listing: OfflineListing = {
			tracks: storedTracks.resources,
			fonts: storedFonts.resources,
			isPartial: errors.length > 0,
		};
		await writeJsonFile(context.fileStorage, `${directory}/${LISTING_FILE_NAME}`, listing);
		if (listing.isPartial) {
			throw errors[0];
		}
	});
}

/** Returns what `saveOfflineSubtitles` stored for `item`, or null if it never finished. */
export async function readOfflineListing(
	{ fileStorage }: AppContext,
	item: MediaItem,
): Promise<OfflineListing | null> {
	return readJsonFile(fileStorage, `${getOfflineDirectory(item)}/${LISTING_FILE_NAME}`);
}

interface ResourceGroup<Resource> {
	resources: Resource[];
	directory: StoragePath;
	read(resource: Resource): Promise<Uint8Array>;
}

/** Returns the resources that are available offline, and the errors of those that a retry could add. */
async function storeResources<Resource extends SubtitleResource>(
	{ fileStorage }: AppContext,
	{ signal }: SubtitleRequest,
	{ resources, directory, read }: ResourceGroup<Resource>,
): Promise<{ resources: Resource[]; errors: unknown[] }> {
	const storedResources: Resource[] = [];
	const errors: unknown[] = [];
	for (const [index, resource] of resources.filter(({ isEmbedded }) => !isEmbedded).entries()) {
		const storagePath: StoragePath = `${directory}/${index}`;
		try {
			await fileStorage.writeFile(storagePath, await read(resource));
			storedResources.push({ ...resource, storagePath });
		} catch (error) {
			if (isSourceFailure(error) || signal?.aborted) {
				throw error;
			}
			if (!isPermanentFailure(error)) {
				errors.push(error);
			}
		}
	}
	const embeddedResources = resources.filter(({ isEmbedded }) => isEmbedded);
	return { resources: [...storedResources, ...embeddedResources], errors };
}
