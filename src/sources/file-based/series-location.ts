import type { MediaPath } from "~/formats/file-names/media-path";
import { normalizeName } from "~/formats/file-names/release-name";
import { createTitleKey, parseTitleAndYear } from "~/formats/file-names/title-and-year";
import { type Directory, listSelfAndAncestors } from "./directory";

export interface SeriesLocation {
	/** Contains `//`, so it differs from every path. */
	key: string;
	/** The directory that contains the series. */
	parent: Directory;
	/** The series' own directory; null if its episodes are stored among other videos. */
	directory: Directory | null;
}

/** True for a name such as `Title`, `Title (2010)` or `Title.2010.1080p`. */
export function isNamedAfter(directory: Directory, title: string): boolean {
	const directoryTitle = parseTitleAndYear(normalizeName(directory.name)).title;
	return createTitleKey(directoryTitle) === createTitleKey(title);
}

/** Locates the series of `episode`, which is stored in `episodeDirectory`. */
export function locateSeries(episodeDirectory: Directory, episode: MediaPath): SeriesLocation {
	const directories = listSelfAndAncestors(episodeDirectory);
	const directory =
		directories.find(({ path }) => path === episode.seriesDirectory) ??
		directories.find((ancestor) => isNamedAfter(ancestor, episode.title)) ??
		null;
	if (directory?.parent) {
		return { key: `${directory.path}//`, parent: directory.parent, directory };
	}

	// Release directories, such as `Show.S01.1080p` and `Show.S02.1080p`, form one series.
	const titleKey = createTitleKey(episode.title);
	const parent =
		directory ??
		directories.find(({ name }) => !createTitleKey(name).includes(titleKey)) ??
		episodeDirectory;
	return { key: `${parent.path}//${titleKey}`, parent, directory };
}
