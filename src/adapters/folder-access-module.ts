import { requireNativeModule } from "expo";
import type { FolderChild, GrantedFolder } from "~/services/folder-access";

/** The native module in `modules/folder-access`. No function blocks the JavaScript thread. */
interface FolderAccessModule {
	/** Makes the grant for a directory that the picker has just returned persistent. */
	createBookmark(directoryUri: string): Promise<string>;
	/** Starts access to the directory. Rejects if the grant is lost. */
	resolveBookmark(bookmark: string): Promise<GrantedFolder>;
	releaseBookmark(bookmark: string): Promise<void>;
	/** Lists a granted directory or one of the app's own. */
	listChildren(directoryUri: string): Promise<FolderChild[]>;
	/** Sets the modification time of a `file://` URI to now. */
	touchFile(fileUri: string): Promise<void>;
	/** Deletes a `file://` URI with its contents. A missing path is not an error. */
	deleteRecursively(uri: string): Promise<void>;
	/** Android only. Opens a `content://` or `file://` URI for libVLC, which reads `fd://<descriptor>`. */
	openDescriptor(uri: string): Promise<number>;
	/** Android only. */
	closeDescriptor(descriptor: number): Promise<void>;
}

export const folderAccessModule = requireNativeModule<FolderAccessModule>("FolderAccess");
