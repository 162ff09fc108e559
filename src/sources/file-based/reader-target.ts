import { splitFileName } from "~/formats/file-names/file-name";
import { AppError } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { ReaderTarget } from "~/services/download-target";
import type { FileTree } from "~/services/file-tree";
import { isStrmPath, splitTreePath } from "./tree-path";

/** Describes the item's file for a download by ranged reads. Returns null for a STRM file. */
export async function getReaderTarget(
	fileTree: FileTree,
	{ id, path }: MediaItem,
	signal: AbortSignal,
): Promise<ReaderTarget | null> {
	if (path === null || isStrmPath(path)) {
		return null;
	}
	const { directoryPath, name } = splitTreePath(path);
	const entries = await fileTree.listDirectory(directoryPath, signal);
	const entry = entries.find((candidate) => candidate.name === name);
	if (!entry) {
		throw new AppError("not_found", `The file of media item id=${id} is not in its directory`);
	}
	return {
		kind: "reader",
		extension: splitFileName(name).extension,
		sizeBytes: entry.sizeBytes,
		modifiedAtMs: entry.modifiedAtMs,
		openReader: (readerSignal) => fileTree.openReader(path, readerSignal),
	};
}
