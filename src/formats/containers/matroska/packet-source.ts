import type { BlockReader } from "../block-reader";
import {
	type PacketFormat,
	type PacketSource,
	readIndexedPackets,
	type SubtitlePacket,
	type TimeRange,
} from "../subtitle-packet";
import { readCuedPacket, scanClusters } from "./blocks";
import { getCodecName } from "./codec-names";
import { createContentDecoder, EncodingScope } from "./content-encoding";
import { type CueEntry, readCueEntries } from "./cues";
import { findChild, findString, findUint } from "./ebml";
import { ElementId } from "./element-ids";
import { readSegment, type Segment } from "./segment";

const FORMATS_BY_CODEC = new Map<string, PacketFormat>([
	["ass", "ass"],
	["hdmv_pgs_subtitle", "pgs"],
	["subrip", "srt"],
	["webvtt", "matroska-vtt"],
]);
/** A scan starts this long before its range, to include a subtitle that is already shown. */
const SCAN_LEAD_MS = 10_000;

interface TrackIndex {
	segment: Segment;
	trackId: number;
	/** Those of the track if it is indexed, else those of the other tracks. */
	cueEntries: CueEntry[];
}

/** Returns null unless `trackId` is a subtitle track with a supported codec and compression. */
export async function openMatroskaPackets(
	reader: BlockReader,
	trackId: number,
): Promise<PacketSource | null> {
	const segment = await readSegment(reader);
	const entry = segment?.trackEntries.find(
		(child) => findUint(child, ElementId.TrackNumber) === trackId,
	);
	if (!segment || !entry) {
		return null;
	}
	const format = getPacketFormat(entry);
	const decodeFrame = createContentDecoder(entry, EncodingScope.frames);
	const decodeCodecPrivate = createContentDecoder(entry, EncodingScope.codecPrivate);
	const codecPrivate = decodeCodecPrivate?.(findChild(entry, ElementId.CodecPrivate));
	if (!format || !decodeFrame || !codecPrivate) {
		return null;
	}

	const allEntries = await readCueEntries(reader, segment);
	const trackEntries = allEntries.filter(
		(cue) => cue.trackId === trackId && cue.relativePosition !== null,
	);
	const isIndexed = trackEntries.length > 0;
	const index = { segment, trackId, cueEntries: isIndexed ? trackEntries : allEntries };
	const iterateFrames = isIndexed ? iterateCuedPackets : iterateScannedPackets;
	return {
		format,
		codecPrivate,
		isIndexed,
		async *iteratePackets(packetReader, range) {
			for await (const packet of iterateFrames(packetReader, index, range)) {
				const data = decodeFrame(packet.data);
				if (data) {
					yield { ...packet, data };
				}
			}
		},
	};
}

function getPacketFormat(entry: Uint8Array): PacketFormat | undefined {
	const isWebmTextTrack = findString(entry, ElementId.CodecID)?.startsWith("D_WEBVTT");
	return isWebmTextTrack ? "webm-vtt" : FORMATS_BY_CODEC.get(getCodecName(entry));
}

function iterateCuedPackets(
	reader: BlockReader,
	{ segment, cueEntries }: TrackIndex,
	range: TimeRange,
): AsyncIterable<SubtitlePacket> {
	const entries = cueEntries.map((entry, index) => {
		// A PGS packet has no duration: it is shown until the next one.
		const nextStartMs = cueEntries[index + 1]?.startMs ?? Number.POSITIVE_INFINITY;
		return { ...entry, endMs: entry.durationMs ? entry.startMs + entry.durationMs : nextStartMs };
	});
	return readIndexedPackets(entries, range, (entry) =>
		readCuedPacket(reader.sparse, segment, entry),
	);
}

function iterateScannedPackets(
	reader: BlockReader,
	{ segment, trackId, cueEntries }: TrackIndex,
	range: TimeRange,
): AsyncIterable<SubtitlePacket> {
	const startMs = range.startMs - SCAN_LEAD_MS;
	const clusterPosition =
		cueEntries.findLast((entry) => entry.startMs <= startMs)?.clusterPosition ?? 0;
	return scanClusters(reader.sparse, segment, { trackId, clusterPosition }, { ...range, startMs });
}
