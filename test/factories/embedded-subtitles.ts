import { openEmbeddedTrack } from "~/formats/containers/embedded-subtitles/open-embedded-track";
import type { SubtitleFile } from "~/formats/containers/embedded-subtitles/serialize-packets";
import type { TimedText } from "~/formats/containers/embedded-subtitles/timed-text";
import type { TimeRange } from "~/formats/containers/subtitle-packet";
import { parseSubtitles } from "~/formats/subtitles/parse-subtitles";
import { createMemoryReader } from "~/services/memory-reader";

export async function extractFile(
	container: Uint8Array,
	trackId: number,
	range?: TimeRange,
): Promise<SubtitleFile> {
	const track = await openEmbeddedTrack(createMemoryReader(container), trackId);
	if (!track) {
		throw new Error(`container has no extractable track with trackId=${trackId}`);
	}
	return track.extractSubtitles({ range });
}

/** Extracts a text track and returns the cues that the app's subtitle parser reads from it. */
export async function extractCues(
	container: Uint8Array,
	trackId: number,
	range?: TimeRange,
): Promise<TimedText[]> {
	const file = await extractFile(container, trackId, range);
	if (file.format === "pgs") {
		throw new Error(`trackId=${trackId} is not a text track`);
	}
	return parseSubtitles(file.text).cues.map(({ startMs, endMs, text }) => ({
		startMs,
		endMs,
		text,
	}));
}
