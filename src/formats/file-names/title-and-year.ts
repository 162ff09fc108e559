import { normalizeForSearch } from "~/formats/text/collation";
import { cleanTitle, DAY, MONTH, removeReleaseTags, YEAR } from "./release-name";

/** `(2013)`, `[2013]` or the run of a series, `(1996-2007)`. */
const ENCLOSED_YEAR = new RegExp(String.raw`[([](${YEAR})(?: ?[-–] ?(?:\d{4})?)?[)\]]`);
/** The last year that neither starts the name nor belongs to a date. */
const LAST_BARE_YEAR = new RegExp(
	String.raw`^(.+)[ .,([-](${YEAR})\b(?<!\b\d\d[.-]\d\d[.-]\d{4})(?![ .-]${MONTH}[ .-]${DAY}\b)`,
);
/** The title of `[Group][Title][04]`. */
const BRACKETED_TITLE = /^\[[^\]]*\]\W?\[([^\]]+)\]/;
const TRAILING_SEPARATOR_DOT = /(?<=\w\w|\))\.$/;
const PUNCTUATION = /[\s!-/:-@[-`{-~’–—]/g;

export interface TitleAndYear {
	/** Empty if the name consists of tags only. */
	title: string;
	year: number | null;
	/** Whether `year` is in parentheses or accompanied by a release tag, unlike `Christmas 2019`. */
	isReleaseYear: boolean;
}

/** Splits the normalized name of a movie or series. */
export function parseTitleAndYear(name: string): TitleAndYear {
	const enclosedYear = ENCLOSED_YEAR.exec(name);
	if (enclosedYear) {
		const prefix = name.slice(0, enclosedYear.index);
		const suffix = name.slice(enclosedYear.index + enclosedYear[0].length);
		const title = extractTitle(prefix) || extractTitle(suffix) || prefix.trim();
		const isSortPrefix = name.startsWith(`[${enclosedYear[1]}`);
		return { title, year: Number(enclosedYear[1]), isReleaseYear: !isSortPrefix };
	}

	const untaggedName = removeReleaseTags(name);
	const [, prefix, bareYear] = LAST_BARE_YEAR.exec(untaggedName) ?? LAST_BARE_YEAR.exec(name) ?? [];
	const title = prefix && extractTitle(prefix);
	return title
		? { title, year: Number(bareYear), isReleaseYear: untaggedName !== name }
		: { title: extractTitle(name), year: null, isReleaseYear: false };
}

function extractTitle(text: string): string {
	return (
		cleanTitle(text.replace(TRAILING_SEPARATOR_DOT, "")) || (BRACKETED_TITLE.exec(text)?.[1] ?? "")
	);
}

/** Returns a key that is equal for spellings of `title` that differ in case or punctuation. */
export function createTitleKey(title: string): string {
	return normalizeForSearch(title).replace(PUNCTUATION, "");
}
