import { splitFileName } from "~/formats/file-names/file-name";
import type { MediaPath, VideoKind } from "~/formats/file-names/media-path";
import { parseMediaPath } from "~/formats/file-names/parse-media-path";
import type { Nfo } from "~/formats/nfo/parse-nfo";
import type { FileTreeEntry } from "~/services/file-tree";
import type { SourceItem } from "~/services/source-client";
import type { Directory, DirectoryLocation } from "./directory";
import { locateSeries, type SeriesLocation } from "./series-location";
import {
	findSeriesSidecars,
	findVideoSidecars,
	getFileVersion,
	hasSidecarFiles,
	NO_SIDECARS,
	type Sidecars,
} from "./sidecars";
import { isStrmPath, joinTreePath } from "./tree-path";

/** Part of every revision. Increment it when the naming rules change, so that stored items follow. */
const NAMING_VERSION = 2;

/** An item as far as the directory listing describes it. */
export interface ScannedItem {
	item: SourceItem;
	/** See `Sidecars`. The file is read only if `item.revision` has changed. */
	nfoReference: string | null;
	isKindForced?: boolean;
}

export interface NamingOptions {
	forcedKind: VideoKind | undefined;
	/** Stands for the name of the root directory. */
	sourceName: string;
}

export function createFolderItem(location: DirectoryLocation, sidecars: Sidecars): ScannedItem {
	return attachSidecars(sidecars, {
		key: location.path,
		revision: String(location.modifiedAtMs),
		path: location.path,
		parentKey: location.parent?.path || undefined,
		kind: "folder",
		title: location.name,
		addedAt: new Date(location.modifiedAtMs),
	});
}

/** Returns the item of the video `file`, preceded by its series if it is an episode. */
export function createVideoItems(
	directory: Directory,
	file: FileTreeEntry,
	options: NamingOptions,
): ScannedItem[] {
	const path = joinTreePath(directory.path, file.name);
	const isStrm = isStrmPath(path);
	const name = parseVideoPath(isStrm ? splitFileName(path).stem : path, options);
	const series = name.kind === "episode" ? locateSeries(directory, name) : null;
	const video = attachSidecars(findVideoSidecars(directory, file.name, name), {
		key: path,
		revision: getVideoRevision(file, options, series),
		path,
		parentKey: directory.path || undefined,
		seriesKey: series?.key,
		kind: name.kind,
		title: series ? (name.episodeTitle ?? splitFileName(file.name).stem) : name.title,
		year: series ? null : name.year,
		season: name.season,
		episode: name.episode,
		// An item with formats is not probed.
		formats: isStrm ? [] : undefined,
		addedAt: new Date(file.modifiedAtMs),
	});
	video.isKindForced = options.forcedKind !== undefined;
	return series ? [createSeriesItem(series, name, file), video] : [video];
}

/**
 * True if `storedRevision` is current for the video `file`, decided without parsing its name.
 * Always false for an episode or beside sidecar files, because those revisions depend on the name.
 */
export function isUnchangedVideo(
	directory: Directory,
	file: FileTreeEntry,
	options: NamingOptions,
	storedRevision: string | undefined,
): boolean {
	return (
		storedRevision !== undefined &&
		!hasSidecarFiles(directory) &&
		storedRevision === getFullRevision(getVideoRevision(file, options, null), NO_SIDECARS)
	);
}

/** An NFO file of another kind is ignored, except that a movie's turns a home video into a movie. */
export function applyNfo({ item, isKindForced }: ScannedItem, nfo: Nfo | null): SourceItem {
	const expectedKind = item.kind === "home_video" && !isKindForced ? "movie" : item.kind;
	if (nfo?.kind !== expectedKind) {
		return item;
	}
	return {
		...item,
		kind: nfo.kind,
		title: nfo.title ?? item.title,
		overview: nfo.overview,
		year: nfo.year ?? item.year,
		season: nfo.season ?? item.season,
		episode: nfo.episode ?? item.episode,
	};
}

function parseVideoPath(path: string, { forcedKind, sourceName }: NamingOptions): MediaPath {
	const name = parseMediaPath(path, forcedKind);
	if (name.kind !== "episode" || name.seriesDirectory !== null) {
		return name;
	}
	// The source's root can be the directory of one series.
	const rootedName = parseMediaPath(`${sourceName}/${path}`, forcedKind);
	return rootedName.seriesDirectory === sourceName ? { ...rootedName, seriesDirectory: "" } : name;
}

function createSeriesItem(
	{ key, parent, directory }: SeriesLocation,
	episodeName: MediaPath,
	episodeFile: FileTreeEntry,
): ScannedItem {
	return attachSidecars(directory ? findSeriesSidecars(directory) : NO_SIDECARS, {
		key,
		revision: String(directory?.modifiedAtMs ?? 0),
		path: key,
		parentKey: parent.path || undefined,
		kind: "series",
		title: episodeName.title,
		year: episodeName.year,
		addedAt: new Date(directory?.modifiedAtMs || episodeFile.modifiedAtMs),
	});
}

function attachSidecars(sidecars: Sidecars, item: SourceItem): ScannedItem {
	const revision = getFullRevision(item.revision, sidecars);
	return {
		item: { ...item, revision, posterPath: sidecars.poster, backdropPath: sidecars.backdrop },
		nfoReference: sidecars.nfo,
	};
}

function getVideoRevision(
	file: FileTreeEntry,
	{ forcedKind }: NamingOptions,
	series: SeriesLocation | null,
): string {
	return [getFileVersion(file), forcedKind, series?.key].join("|");
}

function getFullRevision(itemRevision: string, { poster, backdrop, nfo }: Sidecars): string {
	return [NAMING_VERSION, itemRevision, poster, backdrop, nfo].join("|");
}
