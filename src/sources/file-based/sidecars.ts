/** Kodi's naming of the files beside a video: https://kodi.wiki/view/Artwork_types */
import { splitFileName } from "~/formats/file-names/file-name";
import type { MediaPath } from "~/formats/file-names/media-path";
import type { FileTreeEntry } from "~/services/file-tree";
import { createStemKey, type Directory } from "./directory";
import { isNamedAfter } from "./series-location";
import { joinTreePath } from "./tree-path";

/** Each value is a file reference, `<version>:<path>`, which changes with the file's content. */
export interface Sidecars {
	poster: string | null;
	backdrop: string | null;
	nfo: string | null;
}

type SidecarStems = Record<keyof Sidecars, string[]>;

export const NO_SIDECARS: Sidecars = { poster: null, backdrop: null, nfo: null };

const DIRECTORY_IMAGE_STEMS = {
	poster: ["poster", "folder", "cover"],
	backdrop: ["fanart", "backdrop"],
};

export function getFileVersion({ sizeBytes, modifiedAtMs }: FileTreeEntry): string {
	return `${sizeBytes}-${modifiedAtMs}`;
}

export function getReferencedPath(fileReference: string): string {
	return fileReference.slice(fileReference.indexOf(":") + 1);
}

export function hasSidecarFiles(directory: Directory): boolean {
	return directory.imagesByStem.size > 0 || directory.nfoFilesByStem.size > 0;
}

export function findFolderSidecars(directory: Directory): Sidecars {
	return findSidecars(directory, { ...DIRECTORY_IMAGE_STEMS, nfo: [] });
}

export function findSeriesSidecars(directory: Directory): Sidecars {
	return findSidecars(directory, { ...DIRECTORY_IMAGE_STEMS, nfo: ["tvshow"] });
}

export function findVideoSidecars(
	directory: Directory,
	fileName: string,
	{ kind, title }: MediaPath,
): Sidecars {
	if (!hasSidecarFiles(directory)) {
		return NO_SIDECARS;
	}
	const stem = createStemKey(splitFileName(fileName).stem);
	if (kind === "episode") {
		return findSidecars(directory, {
			poster: [`${stem}-poster`],
			backdrop: [`${stem}-thumb`, stem],
			nfo: [stem],
		});
	}
	// In a directory of several videos, `poster.jpg` depicts the directory.
	const ownsDirectory = directory.videos.length === 1 || isNamedAfter(directory, title);
	const shared = ownsDirectory ? { ...DIRECTORY_IMAGE_STEMS, nfo: ["movie"] } : null;
	return findSidecars(directory, {
		poster: [`${stem}-poster`, stem, ...(shared?.poster ?? [])],
		backdrop: [`${stem}-fanart`, `${stem}-thumb`, ...(shared?.backdrop ?? [])],
		nfo: [stem, ...(shared?.nfo ?? [])],
	});
}

function findSidecars(directory: Directory, stems: SidecarStems): Sidecars {
	function findReference(files: Map<string, FileTreeEntry>, role: keyof Sidecars): string | null {
		const [file] = stems[role].flatMap((stem) => files.get(stem) ?? []);
		return file ? `${getFileVersion(file)}:${joinTreePath(directory.path, file.name)}` : null;
	}

	return {
		poster: findReference(directory.imagesByStem, "poster"),
		backdrop: findReference(directory.imagesByStem, "backdrop"),
		nfo: findReference(directory.nfoFilesByStem, "nfo"),
	};
}
