import { hasReleaseSignature, normalizeName } from "./release-name";
import { createTitleKey, parseTitleAndYear, type TitleAndYear } from "./title-and-year";

const GENERIC_FILE_NAME = /^(?:movie|film|feature|title ?t?\d+)$/i;
const PART_SUFFIX = /\b(?:cd|dis[ck]|dvd) ?\d$/i;

/**
 * Parses the normalized file `name` as a movie. A directory such as `Title (2010)`
 * supplies a missing year, but not to unrelated files: `Italy (2019)/Beach` has none.
 */
export function parseMoviePath(name: string, directories: string[]): TitleAndYear {
	const fromFile = parseTitleAndYear(name);
	const parentName = normalizeName(directories.at(-1) ?? "");
	const fromDirectory = parseTitleAndYear(parentName);
	if (!fromDirectory.isReleaseYear) {
		return fromFile;
	}

	const directoryKey = createTitleKey(fromDirectory.title);
	if (fromFile.isReleaseYear) {
		// A scene release prefixes its file with the group's name: `grp-title.2010.720p`.
		const isSameRelease = hasReleaseSignature(parentName) && fromFile.year === fromDirectory.year;
		return isSameRelease && createTitleKey(fromFile.title).endsWith(directoryKey)
			? fromDirectory
			: fromFile;
	}
	const isMainFile =
		hasReleaseSignature(parentName) ||
		GENERIC_FILE_NAME.test(name) ||
		[name.replace(PART_SUFFIX, ""), fromFile.title].map(createTitleKey).includes(directoryKey);
	return isMainFile ? fromDirectory : fromFile;
}
