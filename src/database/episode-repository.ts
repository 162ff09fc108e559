import { and, desc, eq, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { type MediaEntry, SPECIALS_SEASON } from "~/models/media-item";
import type { Queryable } from "./database";
import { isVisible } from "./media-conditions";
import { listEntriesByIds, selectMediaEntries } from "./media-entry-repository";
import { PLAYED_FRACTION } from "./playback-repository";
import { mediaItems } from "./schema/media-items";

/** Sorts a missing season or episode number after every real one. */
const MISSING_NUMBER = Number.MAX_SAFE_INTEGER;

const candidate = alias(mediaItems, "candidate");
const watched = alias(mediaItems, "watched");
const lastWatched = alias(mediaItems, "last_watched");

type EpisodeColumns = Record<"id" | "season" | "episode" | "sortKey", SQLWrapper>;

/** Returns the terms of play order: numbered seasons, episodes without a season, then specials. */
export function getPlayOrderTerms({ id, season, episode, sortKey }: EpisodeColumns): SQL[] {
	return [
		sql`${season} is ${SPECIALS_SEASON}`,
		sql`coalesce(${season}, ${MISSING_NUMBER})`,
		sql`coalesce(${episode}, ${MISSING_NUMBER})`,
		sql`${sortKey}`,
		sql`${id}`,
	];
}

/** Lists the episodes of a series in play order. */
export async function listSeriesEpisodes(
	database: Queryable,
	seriesId: string,
): Promise<MediaEntry[]> {
	return selectMediaEntries(database)
		.where(and(eq(mediaItems.seriesId, seriesId), isVisible(mediaItems)))
		.orderBy(...getPlayOrderTerms(mediaItems));
}

function selectLastWatchedId(seriesId: SQL): SQL {
	const reversePlayOrder = sql.join(getPlayOrderTerms(watched).map(desc), sql`, `);
	return sql`(
		select watched.id from media_items watched
		cross join playback_states watched_state on watched_state.media_id = watched.id
		where watched.series_id = ${seriesId}
			and watched.season is not ${SPECIALS_SEASON}
			and watched_state.completed
		order by watched_state.last_played_at desc, ${reversePlayOrder}
		limit 1
	)`;
}

/**
 * Selects the id of a series' Next up: the unfinished episode played last, else the first
 * unwatched one after the last watched. It is never a special.
 * `seriesId` may be a column of the enclosing query.
 */
export function selectNextUpId(seriesId: string | SQLWrapper): SQL {
	const unfinishedAt = sql`iif(candidate_state.position_sec > 0, candidate_state.last_played_at, null)`;
	// `cross join` fixes the join order, so that `last_watched` is found once for each series.
	return sql`(
		select candidate.id from media_items next_up_series
		left join media_items last_watched
			on last_watched.id = ${selectLastWatchedId(sql`next_up_series.id`)}
		cross join media_items candidate on candidate.series_id = next_up_series.id
		left join playback_states candidate_state on candidate_state.media_id = candidate.id
		where next_up_series.id = ${seriesId}
			and candidate.season is not ${SPECIALS_SEASON}
			and candidate_state.completed is not true
			and ${isVisible(candidate)}
			and (
				last_watched.id is null
				or ${getPlayOrderTerms(candidate)} > ${getPlayOrderTerms(lastWatched)}
				or candidate_state.position_sec > 0
			)
		order by ${unfinishedAt} desc, ${sql.join(getPlayOrderTerms(candidate), sql`, `)}
		limit 1
	)`;
}

/** Returns the first episode of an unplayed series, and null for a series watched to its end. */
export async function findNextUpEntry(
	database: Queryable,
	seriesId: string,
): Promise<MediaEntry | null> {
	const isNextUp = eq(mediaItems.id, selectNextUpId(seriesId));
	return (await selectMediaEntries(database).where(isNextUp).get()) ?? null;
}

/** Omits the viewings before a series was removed from Next up. */
function selectEpisodeViews(stateCondition: SQL): SQL {
	return sql`
		select played.series_id, played_state.last_played_at from playback_states played_state
		cross join media_items played on played.id = played_state.media_id
		left join dismissed_series on dismissed_series.media_id = played.series_id
		where played.series_id is not null
			and ${stateCondition}
			and (dismissed_at is null or played_state.last_played_at > dismissed_at)`;
}

/**
 * The started series, the most recently played first. SQLite merges the union's two ranges of
 * `playback_states_by_recency` on demand, whereas `group by` would read the whole history.
 * `limit -1` stops it from discarding the subquery's order.
 */
const STARTED_SERIES_IDS = sql`(
	select distinct series_id as id from (
		${selectEpisodeViews(sql`completed = 1`)}
		union all ${selectEpisodeViews(sql`completed = 0 and position_sec > 0`)}
		order by last_played_at desc limit -1
	)
)`;

/**
 * Lists each started series' Next up if it is played below `maxFraction` or was removed from
 * Continue, the most recently played series first.
 */
export async function listNextUpEntries(
	database: Queryable,
	{ maxFraction, limit }: { maxFraction: number; limit: number },
): Promise<MediaEntry[]> {
	const rows = await database.values<[string]>(sql`
		select media_items.id from ${STARTED_SERIES_IDS} started_series
		cross join media_items on media_items.id = ${selectNextUpId(sql`started_series.id`)}
		left join playback_states on playback_states.media_id = media_items.id
		where ${PLAYED_FRACTION} < ${maxFraction} or playback_states.is_dismissed
		limit ${limit}
	`);
	return listEntriesByIds(database, rows.flat());
}
