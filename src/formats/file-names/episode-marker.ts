import { SPECIALS_SEASON } from "~/models/media-item";
import { NUMERAL, parseNumeral } from "./numerals";
import { DAY, hasReleaseSignature, MONTH, YEAR } from "./release-name";
import { EPISODE_WORD, SEASON_WORD } from "./season-name";

export interface EpisodeMarker {
	season: number | null;
	episode: number | null;
	/** Identifies the episode of a daily show, in the order that the name uses: `2021-03-09`. */
	airDate: string | null;
	/** The text before and after the marker. */
	prefix: string;
	suffix: string;
}

const SEASON = String.raw`(?<season>\d{1,4})`;
const EPISODE = String.raw`(?<episode>\d{1,5})(?:v\d)?`;
/** Excludes a year, `1080p` and the `5` of `5.1`. Includes `12.5`, `12b` and the range `12-13`. */
const LONE_EPISODE = String.raw`(?!(?:19|20)\d\d)${EPISODE}(?:\.5|[a-c]|-\d+)?\b(?![.,]\d\b)`;
/** Excludes the numbers of `Season 2`, `H.264` and `5.1`. */
const BARE_EPISODE = String.raw`\b(?:(?:part|pt|chapter|lesson)[ .]*)?(?=\d)(?<!\b(?:${SEASON_WORD}[ .]|[h\d]\.))${LONE_EPISODE}`;
const FIELD_END = "(?=[ .]*(?:- |[[(]|$))";
const OUTSIDE_BRACKETS = String.raw`(?![^[(]*[\])])`;
/** A later year indicates a movie: `Star Wars Episode 4 (1977)`. */
const NO_LATER_YEAR = String.raw`(?!.*\b${YEAR}\b)`;
const WORD_AND_EPISODE = String.raw`(?:^|[ .([-])${EPISODE_WORD}[ .#-]*${EPISODE}\b`;
const LETTER_AND_EPISODE = String.raw`\bep?(?=\d\d)${EPISODE}\b`;
const DASH_AND_EPISODE = `[ .][-–][ .]#?${LONE_EPISODE}${OUTSIDE_BRACKETS}`;
const BRACKETED_EPISODE = String.raw`\[(?!720|1080)${LONE_EPISODE}(?: ?end)?\]`;
const AIR_DATE = String.raw`\b(?<airDate>${YEAR}[ .-]${MONTH}[ .-]${DAY}|${DAY}[.-]${DAY}[.-]${YEAR})\b`;
const SPECIAL = String.raw`[ .[](?<special>sp|special|ova|oad)(?: ?-? ?${LONE_EPISODE}|(?= *(?:[[\](]|$)))`;

function compilePatterns(...sources: string[]): RegExp[] {
	return sources.map((source) => new RegExp(source, "i"));
}

/** Markers that need no other evidence. */
const EXPLICIT_PATTERNS = compilePatterns(
	// S01E02, S01.E02, S01xE02, S01x02
	String.raw`s(?<![a-z\d]s)${SEASON}[ .\][-]*(?:x?ep?|x) ?${EPISODE}`,
	// T01E02, for temporada
	String.raw`\bt(?<season>\d\d?)e${EPISODE}\b`,
	// 1x02 and 2009x02, but not 1920x1080, 4x4 or the movie `10x10 (2018)`
	String.raw`\b(?!^\d+x\d+[ .]\(?${YEAR})(?<season>\d\d?|${YEAR})[x×]e?(?<episode>\d\d)(?:v\d)?(?![\da-df-wyz])`,
	// Season 1 Episode 2
	`(?:^|[ .([-])${SEASON_WORD}[ .]*${SEASON}[ .,-]*${EPISODE_WORD}[ .]*${EPISODE}`,
	// 第3集, 第十二話, 3화
	`第 ?(?<episode>${NUMERAL}) ?[集話话]`,
	String.raw`제?\b(?<episode>\d{1,4})(?:[話话集화]|[ .]+(?:серия|bölüm))`,
	// Episode 2, Ep.02
	WORD_AND_EPISODE + NO_LATER_YEAR,
	// E02, but not within a phrase: `BMW E46 track day`
	`${LETTER_AND_EPISODE}(?! [a-z])${NO_LATER_YEAR}`,
);

