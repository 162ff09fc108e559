import { readContainer } from "~/formats/containers/read-container";
import { AppError } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import { readAndClose } from "~/services/range-reader";
import type { AppContext } from "../app-context";

/** A server's running time can come from metadata, and so differ a little from the file's. */
const MIN_DURATION_FRACTION = 0.95;

/** Returns the size of the file at `path`. Rejects if the response ended before the video did. */
export async function verifyVideoFile(
	{ fileStorage }: AppContext,
	{ durationSec }: MediaItem,
	path: StoragePath,
	expectedSizeBytes: number | null,
): Promise<number> {
	const sizeBytes = (await fileStorage.getFile(path))?.sizeBytes ?? 0;
	if (sizeBytes === 0 || (expectedSizeBytes !== null && sizeBytes !== expectedSizeBytes)) {
		throw new AppError(
			"unreachable",
			`Received sizeBytes=${sizeBytes} of expectedSizeBytes=${expectedSizeBytes}`,
		);
	}
	// A server whose conversion fails ends its response as if it were complete.
	if (expectedSizeBytes === null && durationSec !== null) {
		const durationMs = (await readAndClose(fileStorage.openReader(path), readContainer))
			?.durationMs;
		if (durationMs && durationMs < durationSec * 1000 * MIN_DURATION_FRACTION) {
			throw new AppError(
				"unreachable",
				`Received durationMs=${durationMs} of durationSec=${durationSec}`,
			);
		}
	}
	return sizeBytes;
}
