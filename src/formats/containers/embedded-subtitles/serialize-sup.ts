import { createDataView } from "~/formats/binary";
import { CLOCK_TICKS_PER_MS, SEGMENT_MAGIC } from "../../subtitles/pgs/segments";
import type { SubtitlePacket } from "../subtitle-packet";

/** The magic number, presentation time and decoding time, which Matroska omits. */
const PREFIX_BYTES = 10;
/** The type and 16-bit size of a segment. */
const SEGMENT_HEADER_BYTES = 3;

/** Rebuilds a `.sup` file from the packets of a PGS track. */
export function serializeSup(packets: SubtitlePacket[]): Uint8Array {
	const segments = packets.flatMap(splitPacket);
	const bytes = new Uint8Array(
		segments.reduce((sum, { data }) => sum + PREFIX_BYTES + data.length, 0),
	);
	const view = createDataView(bytes);
	let offset = 0;
	for (const { startMs, data } of segments) {
		view.setUint16(offset, SEGMENT_MAGIC);
		view.setUint32(offset + 2, Math.max(0, Math.round(startMs * CLOCK_TICKS_PER_MS)));
		bytes.set(data, offset + PREFIX_BYTES);
		offset += PREFIX_BYTES + data.length;
	}
	return bytes;
}

/** Returns one packet per segment, up to the first truncated segment or null padding. */
function splitPacket(packet: SubtitlePacket): SubtitlePacket[] {
	const { data } = packet;
	const segments: SubtitlePacket[] = [];
	let offset = 0;
	while (offset + SEGMENT_HEADER_BYTES <= data.length && data[offset] !== 0) {
		const endOffset = offset + SEGMENT_HEADER_BYTES + createDataView(data).getUint16(offset + 1);
		if (endOffset <= data.length) {
			segments.push({ ...packet, data: data.subarray(offset, endOffset) });
		}
		offset = endOffset;
	}
	return segments;
}