/** Markers that need a release group or source tag: `Holiday - 01` alone is a home video. */
const RELEASE_PATTERNS = compilePatterns(
	LETTER_AND_EPISODE,
	AIR_DATE,
	SPECIAL + NO_LATER_YEAR,
	// `Show - 100 Nights - 05` is episode 5
	DASH_AND_EPISODE + FIELD_END + NO_LATER_YEAR,
	DASH_AND_EPISODE + NO_LATER_YEAR,
	BRACKETED_EPISODE,
	// Show.102.HDTV, [Cap.102]
	String.raw`\.(?!${YEAR})(?<season>0?[1-9]|1\d)(?<episode>[0-2]\d)\.(?=(?:720p\.)?[hp]dtv)`,
	String.raw`\[cap\. ?(?<season>\d\d?)(?<episode>\d\d)\b[^\]]*\]`,
	// [Group] Show 05 [720p]
	String.raw`(?<!movie|film|vol\.?) (?=\d\d)${LONE_EPISODE}(?= *(?:[[(]|$))${NO_LATER_YEAR}`,
);

/** `Show - 01`, but neither `Rocky - 2` nor `Wedding - 12 June`. */
const SEQUENCE_PATTERNS = compilePatterns(
	String.raw`(?=.{3}#?\d\d)${DASH_AND_EPISODE}${FIELD_END}${NO_LATER_YEAR}`,
);

/** Markers for a file that is known to belong to a series. */
const CONTEXTUAL_PATTERNS = compilePatterns(
	WORD_AND_EPISODE,
	LETTER_AND_EPISODE,
	AIR_DATE,
	String.raw`\b(?<season>\d\d?|${YEAR}) ?[x×] ?(?<episode>\d{1,3})\b${OUTSIDE_BRACKETS}`,
	// 4-12 and 4.12, but not the episode range 02-04
	String.raw`^(?<season>[1-9])[.-](?<episode>\d\d)\b`,
	// A leading number, unless it is part of the series title: `86 - 03`
	String.raw`^${LONE_EPISODE}(?!.* - \d+ *(?:[[(]|$))`,
	SPECIAL,
	DASH_AND_EPISODE + FIELD_END,
	DASH_AND_EPISODE,
	BRACKETED_EPISODE,
	// 3of6
	String.raw`\b${EPISODE}[ .]?of[ .]?\d+\b`,
	// A number at the end of the series title, else anywhere, else in parentheses
	BARE_EPISODE + FIELD_END + OUTSIDE_BRACKETS,
	BARE_EPISODE + OUTSIDE_BRACKETS,
	String.raw`\(${LONE_EPISODE}\)`,
);

/** The further episodes of a multi-episode file: `E03`, `-04`, ` - 1x05`. */
const FURTHER_EPISODES = /^(?:(?:-?[ex]|-|[ .-]+s?\d*xe?|[ .-]+s\d+e)\d{1,3}(?![\dpi]))+/i;

/** Finds a marker that identifies the normalized `name` as an episode in any directory. */
export function findStandaloneMarker(name: string): EpisodeMarker | null {
	return (
		findMarker(name, EXPLICIT_PATTERNS) ??
		(hasReleaseSignature(name) ? findMarker(name, RELEASE_PATTERNS) : null)
	);
}

/** Finds the number of `Show - 01`, which a home video's name can have too. */
export function findSequenceMarker(name: string): EpisodeMarker | null {
	return findMarker(name, SEQUENCE_PATTERNS);
}

/** Finds the episode number in the normalized `name` of a file that belongs to a series. */
export function findContextualMarker(name: string): EpisodeMarker | null {
	return findMarker(name, CONTEXTUAL_PATTERNS);
}

function findMarker(name: string, patterns: RegExp[]): EpisodeMarker | null {
	for (const pattern of patterns) {
		const match = pattern.exec(name);
		if (match) {
			const { special, season, episode, airDate } = match.groups ?? {};
			const impliedSeason = special ? SPECIALS_SEASON : null;
			return {
				season: season ? Number(season) : impliedSeason,
				episode: episode ? parseNumeral(episode) : null,
				airDate: airDate?.replace(/[ .]/g, "-") ?? null,
				prefix: name.slice(0, match.index),
				suffix: name.slice(match.index + match[0].length).replace(FURTHER_EPISODES, ""),
			};
		}
	}
	return null;
}
