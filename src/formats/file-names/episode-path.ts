import { isCameraName } from "./camera-name";
import {
	type EpisodeMarker,
	findContextualMarker,
	findSequenceMarker,
	findStandaloneMarker,
} from "./episode-marker";
import type { MediaPath } from "./media-path";
import { cleanTitle, hasReleaseSignature, normalizeName } from "./release-name";
import { findSeasonMarker, parseSeasonDirectory, type SeasonName } from "./season-name";
import { identifySeries } from "./series-identity";
import { parseTitleAndYear } from "./title-and-year";

/** Matches the directory of a release that holds one episode. */
const EPISODE_RELEASE = /\bs\d+e\d/i;
const DISC_DIRECTORY = /^(?:dis[ck]|dvd|cd) ?\d+$/i;
const SEASON_MULTIPLIER = 100;

interface EpisodeFile {
	name: string;
	parentName: string;
	seasonDirectory: SeasonName | null;
	extension: string;
}

/**
 * Parses the normalized file `name` below `directories` as an episode. Returns
 * null if the path has no episode marker, unless `options.isForced` is set.
 */
export function parseEpisodePath(
	name: string,
	directories: string[],
	options: { extension: string; isForced: boolean },
): MediaPath | null {
	const parentName = normalizeName(directories.at(-1) ?? "");
	if (DISC_DIRECTORY.test(parentName)) {
		return parseEpisodePath(name, directories.slice(0, -1), options);
	}
	if (EPISODE_RELEASE.test(parentName)) {
		// The file inside a release directory can have an obfuscated name.
		const releaseName = EPISODE_RELEASE.test(name) ? name : parentName;
		return parseEpisodePath(releaseName, directories.slice(0, -1), options);
	}

	const seasonDirectory = parseSeasonDirectory(parentName);
	const file = { name, parentName, seasonDirectory, extension: options.extension };
	const marker = options.isForced ? forceMarker(file) : detectMarker(file);
	if (!marker) {
		return null;
	}

	const titleSeason = findTitleSeason(marker);
	const series = identifySeries(titleSeason?.prefix ?? marker.prefix, directories, seasonDirectory);
	const directorySeason = series.directory === directories.join("/") ? null : seasonDirectory;
	return {
		kind: "episode",
		title: series.title || parentName || name,
		year: series.year,
		season: marker.season ?? (titleSeason ?? directorySeason)?.season ?? null,
		episode: marker.episode,
		episodeTitle: `${marker.airDate ?? ""} ${cleanTitle(marker.suffix)}`.trim() || null,
		seriesDirectory: series.directory,
	};
}

/** Finds the season of `Show S2 - 03`. One that contradicts `marker` is part of the title. */
function findTitleSeason(marker: EpisodeMarker): SeasonName | null {
	const titleSeason = findSeasonMarker(marker.prefix);
	return marker.season === null || marker.season === titleSeason?.season ? titleSeason : null;
}

function detectMarker(file: EpisodeFile): EpisodeMarker | null {
	if (isCameraName(file.name)) {
		return null;
	}
	const confidence = file.seasonDirectory?.confidence;
	if (confidence === "high") {
		return forceMarker(file);
	}
	// `Hunting Season 2 (2008)` is a movie.
	const isInSeries = confidence === "medium" && !parseTitleAndYear(file.name).isReleaseYear;
	return (
		findStandaloneMarker(file.name) ?? (isInSeries ? inferMarker(file) : detectSequenceMarker(file))
	);
}

/** `Show - 01` needs a season, a release directory or Matroska, which no camera records. */
function detectSequenceMarker({ name, parentName, extension }: EpisodeFile): EpisodeMarker | null {
	const marker = findSequenceMarker(name);
	if (!marker) {
		return null;
	}
	const hasSeason = findSeasonMarker(marker.prefix)?.confidence === "medium";
	return hasSeason || extension === "mkv" || hasReleaseSignature(parentName) ? marker : null;
}

/** A name without a number becomes the episode title. */
function forceMarker(file: EpisodeFile): EpisodeMarker {
	const unnumbered = { season: null, episode: null, airDate: null, prefix: "", suffix: file.name };
	return findStandaloneMarker(file.name) ?? inferMarker(file) ?? unnumbered;
}

/** Reads a number that denotes an episode only because the file belongs to a series. */
function inferMarker({ name, parentName, seasonDirectory }: EpisodeFile): EpisodeMarker | null {
	// A number in the series title is no episode number: `9 Lives/9 Lives 04`.
	const title = !seasonDirectory && name.startsWith(`${parentName} `) ? parentName : "";
	const marker = findContextualMarker(name.slice(title.length));
	if (!marker) {
		return null;
	}

	// `Season 2/203` is episode 3. A first season can really have an episode 103.
	const season = seasonDirectory?.season ?? 0;
	const episodeInSeason = (marker.episode ?? 0) - season * SEASON_MULTIPLIER;
	const includesSeason = season > 1 && episodeInSeason > 0 && episodeInSeason < SEASON_MULTIPLIER;
	const episode = includesSeason ? episodeInSeason : marker.episode;
	return { ...marker, episode, prefix: title + marker.prefix };
}
