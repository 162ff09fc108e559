import { AppError } from "~/models/app-error";
import { rejectOnAbort } from "~/services/cancellation";
import type { TransferOptions } from "~/services/download-transport";
import type { FileStorage } from "~/services/file-storage";
import type { RangeReader } from "~/services/range-reader";

/** Bounds both the memory of a transfer and the data that an interruption loses. */
const RANGE_LENGTH_BYTES = 1024 * 1024;

/** Appends the bytes of `reader` that the file at `outputPath` lacks. */
export async function copyRanges(
	fileStorage: FileStorage,
	reader: RangeReader,
	{ outputPath, signal, onProgress }: TransferOptions,
): Promise<void> {
	let offsetBytes = (await fileStorage.getFile(outputPath))?.sizeBytes ?? 0;
	while (offsetBytes < reader.sizeBytes) {
		const bytes = await rejectOnAbort(reader.readRange(offsetBytes, RANGE_LENGTH_BYTES), signal);
		if (bytes.length === 0) {
			throw new AppError(
				"unreachable",
				`The file ended at offsetBytes=${offsetBytes} of sizeBytes=${reader.sizeBytes}`,
			);
		}
		await fileStorage.appendFile(outputPath, bytes);
		offsetBytes += bytes.length;
		onProgress(offsetBytes);
	}
}
