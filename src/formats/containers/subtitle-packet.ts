import { splitIntoBatches } from "~/formats/batches";
import type { BlockReader } from "./block-reader";

/** Packets are small and far apart, so on a remote source latency dominates. */
const CONCURRENT_READ_COUNT = 8;

export interface TimeRange {
	startMs: number;
	endMs: number;
}

/** One Matroska block or MP4 sample of a subtitle track. */
export interface SubtitlePacket {
	startMs: number;
	/** Null if the container stores no duration. */
	endMs: number | null;
	data: Uint8Array;
}

/** The layout of `SubtitlePacket.data`. */
export type PacketFormat = "ass" | "pgs" | "srt" | "tx3g" | "matroska-vtt" | "webm-vtt" | "wvtt";

export interface PacketSource {
	format: PacketFormat;
	/** The header of an ASS script. */
	codecPrivate: Uint8Array;
	/** Whether an index locates each packet. Otherwise, reading visits the other tracks' headers. */
	isIndexed: boolean;
	/** Yields at least the packets that are shown during `range`. */
	iteratePackets(reader: BlockReader, range: TimeRange): AsyncIterable<SubtitlePacket>;
}

/** Yields the packets of the index `entries` that overlap `range`, in the order of `entries`. */
export async function* readIndexedPackets<Entry extends TimeRange>(
	entries: Entry[],
	range: TimeRange,
	readPacket: (entry: Entry) => Promise<SubtitlePacket | null>,
): AsyncGenerator<SubtitlePacket> {
	const overlappingEntries = entries.filter(
		({ startMs, endMs }) => startMs <= range.endMs && endMs >= range.startMs,
	);
	for (const batch of splitIntoBatches(overlappingEntries, CONCURRENT_READ_COUNT)) {
		const packets = await Promise.all(batch.map(readPacket));
		yield* packets.filter((packet) => packet !== null);
	}
}
