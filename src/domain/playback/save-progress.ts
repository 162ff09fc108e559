import { updateMediaItem } from "~/database/media-item-repository";
import type { MediaItem } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { recordProgress } from "../progress-sync/record-progress";
import { isCompletedAt } from "./progress-rules";

export interface PlaybackPosition {
	positionSec: number;
	durationSec: number;
}

/** Stores the position, and the engine's duration if the item's container stated none. */
export async function saveProgress(
	context: AppContext,
	item: MediaItem,
	{ positionSec, durationSec }: PlaybackPosition,
	canComplete = true,
): Promise<void> {
	await recordProgress(context, [item], {
		positionSec,
		completed: canComplete && isCompletedAt(positionSec, durationSec),
		lastPlayedAt: new Date(),
	});
	if (item.durationSec === null) {
		await updateMediaItem(context.database, item.id, { durationSec: Math.ceil(durationSec) });
	}
}
