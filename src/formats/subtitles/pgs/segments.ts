import { createDataView } from "~/formats/binary";

export const SEGMENT_HEADER_SIZE_BYTES = 13;
/** `PG` in ASCII. */
export const SEGMENT_MAGIC = 0x5047;
export const CLOCK_TICKS_PER_MS = 90;

export const SegmentType = { palette: 0x14, object: 0x15, composition: 0x16, end: 0x80 } as const;

export interface SegmentHeader {
	type: number;
	timeMs: number;
	bodySizeBytes: number;
}

export interface Segment {
	type: number;
	body: Uint8Array;
}

/** Returns null if `bytes` does not start with a complete segment header. */
export function parseSegmentHeader(bytes: Uint8Array): SegmentHeader | null {
	const view = createDataView(bytes);
	if (bytes.length < SEGMENT_HEADER_SIZE_BYTES || view.getUint16(0) !== SEGMENT_MAGIC) {
		return null;
	}
	return {
		timeMs: Math.round(view.getUint32(2) / CLOCK_TICKS_PER_MS),
		type: view.getUint8(10),
		bodySizeBytes: view.getUint16(11),
	};
}

export function splitSegments(bytes: Uint8Array): Segment[] {
	const segments: Segment[] = [];
	let offset = 0;
	let header = parseSegmentHeader(bytes);
	while (header) {
		const bodyOffset = offset + SEGMENT_HEADER_SIZE_BYTES;
		offset = bodyOffset + header.bodySizeBytes;
		segments.push({ type: header.type, body: bytes.subarray(bodyOffset, offset) });
		header = parseSegmentHeader(bytes.subarray(offset));
	}
	return segments;
}
