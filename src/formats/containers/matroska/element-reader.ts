/** Locates EBML elements in a file without reading their payloads. */
import type { RangeReader } from "~/services/range-reader";
import { type ByteRange, readPayload } from "../byte-range";
import { type EbmlElement, parseElementHeader } from "./ebml";
import { ElementId } from "./element-ids";

/** A 4-byte ID and an 8-byte size. */
const MAX_HEADER_BYTES = 12;
/** Bounds the time spent on a corrupt file that reads as an endless run of tiny elements. */
const MAX_CHILD_COUNT = 65_536;
/** The elements whose complete children remain usable in a truncated file. */
const STREAMED_IDS: number[] = [ElementId.Segment, ElementId.Cluster];

/** Reads the header at the start of `range`. Returns null for a malformed or truncated element. */
export async function readElementHeader(
	reader: RangeReader,
	range: ByteRange,
): Promise<EbmlElement | null> {
	const { startOffset } = range;
	const headerEndOffset = Math.min(startOffset + MAX_HEADER_BYTES, range.endOffset);
	const header = parseElementHeader(
		await readPayload(reader, { startOffset, endOffset: headerEndOffset }),
		0,
	);
	if (!header) {
		return null;
	}
	const endOffset = header.isSizeUnknown
		? Number.POSITIVE_INFINITY
		: startOffset + header.endOffset;
	if (endOffset > range.endOffset && !STREAMED_IDS.includes(header.id)) {
		return null;
	}
	return {
		...header,
		startOffset: startOffset + header.startOffset,
		endOffset: Math.min(endOffset, range.endOffset),
	};
}

/** Yields the children of `parent`. Stops at a malformed header. */
export async function* iterateElements(
	reader: RangeReader,
	parent: ByteRange,
): AsyncGenerator<EbmlElement> {
	let { startOffset } = parent;
	for (let index = 0; index < MAX_CHILD_COUNT; index++) {
		const element = await readElementHeader(reader, { startOffset, endOffset: parent.endOffset });
		if (!element) {
			return;
		}
		yield element;
		startOffset = element.endOffset;
	}
}

export async function findElement(
	reader: RangeReader,
	parent: ByteRange,
	id: number,
): Promise<EbmlElement | null> {
	for await (const element of iterateElements(reader, parent)) {
		if (element.id === id) {
			return element;
		}
	}
	return null;
}
