import type { BlockReader } from "../block-reader";
import type { ContainerInfo, ContainerTrack } from "../container-info";
import { readFragmentedDurationMs } from "./fragmented-duration";
import { convertTicksToMs, readMovie } from "./movie";
import { findChapterTrack, readChapters } from "./read-chapters";
import { readTrack } from "./read-track";

/** Reads the metadata of an MP4 or MOV file, skipping its media data and sample tables. */
export async function readMp4(reader: BlockReader): Promise<ContainerInfo | null> {
	const movie = await readMovie(reader);
	if (!movie) {
		return null;
	}
	const chapterTrack = findChapterTrack(movie);
	const tracks: ContainerTrack[] = [];
	for (const movieTrack of movie.tracks) {
		const track = movieTrack === chapterTrack ? null : await readTrack(reader, movieTrack);
		if (track) {
			tracks.push(track);
		}
	}
	const chapters = await readChapters(reader, movie);
	const durationMs = movie.mvex
		? await readFragmentedDurationMs(reader, movie)
		: convertTicksToMs(movie.durationTicks, movie.ticksPerSec);
	return { durationMs: durationMs || null, tracks, chapters, attachments: [] };
}
