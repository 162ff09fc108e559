import PQueue from "p-queue";
import { splitIntoBatches } from "~/formats/batches";
import type { VideoKind } from "~/formats/file-names/media-path";
import { readNfo } from "~/formats/nfo/parse-nfo";
import { getErrorCode } from "~/models/app-error";
import type { FolderContentType } from "~/models/folder-content-type";
import type { FileTree } from "~/services/file-tree";
import { readAndClose } from "~/services/range-reader";
import type { ListingRequest, SourceItem, SourcePage } from "~/services/source-client";
import { createTimeSlicer } from "~/services/time-slicer";
import { type Directory, listSelfAndAncestors } from "./directory";
import {
	applyNfo,
	createFolderItem,
	createVideoItems,
	isUnchangedVideo,
	type ScannedItem,
} from "./scanned-items";
import { findFolderSidecars, getReferencedPath, NO_SIDECARS } from "./sidecars";
import { joinTreePath, splitTreePath } from "./tree-path";
import { assertTreeReadable, type TreeWalk, walkDirectories } from "./walk-directories";

const PAGE_SIZE = 100;
const NFO_CONCURRENCY = 4;
/** Differs from every computed revision, so that the next scan reads the NFO file again. */
const INCOMPLETE_REVISION = "incomplete";

const FORCED_KINDS: Record<FolderContentType, VideoKind | undefined> = {
	automatic: undefined,
	movies: "movie",
	series: "episode",
	home_videos: "home_video",
};

interface Scan extends TreeWalk, ListingRequest {
	listedSeriesKeys: Set<string>;
	nfoQueue: PQueue;
}

interface ScannedDirectory {
	items: ScannedItem[];
	/** The videos that `items` omits; see `isUnchangedVideo`. */
	unchangedKeys: string[];
}

/** Lists the folders, series and videos of `fileTree`. */
export async function* scanFileTree(
	fileTree: FileTree,
	request: ListingRequest,
	getPriorityPath: () => string,
): AsyncGenerator<SourcePage> {
	const scan: Scan = {
		...request,
		fileTree,
		getPriorityPath,
		yieldIfDue: createTimeSlicer(),
		listedSeriesKeys: new Set(),
		nfoQueue: new PQueue({ concurrency: NFO_CONCURRENCY }),
	};
	for await (const { location, directory } of walkDirectories(scan)) {
		if (!directory) {
			yield { items: [], unchangedKeys: [location.path], unreadableFolderKey: location.path };
			continue;
		}
		const { items, unchangedKeys } = await scanDirectory(scan, directory);
		for (const pageItems of splitIntoBatches(items, PAGE_SIZE)) {
			yield await createPage(scan, pageItems);
		}
		if (unchangedKeys.length > 0) {
			yield { items: [], unchangedKeys };
		}
	}
}

async function scanDirectory(scan: Scan, directory: Directory): Promise<ScannedDirectory> {
	const options = {
		forcedKind: findForcedKind(scan, directory),
		sourceName: scan.sourceName ?? "",
	};
	const items = directory.parent
		? [createFolderItem(directory, findFolderSidecars(directory))]
		: [];
	const unchangedKeys: string[] = [];
	for (const file of directory.videos) {
		await scan.yieldIfDue();
		const path = joinTreePath(directory.path, file.name);
		if (isUnchangedVideo(directory, file, options, scan.getStoredRevision?.(path))) {
			unchangedKeys.push(path);
			continue;
		}
		const videoItems = createVideoItems(directory, file, options);
		items.push(...videoItems.filter(({ item }) => !isRepeatedSeries(scan, item)));
	}
	// A new folder is listed before its own turn, so that the user can open it during the scan.
	for (const { name, modifiedAtMs } of directory.subdirectories) {
		await scan.yieldIfDue();
		const path = joinTreePath(directory.path, name);
		if (scan.getStoredRevision?.(path) === undefined) {
			items.push(createFolderItem({ path, name, modifiedAtMs, parent: directory }, NO_SIDECARS));
		}
	}
	return { items, unchangedKeys };
}

/** The nearest folder with an override decides. */
function findForcedKind({ contentTypes }: Scan, directory: Directory): VideoKind | undefined {
	return listSelfAndAncestors(directory)
		.map(({ path }) => FORCED_KINDS[contentTypes?.get(path) ?? "automatic"])
		.find((kind) => kind !== undefined);
}

/** Records a series on its first occurrence. */
function isRepeatedSeries({ listedSeriesKeys }: Scan, item: SourceItem): boolean {
	const isRepeated = listedSeriesKeys.has(item.key);
	if (item.kind === "series") {
		listedSeriesKeys.add(item.key);
	}
	return isRepeated;
}

async function createPage(scan: Scan, scannedItems: ScannedItem[]): Promise<SourcePage> {
	const pendingItems: Promise<SourceItem>[] = [];
	const unchangedKeys: string[] = [];
	for (const scanned of scannedItems) {
		if (scan.getStoredRevision?.(scanned.item.key) === scanned.item.revision) {
			unchangedKeys.push(scanned.item.key);
		} else {
			pendingItems.push(completeItem(scan, scanned));
		}
	}
	return { items: await Promise.all(pendingItems), unchangedKeys };
}

async function completeItem(scan: Scan, scanned: ScannedItem): Promise<SourceItem> {
	const { item, nfoReference } = scanned;
	if (nfoReference === null) {
		return item;
	}
	const { fileTree, nfoQueue, signal } = scan;
	const nfoPath = getReferencedPath(nfoReference);
	try {
		const nfo = await nfoQueue.add(
			() => readAndClose(fileTree.openReader(nfoPath, signal), readNfo),
			{ signal },
		);
		return applyNfo(scanned, nfo);
	} catch (error) {
		await assertTreeReadable(scan, error);
		if (getErrorCode(error) === "too_large") {
			const { directoryPath, name } = splitTreePath(nfoPath);
			scan.onEntrySkipped?.({ folderKey: directoryPath, name, reason: "too_large" });
		}
		return { ...item, revision: INCOMPLETE_REVISION };
	}
}
