import { listNextUpEntries } from "~/database/episode-repository";
import {
	dismissPlaybackState,
	dismissSeries,
	listEntriesInProgress,
} from "~/database/playback-repository";
import type { MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { COMPLETED_FRACTION, getPlayedFraction } from "./progress-rules";

const MIN_CONTINUE_FRACTION = 0.02;

/** Lists the uncompleted entries between 2% and 95%, most recently played first. */
export function listContinueEntries(
	context: AppContext,
	limit: number,
	offset = 0,
): Promise<MediaEntry[]> {
	return listEntriesInProgress(context.database, {
		minFraction: MIN_CONTINUE_FRACTION,
		maxFraction: COMPLETED_FRACTION,
		offset,
		limit,
	});
}

/** Lists Next up without the episodes that Continue shows. */
export function listHomeNextUpEntries(context: AppContext, limit: number): Promise<MediaEntry[]> {
	return listNextUpEntries(context.database, { maxFraction: MIN_CONTINUE_FRACTION, limit });
}

export function isInContinue(entry: MediaEntry): boolean {
	const playedFraction = getPlayedFraction(entry);
	const isInRange = playedFraction >= MIN_CONTINUE_FRACTION && playedFraction < COMPLETED_FRACTION;
	return isInRange && !entry.playbackState?.isDismissed;
}

/** Hides the entry until it is played again, on any device. Its position is kept. */
export function removeFromContinue({ database }: AppContext, mediaId: string): Promise<void> {
	return dismissPlaybackState(database, mediaId);
}

/** Hides the series from Home's Next up until one of its episodes is played or marked as watched. */
export function removeFromNextUp({ database }: AppContext, seriesId: string): Promise<void> {
	return dismissSeries(database, seriesId, new Date());
}
