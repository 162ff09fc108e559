import type { ByteRange } from "~/formats/containers/byte-range";
import type { RangeReader } from "~/services/range-reader";

// 1 MiB in flight allows 400 Mbit/s at a 20 ms round trip, and is all that a seek discards.
const BLOCK_BYTES = 256 * 1024;
const READ_AHEAD_BLOCK_COUNT = 4;

/** Writes a range in order while reading ahead. A slow `writeBlock` pauses the reads. */
export async function copyRange(
	reader: RangeReader,
	{ startOffset, endOffset }: ByteRange,
	writeBlock: (block: Uint8Array) => Promise<void>,
): Promise<void> {
	const pendingBlocks: Promise<Uint8Array>[] = [];
	let offset = startOffset;

	function takeNextBlock(): Promise<Uint8Array> | undefined {
		while (offset < endOffset && pendingBlocks.length < READ_AHEAD_BLOCK_COUNT) {
			const pendingBlock = reader.readRange(offset, Math.min(BLOCK_BYTES, endOffset - offset));
			// A failure is thrown when the block is awaited; until then it must count as handled.
			pendingBlock.catch(() => undefined);
			pendingBlocks.push(pendingBlock);
			offset += BLOCK_BYTES;
		}
		return pendingBlocks.shift();
	}

	try {
		for (let block = takeNextBlock(); block; block = takeNextBlock()) {
			await writeBlock(await block);
		}
	} finally {
		// The caller closes the reader next, so no read may remain in flight.
		await Promise.allSettled(pendingBlocks);
	}
}
