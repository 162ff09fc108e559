import { Mutex } from "async-mutex";
import { File, FileMode } from "expo-file-system";
import type { RangeReader } from "~/services/range-reader";

/** Opens a `file://` or `content://` URI. `File.slice` is avoided because it loads the whole file. */
export function openExpoFileReader(uri: string): RangeReader {
	const handle = new File(uri).open(FileMode.ReadOnly);
	const sizeBytes = handle.size ?? 0;
	// The handle has one offset, so concurrent reads must not interleave.
	const mutex = new Mutex();

	return {
		sizeBytes,
		async readRange(offsetBytes, lengthBytes) {
			const availableBytes = Math.min(lengthBytes, sizeBytes - offsetBytes);
			if (availableBytes <= 0) {
				return new Uint8Array(0);
			}
			return mutex.runExclusive(() => {
				handle.offset = offsetBytes;
				return handle.readBytes(availableBytes);
			});
		},
		close: () => mutex.runExclusive(() => handle.close()),
	};
}
