import type { StoragePath } from "~/services/file-storage";
import { getSourceDocumentDirectory } from "../sources/source-directories";

export function getSourceDownloadsDirectory(sourceId: string): StoragePath {
	return `${getSourceDocumentDirectory(sourceId)}/downloads`;
}

/** Holds the video and its extras. The path has only ids, because titles repeat and contain slashes. */
export function getDownloadDirectory(sourceId: string, mediaId: string): StoragePath {
	return `${getSourceDownloadsDirectory(sourceId)}/${mediaId}`;
}
