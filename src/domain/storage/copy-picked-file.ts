import { AppError } from "~/models/app-error";
import type { PickedFile } from "~/services/file-picker";
import type { FileStorage, StoragePath } from "~/services/file-storage";

/** Space left for the database, which cannot record a copy on a full disk. */
const RESERVED_SPACE_BYTES = 10_000_000;

/** Throws `not_enough_space` or `unreadable_file`. The caller deletes `path` after a failure. */
export async function copyPickedFile(
	fileStorage: FileStorage,
	file: PickedFile,
	path: StoragePath,
): Promise<void> {
	// A temporary copy is moved, and already occupies its space.
	await assertFreeSpace(fileStorage, file.isTemporaryCopy ? 0 : (file.sizeBytes ?? 0));
	try {
		await fileStorage.importFile(file, path);
	} catch (cause) {
		// The native copy reports no error code.
		await assertFreeSpace(fileStorage, 0);
		throw new AppError("unreadable_file", `Copying file name=${file.name} failed`, { cause });
	}
}

async function assertFreeSpace(fileStorage: FileStorage, sizeBytes: number): Promise<void> {
	const freeBytes = await fileStorage.getFreeSpaceBytes();
	if (freeBytes < sizeBytes + RESERVED_SPACE_BYTES) {
		throw new AppError(
			"not_enough_space",
			`sizeBytes=${sizeBytes} does not fit in freeBytes=${freeBytes}`,
		);
	}
}
