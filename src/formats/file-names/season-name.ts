import { SPECIALS_SEASON } from "~/models/media-item";
import { NUMERAL, parseNumeral } from "./numerals";
import { hasReleaseTag, YEAR } from "./release-name";

export const SEASON_WORD =
	"(?:season|series|saison|staffel|stagione|temporada|seizoen|s(?:æ|ä|e|ea)song?|kausi|sez[oó]n(?:a|ul)?|évad|сезон|시즌|シーズン)";
export const EPISODE_WORD =
	"(?:[eé]pisode|epis[oó]dio|folge|aflevering|avsnitt|odcinek|cap[ií]tulo|серия|эпизод|ep)";

/** A higher number is a year, as in `Ski Season 2019`. */
const MAX_ORDINAL_SEASON = 99;

/** Each alternative captures the season number. */
const SEASON_MARKER = new RegExp(
	[
		String.raw`(?:^|[ .([-])${SEASON_WORD}[ .-]*(\d{1,4})(?![\dp])`,
		String.raw`\b(\d\d?)(?:st|nd|rd|th|[.ªa])?[ .]${SEASON_WORD}(?![a-z]|[ .]*\d\d?\b)`,
		`第 ?(${NUMERAL}) ?[季期]`,
		String.raw`\bs(\d{1,4})\b`,
	].join("|"),
	"i",
);
const ABBREVIATED_MARKER = /^s\d/i;
const EPISODE_MARKER = new RegExp(String.raw`\b(?:${EPISODE_WORD} ?|e)\d`, "i");
const SPECIALS_DIRECTORY = /^(?:specials?|especiales|特别篇|特別編)$/i;
const EXTRAS_DIRECTORY = /^(?:extras|o[nv]as?|sps?)$/i;
const NUMBERED_DIRECTORY = new RegExp(String.raw`^(?:\d\d?|${YEAR})$`);

export interface SeasonName {
	season: number;
	/** The text before the season marker. */
	prefix: string;
	/**
	 * How surely a directory of this name holds episodes. High: `Season 2`, `Specials`.
	 * Medium: `S02`, `Season 2019`, `Show Season 2`. Low: `2`, `Extras`, `Galaxy S21`.
	 */
	confidence: "high" | "medium" | "low";
}

/** Finds `Season 2`, `2nd Season`, `第二季` or `S02` in the normalized `name`. */
export function findSeasonMarker(name: string): SeasonName | null {
	const match = SEASON_MARKER.exec(name);
	if (!match) {
		return null;
	}
	const [marker, ...numerals] = match;
	const season = parseNumeral(numerals.join(""));
	const prefix = name.slice(0, match.index);
	const isAmbiguous = ABBREVIATED_MARKER.test(marker) || season > MAX_ORDINAL_SEASON;
	if (prefix === "") {
		return { season, prefix, confidence: isAmbiguous ? "medium" : "high" };
	}
	return { season, prefix, confidence: isAmbiguous && !hasReleaseTag(name) ? "low" : "medium" };
}

/** Returns null unless the normalized `name` can denote a season directory. */
export function parseSeasonDirectory(name: string): SeasonName | null {
	if (SPECIALS_DIRECTORY.test(name)) {
		return { season: SPECIALS_SEASON, prefix: "", confidence: "high" };
	}
	if (EXTRAS_DIRECTORY.test(name)) {
		return { season: SPECIALS_SEASON, prefix: "", confidence: "low" };
	}
	if (NUMBERED_DIRECTORY.test(name)) {
		return { season: Number(name), prefix: "", confidence: "low" };
	}
	const seasonName = findSeasonMarker(name);
	return seasonName && !EPISODE_MARKER.test(name) ? seasonName : null;
}
