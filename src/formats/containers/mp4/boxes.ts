/** Box structure of MP4 and MOV files: ISO/IEC 14496-12, section 4.2. */
import { readFourCc, readUint64 } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";
import { type ByteRange, readFields } from "../byte-range";

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IS_LARGE = 1;
/** Bounds the time spent on a corrupt file that reads as an endless run of tiny boxes. */
const MAX_CHILD_COUNT = 4096;

/** The offsets are those of the box's payload. */
export interface Box extends ByteRange {
	type: string;
}

/** Yields the boxes in `parent` without reading their payloads. Stops at a malformed header. */
export async function* iterateBoxes(
	reader: RangeReader,
	parent: ByteRange,
	maxCount = MAX_CHILD_COUNT,
): AsyncGenerator<Box> {
	let offset = parent.startOffset;
	for (let index = 0; index < maxCount; index++) {
		const box = await readBoxHeader(reader, { startOffset: offset, endOffset: parent.endOffset });
		if (!box) {
			return;
		}
		yield box;
		offset = box.endOffset;
	}
}

/** Reads the header at the start of `range`. Returns null unless the box fits in `range`. */
export async function readBoxHeader(reader: RangeReader, range: ByteRange): Promise<Box | null> {
	const remainingBytes = range.endOffset - range.startOffset;
	const header = await readFields(reader, range, LARGE_HEADER_BYTES);
	let sizeBytes = header.getUint32(0);
	let headerBytes = HEADER_BYTES;
	if (sizeBytes === SIZE_TO_END) {
		sizeBytes = remainingBytes;
	} else if (sizeBytes === SIZE_IS_LARGE) {
		sizeBytes = readUint64(header, HEADER_BYTES);
		headerBytes = LARGE_HEADER_BYTES;
	}
	if (sizeBytes < headerBytes || sizeBytes > remainingBytes) {
		return null;
	}
	return {
		type: readFourCc(header, 4),
		startOffset: range.startOffset + headerBytes,
		endOffset: range.startOffset + sizeBytes,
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

/** Whether a full box has version 1, which widens its times and offsets to 64 bits. */
export function has64BitFields(fields: DataView): boolean {
	return fields.getUint8(0) === 1;
}

/** Reads a field of a full box whose width depends on the box's version. */
export function readVersionedUint(fields: DataView, offset: number): number {
	return has64BitFields(fields) ? readUint64(fields, offset) : fields.getUint32(offset);
}
