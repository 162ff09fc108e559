import { readContainer } from "~/formats/containers/read-container";
import { splitFileName } from "~/formats/file-names/file-name";
import { getDisplaySize } from "~/models/media-item";
import type { Timeline } from "~/models/timeline";
import type { RangeReader } from "~/services/range-reader";
import type { MediaMetadata } from "~/services/source-client";

/** A container has chapters but no skip ranges. */
export async function readFileTimeline(reader: RangeReader): Promise<Timeline> {
	const chapters = (await readContainer(reader))?.chapters ?? [];
	return {
		chapters: chapters.map(({ startMs, title }) => ({ startSec: startMs / 1000, title })),
		skipRanges: [],
	};
}

/** Reads a video file's metadata. The fields of an unknown or corrupt container are null. */
export async function probeFile(reader: RangeReader, path: string): Promise<MediaMetadata> {
	const info = await readContainer(reader);
	const tracks = info?.tracks ?? [];
	const video = tracks.find((track) => track.type === "video");

	return {
		durationSec: info?.durationMs ? Math.max(1, Math.round(info.durationMs / 1000)) : null,
		formats: [
			{
				container: splitFileName(path).extension,
				...getDisplaySize(video?.width, video?.height, video?.rotationDegrees),
				videoCodec: video?.codec ?? null,
				audioTracks: tracks
					.filter((track) => track.type === "audio")
					.map(({ codec, language, channelCount = null }) => ({ codec, language, channelCount })),
				sizeBytes: reader.sizeBytes,
			},
		],
	};
}
