import { and, desc, eq, gte, lt, sql } from "drizzle-orm";
import type { MediaEntry } from "~/models/media-item";
import type { PlaybackProgress } from "~/models/playback-state";
import type { Queryable } from "./database";
import { isVisible } from "./media-conditions";
import { type RowRange, selectMediaEntries } from "./media-entry-repository";
import { mediaItems } from "./schema/media-items";
import { dismissedSeries, playbackStates } from "./schema/playback";

/** 0 for an item without progress or without a duration. */
export const PLAYED_FRACTION = sql`coalesce(${playbackStates.positionSec} / ${mediaItems.durationSec}, 0)`;

/** The `startedAt` of an upsert. A viewing starts after a completion, or after position 0. */
export const NEXT_STARTED_AT = sql`iif(
	iif(completed, not excluded.completed, position_sec = 0), excluded.started_at, started_at
)`;

export async function upsertPlaybackState(
	database: Queryable,
	mediaId: string,
	progress: PlaybackProgress & { syncPending?: boolean },
): Promise<void> {
	await database
		.insert(playbackStates)
		.values({ mediaId, ...progress, startedAt: progress.lastPlayedAt })
		.onConflictDoUpdate({
			target: playbackStates.mediaId,
			set: { ...progress, startedAt: NEXT_STARTED_AT, isDismissed: false },
		});
}

/** Lists undismissed entries in progress from `minFraction` to below `maxFraction`, most recent first. */
export async function listEntriesInProgress(
	database: Queryable,
	filter: { minFraction: number; maxFraction: number } & RowRange,
): Promise<MediaEntry[]> {
	return selectMediaEntries(database)
		.where(
			and(
				eq(playbackStates.completed, false),
				gte(PLAYED_FRACTION, filter.minFraction),
				lt(PLAYED_FRACTION, filter.maxFraction),
				eq(playbackStates.isDismissed, false),
				isVisible(mediaItems),
			),
		)
		.orderBy(desc(playbackStates.lastPlayedAt))
		.limit(filter.limit)
		.offset(filter.offset);
}

export async function dismissPlaybackState(database: Queryable, mediaId: string): Promise<void> {
	await database
		.update(playbackStates)
		.set({ isDismissed: true })
		.where(eq(playbackStates.mediaId, mediaId));
}

export async function dismissSeries(
	database: Queryable,
	seriesId: string,
	dismissedAt: Date,
): Promise<void> {
	await database
		.insert(dismissedSeries)
		.values({ mediaId: seriesId, dismissedAt })
		.onConflictDoUpdate({ target: dismissedSeries.mediaId, set: { dismissedAt } });
}
