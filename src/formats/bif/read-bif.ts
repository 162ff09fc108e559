/** Roku's Base Index Frames format: a header, an index and concatenated JPEG files. */
import { AppError } from "~/models/app-error";
import { assertSizeWithinLimit } from "~/models/size-limit";
import type { RangeReader } from "~/services/range-reader";
import { createDataView } from "../binary";

const SIGNATURE = [0x89, 0x42, 0x49, 0x46, 0x0d, 0x0a, 0x1a, 0x0a];
const FRAME_COUNT_OFFSET = 12;
const TIMESTAMP_UNIT_OFFSET = 16;
const HEADER_BYTES = 64;
const INDEX_ENTRY_BYTES = 8;
const DEFAULT_TIMESTAMP_UNIT_MS = 1000;
const MAX_FILE_BYTES = 256 * 1024 * 1024;

export interface BifFrame {
	timeMs: number;
	offsetBytes: number;
	lengthBytes: number;
}

/** Reads the index, but none of the images. */
export async function readBifFrames(reader: RangeReader): Promise<BifFrame[]> {
	assertSizeWithinLimit(reader.sizeBytes, MAX_FILE_BYTES);
	const { frameCount, timestampUnitMs } = parseHeader(await reader.readRange(0, HEADER_BYTES));
	if (frameCount === 0) {
		return [];
	}
	// One further entry holds the end offset of the last image.
	const indexBytes = (frameCount + 1) * INDEX_ENTRY_BYTES;
	if (HEADER_BYTES + indexBytes > reader.sizeBytes) {
		throw new AppError("unreadable_file", `BIF index with frameCount=${frameCount} is truncated`);
	}
	const index = createDataView(await reader.readRange(HEADER_BYTES, indexBytes));

	return Array.from({ length: frameCount }, (_, frameIndex) => {
		const entryOffset = frameIndex * INDEX_ENTRY_BYTES;
		const offsetBytes = index.getUint32(entryOffset + 4, true);
		const endOffset = index.getUint32(entryOffset + INDEX_ENTRY_BYTES + 4, true);
		if (endOffset < offsetBytes || endOffset > reader.sizeBytes) {
			throw new AppError("unreadable_file", `BIF frameIndex=${frameIndex} is out of bounds`);
		}
		const timeMs = index.getUint32(entryOffset, true) * timestampUnitMs;
		return { timeMs, offsetBytes, lengthBytes: endOffset - offsetBytes };
	});
}

function parseHeader(bytes: Uint8Array): { frameCount: number; timestampUnitMs: number } {
	if (bytes.length < HEADER_BYTES || SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
		throw new AppError("unreadable_file", "The file has no BIF header");
	}
	const view = createDataView(bytes);
	return {
		frameCount: view.getUint32(FRAME_COUNT_OFFSET, true),
		timestampUnitMs: view.getUint32(TIMESTAMP_UNIT_OFFSET, true) || DEFAULT_TIMESTAMP_UNIT_MS,
	};
}
