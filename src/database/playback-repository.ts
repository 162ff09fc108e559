import { and, desc, eq, gte, isNull, lt, sql } from "drizzle-orm";
import type { MediaEntry } from "~/models/media-item";
import type { PlaybackProgress } from "~/models/playback-state";
import type { Queryable } from "./database";
import { selectMediaEntries } from "./media-entry-repository";
import { mediaItems } from "./schema/media-items";
import { playbackStates } from "./schema/playback";

/** Stores `progress`. `startedAt` is set by the first write, and again when a completed item restarts. */
export async function upsertPlaybackState(
	database: Queryable,
	mediaId: string,
	progress: PlaybackProgress & { syncPending?: boolean },
): Promise<void> {
	const startedAt = progress.completed
		? undefined
		: sql`iif(${playbackStates.completed}, excluded.started_at, ${playbackStates.startedAt})`;
	await database
		.insert(playbackStates)
		.values({ mediaId, ...progress, startedAt: progress.lastPlayedAt })
		.onConflictDoUpdate({ target: playbackStates.mediaId, set: { ...progress, startedAt } });
}

/** Lists uncompleted entries played from `minFraction` to below `maxFraction`, most recent first. */
export async function listEntriesInProgress(
	database: Queryable,
	filter: { minFraction: number; maxFraction: number; limit: number },
): Promise<MediaEntry[]> {
	const playedFraction = sql`${playbackStates.positionSec} / ${mediaItems.durationSec}`;
	return selectMediaEntries(database)
		.where(
			and(
				eq(playbackStates.completed, false),
				gte(playedFraction, filter.minFraction),
				lt(playedFraction, filter.maxFraction),
				isNull(mediaItems.deletedAt),
			),
		)
		.orderBy(desc(playbackStates.lastPlayedAt))
		.limit(filter.limit);
}
