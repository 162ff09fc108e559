import { getMediaEntry } from "~/database/media-entry-repository";
import { findFirstDescendant, findFirstEpisode } from "~/database/media-item-repository";
import { AppError, isSourceFailure } from "~/models/app-error";
import { isVideo, type MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { getCachedFileUri } from "../cache/cache";
import { requestFromItem } from "../downloads/item-requests";
import { getItemCacheDirectory } from "../sources/source-directories";
import { getArtworkFileName } from "./artwork-file-name";
import { getPreviewUri } from "./preview";

export type ArtworkShape = "portrait" | "landscape";

/** True for a folder or series without an image of its own. */
export function usesDescendantArtwork(item: MediaItem): boolean {
	return !isVideo(item) && item.posterPath === null && item.backdropPath === null;
}

/** Returns the item whose artwork represents `item`: itself or a descendant. Null if it is empty. */
export async function findArtworkOwner(
	context: AppContext,
	item: MediaItem,
): Promise<MediaItem | null> {
	if (!usesDescendantArtwork(item)) {
		return item;
	}
	const descendant =
		item.kind === "series"
			? await findFirstEpisode(context.database, item.id)
			: await findFirstDescendant(context.database, [item.id]);
	return descendant ? findArtworkOwner(context, descendant) : null;
}

/** Returns the URI of a cached file with the item's image, else with its preview frame. */
export async function getArtworkUri(
	context: AppContext,
	item: MediaItem,
	shape: ArtworkShape,
	signal?: AbortSignal,
): Promise<string> {
	const series = shape === "portrait" ? await findSeriesWithPoster(context, item) : null;
	const owner = series ?? (await findArtworkOwner(context, item));
	if (!owner) {
		throw new AppError("not_found", `Media item id=${item.id} has no descendant with artwork`);
	}
	const artworkPath = selectArtworkPath(owner, shape);
	if (artworkPath === null) {
		return getPreviewUri(context, owner, signal);
	}
	try {
		return await getImageUri(context, owner, artworkPath, signal);
	} catch (error) {
		if (isSourceFailure(error) || !isVideo(owner)) {
			throw error;
		}
		return getPreviewUri(context, owner, signal);
	}
}

/** An episode without a poster of its own shows that of its series. */
async function findSeriesWithPoster(
	context: AppContext,
	item: MediaItem,
): Promise<MediaItem | null> {
	if (item.seriesId === null || item.posterPath !== null) {
		return null;
	}
	const { item: series } = await getMediaEntry(context.database, item.seriesId);
	return series.posterPath === null ? null : series;
}

/** A frame fills a landscape card better than a cropped poster does. */
function selectArtworkPath(item: MediaItem, shape: ArtworkShape): string | null {
	if (shape === "portrait") {
		return item.posterPath ?? item.backdropPath;
	}
	// A media server may deliver only HLS, which yields no frame.
	const isVideoFile = isVideo(item) && item.path !== null;
	return item.backdropPath ?? (isVideoFile ? null : item.posterPath);
}

function getImageUri(
	context: AppContext,
	item: MediaItem,
	artworkPath: string,
	signal?: AbortSignal,
): Promise<string> {
	const path: StoragePath = `${getItemCacheDirectory(item)}/${getArtworkFileName(artworkPath)}`;

	async function downloadImage(): Promise<void> {
		const bytes = await requestFromItem(
			context,
			item,
			(client) => client.readArtwork?.(artworkPath, signal),
			{ isOptional: true },
		);
		if (!bytes?.length) {
			throw new AppError("not_found", `The source has no image for media item id=${item.id}`);
		}
		await context.fileStorage.writeFile(path, bytes);
	}

	return getCachedFileUri(context, path, () =>
		context.workQueues.runImageRequest(downloadImage, signal),
	);
}
