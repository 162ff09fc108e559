import type { FileStorage, StoragePath } from "./file-storage";
import { readWholeFile } from "./range-reader";

/** Returns null for a missing file, and for the empty one that a power loss can leave. */
export async function readOptionalFile(
	fileStorage: FileStorage,
	path: StoragePath,
): Promise<Uint8Array | null> {
	const file = await fileStorage.getFile(path);
	return file?.sizeBytes ? readWholeFile(fileStorage.openReader(path)) : null;
}

/** Returns the value that `writeJsonFile` stored, or null. The app wrote it, so it is not validated. */
export async function readJsonFile<Value>(
	fileStorage: FileStorage,
	path: StoragePath,
): Promise<Value | null> {
	const bytes = await readOptionalFile(fileStorage, path);
	try {
		return bytes && JSON.parse(new TextDecoder().decode(bytes));
	} catch {
		// Writes are not flushed to the disk, so a power loss can truncate the file.
		return null;
	}
}

export function writeJsonFile(
	fileStorage: FileStorage,
	path: StoragePath,
	value: object,
): Promise<void> {
	return fileStorage.writeFile(path, new TextEncoder().encode(JSON.stringify(value)));
}
