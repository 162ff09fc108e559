import { isVideoFileName, splitFileName } from "~/formats/file-names/file-name";
import { AppError } from "~/models/app-error";
import type { PickedFile } from "~/services/file-picker";
import type { FileStorage, StoragePath, StoredFile } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { getSourceDocumentDirectory } from "../sources/source-directories";

const PROGRESS_INTERVAL_MS = 250;
/** Space left for the database, which cannot record an import on a full disk. */
const RESERVED_SPACE_BYTES = 10_000_000;

export function getImportDirectory(sourceId: string): StoragePath {
	return `${getSourceDocumentDirectory(sourceId)}/imports`;
}

/** Validates `file` and copies it into the import directory. A failure leaves no file behind. */
export async function copyPickedVideo(
	{ fileStorage, createUuid }: AppContext,
	sourceId: string,
	file: PickedFile,
	onProgress: (copiedFraction: number) => void,
): Promise<StoredFile> {
	if (!isVideoFileName(file.name)) {
		throw new AppError("not_a_video", `File name=${file.name} has no video extension`);
	}
	await assertFreeSpace(fileStorage, file.sizeBytes ?? 0);

	// The name is a UUID because Android's decoders do not percent-decode file URIs.
	const path: StoragePath = `${getImportDirectory(sourceId)}/${createUuid()}.${splitFileName(file.name).extension}`;
	try {
		await copyWithProgress(fileStorage, file, path, onProgress);
		const copy = await fileStorage.getFile(path);
		if (!copy?.sizeBytes) {
			throw new AppError("empty_file", `File name=${file.name} has sizeBytes=0`);
		}
		return copy;
	} catch (error) {
		await fileStorage.deletePath(path);
		throw error;
	}
}

/** The native copy reports neither progress nor a cause, so both are read from the disk. */
async function copyWithProgress(
	fileStorage: FileStorage,
	file: PickedFile,
	path: StoragePath,
	onProgress: (copiedFraction: number) => void,
): Promise<void> {
	onProgress(0);
	const timer = setInterval(async () => {
		const partialCopy = await fileStorage.getFile(path);
		if (partialCopy && file.sizeBytes) {
			onProgress(partialCopy.sizeBytes / file.sizeBytes);
		}
	}, PROGRESS_INTERVAL_MS);
	try {
		await fileStorage.importFile(file.uri, path);
	} catch (error) {
		await assertFreeSpace(fileStorage, 0);
		throw new AppError("unreadable_file", `Copying file name=${file.name} failed`, {
			cause: error,
		});
	} finally {
		clearInterval(timer);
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
