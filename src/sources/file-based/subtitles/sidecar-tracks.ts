import { isVideoFileName, splitFileName } from "~/formats/file-names/file-name";
import { getSubtitleFormat, parseSubtitleTags } from "~/formats/file-names/subtitle-file-name";
import { isConnectionFailure } from "~/models/app-error";
import type { FileTree, FileTreeEntry } from "~/services/file-tree";
import type { SubtitleTrack } from "~/services/subtitle-provider";
import { createStemKey } from "../directory";
import { getFileVersion } from "../sidecars";
import { isStrmPath, joinTreePath, splitTreePath } from "../tree-path";

const SUBTITLE_DIRECTORY_NAME = /^(?:subs?|subtitles)$/i;

interface LocatedEntry extends FileTreeEntry {
	path: string;
}

/** Lists the subtitle files of a video: beside it, in `Subs/`, and in `Subs/<its stem>/`. */
export async function listSidecarTracks(
	fileTree: FileTree,
	videoPath: string,
	signal?: AbortSignal,
): Promise<SubtitleTrack[]> {
	const { directoryPath, name: videoName } = splitTreePath(videoPath);
	const videoStem = getStemKey(videoName);

	async function listChildren(entries: LocatedEntry[]): Promise<LocatedEntry[]> {
		const directories = entries.filter(({ isDirectory }) => isDirectory);
		const listings = directories.map(({ path }) => listEntries(fileTree, path, signal));
		return (await Promise.all(listings)).flat();
	}

	const siblings = await listEntries(fileTree, directoryPath, signal);
	const sharedEntries = await listChildren(
		siblings.filter(({ name }) => SUBTITLE_DIRECTORY_NAME.test(name)),
	);
	const ownEntries = await listChildren(
		sharedEntries.filter(({ name }) => createStemKey(name) === videoStem),
	);
	const videoStems = siblings
		.filter(({ name }) => isVideoFileName(name) || isStrmPath(name))
		.map(({ name }) => getStemKey(name));
	const namedEntries = [...siblings, ...sharedEntries].filter(({ name }) =>
		isNamedAfterVideo(getStemKey(name), videoStem, videoStems),
	);
	const unnamedEntries = [...(videoStems.length === 1 ? sharedEntries : []), ...ownEntries];

	return [...new Set([...namedEntries, ...unnamedEntries])].flatMap(
		(entry) => createTrack(entry, videoStem) ?? [],
	);
}

/** A directory that cannot be listed has no entries, so that the other tracks are still offered. */
async function listEntries(
	fileTree: FileTree,
	directoryPath: string,
	signal?: AbortSignal,
): Promise<LocatedEntry[]> {
	try {
		return (await fileTree.listDirectory(directoryPath, signal))
			.filter(({ name }) => !name.startsWith("."))
			.map((entry) => ({ ...entry, path: joinTreePath(directoryPath, entry.name) }));
	} catch (error) {
		if (isConnectionFailure(error) || signal?.aborted) {
			throw error;
		}
		return [];
	}
}

function getStemKey(fileName: string): string {
	return createStemKey(splitFileName(fileName).stem);
}

function startsWithStem(stem: string, videoStem: string): boolean {
	return stem.startsWith(videoStem) && /^[._]?$/.test(stem.charAt(videoStem.length));
}

/** `a.2.en.srt` belongs to `a.2.mkv` if that video exists, and to `a.mkv` otherwise. */
function isNamedAfterVideo(stem: string, videoStem: string, videoStems: string[]): boolean {
	return (
		startsWithStem(stem, videoStem) &&
		!videoStems.some((other) => other.length > videoStem.length && startsWithStem(stem, other))
	);
}

function createTrack(entry: LocatedEntry, videoStem: string): SubtitleTrack | null {
	const format = getSubtitleFormat(entry.name);
	if (!format || entry.isDirectory) {
		return null;
	}
	const stem = splitFileName(entry.name).stem.normalize("NFC");
	const suffix = startsWithStem(createStemKey(stem), videoStem)
		? stem.slice(videoStem.length)
		: stem;
	const tags = parseSubtitleTags(suffix);
	return {
		...tags,
		id: entry.path,
		revision: getFileVersion(entry),
		fileName: entry.name,
		isEmbedded: false,
		renderer: "app",
		format,
		isDefault: tags.isDefault || suffix === "",
	};
}
