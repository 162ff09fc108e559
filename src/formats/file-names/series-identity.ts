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
	if (!seasonDirectory) {
		return matchDirectory(fromFile, directories) ?? { ...fromFile, directory: null };
	}

	const ancestors = directories.slice(0, -1);
	if (seasonDirectory.prefix === "") {
		// The parent of `Season 1` holds the series even if the files abbreviate its title.
		const directory = seasonDirectory.isExplicit ? ancestors.join("/") || null : null;
		return matchDirectory(fromFile, ancestors) ?? { ...fromFile, directory };
	}

	// A season pack, such as `Show.S01.1080p`, can be stored anywhere.
	const series = fromFile.title ? fromFile : parseTitleAndYear(seasonDirectory.prefix);
	return matchDirectory(series, ancestors) ?? { ...series, directory: null };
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
