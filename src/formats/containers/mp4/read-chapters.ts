import { createDataView, readUint64 } from "~/formats/binary";
import type { BlockReader } from "../block-reader";
import { readPayload } from "../byte-range";
import type { ContainerChapter } from "../container-info";
import { decodeString } from "../container-string";
import { findBox } from "./boxes";
import { convertTicksToMs, type Movie, type MovieTrack } from "./movie";
import { readSampleTable } from "./sample-table";
import { parseTextSample } from "./text-sample";

const NERO_TICKS_PER_SEC = 10_000_000;
/** A 64-bit start time and an 8-bit title length. */
const NERO_ENTRY_HEADER_BYTES = 9;
const MAX_CHAPTER_COUNT = 1000;
const MAX_TITLE_SAMPLE_BYTES = 1024;

export function findChapterTrack({ tracks }: Movie): MovieTrack | undefined {
	const chapterTrackIds = new Set(tracks.map((track) => track.chapterTrackId));
	return tracks.find((track) => track.handlerType === "text" && chapterTrackIds.has(track.id));
}

/** Reads Nero's `chpl` list, else the QuickTime chapter track, which costs a read per chapter. */
export async function readChapters(reader: BlockReader, movie: Movie): Promise<ContainerChapter[]> {
	const chpl = await findBox(reader, movie.moov, ["udta", "chpl"]);
	const chapters = parseNeroChapters(await readPayload(reader, chpl));
	const track = findChapterTrack(movie);
	return chapters.length === 0 && track ? readChapterTrack(reader, track) : chapters;
}

function parseNeroChapters(bytes: Uint8Array): ContainerChapter[] {
	const view = createDataView(bytes);
	// Version 1 has four reserved bytes after the flags.
	const countOffset = bytes[0] === 0 ? 4 : 8;
	const chapterCount = bytes[countOffset] ?? 0;
	const chapters: ContainerChapter[] = [];
	let offset = countOffset + 1;
	while (chapters.length < chapterCount && offset + NERO_ENTRY_HEADER_BYTES <= bytes.length) {
		const startMs = convertTicksToMs(readUint64(view, offset), NERO_TICKS_PER_SEC);
		const titleOffset = offset + NERO_ENTRY_HEADER_BYTES;
		offset = titleOffset + view.getUint8(titleOffset - 1);
		chapters.push({ startMs, title: decodeString(bytes.subarray(titleOffset, offset)) });
	}
	return chapters;
}

async function readChapterTrack(
	reader: BlockReader,
	track: MovieTrack,
): Promise<ContainerChapter[]> {
	const samples = await readSampleTable(reader, track.stbl);
	const chapters: ContainerChapter[] = [];
	for (const sample of samples.slice(0, MAX_CHAPTER_COUNT)) {
		const endOffset = Math.min(sample.endOffset, sample.startOffset + MAX_TITLE_SAMPLE_BYTES);
		chapters.push({
			startMs: convertTicksToMs(sample.startTicks, track.ticksPerSec),
			title: parseTextSample(await readPayload(reader.sparse, { ...sample, endOffset })).text,
		});
	}
	return chapters;
}
