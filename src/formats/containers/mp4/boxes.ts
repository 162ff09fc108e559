/** Box structure of MP4 and MOV files: ISO/IEC 14496-12, section 4.2. */
import { createDataView, readFourCc, readUint64 } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IS_LARGE = 1;
/** Bounds the time spent on a corrupt file that reads as an endless run of tiny boxes. */
const MAX_CHILD_COUNT = 4096;

/** The offsets of a box's payload. */
export interface ByteRange {
	startOffset: number;
	endOffset: number;
}

export interface Box extends ByteRange {
	type: string;
}

/** Yields the boxes in `parent` without reading their payloads. Stops at a malformed header. */
export async function* iterateBoxes(reader: RangeReader, parent: ByteRange): AsyncGenerator<Box> {
	let offset = parent.startOffset;
	for (let index = 0; index < MAX_CHILD_COUNT; index++) {
		const box = await readBoxHeader(reader, offset, parent.endOffset);
		if (!box) {
			return;
		}
		yield box;
		offset = box.endOffset;
	}
}

async function readBoxHeader(
	reader: RangeReader,
	offset: number,
	parentEndOffset: number,
): Promise<Box | null> {
	const remainingBytes = parentEndOffset - offset;
	if (remainingBytes < HEADER_BYTES) {
		return null;
	}
	const header = createDataView(await reader.readRange(offset, LARGE_HEADER_BYTES));
	let sizeBytes = header.getUint32(0);
	let headerBytes = HEADER_BYTES;
	if (sizeBytes === SIZE_TO_END) {
		sizeBytes = remainingBytes;
	} else if (sizeBytes === SIZE_IS_LARGE && remainingBytes >= LARGE_HEADER_BYTES) {
		sizeBytes = readUint64(header, HEADER_BYTES);
		headerBytes = LARGE_HEADER_BYTES;
	}
	if (sizeBytes < headerBytes || sizeBytes > remainingBytes) {
		return null;
	}
	return {
		type: readFourCc(header, 4),
		startOffset: offset + headerBytes,
		endOffset: offset + sizeBytes,
	};
}

/** Descends from `parent` through the first box of each type in `typePath`. */
export async function findBox(
	reader: RangeReader,
	parent: ByteRange,
	typePath: string[],
): Promise<Box | null> {
	const [type, ...remainingPath] = typePath;
	for await (const box of iterateBoxes(reader, parent)) {
		if (box.type === type) {
			return remainingPath.length > 0 ? findBox(reader, box, remainingPath) : box;
		}
	}
	return null;
}

/** Reads the first `lengthBytes` of a payload. Fields beyond a short payload read as 0. */
export async function readFields(
	reader: RangeReader,
	box: ByteRange,
	lengthBytes: number,
): Promise<DataView> {
	const availableBytes = Math.min(lengthBytes, box.endOffset - box.startOffset);
	const fields = new Uint8Array(lengthBytes);
	fields.set(await reader.readRange(box.startOffset, availableBytes));
	return createDataView(fields);
}
