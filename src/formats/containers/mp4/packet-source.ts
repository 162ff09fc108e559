import type { RangeReader } from "~/services/range-reader";
import type { BlockReader } from "../block-reader";
import { readFields, readPayload } from "../byte-range";
import { type PacketFormat, type PacketSource, readIndexedPackets } from "../subtitle-packet";
import { findBox, has64BitFields, readVersionedUint } from "./boxes";
import { iterateFragments } from "./fragments";
import { convertTicksToMs, type Movie, type MovieTrack, readMovie } from "./movie";
import { readSampleTable, type Sample } from "./sample-table";

/** A sample of `emptySampleBytes` fills the gap between two subtitles and is not worth a read. */
const SAMPLE_FORMATS: Record<string, { format: PacketFormat; emptySampleBytes: number }> = {
	text: { format: "tx3g", emptySampleBytes: 2 },
	tx3g: { format: "tx3g", emptySampleBytes: 2 },
	wvtt: { format: "wvtt", emptySampleBytes: 8 },
};

/** Returns null unless `trackId` is a timed text or WebVTT track. */
export async function openMp4Packets(
	reader: BlockReader,
	trackId: number,
): Promise<PacketSource | null> {
	const movie = await readMovie(reader);
	const track = movie?.tracks.find(({ id }) => id === trackId);
	const sampleFormat = track && SAMPLE_FORMATS[track.sampleEntry.type];
	if (!movie || !track || !sampleFormat) {
		return null;
	}
	const offsetMs = await readEditOffsetMs(reader, movie, track);
	const entries = (await listSamples(reader, movie, track))
		.filter(({ startOffset, endOffset }) => endOffset - startOffset > sampleFormat.emptySampleBytes)
		.map((sample) => ({
			sample,
			startMs: convertTicksToMs(sample.startTicks, track.ticksPerSec) + offsetMs,
			endMs: convertTicksToMs(sample.endTicks, track.ticksPerSec) + offsetMs,
		}));
	return {
		format: sampleFormat.format,
		codecPrivate: new Uint8Array(0),
		isIndexed: true,
		iteratePackets: (packetReader, range) =>
			readIndexedPackets(entries, range, async ({ sample, startMs, endMs }) => ({
				startMs,
				endMs,
				data: await readPayload(packetReader.sparse, sample),
			})),
	};
}

async function listSamples(
	reader: BlockReader,
	movie: Movie,
	track: MovieTrack,
): Promise<Sample[]> {
	const samples = await readSampleTable(reader, track.stbl);
	for await (const fragment of movie.mvex
		? iterateFragments(reader.sparse, movie, [track.id])
		: []) {
		const baseTicks = fragment.baseTicks ?? samples.at(-1)?.endTicks ?? 0;
		for (const sample of fragment.samples) {
			const { startTicks, endTicks } = sample;
			samples.push({
				...sample,
				startTicks: baseTicks + startTicks,
				endTicks: baseTicks + endTicks,
			});
		}
	}
	return samples;
}

/** Returns the shift of the track's first edit: a delay if it is empty, else a trimmed start. */
async function readEditOffsetMs(
	reader: RangeReader,
	movie: Movie,
	track: MovieTrack,
): Promise<number> {
	const fields = await readFields(reader, await findBox(reader, track.trak, ["edts", "elst"]), 24);
	const mediaTimeOffset = has64BitFields(fields) ? 16 : 12;
	const isEmptyEdit = fields.getInt32(mediaTimeOffset) === -1;
	return isEmptyEdit
		? convertTicksToMs(readVersionedUint(fields, 8), movie.ticksPerSec)
		: -convertTicksToMs(readVersionedUint(fields, mediaTimeOffset), track.ticksPerSec);
}
