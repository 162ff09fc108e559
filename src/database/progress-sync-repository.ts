import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import type { MediaItem } from "~/models/media-item";
import type { PlaybackProgress, PlaybackState } from "~/models/playback-state";
import type { Queryable } from "./database";
import { selectValues } from "./media-conditions";
import { NEXT_STARTED_AT } from "./playback-repository";
import { mediaItems } from "./schema/media-items";
import { playbackStates } from "./schema/playback";

/** For the same viewing, a server's position can differ from the stored one by a save interval. */
const POSITION_TOLERANCE_SEC = 15;

export interface PendingProgress {
	item: MediaItem;
	state: PlaybackState;
}

export async function listPendingProgress(
	database: Queryable,
	sourceId: string,
): Promise<PendingProgress[]> {
	return database
		.select({ item: mediaItems, state: playbackStates })
		.from(playbackStates)
		.innerJoin(mediaItems, eq(mediaItems.id, playbackStates.mediaId))
		.where(and(eq(playbackStates.syncPending, true), eq(mediaItems.sourceId, sourceId)))
		.orderBy(playbackStates.lastPlayedAt);
}

/** Playing a dismissed item on another device returns it to Continue. */
function staysDismissedAt(serverPositionSec: number | SQL): SQL {
	return sql`is_dismissed and abs(position_sec - ${serverPositionSec}) <= ${POSITION_TOLERANCE_SEC}`;
}

/** Clears `syncPending` and applies `serverProgress`, unless newer progress has replaced `state`. */
export async function acknowledgeProgress(
	database: Queryable,
	state: PlaybackState,
	serverProgress?: PlaybackProgress,
): Promise<void> {
	const isDismissed = serverProgress && staysDismissedAt(serverProgress.positionSec);
	await database
		.update(playbackStates)
		.set({ ...serverProgress, isDismissed, syncPending: false })
		.where(
			and(
				eq(playbackStates.mediaId, state.mediaId),
				eq(playbackStates.lastPlayedAt, state.lastPlayedAt),
			),
		);
}

export async function listStatesByKeys(
	database: Queryable,
	sourceId: string,
	keys: string[],
): Promise<{ mediaId: string; key: string; state: PlaybackState | null }[]> {
	return database
		.select({ mediaId: mediaItems.id, key: mediaItems.key, state: playbackStates })
		.from(mediaItems)
		.leftJoin(playbackStates, eq(playbackStates.mediaId, mediaItems.id))
		.where(and(eq(mediaItems.sourceId, sourceId), inArray(mediaItems.key, selectValues(keys))));
}

/** Stores progress that came from a server, so none of it is pending. */
export async function upsertServerProgress(
	database: Queryable,
	rows: (PlaybackProgress & { mediaId: string })[],
): Promise<void> {
	if (rows.length === 0) {
		return;
	}
	await database
		.insert(playbackStates)
		.values(rows.map((row) => ({ ...row, startedAt: row.lastPlayedAt })))
		.onConflictDoUpdate({
			target: playbackStates.mediaId,
			set: {
				positionSec: sql`excluded.position_sec`,
				completed: sql`excluded.completed`,
				lastPlayedAt: sql`excluded.last_played_at`,
				startedAt: NEXT_STARTED_AT,
				isDismissed: staysDismissedAt(sql`excluded.position_sec`),
				syncPending: false,
			},
		});
}

export async function deletePlaybackStates(database: Queryable, mediaIds: string[]): Promise<void> {
	if (mediaIds.length === 0) {
		return;
	}
	await database.delete(playbackStates).where(inArray(playbackStates.mediaId, mediaIds));
}
