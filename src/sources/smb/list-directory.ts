import { AppError } from "~/models/app-error";
import type { FileTreeEntry } from "~/services/file-tree";
import type { SmbConnection } from "./protocol/connection";
import { closeHandle, type FileHandle, openHandle } from "./protocol/file-handle";
import { type DirectoryEntry, queryDirectoryPage } from "./protocol/query-directory";

/** Ends the listing of a server that repeats its pages. */
const MAX_ENTRY_COUNT = 500_000;
/** An empty name, "." and "..", and any name that is more than one path segment. */
const IRREGULAR_NAME_PATTERN = /^\.{0,2}$|[/\\]/;

/** Lists `path` without its hidden and irregular entries. */
export async function listSmbDirectory(
	connection: SmbConnection,
	path: string,
	signal?: AbortSignal,
): Promise<FileTreeEntry[]> {
	const handle = await openHandle(connection, path, "directory");
	try {
		const entries = await readAllPages(handle, signal);
		return entries.flatMap(({ isHidden, ...entry }) =>
			isHidden || IRREGULAR_NAME_PATTERN.test(entry.name) ? [] : [entry],
		);
	} finally {
		// Awaiting CLOSE would add a round trip to every directory of a scan.
		void closeHandle(handle);
	}
}

async function readAllPages(handle: FileHandle, signal?: AbortSignal): Promise<DirectoryEntry[]> {
	const entries: DirectoryEntry[] = [];
	while (entries.length <= MAX_ENTRY_COUNT) {
		signal?.throwIfAborted();
		const page = await queryDirectoryPage(handle);
		if (page.length === 0) {
			return entries;
		}
		entries.push(...page);
	}
	throw new AppError("too_large", `Directory exceeds maxEntryCount=${MAX_ENTRY_COUNT}`);
}
