import {
	deletePlaybackStates,
	listStatesByKeys,
	upsertServerProgress,
} from "~/database/progress-sync-repository";
import type { PlaybackProgress, PlaybackState } from "~/models/playback-state";
import type { AppContext } from "../app-context";

/** Emby stores dates in whole seconds. */
const TIMESTAMP_TOLERANCE_MS = 1000;
const POSITION_TOLERANCE_SEC = 1;

export interface ListedProgress {
	sourceId: string;
	progressByKey: Map<string, PlaybackProgress | null>;
	/** When the listing started. Progress saved after that is newer than `progressByKey`. */
	listedAt: Date;
}

/** Stores what was watched, or marked as unwatched, on other devices. */
export function adoptListedProgress(
	{ database }: AppContext,
	{ sourceId, progressByKey, listedAt }: ListedProgress,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const storedRows = await listStatesByKeys(transaction, sourceId, [...progressByKey.keys()]);
		const adoptedRows: (PlaybackProgress & { mediaId: string })[] = [];
		const unplayedIds: string[] = [];
		for (const { mediaId, key, state } of storedRows) {
			const listed = progressByKey.get(key);
			// `pushPendingProgress` resolves a pending state against a fresh read of the server.
			if (state && (state.syncPending || state.lastPlayedAt >= listedAt)) {
				continue;
			}
			if (listed && (!state || shouldReplaceState(state, listed))) {
				adoptedRows.push({ mediaId, ...listed });
			} else if (!listed && state) {
				unplayedIds.push(mediaId);
			}
		}
		await upsertServerProgress(transaction, adoptedRows);
		await deletePlaybackStates(transaction, unplayedIds);
	});
}

function shouldReplaceState(state: PlaybackState, listed: PlaybackProgress): boolean {
	const differenceMs = listed.lastPlayedAt.getTime() - state.lastPlayedAt.getTime();
	if (Math.abs(differenceMs) >= TIMESTAMP_TOLERANCE_MS) {
		return differenceMs > 0;
	}
	// Marking an item as played keeps its date, and so do progress reports before Jellyfin 12.2.
	const hasMoved = Math.abs(listed.positionSec - state.positionSec) >= POSITION_TOLERANCE_SEC;
	return listed.completed !== state.completed || (!listed.completed && hasMoved);
}
