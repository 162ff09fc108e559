import { isVideoFileName, splitFileName } from "~/formats/file-names/file-name";
import { AppError } from "~/models/app-error";
import type { PickedFile } from "~/services/file-picker";
import type { FileStorage, StoragePath, StoredFile } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { getSourceDocumentDirectory } from "../sources/source-directories";
import { copyPickedFile } from "../storage/copy-picked-file";

const PROGRESS_INTERVAL_MS = 250;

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

/** The native copy reports no progress, so it is read from the disk. */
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
		await copyPickedFile(fileStorage, file, path);
	} finally {
		clearInterval(timer);
	}
}
