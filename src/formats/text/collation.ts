const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const DIGIT_RUN = /0*(\d+)/g;

/** Removes the differences of case, accent and character width. */
export function normalizeForSearch(text: string): string {
	return text.normalize("NFKD").replace(COMBINING_ACCENTS, "").toLowerCase();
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
