import { getErrorCode, isSourceFailure } from "~/models/app-error";
import type { SkippedEntry } from "~/models/skipped-entry";
import type { FileTree } from "~/services/file-tree";
import { type Directory, type DirectoryLocation, indexDirectory } from "./directory";
import { DirectoryQueue } from "./directory-queue";
import { joinTreePath } from "./tree-path";

const LISTING_CONCURRENCY = 4;
/** Also ends a cycle of symbolic links. */
const MAX_DIRECTORY_DEPTH = 64;

export interface TreeWalk {
	fileTree: FileTree;
	signal?: AbortSignal;
	getPriorityPath(): string;
	yieldIfDue(): Promise<void>;
	onEntrySkipped?(entry: SkippedEntry): void;
}

export interface WalkStep {
	location: DirectoryLocation;
	/** Null if the directory is unreadable or too deep. */
	directory: Directory | null;
}

/** Lists every directory after its parent. Rejects only if the root cannot be listed. */
export async function* walkDirectories(walk: TreeWalk): AsyncGenerator<WalkStep> {
	const queue = new DirectoryQueue();
	const pendingSteps = [readDirectory(walk, { path: "", name: "", modifiedAtMs: 0, parent: null })];

	// Steps are consumed in request order, so the result does not depend on response times.
	for (let step = await pendingSteps.shift(); step; step = await pendingSteps.shift()) {
		yield step;
		walk.signal?.throwIfAborted();
		queue.setPriorityPath(walk.getPriorityPath());
		if (step.directory) {
			enqueueSubdirectories(queue, step.directory);
		}
		const locations = queue.takeDirectories(LISTING_CONCURRENCY - pendingSteps.length);
		const startedSteps = locations.map((location) => readDirectory(walk, location));
		// A step can reject while an earlier one is awaited, or after the walk has ended.
		void Promise.allSettled(startedSteps);
		pendingSteps.push(...startedSteps);
	}
}

/** Resolves if `error` concerns one entry, and rejects if the whole tree has become unreadable. */
export async function assertTreeReadable(walk: TreeWalk, error: unknown): Promise<void> {
	walk.signal?.throwIfAborted();
	if (isSourceFailure(error)) {
		await walk.fileTree.listDirectory("", walk.signal);
	}
}

async function readDirectory(walk: TreeWalk, location: DirectoryLocation): Promise<WalkStep> {
	if (location.path.split("/").length > MAX_DIRECTORY_DEPTH) {
		return skipDirectory(walk, location, "too_deep");
	}
	try {
		const entries = await walk.fileTree.listDirectory(location.path, walk.signal);
		return { location, directory: await indexDirectory(location, entries, walk.yieldIfDue) };
	} catch (error) {
		if (!location.parent) {
			throw error;
		}
		await assertTreeReadable(walk, error);
		const code = getErrorCode(error);
		return skipDirectory(
			walk,
			location,
			code === "forbidden" || code === "too_large" ? code : "unreadable",
		);
	}
}

function skipDirectory(
	walk: TreeWalk,
	location: DirectoryLocation,
	reason: SkippedEntry["reason"],
): WalkStep {
	walk.onEntrySkipped?.({ folderKey: location.path, name: location.name, reason });
	return { location, directory: null };
}

function enqueueSubdirectories(queue: DirectoryQueue, parent: Directory): void {
	// The queue returns the last addition first.
	for (const { name, modifiedAtMs } of [...parent.subdirectories].reverse()) {
		queue.addDirectory({ path: joinTreePath(parent.path, name), name, modifiedAtMs, parent });
	}
}
