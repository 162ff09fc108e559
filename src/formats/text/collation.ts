const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const DIGIT_RUN = /0*(\d+)/g;
/** The letters that NFKD keeps, and the quotes that iOS Smart Punctuation types. */
const REPLACEMENTS: Record<string, string> = {
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
	æ: "ae",
	đ: "d",
	ı: "i",
	ł: "l",
	ø: "o",
	œ: "oe",
	ß: "ss",
	ς: "σ",
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

/** Removes the differences of case, accent, character width and quotation style. */
export function normalizeForSearch(text: string): string {
	return text
		.normalize("NFKD")
		.replace(COMBINING_ACCENTS, "")
		.toLowerCase()
		.replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns the normalized words of `searchText`; none if it is blank. */
export function splitSearchWords(searchText: string): string[] {
	return normalizeForSearch(searchText).match(/\S+/g) ?? [];
}

/**
 * Returns a key whose byte order is the natural order of `title`, so that SQLite
 * can index it. Each number is prefixed with its digit count: 2 sorts before 10.
 */
export function createSortKey(title: string): string {
	return normalizeForSearch(title).replace(
		DIGIT_RUN,
		(_match, digits: string) => String(digits.length).padStart(2, "0") + digits,
	);
}
