import { getMediaEntry } from "~/database/media-entry-repository";
import type { MediaEntry, MediaItem } from "~/models/media-item";
import type { MediaStream, StreamOptions } from "~/services/media-stream";
import type { AppContext } from "../app-context";
import { requestFromItem } from "../downloads/item-requests";
import { getStartPositionSec } from "./progress-rules";

export interface PlaybackRequest extends StreamOptions {
	mediaId: string;
	/** Overrides the saved position. */
	startPositionSec?: number;
	/** From `storeQueue`. Without it, an episode's queue is its series. */
	queueId?: string;
}

export interface ResolvedPlayback {
	item: MediaItem;
	stream: MediaStream;
	startPositionSec: number;
}

/** Finds what to play for `request`, and where to start. Reads its entry unless given `currentEntry`. */
export async function resolvePlayback(
	context: AppContext,
	{
		mediaId,
		startPositionSec,
		versionId,
		audioTrackId,
		burnedSubtitleId,
		bestDelivery,
	}: PlaybackRequest,
	currentEntry?: MediaEntry,
): Promise<ResolvedPlayback> {
	const { item, playbackState } = currentEntry ?? (await getMediaEntry(context.database, mediaId));
	const stream = await requestFromItem(context, item, (client) =>
		client.getStreamUrl(item, { versionId, audioTrackId, burnedSubtitleId, bestDelivery }),
	);
	return {
		item,
		stream: addAudioCodecs(stream, item),
		startPositionSec: startPositionSec ?? getStartPositionSec(playbackState),
	};
}

/** An HLS stream can be a conversion, to which the stored formats do not apply. */
function addAudioCodecs(stream: MediaStream, { formats }: MediaItem): MediaStream {
	const audioCodecs = formats.flatMap(({ audioTracks }) => audioTracks.map(({ codec }) => codec));
	const areCodecsKnown = audioCodecs.length > 0 && stream.contentType !== "hls";
	return areCodecsKnown ? { ...stream, audioCodecs } : stream;
}
