import { updateMediaItem } from "~/database/media-item-repository";
import { upsertPlaybackState } from "~/database/playback-repository";
import type { MediaItem } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { isCompletedAt } from "./progress-rules";

export interface PlaybackPosition {
	positionSec: number;
	durationSec: number;
}

/** Stores the position, and the engine's duration if the item's container stated none. */
export async function saveProgress(
	{ database }: AppContext,
	item: MediaItem,
	{ positionSec, durationSec }: PlaybackPosition,
): Promise<void> {
	await upsertPlaybackState(database, item.id, {
		positionSec,
		completed: isCompletedAt(positionSec, durationSec),
		lastPlayedAt: new Date(),
	});
	if (item.durationSec === null) {
		await updateMediaItem(database, item.id, { durationSec: Math.ceil(durationSec) });
	}
}
