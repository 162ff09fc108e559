import type { RangeReader } from "~/services/range-reader";
import { type ByteRange, readPayload, skipBytes } from "../byte-range";
import { type EbmlElement, findChildren, findFloat, findUint } from "./ebml";
import { ElementId } from "./element-ids";
import { findElement, iterateElements, readElementHeader } from "./element-reader";

export const NS_PER_MS = 1_000_000;

/** The payload of the Segment. Matroska's positions are relative to its start. */
export interface SegmentLayout extends ByteRange {
	/** The position of the first top-level element with each ID. */
	positionsById: Map<number, number>;
}

export interface Segment extends SegmentLayout {
	msPerTick: number;
	durationMs: number | null;
	trackEntries: Uint8Array[];
}

export async function isMatroska(reader: RangeReader): Promise<boolean> {
	const header = await readElementHeader(reader, { startOffset: 0, endOffset: reader.sizeBytes });
	return header?.id === ElementId.EBML;
}

/** Reads the timing and tracks of the first Segment. Returns null if the file has none. */
export async function readSegment(reader: RangeReader): Promise<Segment | null> {
	const layout = await readLayout(reader);
	if (!layout) {
		return null;
	}
	const info = await readTopLevelPayload(reader, layout, ElementId.Info);
	const tracks = await readTopLevelPayload(reader, layout, ElementId.Tracks);
	const msPerTick = (findUint(info, ElementId.TimestampScale) || NS_PER_MS) / NS_PER_MS;
	const durationMs = Math.round((findFloat(info, ElementId.Duration) ?? 0) * msPerTick);
	return {
		...layout,
		msPerTick,
		durationMs: durationMs > 0 ? durationMs : null,
		trackEntries: findChildren(tracks, ElementId.TrackEntry),
	};
}

export async function findTopLevelElement(
	reader: RangeReader,
	layout: SegmentLayout,
	id: number,
): Promise<EbmlElement | null> {
	const position = layout.positionsById.get(id);
	const element =
		position === undefined ? null : await readElementHeader(reader, skipBytes(layout, position));
	return element?.id === id ? element : null;
}

/** Returns no bytes if the element is absent or truncated. */
export async function readTopLevelPayload(
	reader: RangeReader,
	layout: SegmentLayout,
	id: number,
): Promise<Uint8Array> {
	return readPayload(reader, await findTopLevelElement(reader, layout, id));
}

async function readLayout(reader: RangeReader): Promise<SegmentLayout | null> {
	const file = { startOffset: 0, endOffset: reader.sizeBytes };
	const segment = await findElement(reader, file, ElementId.Segment);
	if (!segment) {
		return null;
	}
	const leading = await listLeadingElements(reader, segment);
	const indexed = await readSeekHead(reader, { ...segment, positionsById: leading });
	// An edited file's first SeekHead can point to a second one.
	const appended = await readSeekHead(reader, { ...segment, positionsById: indexed });
	return { ...segment, positionsById: new Map([...appended, ...indexed, ...leading]) };
}

/** Returns the positions of the elements up to and including the first Cluster. */
async function listLeadingElements(
	reader: RangeReader,
	segment: ByteRange,
): Promise<Map<number, number>> {
	const positionsById = new Map<number, number>();
	let position = 0;
	for await (const { id, endOffset } of iterateElements(reader, segment)) {
		positionsById.set(id, positionsById.get(id) ?? position);
		if (id === ElementId.Cluster) {
			break;
		}
		position = endOffset - segment.startOffset;
	}
	return positionsById;
}

async function readSeekHead(
	reader: RangeReader,
	layout: SegmentLayout,
): Promise<Map<number, number>> {
	const seekHead = await readTopLevelPayload(reader, layout, ElementId.SeekHead);
	return new Map(
		findChildren(seekHead, ElementId.Seek).map((seek) => [
			findUint(seek, ElementId.SeekID) ?? 0,
			findUint(seek, ElementId.SeekPosition) ?? 0,
		]),
	);
}
