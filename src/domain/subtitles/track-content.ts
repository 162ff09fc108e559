import { parseSubtitles, type TextSubtitles } from "~/formats/subtitles/parse-subtitles";
import { type DisplaySet, indexDisplaySets } from "~/formats/subtitles/pgs/index-display-sets";
import { type RangeReader, readWholeFile } from "~/services/range-reader";
import type { SubtitleFormat } from "~/services/subtitle-provider";

export type TrackContent =
	TextSubtitles | { format: "pgs"; reader: RangeReader; displaySets: DisplaySet[] };

/**
 * Parses a PGS stream or UTF-8 text, and takes ownership of `reader`.
 * Throws `no_subtitles` or `too_large`.
 */
export async function openTrackContent(
	reader: RangeReader,
	format: SubtitleFormat | null | undefined,
): Promise<TrackContent> {
	if (format !== "pgs") {
		return parseSubtitles(new TextDecoder().decode(await readWholeFile(Promise.resolve(reader))));
	}
	try {
		return { format, reader, displaySets: await indexDisplaySets(reader) };
	} catch (error) {
		await reader.close();
		throw error;
	}
}

export function closeTrackContent(content: TrackContent | null | undefined): void {
	if (content?.format === "pgs") {
		// Closing a file on a server that is down can fail, and nothing depends on it.
		void Promise.allSettled([content.reader.close()]);
	}
}
