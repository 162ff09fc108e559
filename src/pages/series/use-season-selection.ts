import { useState } from "react";
import type { SeriesDetail } from "~/domain/library/series";
import type { MediaEntry } from "~/models/media-item";

/** A phone shows this many episodes without scrolling. */
const FIRST_SCREEN_EPISODE_COUNT = 3;

interface SeasonSelection {
	season: number | null;
	episodes: MediaEntry[];
	/** The number of the season's first episodes that `episodes` omits. */
	collapsedCount: number;
	/** Lists every episode of `season`. */
	selectSeason(season: number | null): void;
}

/** Until a season is selected, follows Next up and collapses the episodes that would push it off screen. */
export function useSeasonSelection({
	episodes,
	seasons,
	startEpisode,
}: SeriesDetail): SeasonSelection {
	const [selectedSeason, selectSeason] = useState<number | null>();
	const hasSelection = selectedSeason !== undefined && seasons.includes(selectedSeason);
	const season = hasSelection ? selectedSeason : (startEpisode?.item.season ?? null);
	const seasonEpisodes = episodes.filter(({ item }) => item.season === season);
	const startIndex = seasonEpisodes.findIndex(({ item }) => item.id === startEpisode?.item.id);
	const collapsedCount =
		hasSelection || startIndex < FIRST_SCREEN_EPISODE_COUNT ? 0 : startIndex - 1;
	return { season, episodes: seasonEpisodes.slice(collapsedCount), collapsedCount, selectSeason };
}
