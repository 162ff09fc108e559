import { NUMERAL, parseNumeral } from "./numerals";
import { DAY, MONTH, YEAR } from "./release-name";
import { EPISODE_WORD, SEASON_WORD } from "./season-name";

export interface EpisodeMarker {
	season: number | null;
	episode: number | null;
	/** The text before and after the marker. */
	prefix: string;
	suffix: string;
}

const SEASON = String.raw`(?<season>\d{1,4})`;
const EPISODE = String.raw`(?<episode>\d{1,4})(?:v\d)?`;
/** Excludes a year, `1080p` and the `5` of `5.1`; includes the recap episode `12.5`. */
const LONE_EPISODE = String.raw`(?!(?:19|20)\d\d)${EPISODE}(?:\.5)?\b(?![.,]\d\b)`;
const OUTSIDE_BRACKETS = String.raw`(?![^[(]*[\])])`;
/** A later year indicates a movie: `Star Wars Episode 4 (1977)`. */
const NO_LATER_YEAR = String.raw`(?!.*\b${YEAR}\b)`;
const WORD_AND_EPISODE = String.raw`(?:^|[ .([-])(?:${EPISODE_WORD}[ .#-]*|e(?=\d\d))${EPISODE}\b`;
const DASH_AND_EPISODE = `[ .][-–][ .]#?${LONE_EPISODE}${OUTSIDE_BRACKETS}`;
const BRACKETED_EPISODE = String.raw`\[(?!720|1080)${LONE_EPISODE}(?: ?end)?\]`;
/** Matches no text, so that the date remains as the episode title. */
const AIR_DATE = String.raw`\b(?=${YEAR}[ .-]${MONTH}[ .-]${DAY}\b|${DAY}[.-]${DAY}[.-]${YEAR}\b)`;
const SPECIAL = String.raw`[ .[](?<special>sp|special|ova|oad)(?: ?-? ?${LONE_EPISODE}|(?= *(?:[[\](]|$)))`;

function compilePatterns(...sources: string[]): RegExp[] {
	return sources.map((source) => new RegExp(source, "i"));
}

/** Markers that identify an episode in any directory. */
export const EXPLICIT_PATTERNS = compilePatterns(
	// S01E02, S01.E02, S01xE02, S01x02
	String.raw`s(?<![a-z\d]s)${SEASON}[ .\][-]*(?:x?ep?|x) ?${EPISODE}`,
	// 1x02 and 2009x02, but not 1920x1080, 4x4 or the movie `10x10 (2018)`
	String.raw`\b(?!^\d+x\d+[ .]\(?${YEAR})(?<season>\d\d?|${YEAR})[x×]e?(?<episode>\d\d)(?![\da-df-wyz])`,
	// Season 1 Episode 2
	`(?:^|[ .([-])${SEASON_WORD}[ .]*${SEASON}[ .,-]*${EPISODE_WORD}[ .]*${EPISODE}`,
	// 第3集, 第十二話, 3화
	`第 ?(?<episode>${NUMERAL}) ?[集話话]`,
	String.raw`제?\b(?<episode>\d{1,4})(?:[話话集화]|[ .]+(?:серия|bölüm))`,
	// Episode 2, Ep.02, E02
	WORD_AND_EPISODE + NO_LATER_YEAR,
);

/** Markers that need a release group or source tag: `Holiday - 01` alone is a home video. */
export const RELEASE_PATTERNS = compilePatterns(
	AIR_DATE,
	SPECIAL + NO_LATER_YEAR,
	DASH_AND_EPISODE + NO_LATER_YEAR,
	BRACKETED_EPISODE,
	// Show.102.HDTV
	String.raw`\.(?<season>[1-9])(?<episode>[0-2]\d)\.(?=(?:720p\.)?[hp]dtv)`,
	// [Group] Show 05 [720p]
	String.raw`(?<!movie|film|vol\.?) (?=\d\d)${LONE_EPISODE}(?= *(?:[[(]|$))${NO_LATER_YEAR}`,
);

/** Markers for a file that is known to belong to a series. */
export const SERIES_PATTERNS = compilePatterns(
	WORD_AND_EPISODE,
	AIR_DATE,
	String.raw`\b(?<season>\d\d?)x(?<episode>\d{1,3})\b`,
	// 4-12 and 4.12, but not the episode range 02-04
	String.raw`^(?<season>[1-9])[.-](?<episode>\d\d)\b`,
	// A leading number, unless it is part of the series title: `86 - 03`
	String.raw`^${LONE_EPISODE}(?!.* - \d+ *(?:[[(]|$))`,
	SPECIAL,
	DASH_AND_EPISODE,
	BRACKETED_EPISODE,
	// A number at the end of the series title, else anywhere
	String.raw`\b${LONE_EPISODE}(?= *(?:- |[[(]|$))${OUTSIDE_BRACKETS}`,
	String.raw`\b(?<!\b[h\d]\.)${LONE_EPISODE}${OUTSIDE_BRACKETS}`,
);

/** The further episodes of a multi-episode file: `E03`, `-04`, ` - 1x05`. */
const FURTHER_EPISODES = /^(?:(?:-?[ex]|-|[ .-]+s?\d*xe?|[ .-]+s\d+e)\d{1,3}(?![\dpi]))+/i;

/** Returns the marker of the first of `patterns` that matches the normalized `name`. */
export function findEpisodeMarker(name: string, patterns: RegExp[]): EpisodeMarker | null {
	for (const pattern of patterns) {
		const match = pattern.exec(name);
		if (match) {
			const { special, season = special && "0", episode } = match.groups ?? {};
			return {
				season: season ? Number(season) : null,
				episode: episode ? parseNumeral(episode) : null,
				prefix: name.slice(0, match.index),
				suffix: name.slice(match.index + match[0].length).replace(FURTHER_EPISODES, ""),
			};
		}
	}
	return null;
}
