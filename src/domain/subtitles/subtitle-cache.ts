import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import { createMemoryReader } from "~/services/memory-reader";
import type { RangeReader } from "~/services/range-reader";
import type { SubtitleResource } from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import { getCachedFileUri } from "../cache/cache";
import { createCacheKey } from "../cache/cache-key";
import { getItemCacheDirectory } from "../sources/source-directories";

export function getSubtitleCachePath(
	item: MediaItem,
	kind: "track" | "font",
	{ id, revision }: SubtitleResource,
): StoragePath {
	return `${getItemCacheDirectory(item)}/${kind}-${createCacheKey(`${revision}/${id}`)}`;
}

/** Opens the cached result of `readOriginal`. On a full disk, the reader holds it in memory. */
export async function openCachedReader(
	context: AppContext,
	path: StoragePath,
	readOriginal: () => Promise<Uint8Array>,
): Promise<RangeReader> {
	let bytes: Uint8Array | undefined;
	try {
		await getCachedFileUri(context, path, async () => {
			bytes = await readOriginal();
			await context.fileStorage.writeFile(path, bytes);
		});
		return await context.fileStorage.openReader(path);
	} catch (error) {
		if (!bytes) {
			throw error;
		}
		return createMemoryReader(bytes);
	}
}
