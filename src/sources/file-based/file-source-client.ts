import { readStrm } from "~/formats/strm/read-strm";
import { EMPTY_TIMELINE } from "~/models/timeline";
import type { FileTree } from "~/services/file-tree";
import { readAndClose, readWholeFile } from "~/services/range-reader";
import type { SourceClient } from "~/services/source-client";
import { probeFile, readFileTimeline } from "./probe-file";
import { scanFileTree } from "./scan-file-tree";
import { getReferencedPath } from "./sidecars";
import { createFileSubtitleProvider } from "./subtitles/file-subtitle-provider";
import { getFilePath, isStrmPath } from "./tree-path";

const MAX_IMAGE_BYTES = 32 * 1024 * 1024;

/** The one client for every source that is a tree of plain files. */
export function createFileSourceClient(fileTree: FileTree): SourceClient {
	let priorityPath = "";

	return {
		supportsContentTypes: true,
		async testConnection(signal) {
			await fileTree.listDirectory("", signal);
		},
		listItems: (request) => scanFileTree(fileTree, request, () => priorityPath),
		prioritizeFolder(folderPath) {
			priorityPath = folderPath;
		},
		getStreamUrl(item) {
			const path = getFilePath(item);
			return isStrmPath(path)
				? readAndClose(fileTree.openReader(path), readStrm)
				: fileTree.getStreamUrl(path);
		},
		async getTimeline(item, signal) {
			const path = getFilePath(item);
			return isStrmPath(path)
				? EMPTY_TIMELINE
				: readAndClose(fileTree.openReader(path, signal), readFileTimeline);
		},
		probeItem(item, signal) {
			const path = getFilePath(item);
			return readAndClose(fileTree.openReader(path, signal), (reader) => probeFile(reader, path));
		},
		readArtwork: (artworkPath, signal) =>
			readWholeFile(fileTree.openReader(getReferencedPath(artworkPath), signal), MAX_IMAGE_BYTES),
		subtitles: createFileSubtitleProvider(fileTree),
	};
}
