import {
	type EpisodeMarker,
	EXPLICIT_PATTERNS,
	findEpisodeMarker,
	RELEASE_PATTERNS,
	SERIES_PATTERNS,
} from "./episode-marker";
import type { MediaPath } from "./media-path";
import { cleanTitle, hasReleaseSignature, normalizeName } from "./release-name";
import { findSeasonMarker, parseSeasonDirectory, type SeasonName } from "./season-name";
import { identifySeries } from "./series-identity";

/** Matches the directory of a release that holds one episode. */
const EPISODE_DIRECTORY = /\bs\d+e\d/i;
const SEASON_MULTIPLIER = 100;

/**
 * Parses the normalized file `name` below `directories` as an episode. Returns
 * null if the path has no episode marker, unless `isForced` is set.
 */
export function parseEpisodePath(
	name: string,
	directories: string[],
	isForced: boolean,
): MediaPath | null {
	const parentName = normalizeName(directories.at(-1) ?? "");
	if (EPISODE_DIRECTORY.test(parentName)) {
		// The file inside a release directory can have an obfuscated name.
		const releaseName = EPISODE_DIRECTORY.test(name) ? name : parentName;
		return parseEpisodePath(releaseName, directories.slice(0, -1), isForced);
	}

	const seasonDirectory = parseSeasonDirectory(parentName);
	const isInSeries = isForced || seasonDirectory?.isExplicit === true;
	const marker =
		findEpisodeMarker(name, EXPLICIT_PATTERNS) ??
		(hasReleaseSignature(name) ? findEpisodeMarker(name, RELEASE_PATTERNS) : null) ??
		(isInSeries ? inferMarker(name, seasonDirectory) : null);
	if (!marker) {
		return null;
	}

	const titleSeason = marker.season === null ? findSeasonMarker(marker.prefix) : null;
	const series = identifySeries(titleSeason?.prefix ?? marker.prefix, directories, seasonDirectory);
	return {
		kind: "episode",
		title: series.title || parentName || name,
		year: series.year,
		season: marker.season ?? titleSeason?.season ?? seasonDirectory?.season ?? null,
		episode: marker.episode,
		episodeTitle: cleanTitle(marker.suffix) || null,
		seriesDirectory: series.directory,
	};
}

/** Reads an episode number that has no explicit marker. Without one, `name` is the episode title. */
function inferMarker(name: string, seasonDirectory: SeasonName | null): EpisodeMarker {
	const marker = findEpisodeMarker(name, SERIES_PATTERNS);
	if (!marker) {
		return { season: null, episode: null, prefix: "", suffix: name };
	}
	// `Season 2/203` is episode 3.
	const { episode } = marker;
	const season = seasonDirectory?.season;
	if (episode && season && Math.floor(episode / SEASON_MULTIPLIER) === season) {
		return { ...marker, episode: episode % SEASON_MULTIPLIER || episode };
	}
	return marker;
}
