/** The `stbl` box: ISO/IEC 14496-12, sections 8.6 and 8.7. */
import { createDataView, readUint64 } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";
import { type ByteRange, readFields, readPayload, skipBytes } from "../byte-range";
import { type Box, findBox } from "./boxes";

/** Bounds the allocation that a corrupt sample count can cause. */
export const MAX_SAMPLE_COUNT = 200_000;

export interface Sample extends ByteRange {
	startTicks: number;
	endTicks: number;
}

/** Lists the samples of a text track. Audio and video tracks can exceed `MAX_SAMPLE_COUNT`. */
export async function readSampleTable(reader: RangeReader, stbl: Box): Promise<Sample[]> {
	const ranges = await readSampleRanges(reader, stbl);
	const runs = await readEntries(reader, await findBox(reader, stbl, ["stts"]), 8);
	const samples: Sample[] = [];
	let startTicks = 0;
	for (const run of runs) {
		const sampleCount = run.getUint32(0);
		const durationTicks = run.getUint32(4);
		for (const range of ranges.slice(samples.length, samples.length + sampleCount)) {
			samples.push({ ...range, startTicks, endTicks: startTicks + durationTicks });
			startTicks += durationTicks;
		}
	}
	return samples;
}

async function readSampleRanges(reader: RangeReader, stbl: Box): Promise<ByteRange[]> {
	const sizes = await readSampleSizes(reader, stbl);
	const runs = await readEntries(reader, await findBox(reader, stbl, ["stsc"]), 12);
	const sampleCountsByFirstChunk = new Map(runs.map((run) => [run.getUint32(0), run.getUint32(4)]));
	const ranges: ByteRange[] = [];
	let samplesPerChunk = 0;
	for (const [chunkIndex, chunkOffset] of (await readChunkOffsets(reader, stbl)).entries()) {
		samplesPerChunk = sampleCountsByFirstChunk.get(chunkIndex + 1) ?? samplesPerChunk;
		let startOffset = chunkOffset;
		for (const sizeBytes of sizes.slice(ranges.length, ranges.length + samplesPerChunk)) {
			ranges.push({ startOffset, endOffset: startOffset + sizeBytes });
			startOffset += sizeBytes;
		}
	}
	return ranges;
}

async function readSampleSizes(reader: RangeReader, stbl: Box): Promise<number[]> {
	const stsz = await findBox(reader, stbl, ["stsz"]);
	const fields = await readFields(reader, stsz, 12);
	const uniformSizeBytes = fields.getUint32(4);
	if (uniformSizeBytes > 0) {
		return new Array(Math.min(fields.getUint32(8), MAX_SAMPLE_COUNT)).fill(uniformSizeBytes);
	}
	const entries = await readEntries(reader, stsz && skipBytes(stsz, 4), 4);
	return entries.map((entry) => entry.getUint32(0));
}

async function readChunkOffsets(reader: RangeReader, stbl: Box): Promise<number[]> {
	const stco = await findBox(reader, stbl, ["stco"]);
	if (stco) {
		return (await readEntries(reader, stco, 4)).map((entry) => entry.getUint32(0));
	}
	const co64 = await findBox(reader, stbl, ["co64"]);
	return (await readEntries(reader, co64, 8)).map((entry) => readUint64(entry, 0));
}

/** Returns the fixed-size entries that follow the version, flags and entry count of `table`. */
async function readEntries(
	reader: RangeReader,
	table: ByteRange | null,
	entryBytes: number,
): Promise<DataView[]> {
	const bytes = await readPayload(reader, table && skipBytes(table, 8));
	const entryCount = Math.min(Math.floor(bytes.length / entryBytes), MAX_SAMPLE_COUNT);
	return Array.from({ length: entryCount }, (_, index) =>
		createDataView(bytes.subarray(index * entryBytes)),
	);
}
