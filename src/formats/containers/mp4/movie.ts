import { readFourCc } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";
import { readFields, skipBytes } from "../byte-range";
import {
	type Box,
	findBox,
	has64BitFields,
	iterateBoxes,
	readBoxHeader,
	readVersionedUint,
} from "./boxes";

const UNKNOWN_DURATIONS = [2 ** 32 - 1, 2 ** 64];

/** The boxes and header fields of one `trak`. */
export interface MovieTrack {
	id: number;
	/** Such as `vide` or `soun`. */
	handlerType: string;
	ticksPerSec: number;
	/** The ID of the track that holds this track's chapters, or 0. */
	chapterTrackId: number;
	tkhdFields: DataView;
	mdhdFields: DataView;
	trak: Box;
	stbl: Box;
	sampleEntry: Box;
}

export interface Movie {
	moov: Box;
	/** Present in a fragmented file. */
	mvex: Box | null;
	ticksPerSec: number;
	/** 0 if unknown. Excludes the fragments of a fragmented file. */
	durationTicks: number;
	tracks: MovieTrack[];
}

/** Locates the tracks of an MP4 or MOV file. Returns null if it has no complete `moov` box. */
export async function readMovie(reader: RangeReader): Promise<Movie | null> {
	const moov = await findBox(reader, { startOffset: 0, endOffset: reader.sizeBytes }, ["moov"]);
	if (!moov) {
		return null;
	}
	const movie: Movie = { moov, mvex: null, ticksPerSec: 0, durationTicks: 0, tracks: [] };
	for await (const box of iterateBoxes(reader, moov)) {
		if (box.type === "mvhd") {
			const fields = await readFields(reader, box, 32);
			const durationTicks = readVersionedUint(fields, has64BitFields(fields) ? 24 : 16);
			movie.ticksPerSec = readFieldAfterDates(fields);
			movie.durationTicks = UNKNOWN_DURATIONS.includes(durationTicks) ? 0 : durationTicks;
		} else if (box.type === "mvex") {
			movie.mvex = box;
		} else if (box.type === "trak") {
			const track = await readMovieTrack(reader, box);
			if (track) {
				movie.tracks.push(track);
			}
		}
	}
	return movie;
}

/** Returns 0 if `ticksPerSec` is 0. */
export function convertTicksToMs(ticks: number, ticksPerSec: number): number {
	return ticksPerSec === 0 ? 0 : Math.round((ticks * 1000) / ticksPerSec);
}

async function readMovieTrack(reader: RangeReader, trak: Box): Promise<MovieTrack | null> {
	const mdia = await findBox(reader, trak, ["mdia"]);
	const stbl = mdia && (await findBox(reader, mdia, ["minf", "stbl"]));
	const stsd = stbl && (await findBox(reader, stbl, ["stsd"]));
	// The entries follow the version, flags and entry count.
	const sampleEntry = stsd && (await readBoxHeader(reader, skipBytes(stsd, 8)));
	if (!mdia || !stbl || !sampleEntry) {
		return null;
	}
	const tkhdFields = await readFields(reader, await findBox(reader, trak, ["tkhd"]), 60);
	const mdhdFields = await readFields(reader, await findBox(reader, mdia, ["mdhd"]), 34);
	const hdlrFields = await readFields(reader, await findBox(reader, mdia, ["hdlr"]), 12);
	const chapFields = await readFields(reader, await findBox(reader, trak, ["tref", "chap"]), 4);
	return {
		id: readFieldAfterDates(tkhdFields),
		handlerType: readFourCc(hdlrFields, 8),
		ticksPerSec: readFieldAfterDates(mdhdFields),
		chapterTrackId: chapFields.getUint32(0),
		tkhdFields,
		mdhdFields,
		trak,
		stbl,
		sampleEntry,
	};
}

/** `mvhd`, `tkhd` and `mdhd` each start with a creation and a modification date. */
function readFieldAfterDates(fields: DataView): number {
	return fields.getUint32(has64BitFields(fields) ? 20 : 12);
}
