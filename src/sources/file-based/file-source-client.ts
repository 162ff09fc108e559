import { readStrm } from "~/formats/strm/read-strm";
import { AppError } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { FileTree } from "~/services/file-tree";
import { type RangeReader, readAndClose } from "~/services/range-reader";
import type { SourceClient } from "~/services/source-client";
import { probeFile, readChapters } from "./probe-file";
import { scanFileTree } from "./scan-file-tree";
import { getReferencedPath } from "./sidecars";
import { isStrmPath } from "./tree-path";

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
			const chapters = isStrmPath(path)
				? []
				: await readAndClose(fileTree.openReader(path, signal), readChapters);
			return { chapters, skipRanges: [] };
		},
		probeItem(item, signal) {
			const path = getFilePath(item);
			return readAndClose(fileTree.openReader(path, signal), (reader) => probeFile(reader, path));
		},
		readArtwork: (artworkPath, signal) =>
			readAndClose(fileTree.openReader(getReferencedPath(artworkPath), signal), readImage),
	};
}

function readImage(reader: RangeReader): Promise<Uint8Array> {
	if (reader.sizeBytes > MAX_IMAGE_BYTES) {
		throw new AppError(
			"too_large",
			`Image sizeBytes=${reader.sizeBytes} exceeds ${MAX_IMAGE_BYTES}`,
		);
	}
	return reader.readRange(0, reader.sizeBytes);
}

function getFilePath(item: MediaItem): string {
	if (item.path === null) {
		throw new Error(`Media item id=${item.id} has no path`);
	}
	return item.path;
}
