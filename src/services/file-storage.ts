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
	writeFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
	/** Creates the file if it is missing. */
	appendFile(path: StoragePath, bytes: Uint8Array): Promise<void>;
	/** Stores the file that `FilePicker` returned as `pickedUri`; the user's original stays. */
	importFile(pickedUri: string, path: StoragePath): Promise<void>;
	/** Sets the file's modification time to now. */
	touchFile(path: StoragePath): Promise<void>;
	/** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
	deletePath(path: StoragePath): Promise<void>;
	getFreeSpaceBytes(): Promise<number>;
}
