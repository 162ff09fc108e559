import { listEntriesInProgress } from "~/database/playback-repository";
import type { MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { COMPLETED_FRACTION } from "./progress-rules";

const MIN_CONTINUE_FRACTION = 0.02;

/** Lists the uncompleted entries between 2% and 95%, most recently played first. */
export function listContinueEntries(context: AppContext, limit: number): Promise<MediaEntry[]> {
	return listEntriesInProgress(context.database, {
		minFraction: MIN_CONTINUE_FRACTION,
		maxFraction: COMPLETED_FRACTION,
		limit,
	});
}
