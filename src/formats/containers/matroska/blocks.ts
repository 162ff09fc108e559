/** Clusters and blocks: RFC 9559, section 10. */
import { createDataView } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";
import { type ByteRange, readPayload, skipBytes } from "../byte-range";
import type { SubtitlePacket, TimeRange } from "../subtitle-packet";
import type { CueEntry } from "./cues";
import { type EbmlElement, findUint, parseUint, parseVariableInteger } from "./ebml";
import { ElementId } from "./element-ids";
import { findElement, readElementHeader } from "./element-reader";
import type { Segment } from "./segment";

/** The timestamp and flags that follow a block's track number. */
const TIMESTAMP_AND_FLAGS_BYTES = 3;
const MAX_BLOCK_HEADER_BYTES = 8 + TIMESTAMP_AND_FLAGS_BYTES;
/** A block's timestamp is a signed 16-bit offset from its Cluster's. */
const MAX_RELATIVE_TICKS = 0x7fff;

interface Block {
	relativeMs: number;
	durationMs: number | null;
	data: Uint8Array;
}

/** Reads the block that `entry` points to, in at most two requests for a short one. */
export async function readCuedPacket(
	reader: RangeReader,
	segment: Segment,
	entry: CueEntry,
): Promise<SubtitlePacket | null> {
	const cluster = await readElementHeader(reader, skipBytes(segment, entry.clusterPosition));
	const element =
		cluster && (await readElementHeader(reader, skipBytes(cluster, entry.relativePosition ?? 0)));
	const block = element && (await readBlock(reader, segment, element, entry.trackId));
	return block && createPacket(block, entry.startMs);
}

/**
 * Yields the packets of `trackId` from the Cluster at `clusterPosition` up to the end of `range`.
 * It reads the header of every block but skips the frames of other tracks.
 */
export async function* scanClusters(
	reader: RangeReader,
	segment: Segment,
	{ trackId, clusterPosition }: Pick<CueEntry, "trackId" | "clusterPosition">,
	range: TimeRange,
): AsyncGenerator<SubtitlePacket> {
	let cluster: EbmlElement | null = null;
	let clusterMs = 0;
	// Clusters and their children are visited as one sequence, as a Cluster's size can be unknown.
	let element = await readElementHeader(reader, skipBytes(segment, clusterPosition));
	while (element && clusterMs <= range.endMs) {
		let startOffset = element.endOffset;
		if (element.id === ElementId.Cluster) {
			cluster = element;
			startOffset = element.startOffset;
		} else if (element.id === ElementId.Timestamp) {
			clusterMs = (parseUint(await readPayload(reader, element)) ?? 0) * segment.msPerTick;
			const endsBeforeRange = clusterMs + MAX_RELATIVE_TICKS * segment.msPerTick < range.startMs;
			if (endsBeforeRange && cluster && !cluster.isSizeUnknown) {
				startOffset = Math.max(startOffset, cluster.endOffset);
			}
		} else {
			const block = await readBlock(reader, segment, element, trackId);
			if (block) {
				yield createPacket(block, clusterMs + block.relativeMs);
			}
		}
		element = await readElementHeader(reader, { startOffset, endOffset: segment.endOffset });
	}
}

function createPacket({ durationMs, data }: Block, startMs: number): SubtitlePacket {
	return { startMs, endMs: durationMs === null ? null : startMs + durationMs, data };
}

/** Returns null unless `element` is a SimpleBlock or BlockGroup of `trackId`. */
async function readBlock(
	reader: RangeReader,
	{ msPerTick }: Segment,
	element: EbmlElement,
	trackId: number,
): Promise<Block | null> {
	const range = await findBlockRange(reader, element);
	if (!range) {
		return null;
	}
	const endOffset = Math.min(range.endOffset, range.startOffset + MAX_BLOCK_HEADER_BYTES);
	const header = await readPayload(reader, { ...range, endOffset });
	const track = parseVariableInteger(header, 0);
	if (track?.value !== trackId || header.length < track.lengthBytes + TIMESTAMP_AND_FLAGS_BYTES) {
		return null;
	}

	const payload = await readPayload(reader, element);
	const durationTicks =
		element.id === ElementId.BlockGroup ? findUint(payload, ElementId.BlockDuration) : null;
	const frame = skipBytes(range, track.lengthBytes + TIMESTAMP_AND_FLAGS_BYTES);
	return {
		relativeMs: createDataView(header).getInt16(track.lengthBytes) * msPerTick,
		durationMs: durationTicks === null ? null : durationTicks * msPerTick,
		data: payload.subarray(
			frame.startOffset - element.startOffset,
			frame.endOffset - element.startOffset,
		),
	};
}

async function findBlockRange(
	reader: RangeReader,
	element: EbmlElement,
): Promise<ByteRange | null> {
	if (element.id === ElementId.BlockGroup) {
		return findElement(reader, element, ElementId.Block);
	}
	return element.id === ElementId.SimpleBlock ? element : null;
}
