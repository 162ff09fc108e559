import { and, desc, eq, lt, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { type MediaEntry, SPECIALS_SEASON } from "~/models/media-item";
import type { Queryable } from "./database";
import { isVisible } from "./media-conditions";
import { selectMediaEntries } from "./media-entry-repository";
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
 * unwatched one after the last watched. It is never a special, nor an unfinished episode that
 * the viewer left to watch a later one. `seriesId` may be a column of the enclosing query.
 */
export function selectNextUpId(seriesId: string | SQLWrapper): SQL {
	const unfinishedAt = sql`iif(candidate_state.position_sec > 0, candidate_state.last_played_at, null)`;
	// `cross join` fixes the join order, so that `last_watched` is found once for each series.
	return sql`(
		select candidate.id from media_items next_up_series
		left join media_items last_watched
			on last_watched.id = ${selectLastWatchedId(sql`next_up_series.id`)}
		left join playback_states last_watched_state on last_watched_state.media_id = last_watched.id
		cross join media_items candidate on candidate.series_id = next_up_series.id
		left join playback_states candidate_state on candidate_state.media_id = candidate.id
		where next_up_series.id = ${seriesId}
			and candidate.season is not ${SPECIALS_SEASON}
			and candidate_state.completed is not true
			and ${isVisible(candidate)}
			and (
				last_watched.id is null
				or ${getPlayOrderTerms(candidate)} > ${getPlayOrderTerms(lastWatched)}
				or ${unfinishedAt} >= last_watched_state.last_played_at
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

/** Lists each started series' Next up if played below `maxFraction`, the most recently played series first. */
export async function listNextUpEntries(
	database: Queryable,
	{ maxFraction, limit }: { maxFraction: number; limit: number },
): Promise<MediaEntry[]> {
	const startedSeries = sql`(
		select played.series_id as id, max(played_state.last_played_at) as last_played_at
		from playback_states played_state
		cross join media_items played on played.id = played_state.media_id
		where played.series_id is not null and (played_state.completed or played_state.position_sec > 0)
		group by played.series_id
	) started_series`;
	return selectMediaEntries(database)
		.innerJoin(startedSeries, eq(mediaItems.id, selectNextUpId(sql`started_series.id`)))
		.where(lt(PLAYED_FRACTION, maxFraction))
		.orderBy(sql`started_series.last_played_at desc`)
		.limit(limit);
}
