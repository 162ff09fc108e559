import type { RangeReader } from "~/services/range-reader";

const BLOCK_SIZE_BYTES = 32 * 1024;

/** Reads ahead by one block, so that neighbouring small headers cost one request. */
export function createBlockReader(reader: RangeReader): RangeReader {
	let blockOffset = 0;
	let block: Uint8Array = new Uint8Array(0);

	return {
		sizeBytes: reader.sizeBytes,
		close: () => reader.close(),
		async readRange(offsetBytes, lengthBytes) {
			const endOffset = Math.min(offsetBytes + lengthBytes, reader.sizeBytes);
			if (offsetBytes < blockOffset || endOffset > blockOffset + block.length) {
				block = await reader.readRange(offsetBytes, Math.max(lengthBytes, BLOCK_SIZE_BYTES));
				blockOffset = offsetBytes;
			}
			return block.subarray(offsetBytes - blockOffset, endOffset - blockOffset);
		},
	};
}
