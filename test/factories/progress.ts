import { subDays } from "date-fns/subDays";
import { upsertPlaybackState } from "~/database/playback-repository";
import type { AppContext } from "~/domain/app-context";
import type { MediaItem } from "~/models/media-item";

/** Stores progress that was started and last played `ageDays` ago. */
export function storeProgress(
	context: AppContext,
	item: MediaItem,
	{ positionSec = 0, completed = false, ageDays = 0 },
): Promise<void> {
	const lastPlayedAt = subDays(new Date(), ageDays);
	return upsertPlaybackState(context.database, item.id, { positionSec, completed, lastPlayedAt });
}
