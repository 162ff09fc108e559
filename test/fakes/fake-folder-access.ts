import type { FolderAccess, FolderChild, GrantedFolder } from "~/services/folder-access";
import type { RangeReader } from "~/services/range-reader";
import { joinTreePath } from "~/sources/file-based/tree-path";
import { MemoryFileTree } from "./memory-file-tree";

const ROOT_URI = "content://videos/";

/** Grants one folder, "Videos", whose contents are `tree`. */
export class FakeFolderAccess implements FolderAccess {
	readonly tree = new MemoryFileTree();
	/** Deleting a bookmark revokes its grant. */
	readonly grantedBookmarks = new Set<string>();
	isPickerCancelled = false;
	private pickCount = 0;

	async pickFolder(): Promise<GrantedFolder | null> {
		if (this.isPickerCancelled) {
			return null;
		}
		this.pickCount += 1;
		const bookmark = `bookmark-${this.pickCount}`;
		this.grantedBookmarks.add(bookmark);
		return this.resolveBookmark(bookmark);
	}

	async resolveBookmark(bookmark: string): Promise<GrantedFolder> {
		if (!this.grantedBookmarks.has(bookmark)) {
			throw new Error(`No grant exists for bookmark=${bookmark}`);
		}
		return { uri: ROOT_URI, name: "Videos", bookmark };
	}

	async releaseBookmark(bookmark: string): Promise<void> {
		this.grantedBookmarks.delete(bookmark);
	}

	async listChildren(directoryUri: string): Promise<FolderChild[]> {
		const path = directoryUri.slice(ROOT_URI.length);
		const entries = await this.tree.listDirectory(path);
		return entries.map((entry) => ({ ...entry, uri: ROOT_URI + joinTreePath(path, entry.name) }));
	}

	openReader(fileUri: string): Promise<RangeReader> {
		return this.tree.openReader(fileUri.slice(ROOT_URI.length));
	}
}
