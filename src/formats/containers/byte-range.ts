import { createDataView } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";

/** Bounds the allocation that a corrupt size field can cause. */
export const MAX_PAYLOAD_BYTES = 16 * 1024 * 1024;

export interface ByteRange {
	startOffset: number;
	/** Exclusive. */
	endOffset: number;
}

/** Returns no bytes if `range` is absent, exceeds the file or exceeds `MAX_PAYLOAD_BYTES`. */
export async function readPayload(
	reader: RangeReader,
	range: ByteRange | null,
): Promise<Uint8Array> {
	const sizeBytes = range ? range.endOffset - range.startOffset : 0;
	if (
		!range ||
		sizeBytes <= 0 ||
		sizeBytes > MAX_PAYLOAD_BYTES ||
		range.endOffset > reader.sizeBytes
	) {
		return new Uint8Array(0);
	}
	return reader.readRange(range.startOffset, sizeBytes);
}

/** Reads the first `lengthBytes` of `range`. Fields beyond a short or absent range read as 0. */
export async function readFields(
	reader: RangeReader,
	range: ByteRange | null,
	lengthBytes: number,
): Promise<DataView> {
	const fields = new Uint8Array(lengthBytes);
	if (range) {
		const endOffset = Math.min(range.startOffset + lengthBytes, range.endOffset);
		fields.set(await readPayload(reader, { startOffset: range.startOffset, endOffset }));
	}
	return createDataView(fields);
}

/** Returns `range` without its first `lengthBytes`. */
export function skipBytes(range: ByteRange, lengthBytes: number): ByteRange {
	return { startOffset: range.startOffset + lengthBytes, endOffset: range.endOffset };
}
