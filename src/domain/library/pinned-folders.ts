import { listScopeEntries } from "~/database/browse-repository";
import {
	deletePinnedFolder,
	insertPinnedFolder,
	isFolderPinned,
} from "~/database/pinned-folder-repository";
import {
	deletePinnedSource,
	insertPinnedSource,
	listPinnedSources,
} from "~/database/pinned-source-repository";
import { type BrowseLocation, DEFAULT_BROWSE_OPTIONS } from "~/models/browse-scope";
import type { MediaItem } from "~/models/media-item";
import type { Source } from "~/models/source";
import type { AppContext } from "../app-context";

export interface PinnedRoot {
	source: Source;
	/** Supplies the artwork. Null if the source has no videos. */
	coverItem: MediaItem | null;
}

export function setFolderPinned(
	{ database }: AppContext,
	{ sourceId, folderId, isPinned }: BrowseLocation & { isPinned: boolean },
): Promise<void> {
	if (folderId === null) {
		return isPinned
			? insertPinnedSource(database, sourceId)
			: deletePinnedSource(database, sourceId);
	}
	return isPinned ? insertPinnedFolder(database, folderId) : deletePinnedFolder(database, folderId);
}

export async function isLocationPinned(
	{ database }: AppContext,
	{ sourceId, folderId }: BrowseLocation,
): Promise<boolean> {
	return folderId === null
		? (await listPinnedSources(database)).some((source) => source.id === sourceId)
		: isFolderPinned(database, folderId);
}

export async function listPinnedRoots({ database }: AppContext): Promise<PinnedRoot[]> {
	const roots: PinnedRoot[] = [];
	for (const source of await listPinnedSources(database)) {
		const scope = {
			...DEFAULT_BROWSE_OPTIONS,
			sourceId: source.id,
			folderId: null,
			searchText: "",
		};
		const [firstEntry] = await listScopeEntries(database, scope, { offset: 0, limit: 1 });
		roots.push({ source, coverItem: firstEntry?.item ?? null });
	}
	return roots;
}
