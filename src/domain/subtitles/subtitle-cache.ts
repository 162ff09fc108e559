import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import type { SubtitleResource } from "~/services/subtitle-provider";
import { getItemCacheDirectory } from "../sources/source-directories";
import { createCacheKey } from "../thumbnails/cache-key";

export function getSubtitleCachePath(
	item: MediaItem,
	kind: "track" | "font",
	{ id, revision }: SubtitleResource,
): StoragePath {
	return `${getItemCacheDirectory(item)}/${kind}-${createCacheKey(`${revision}/${id}`)}`;
}
