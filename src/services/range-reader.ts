import { assertSizeWithinLimit } from "~/models/size-limit";

/** Random access to one file. */
export interface RangeReader {
	readonly sizeBytes: number;
	/** Returns fewer than `lengthBytes` bytes only at the end of the file. */
	readRange(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
	close(): Promise<void>;
}

/** Runs `read` on the reader and closes it afterwards, also on failure. */
export async function readAndClose<Result>(
	pendingReader: Promise<RangeReader>,
	read: (reader: RangeReader) => Promise<Result>,
): Promise<Result> {
	const reader = await pendingReader;
	try {
		return await read(reader);
	} finally {
		await reader.close();
	}
}

/** Reads the whole file and closes it. Throws `too_large`, before reading, past `maxSizeBytes`. */
export function readWholeFile(
	pendingReader: Promise<RangeReader>,
	maxSizeBytes = Number.POSITIVE_INFINITY,
): Promise<Uint8Array> {
	return readAndClose(pendingReader, (reader) => {
		assertSizeWithinLimit(reader.sizeBytes, maxSizeBytes);
		return reader.readRange(0, reader.sizeBytes);
	});
}
