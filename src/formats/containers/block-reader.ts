import type { RangeReader } from "~/services/range-reader";

const BLOCK_BYTES = 16 * 1024;
const SPARSE_BLOCK_BYTES = 512;
const CACHED_BLOCK_COUNT = 32;

export interface BlockReader extends RangeReader {
	/** Shares the cache but reads little ahead, for small items that lie between large payloads. */
	readonly sparse: RangeReader;
}

interface Block {
	offset: number;
	bytes: Uint8Array;
}

/** Reads ahead by one block, so that neighbouring small headers cost one request. */
export function createBlockReader(reader: RangeReader): BlockReader {
	let blocks: Block[] = [];

	async function readBlock(offset: number, lengthBytes: number): Promise<Block> {
		const block = { offset, bytes: await reader.readRange(offset, lengthBytes) };
		if (lengthBytes <= BLOCK_BYTES) {
			blocks = [block, ...blocks].slice(0, CACHED_BLOCK_COUNT);
		}
		return block;
	}

	function createView(blockBytes: number): RangeReader {
		return {
			sizeBytes: reader.sizeBytes,
			close: () => reader.close(),
			async readRange(offsetBytes, lengthBytes) {
				const endOffset = Math.min(offsetBytes + lengthBytes, reader.sizeBytes);
				const block =
					blocks.find(
						({ offset, bytes }) => offsetBytes >= offset && endOffset <= offset + bytes.length,
					) ?? (await readBlock(offsetBytes, Math.max(lengthBytes, blockBytes)));
				return block.bytes.subarray(offsetBytes - block.offset, endOffset - block.offset);
			},
		};
	}

	return { ...createView(BLOCK_BYTES), sparse: createView(SPARSE_BLOCK_BYTES) };
}
