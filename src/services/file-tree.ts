import type { RangeReader } from "./range-reader";
import type { StreamLocation } from "./stream-location";

export interface FileTreeEntry {
	name: string;
	isDirectory: boolean;
	sizeBytes: number;
	modifiedAtMs: number;
}

/** A read-only directory tree. Paths are slash-separated and relative; `""` is the root. */
export interface FileTree {
	listDirectory(path: string, signal?: AbortSignal): Promise<FileTreeEntry[]>;
	openReader(path: string, signal?: AbortSignal): Promise<RangeReader>;
	getStreamUrl(path: string): Promise<StreamLocation>;
}
