import type { FileTreeEntry } from "./file-tree";
import type { RangeReader } from "./range-reader";

export interface GrantedFolder {
	/** Valid until the app exits. */
	uri: string;
	name: string;
	/** Restores the grant after a restart. */
	bookmark: string;
}

export interface FolderChild extends FileTreeEntry {
	/** Opaque: on Android it cannot be derived from the parent's URI and `name`. */
	uri: string;
}

/** Read access to the folders that the user grants through the system picker. */
export interface FolderAccess {
	/** Returns null if the user cancels. */
	pickFolder(): Promise<GrantedFolder | null>;
	/** Rejects if the grant was revoked or the folder was deleted. The returned bookmark may be renewed. */
	resolveBookmark(bookmark: string): Promise<GrantedFolder>;
	/** Gives up the grant. A grant that is already lost is not an error. */
	releaseBookmark(bookmark: string): Promise<void>;
	listChildren(directoryUri: string): Promise<FolderChild[]>;
	openReader(fileUri: string): Promise<RangeReader>;
}
