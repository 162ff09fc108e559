import { getMaxTrackSizeBytes } from "~/formats/subtitles/size-limits";
import { decodeText } from "~/formats/text/decode-text";
import { type RangeReader, readWholeFile } from "~/services/range-reader";
import type { SubtitleFormat } from "~/services/subtitle-provider";

/**
 * Reads a track in the form that the app stores. Text becomes UTF-8, because detecting
 * a legacy encoding is too slow to repeat for each playback.
 */
export async function readStorableTrack(
	pendingReader: Promise<RangeReader>,
	format: SubtitleFormat | null | undefined,
): Promise<Uint8Array> {
	const bytes = await readWholeFile(pendingReader, getMaxTrackSizeBytes(format));
	return format === "pgs" ? bytes : new TextEncoder().encode(decodeText(bytes));
}
