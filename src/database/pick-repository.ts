import { and, asc, desc, eq, gt, lte, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "./database";
import { selectNextUpId } from "./episode-repository";
import { isVisible, MEDIA_ROW_ID } from "./media-conditions";
import { IS_PICKABLE, mediaItems } from "./schema/media-items";
import { playbackStates } from "./schema/playback";

export interface CandidateQuery {
	/** A video at or before this position plays from its start. */
	minResumePositionSec: number;
	maxRemainingSec: number;
	order: "longest_first" | "shortest_first";
	limit: number;
}

export interface PickCandidate {
	id: string;
	remainingSec: number;
}

/**
 * The SQL form of `isAvailable`, which has to apply before the query's limit.
 * The unary plus stops SQLite from preferring an index on `source_id` to the one on duration.
 */
const IS_AVAILABLE = sql`(
	+${mediaItems.sourceId} in (select id from sources where status = 'ok')
	or ${MEDIA_ROW_ID} in (
		select downloaded.rowid from downloads
		cross join media_items downloaded on downloaded.id = downloads.media_id
		where downloads.state = 'done'
	)
)`;

/**
 * True if neither an episode nor its predecessor has progress, which rules out Next up.
 * This reads two rows, whereas `selectNextUpId` reads the whole series.
 */
const FOLLOWS_UNPLAYED_EPISODE = sql`(
	select count(nearby_state.media_id) = 0
		and min(nearby.episode) filter (where nearby.deleted_at is null) < ${mediaItems.episode}
	from media_items nearby
	left join playback_states nearby_state on nearby_state.media_id = nearby.id
	where nearby.series_id = ${mediaItems.seriesId}
		and nearby.season is ${mediaItems.season}
		and nearby.episode between ${mediaItems.episode} - 1 and ${mediaItems.episode}
)`;

const IS_CANDIDATE = and(
	IS_PICKABLE,
	IS_AVAILABLE,
	isVisible(mediaItems),
	sql`case
		when ${mediaItems.kind} <> 'episode' then true
		when ${FOLLOWS_UNPLAYED_EPISODE} then false
		else ${mediaItems.id} = ${selectNextUpId(mediaItems.seriesId)}
	end`,
);

/** Lists the candidates that resume from a saved position. */
export async function listResumableCandidates(
	database: Queryable,
	query: CandidateQuery,
): Promise<PickCandidate[]> {
	const remainingSec = sql<number>`${mediaItems.durationSec} - ${playbackStates.positionSec}`;
	const isResumable = and(
		eq(playbackStates.completed, false),
		gt(playbackStates.positionSec, query.minResumePositionSec),
	);
	return listCandidates(database, query, remainingSec, isResumable);
}

/** Lists the candidates that play from their start. */
export async function listUnstartedCandidates(
	database: Queryable,
	query: CandidateQuery,
): Promise<PickCandidate[]> {
	const isUnstarted = sql`${playbackStates.completed} is not true
		and coalesce(${playbackStates.positionSec}, 0) <= ${query.minResumePositionSec}`;
	return listCandidates(database, query, sql<number>`${mediaItems.durationSec}`, isUnstarted);
}

async function listCandidates(
	database: Queryable,
	{ maxRemainingSec, order, limit }: CandidateQuery,
	remainingSec: SQL<number>,
	progressCondition: SQL | undefined,
): Promise<PickCandidate[]> {
	// The tie-breakers are those of `pickable_items_by_duration`, so that its scan can stop at `limit`.
	const sortColumns = [remainingSec, mediaItems.sourceId, MEDIA_ROW_ID];
	return database
		.select({ id: mediaItems.id, remainingSec })
		.from(mediaItems)
		.leftJoin(playbackStates, eq(playbackStates.mediaId, mediaItems.id))
		.where(
			and(progressCondition, gt(remainingSec, 0), lte(remainingSec, maxRemainingSec), IS_CANDIDATE),
		)
		.orderBy(...sortColumns.map(order === "longest_first" ? desc : asc))
		.limit(limit);
}
