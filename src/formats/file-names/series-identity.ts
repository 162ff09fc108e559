import { normalizeName } from "./release-name";
import type { SeasonName } from "./season-name";
import { createTitleKey, parseTitleAndYear, type TitleAndYear } from "./title-and-year";

export interface SeriesIdentity {
	/** Empty if neither the file nor a directory names the series. */
	title: string;
	year: number | null;
	directory: string | null;
}

/** Combines `filePrefix`, the text before the episode marker, with the names of `directories`. */
export function identifySeries(
	filePrefix: string,
	directories: string[],
	seasonDirectory: SeasonName | null,
): SeriesIdentity {
	const fromFile = parseTitleAndYear(filePrefix);
	const fromParent = matchDirectory(fromFile, directories);
	// The name of a series directory can resemble a season: `24/24 S01E01`.
	if (!seasonDirectory || (fromFile.title && fromParent)) {
		return fromParent ?? { ...fromFile, directory: null };
	}

	const ancestors = directories.slice(0, -1);
	if (seasonDirectory.prefix === "" && seasonDirectory.confidence !== "low") {
		// The parent of `Season 1` holds the series, whatever title the files use.
		const series = isAbbreviation(fromFile.title, ancestors.at(-1) ?? "")
			? { ...fromFile, title: "" }
			: fromFile;
		return (
			matchDirectory(series, ancestors) ?? { ...fromFile, directory: ancestors.join("/") || null }
		);
	}

	// A season pack, such as `Show.S01.1080p`, can be stored anywhere.
	const series = fromFile.title ? fromFile : parseTitleAndYear(seasonDirectory.prefix);
	return matchDirectory(series, ancestors) ?? { ...series, directory: null };
}

/** Whether the characters of `title` occur in order in `fullTitle`, as `tng` does in `The Next Generation`. */
function isAbbreviation(title: string, fullTitle: string): boolean {
	const key = createTitleKey(title);
	let matchedCount = 0;
	for (const character of createTitleKey(fullTitle)) {
		if (character === key[matchedCount]) {
			matchedCount++;
		}
	}
	return matchedCount === key.length;
}

/** Returns the identity that the last of `directories` gives, unless `series` has another title. */
function matchDirectory(series: TitleAndYear, directories: string[]): SeriesIdentity | null {
	const { title, year } = parseTitleAndYear(normalizeName(directories.at(-1) ?? ""));
	if (title === "") {
		return null;
	}
	const directory = directories.join("/");
	const directoryKey = createTitleKey(title);
	const seriesKey = createTitleKey(series.title);
	if (seriesKey === "" || seriesKey === directoryKey) {
		return { title, year: year ?? series.year, directory };
	}
	// The number in `Space 1999 (1975)/Space.1999.S01E01` is part of the title.
	return `${seriesKey}${series.year}` === directoryKey ? { title, year, directory } : null;
}
