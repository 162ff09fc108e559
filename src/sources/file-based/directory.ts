import { splitIntoBatches } from "~/formats/batches";
import { isVideoFileName, splitFileName } from "~/formats/file-names/file-name";
import type { FileTreeEntry } from "~/services/file-tree";
import { isStrmPath } from "./tree-path";

/** Hidden entries, and the system directories of Synology, QNAP and Windows. */
const IGNORED_NAME =
	/^(?:\.|(?:@eaDir|@Recycle|#recycle|#snapshot|\$RECYCLE\.BIN|System Volume Information)$)/i;
const IMAGE_EXTENSIONS = new Set(["jpeg", "jpg", "png", "webp"]);
const INDEX_BATCH_SIZE = 100;

export interface DirectoryLocation {
	path: string;
	/** Empty for the root. */
	name: string;
	modifiedAtMs: number;
	/** Null for the root. */
	parent: Directory | null;
}

/** A listed directory with its entries grouped by role. */
export interface Directory extends DirectoryLocation {
	subdirectories: FileTreeEntry[];
	videos: FileTreeEntry[];
	/** Keyed by `createStemKey`. */
	imagesByStem: Map<string, FileTreeEntry>;
	/** Keyed by `createStemKey`. */
	nfoFilesByStem: Map<string, FileTreeEntry>;
}

/** Sidecar files match their video regardless of case and Unicode composition. */
export function createStemKey(stem: string): string {
	return stem.normalize("NFC").toLowerCase();
}

export async function indexDirectory(
	location: DirectoryLocation,
	entries: FileTreeEntry[],
	yieldIfDue: () => Promise<void>,
): Promise<Directory> {
	const directory: Directory = {
		...location,
		subdirectories: [],
		videos: [],
		imagesByStem: new Map(),
		nfoFilesByStem: new Map(),
	};
	for (const batch of splitIntoBatches(entries, INDEX_BATCH_SIZE)) {
		await yieldIfDue();
		for (const entry of batch.filter(({ name }) => !IGNORED_NAME.test(name))) {
			addEntry(directory, entry);
		}
	}
	return directory;
}

function addEntry(directory: Directory, entry: FileTreeEntry): void {
	const { stem, extension } = splitFileName(entry.name);
	if (entry.isDirectory) {
		directory.subdirectories.push(entry);
	} else if (isVideoFileName(entry.name) || isStrmPath(entry.name)) {
		directory.videos.push(entry);
	} else if (IMAGE_EXTENSIONS.has(extension)) {
		directory.imagesByStem.set(createStemKey(stem), entry);
	} else if (extension === "nfo") {
		directory.nfoFilesByStem.set(createStemKey(stem), entry);
	}
}

/** Returns `directory` and its ancestors, nearest first. */
export function listSelfAndAncestors(directory: Directory): Directory[] {
	return directory.parent ? [directory, ...listSelfAndAncestors(directory.parent)] : [directory];
}
