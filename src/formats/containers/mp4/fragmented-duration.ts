import { createDataView, readFourCc, readUint64 } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";
import { readFields, readPayload } from "../byte-range";
import {
	type Box,
	findBox,
	has64BitFields,
	iterateBoxes,
	readBoxHeader,
	readVersionedUint,
} from "./boxes";
import { iterateFragments } from "./fragments";
import { convertTicksToMs, type Movie } from "./movie";

const SCAN_STEP_BYTES = 128 * 1024;
const MAX_SCAN_BYTES = 16 * 1024 * 1024;
/** The header of a `moof` box and that of its first child, `mfhd`. */
const FRAGMENT_SIGNATURE_BYTES = 16;
const LOWERCASE_M = 0x6d;

/** Reads the declared duration, else the end time of the last fragments. Returns 0 if unknown. */
export async function readFragmentedDurationMs(reader: RangeReader, movie: Movie): Promise<number> {
	const mehd = movie.mvex && (await findBox(reader, movie.mvex, ["mehd"]));
	const declaredTicks = readVersionedUint(await readFields(reader, mehd, 12), 4);
	if (declaredTicks > 0) {
		return convertTicksToMs(declaredTicks, movie.ticksPerSec);
	}

	let durationMs = convertTicksToMs(movie.durationTicks, movie.ticksPerSec);
	const startOffset =
		(await findLastIndexedFragment(reader)) ?? (await scanForLastFragments(reader));
	if (startOffset === null) {
		return durationMs;
	}
	const trackIds = movie.tracks.map((track) => track.id);
	for await (const fragment of iterateFragments(reader, movie, trackIds, startOffset)) {
		const { trackId, baseTicks, samples } = fragment;
		if (baseTicks === null) {
			return 0;
		}
		const ticksPerSec = movie.tracks.find((track) => track.id === trackId)?.ticksPerSec ?? 0;
		const endTicks = baseTicks + (samples.at(-1)?.endTicks ?? 0);
		durationMs = Math.max(durationMs, convertTicksToMs(endTicks, ticksPerSec));
	}
	return durationMs;
}

/** Returns the offset of the last `moof` box that the `mfra` box at the end of the file lists. */
async function findLastIndexedFragment(reader: RangeReader): Promise<number | null> {
	const endOffset = reader.sizeBytes;
	const mfraBytes = (
		await readFields(reader, { startOffset: endOffset - 4, endOffset }, 4)
	).getUint32(0);
	const mfra = await readBoxHeader(reader, {
		startOffset: Math.max(0, endOffset - mfraBytes),
		endOffset,
	});
	let lastOffset = 0;
	for await (const box of mfra?.type === "mfra" ? iterateBoxes(reader, mfra) : []) {
		if (box.type === "tfra") {
			lastOffset = Math.max(lastOffset, await readLastMoofOffset(reader, box));
		}
	}
	return lastOffset || null;
}

/** An entry of `tfra` is a time, a `moof` offset and three numbers of 1 to 4 bytes. */
async function readLastMoofOffset(reader: RangeReader, tfra: Box): Promise<number> {
	const fields = await readFields(reader, tfra, 16);
	const widths = fields.getUint32(8);
	const numbersBytes = 3 + ((widths >> 4) & 0x3) + ((widths >> 2) & 0x3) + (widths & 0x3);
	const startOffset = tfra.endOffset - numbersBytes - (has64BitFields(fields) ? 8 : 4);
	if (startOffset < tfra.startOffset + fields.byteLength) {
		return 0;
	}
	const entry = await readFields(reader, { ...tfra, startOffset }, 8);
	return has64BitFields(fields) ? readUint64(entry, 0) : entry.getUint32(0);
}

/** Searches backwards from the end of the file, which costs fewer requests than visiting each box. */
async function scanForLastFragments(reader: RangeReader): Promise<number | null> {
	const minOffset = Math.max(0, reader.sizeBytes - MAX_SCAN_BYTES);
	for (let offset = reader.sizeBytes; offset > minOffset; offset -= SCAN_STEP_BYTES) {
		const startOffset = Math.max(minOffset, offset - SCAN_STEP_BYTES);
		const endOffset = Math.min(reader.sizeBytes, offset + FRAGMENT_SIGNATURE_BYTES);
		const index = findFragmentSignature(await readPayload(reader, { startOffset, endOffset }));
		if (index !== null) {
			return startOffset + index;
		}
	}
	return null;
}

function findFragmentSignature(bytes: Uint8Array): number | null {
	const view = createDataView(bytes);
	let typeIndex = bytes.indexOf(LOWERCASE_M, 4);
	while (typeIndex !== -1 && typeIndex + 12 <= bytes.length) {
		if (readFourCc(view, typeIndex) === "moof" && readFourCc(view, typeIndex + 8) === "mfhd") {
			return typeIndex - 4;
		}
		typeIndex = bytes.indexOf(LOWERCASE_M, typeIndex + 1);
	}
	return null;
}
