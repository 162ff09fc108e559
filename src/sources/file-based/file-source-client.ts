import { isVideoFileName, splitFileName } from "~/formats/file-names/file-name";
import type { MediaItem } from "~/models/media-item";
import type { FileTree, FileTreeEntry } from "~/services/file-tree";
import { readAndClose } from "~/services/range-reader";
import type { SourceClient, SourceItem } from "~/services/source-client";
import { probeFile } from "./probe-file";

/** The one client for every source that is a tree of plain files. */
export function createFileSourceClient(fileTree: FileTree): SourceClient {
	return {
		async testConnection(signal) {
			await fileTree.listDirectory("", signal);
		},
		async *listItems({ signal }) {
			const entries = await fileTree.listDirectory("", signal);
			yield {
				items: entries
					.filter((entry) => !entry.isDirectory && isVideoFileName(entry.name))
					.map(createVideoItem),
			};
		},
		getStreamUrl: (item) => fileTree.getStreamUrl(getFilePath(item)),
		probeItem(item, signal) {
			const path = getFilePath(item);
			return readAndClose(fileTree.openReader(path, signal), (reader) => probeFile(reader, path));
		},
	};
}

function createVideoItem(entry: FileTreeEntry): SourceItem {
	return {
		key: entry.name,
		revision: `${entry.sizeBytes}:${entry.modifiedAtMs}`,
		path: entry.name,
		kind: "home_video",
		title: splitFileName(entry.name).stem,
		addedAt: new Date(entry.modifiedAtMs),
	};
}

function getFilePath(item: MediaItem): string {
	if (item.path === null) {
		throw new Error(`Media item id=${item.id} has no path`);
	}
	return item.path;
}
