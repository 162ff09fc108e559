import { inArray, type SQL, sql } from "drizzle-orm";
import type { ChannelVideo } from "~/models/channel";
import { VIDEO_KINDS } from "~/models/media-item";
import type { Queryable } from "./database";
import { getPlayOrderTerms } from "./episode-repository";
import { isVisible, selectFolderTreeIds } from "./media-conditions";
import { mediaItems } from "./schema/media-items";

type ChannelVideoRow = [
	id: string,
	seriesId: string | null,
	episodeRank: number,
	durationSec: number | null,
	completed: number | null,
	startedAtMs: number | null,
];

/**
 * Selects each video of a channel once, with the order of the first entry that contains it.
 * A `member` is an entry's item or an item below its folder. A series stands for its episodes.
 */
function selectExpandedEntries(channelId: string): SQL {
	return sql`(
		select media_items.rowid as video_rowid, min(entry."order") as entry_order
		from channel_entries entry
		cross join media_items member
			on member.id = entry.media_id or member.parent_id in ${selectFolderTreeIds(sql`entry.media_id`)}
		cross join media_items on media_items.rowid = member.rowid or media_items.series_id = member.id
		where entry.channel_id = ${channelId}
			and ${inArray(mediaItems.kind, VIDEO_KINDS)}
			and ${isVisible(mediaItems)}
		group by media_items.rowid
	)`;
}

export async function countChannelVideos(database: Queryable, channelId: string): Promise<number> {
	const [row] = await database.values<[number]>(
		sql`select count(*) from ${selectExpandedEntries(channelId)}`,
	);
	return row?.[0] ?? 0;
}

/** Lists a channel's videos in entry order. A folder's videos and series are sorted by name. */
export async function listChannelVideos(
	database: Queryable,
	channelId: string,
): Promise<ChannelVideo[]> {
	const rows = await database.values<ChannelVideoRow>(sql`
		select
			media_items.id,
			media_items.series_id,
			row_number() over (order by ${sql.join(getPlayOrderTerms(mediaItems), sql`, `)}) as episode_rank,
			media_items.duration_sec,
			state.completed,
			iif(state.completed or state.position_sec > 0, state.started_at, null)
		from ${selectExpandedEntries(channelId)}
		cross join media_items on media_items.rowid = video_rowid
		left join media_items series on series.id = media_items.series_id
		left join playback_states state on state.media_id = media_items.id
		order by entry_order, coalesce(series.sort_key, media_items.sort_key), series.id, episode_rank
	`);
	return rows.map(([id, seriesId, episodeRank, durationSec, completed, startedAtMs]) => ({
		id,
		seriesId,
		episodeRank,
		durationSec,
		isCompleted: Boolean(completed),
		startedAtMs,
	}));
}
