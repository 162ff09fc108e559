import { createCacheKey } from "../cache/cache-key";

/** `artworkPath` includes the image's version, so a changed image gets a new file. */
export function getArtworkFileName(artworkPath: string): string {
	return `artwork-${createCacheKey(artworkPath)}.jpg`;
}
