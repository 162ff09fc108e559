/** Every file that belongs to a source is below one of these, so removing the source leaves none. */
import type { StoragePath } from "~/services/file-storage";

export const CACHE_DIRECTORY = "cache/sources";

export function getSourceDocumentDirectory(sourceId: string): StoragePath {
	return `documents/sources/${sourceId}`;
}

export function getSourceCacheDirectory(sourceId: string): StoragePath {
	return `${CACHE_DIRECTORY}/${sourceId}`;
}

export function getItemCacheDirectory(item: { id: string; sourceId: string }): StoragePath {
	return `${getSourceCacheDirectory(item.sourceId)}/${item.id}`;
}

export function getSourceSubtitleDirectory(sourceId: string): StoragePath {
	return `${getSourceDocumentDirectory(sourceId)}/subtitles`;
}

export function getAddedSubtitleDirectory(item: { id: string; sourceId: string }): StoragePath {
	return `${getSourceSubtitleDirectory(item.sourceId)}/${item.id}`;
}
