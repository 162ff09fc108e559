import { getMediaEntry } from "~/database/media-entry-repository";
import type { MediaItem } from "~/models/media-item";
import type { StreamLocation } from "~/services/stream-location";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";
import { getStartPositionSec } from "./progress-rules";

export interface PlaybackRequest {
	mediaId: string;
	/** Overrides the saved position. */
	startPositionSec?: number;
	/** A `MediaFormat.versionId` of the item. */
	versionId?: string;
	/** From `storeQueue`. Without it, an episode's queue is its series. */
	queueId?: string;
}

export interface ResolvedPlayback {
	item: MediaItem;
	stream: StreamLocation;
	startPositionSec: number;
}

/** Finds what to play for `request`, and where to start. */
export async function resolvePlayback(
	context: AppContext,
	request: PlaybackRequest,
): Promise<ResolvedPlayback> {
	const { item, playbackState } = await getMediaEntry(context.database, request.mediaId);
	const client = await getSourceClient(context, item.sourceId);
	return {
		item,
		stream: await client.getStreamUrl(item),
		startPositionSec: request.startPositionSec ?? getStartPositionSec(playbackState),
	};
}
