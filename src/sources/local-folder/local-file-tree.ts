import { AppError } from "~/models/app-error";
import type { FileTree } from "~/services/file-tree";
import type { FolderAccess, FolderChild } from "~/services/folder-access";
import { splitTreePath } from "../file-based/tree-path";

type Listing = Map<string, FolderChild>;

/** Presents a granted folder by path. `resolveRootUri` rejects once the grant is lost. */
export function createLocalFileTree(
	folderAccess: FolderAccess,
	resolveRootUri: () => Promise<string>,
): FileTree {
	// An entry's URI is known only from its parent's listing.
	const listingsByPath = new Map<string, Promise<Listing>>();

	async function loadListing(path: string): Promise<Listing> {
		try {
			const children = await folderAccess.listChildren(await resolveUri(path));
			const listing: Listing = new Map();
			for (const child of children) {
				listing.set(child.name, child);
			}
			return listing;
		} catch (error) {
			listingsByPath.delete(path);
			return throwAccessError(path, error);
		}
	}

	function refreshListing(path: string): Promise<Listing> {
		const listing = loadListing(path);
		listingsByPath.set(path, listing);
		return listing;
	}

	async function resolveUri(path: string): Promise<string> {
		if (path === "") {
			return resolveRootUri();
		}
		const { directoryPath, name } = splitTreePath(path);
		const listing = await (listingsByPath.get(directoryPath) ?? refreshListing(directoryPath));
		const child = listing.get(name);
		if (!child) {
			throw new AppError("not_found", `The folder has no entry at path=${path}`);
		}
		return child.uri;
	}

	/** The system's errors do not distinguish a lost grant from one unreadable entry. */
	async function throwAccessError(path: string, cause: unknown): Promise<never> {
		await resolveRootUri();
		throw cause instanceof AppError
			? cause
			: new AppError("unreadable_file", `Reading path=${path} failed`, { cause });
	}

	return {
		listDirectory: async (path) => [...(await refreshListing(path)).values()],
		async openReader(path) {
			const uri = await resolveUri(path);
			return folderAccess.openReader(uri).catch((error) => throwAccessError(path, error));
		},
		async getStreamUrl(path) {
			// A player would report a lost grant as an unsupported format.
			await resolveRootUri();
			return { url: await resolveUri(path) };
		},
	};
}
