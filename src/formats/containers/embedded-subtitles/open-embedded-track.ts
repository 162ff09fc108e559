import { assertSizeWithinLimit } from "~/models/size-limit";
import type { RangeReader } from "~/services/range-reader";
import { getMaxTrackSizeBytes } from "../../subtitles/size-limits";
import { type BlockReader, createBlockReader } from "../block-reader";
import { openMatroskaPackets } from "../matroska/packet-source";
import { isMatroska } from "../matroska/segment";
import { openMp4Packets } from "../mp4/packet-source";
import type { PacketSource, SubtitlePacket, TimeRange } from "../subtitle-packet";
import { type SubtitleFile, serializePackets } from "./serialize-packets";

const WHOLE_TRACK: TimeRange = { startMs: 0, endMs: Number.POSITIVE_INFINITY };

export interface ExtractionOptions {
	/** The result holds at least the subtitles shown during it. Defaults to the whole track. */
	range?: TimeRange;
	signal?: AbortSignal;
}

export interface EmbeddedTrack {
	/**
	 * False if Matroska's Cues omit the track. Extraction then costs a read per video
	 * and audio frame, so on a remote source request one short `range` at a time.
	 */
	isIndexed: boolean;
	/** Skips corrupt packets. Throws `too_large` past the limit for a subtitle file. */
	extractSubtitles(options?: ExtractionOptions): Promise<SubtitleFile>;
}

/**
 * Reads the index of the subtitle track `trackId`, a `ContainerTrack.id`. Returns null if the track
 * is absent or not SRT, ASS, WebVTT, timed text or PGS. The result needs `fileReader` to stay open.
 */
export async function openEmbeddedTrack(
	fileReader: RangeReader,
	trackId: number,
): Promise<EmbeddedTrack | null> {
	const reader = createBlockReader(fileReader);
	const openPackets = (await isMatroska(reader)) ? openMatroskaPackets : openMp4Packets;
	const source = await openPackets(reader, trackId);
	if (!source) {
		return null;
	}
	return {
		isIndexed: source.isIndexed,
		async extractSubtitles({ range = WHOLE_TRACK, signal } = {}) {
			const packets = await collectPackets(
				source,
				createAbortableReader(fileReader, signal),
				range,
			);
			return serializePackets(source, packets);
		},
	};
}

function createAbortableReader(reader: RangeReader, signal?: AbortSignal): BlockReader {
	return createBlockReader({
		sizeBytes: reader.sizeBytes,
		close: () => reader.close(),
		async readRange(offsetBytes, lengthBytes) {
			signal?.throwIfAborted();
			return reader.readRange(offsetBytes, lengthBytes);
		},
	});
}

async function collectPackets(
	source: PacketSource,
	reader: BlockReader,
	range: TimeRange,
): Promise<SubtitlePacket[]> {
	const maxBytes = getMaxTrackSizeBytes(source.format);
	const packets: SubtitlePacket[] = [];
	let sizeBytes = 0;
	for await (const packet of source.iteratePackets(reader, range)) {
		sizeBytes += packet.data.length;
		assertSizeWithinLimit(sizeBytes, maxBytes);
		packets.push(packet);
	}
	return packets;
}
