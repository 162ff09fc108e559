import { createBlockReader } from "~/formats/containers/block-reader";
import { AppError } from "~/models/app-error";
import { assertSizeWithinLimit } from "~/models/size-limit";
import type { RangeReader } from "~/services/range-reader";
import type { CueTiming } from "../cue";
import { MAX_PGS_SIZE_BYTES } from "../size-limits";
import { type Composition, parseComposition } from "./composition";
import { parseSegmentHeader, SEGMENT_HEADER_SIZE_BYTES, SegmentType } from "./segments";

/** Lasts until the next display set; `endMs` of the last one is `Infinity`. */
export interface DisplaySet extends CueTiming {
	composition: Composition;
	/** The byte range to decode. It includes the earlier sets that define objects or palettes. */
	startOffset: number;
	endOffset: number;
}

function appendDisplaySet(displaySets: DisplaySet[], displaySet: DisplaySet): void {
	const previousSet = displaySets.at(-1);
	if (previousSet) {
		previousSet.endMs = displaySet.startMs;
		if (!displaySet.composition.isSelfContained) {
			displaySet.startOffset = previousSet.startOffset;
		}
	}
	displaySets.push(displaySet);
}

async function readDisplaySets(reader: RangeReader): Promise<DisplaySet[]> {
	const displaySets: DisplaySet[] = [];
	let openSet: Omit<DisplaySet, "endOffset"> | null = null;
	let offset = 0;
	while (offset < reader.sizeBytes) {
		const header = parseSegmentHeader(await reader.readRange(offset, SEGMENT_HEADER_SIZE_BYTES));
		if (!header) {
			break;
		}
		const bodyOffset = offset + SEGMENT_HEADER_SIZE_BYTES;
		if (header.type === SegmentType.composition) {
			const composition = parseComposition(
				await reader.readRange(bodyOffset, header.bodySizeBytes),
			);
			const timing = { startMs: header.timeMs, endMs: Infinity };
			openSet = composition && { ...timing, composition, startOffset: offset };
		} else if (header.type === SegmentType.end && openSet) {
			appendDisplaySet(displaySets, { ...openSet, endOffset: offset });
			openSet = null;
		}
		offset = bodyOffset + header.bodySizeBytes;
	}
	return displaySets;
}

/**
 * Lists the complete display sets of a `.sup` stream without decoding a bitmap.
 * Throws `too_large` or `no_subtitles`.
 */
export async function indexDisplaySets(reader: RangeReader): Promise<DisplaySet[]> {
	assertSizeWithinLimit(reader.sizeBytes, MAX_PGS_SIZE_BYTES);
	const displaySets = await readDisplaySets(createBlockReader(reader));
	if (displaySets.length === 0) {
		throw new AppError("no_subtitles", `No PGS display set in sizeBytes=${reader.sizeBytes}`);
	}
	return displaySets;
}
