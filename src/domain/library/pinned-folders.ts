import { deletePinnedFolder, insertPinnedFolder } from "~/database/pinned-folder-repository";
import type { AppContext } from "../app-context";

export function setFolderPinned(
	{ database }: AppContext,
	{ folderId, isPinned }: { folderId: string; isPinned: boolean },
): Promise<void> {
	return isPinned ? insertPinnedFolder(database, folderId) : deletePinnedFolder(database, folderId);
}
