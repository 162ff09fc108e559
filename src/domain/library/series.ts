import { findNextUpEntry, listSeriesEpisodes } from "~/database/episode-repository";
import { getMediaEntry } from "~/database/media-entry-repository";
import type { MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";

export interface SeriesDetail {
	series: MediaEntry;
	/** In play order. */
	episodes: MediaEntry[];
	/** In play order. Null stands for the episodes without a season. */
	seasons: (number | null)[];
	nextUp: MediaEntry | null;
	/** The episode that Play starts: Next up, or the first one. Null if there are no episodes. */
	startEpisode: MediaEntry | null;
}

export async function getSeriesDetail(
	{ database }: AppContext,
	seriesId: string,
): Promise<SeriesDetail> {
	const series = await getMediaEntry(database, seriesId);
	const episodes = await listSeriesEpisodes(database, seriesId);
	const nextUp = await findNextUpEntry(database, seriesId);
	return {
		series,
		episodes,
		seasons: [...new Set(episodes.map(({ item }) => item.season))],
		nextUp,
		startEpisode: nextUp ?? episodes[0] ?? null,
	};
}
