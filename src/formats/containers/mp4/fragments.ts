/** Movie fragments: ISO/IEC 14496-12, section 8.8. */
import { readUint64 } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";
import { MAX_PAYLOAD_BYTES, readFields } from "../byte-range";
import { type Box, findBox, iterateBoxes, readVersionedUint } from "./boxes";
import type { Movie } from "./movie";
import { MAX_SAMPLE_COUNT, type Sample } from "./sample-table";

/** These bound the time that a corrupt file can cost. */
const MAX_TOP_LEVEL_BOX_COUNT = 100_000;
const MAX_TOTAL_SAMPLE_COUNT = 1_000_000;

const TFHD_FLAGS = { baseOffset: 0x1, descriptionIndex: 0x2, duration: 0x8, size: 0x10 };
const TRUN_FLAGS = {
	dataOffset: 0x1,
	firstSampleFlags: 0x4,
	duration: 0x100,
	size: 0x200,
	sampleFlags: 0x400,
	compositionOffset: 0x800,
};

export interface TrackFragment {
	trackId: number;
	/** Null if the fragment has no `tfdt` box: it then starts where the previous one ends. */
	baseTicks: number | null;
	/** Times are relative to `baseTicks`. */
	samples: Sample[];
}

interface SampleDefaults {
	durationTicks: number;
	sizeBytes: number;
}

interface FragmentHeader extends SampleDefaults {
	trackId: number;
	baseOffset: number;
}

/** Yields the fragments of `trackIds` from `startOffset`, a top-level box, to the end of the file. */
export async function* iterateFragments(
	reader: RangeReader,
	movie: Movie,
	trackIds: number[],
	startOffset = 0,
): AsyncGenerator<TrackFragment> {
	const defaultsByTrackId = await readSampleDefaults(reader, movie);
	const range = { startOffset, endOffset: reader.sizeBytes };
	let boxOffset = startOffset;
	let sampleCount = 0;
	for await (const box of iterateBoxes(reader, range, MAX_TOP_LEVEL_BOX_COUNT)) {
		for await (const traf of box.type === "moof" ? iterateBoxes(reader, box) : []) {
			const tfhdFields = await readFields(reader, await findBox(reader, traf, ["tfhd"]), 28);
			const header = parseFragmentHeader(tfhdFields, boxOffset, defaultsByTrackId);
			if (trackIds.includes(header.trackId) && sampleCount < MAX_TOTAL_SAMPLE_COUNT) {
				const fragment = await readTrackFragment(reader, traf, header);
				sampleCount += fragment.samples.length;
				yield fragment;
			}
		}
		boxOffset = box.endOffset;
	}
}

async function readSampleDefaults(
	reader: RangeReader,
	{ mvex }: Movie,
): Promise<Map<number, SampleDefaults>> {
	const defaultsByTrackId = new Map<number, SampleDefaults>();
	for await (const box of mvex ? iterateBoxes(reader, mvex) : []) {
		if (box.type === "trex") {
			const fields = await readFields(reader, box, 20);
			defaultsByTrackId.set(fields.getUint32(4), {
				durationTicks: fields.getUint32(12),
				sizeBytes: fields.getUint32(16),
			});
		}
	}
	return defaultsByTrackId;
}

function parseFragmentHeader(
	fields: DataView,
	moofOffset: number,
	defaultsByTrackId: Map<number, SampleDefaults>,
): FragmentHeader {
	const trackId = fields.getUint32(4);
	const defaults = defaultsByTrackId.get(trackId);
	const hasBaseOffset = (fields.getUint32(0) & TFHD_FLAGS.baseOffset) !== 0;
	const readOptionalField = createOptionalFieldReader(fields, hasBaseOffset ? 16 : 8);
	readOptionalField(TFHD_FLAGS.descriptionIndex);
	return {
		trackId,
		baseOffset: hasBaseOffset ? readUint64(fields, 8) : moofOffset,
		durationTicks: readOptionalField(TFHD_FLAGS.duration) ?? defaults?.durationTicks ?? 0,
		sizeBytes: readOptionalField(TFHD_FLAGS.size) ?? defaults?.sizeBytes ?? 0,
	};
}

async function readTrackFragment(
	reader: RangeReader,
	traf: Box,
	header: FragmentHeader,
): Promise<TrackFragment> {
	const fragment: TrackFragment = { trackId: header.trackId, baseTicks: null, samples: [] };
	for await (const box of iterateBoxes(reader, traf)) {
		const sizeBytes = box.endOffset - box.startOffset;
		if (box.type === "tfdt") {
			fragment.baseTicks = readVersionedUint(await readFields(reader, box, 12), 4);
		} else if (box.type === "trun" && sizeBytes >= 8 && sizeBytes <= MAX_PAYLOAD_BYTES) {
			appendRun(fragment.samples, await readFields(reader, box, sizeBytes), header);
		}
	}
	return fragment;
}

function appendRun(samples: Sample[], trunFields: DataView, header: FragmentHeader): void {
	const totalCount = Math.min(samples.length + trunFields.getUint32(4), MAX_SAMPLE_COUNT);
	const readOptionalField = createOptionalFieldReader(trunFields, 8);
	const dataOffset = readOptionalField(TRUN_FLAGS.dataOffset);
	readOptionalField(TRUN_FLAGS.firstSampleFlags);

	const previousSample = samples.at(-1);
	let startTicks = previousSample?.endTicks ?? 0;
	let startOffset =
		dataOffset === null && previousSample
			? previousSample.endOffset
			: header.baseOffset + (dataOffset ?? 0);
	while (samples.length < totalCount) {
		const endTicks = startTicks + (readOptionalField(TRUN_FLAGS.duration) ?? header.durationTicks);
		const endOffset = startOffset + (readOptionalField(TRUN_FLAGS.size) ?? header.sizeBytes);
		readOptionalField(TRUN_FLAGS.sampleFlags);
		readOptionalField(TRUN_FLAGS.compositionOffset);
		samples.push({ startOffset, endOffset, startTicks, endTicks });
		startTicks = endTicks;
		startOffset = endOffset;
	}
}

/** Returns a function that consumes the next 32-bit field if the box's flags include `flag`. */
function createOptionalFieldReader(
	fields: DataView,
	startOffset: number,
): (flag: number) => number | null {
	const flags = fields.getUint32(0);
	let offset = startOffset;
	return (flag) => {
		if ((flags & flag) === 0 || offset + 4 > fields.byteLength) {
			return null;
		}
		offset += 4;
		return fields.getUint32(offset - 4);
	};
}
