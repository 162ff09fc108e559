import type { PickedFile } from "./file-picker";
import type { RangeReader } from "./range-reader";

/**
 * A path below the app's document or cache directory. Only these are stored,
 * because iOS moves both directories when the app updates.
 */
export type StoragePath = `${"documents" | "cache"}/${string}`;

export interface StoredFile {
	path: StoragePath;
	sizeBytes: number;
	modifiedAtMs: number;
}

/** The app's own files. Writing creates missing parent directories. */
export interface FileStorage {
	/** Returns the URI that players and image views load. It is valid until the app exits. */
	getUri(path: StoragePath): string;
	/** Returns null if no file exists at `path`. */
	getFile(path: StoragePath): Promise<StoredFile | null>;
	/** Lists the files below `directoryPath` at any depth. A missing directory has none. */
	listFiles(directoryPath: StoragePath): Promise<StoredFile[]>;
	openReader(path: StoragePath): Promise<RangeReader>;
	/** Is atomic: neither a failure nor a termination leaves a part of `bytes` at `path`. */
	writeFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
	/** Creates the file if it is missing. */
	appendFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
	/** Moves a temporary copy to `path`, and copies any other file. The user's original stays. */
	importFile(file: PickedFile, path: StoragePath): Promise<void>;
	/** Sets the file's modification time to now. */
	touchFile(path: StoragePath): Promise<void>;
	/** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
	deletePath(path: StoragePath): Promise<void>;
	/** Deletes a picked file that has `isTemporaryCopy`, unless `importFile` has moved it. */
	deleteTemporaryCopy(uri: string): Promise<void>;
	getFreeSpaceBytes(): Promise<number>;
}
