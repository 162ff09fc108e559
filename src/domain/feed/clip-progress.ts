import { getMediaEntry } from "~/database/media-entry-repository";
import type { PlaybackSnapshot } from "~/services/playback-engine";
import type { AppContext } from "../app-context";
import {
	COMPLETED_FRACTION,
	isCompletedAt,
	MIN_RESUME_POSITION_SEC,
} from "../playback/progress-rules";

export function hasCompleted({ positionSec, durationSec }: PlaybackSnapshot): boolean {
	return durationSec !== null && isCompletedAt(positionSec, durationSec);
}

/** True for a loaded clip within its first 30 s. Saving that position would fill Continue. */
export function needsPositionReset({
	status,
	positionSec,
	durationSec,
}: PlaybackSnapshot): boolean {
	return status !== "loading" && durationSec !== null && positionSec <= MIN_RESUME_POSITION_SEC;
}

/** True if a clip that the viewer returns to plays from its beginning. */
export function needsRewind(snapshot: PlaybackSnapshot): boolean {
	return snapshot.positionSec > 0 && (needsPositionReset(snapshot) || hasCompleted(snapshot));
}

/** Returns the saved position, even one below the resume threshold, or 0 at the end of the clip. */
export async function getLastPositionSec(context: AppContext, mediaId: string): Promise<number> {
	const { item, playbackState } = await getMediaEntry(context.database, mediaId);
	const positionSec = playbackState?.positionSec ?? 0;
	return positionSec < (item.durationSec ?? 0) * COMPLETED_FRACTION ? positionSec : 0;
}
