import { hasReleaseSignature, normalizeName } from "./release-name";
import { createTitleKey, parseTitleAndYear, type TitleAndYear } from "./title-and-year";

const GENERIC_FILE_NAME = /^(?:movie|film|feature|title ?t?\d+)$/i;

/**
 * Parses the normalized file `name` as a movie. A directory such as `Title (2010)`
 * supplies a missing year, but not to unrelated files: `Italy (2019)/Beach` has none.
 */
export function parseMoviePath(name: string, directories: string[]): TitleAndYear {
	const fromFile = parseTitleAndYear(name);
	if (fromFile.isReleaseYear) {
		return fromFile;
	}
	const parentName = normalizeName(directories.at(-1) ?? "");
	const fromDirectory = parseTitleAndYear(parentName);
	const isMovieDirectory =
		fromDirectory.isReleaseYear &&
		(hasReleaseSignature(parentName) ||
			GENERIC_FILE_NAME.test(name) ||
			[name, fromFile.title].map(createTitleKey).includes(createTitleKey(fromDirectory.title)));
	return isMovieDirectory ? fromDirectory : fromFile;
}
