import { listFavouriteEntries } from "~/database/favourite-repository";
import { listPinnedFolderEntries } from "~/database/pinned-folder-repository";
import { listRecentlyAddedEntries } from "~/database/recently-added-repository";
import { listSources } from "~/database/source-repository";
import type { MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { listPinnedRoots, type PinnedRoot } from "../library/pinned-folders";
import { listContinueEntries, listHomeNextUpEntries } from "../playback/continue-watching";

const ROW_ENTRY_LIMIT = 20;

export interface HomeRows {
	hasSources: boolean;
	continueEntries: MediaEntry[];
	nextUpEntries: MediaEntry[];
	pinnedRoots: PinnedRoot[];
	pinnedEntries: MediaEntry[];
	favouriteEntries: MediaEntry[];
	recentlyAddedEntries: MediaEntry[];
}

/** Reads the rows together, so that they appear at once and none displaces another. */
export async function getHomeRows(context: AppContext): Promise<HomeRows> {
	const { database } = context;
	return {
		hasSources: (await listSources(database)).length > 0,
		continueEntries: await listContinueEntries(context, ROW_ENTRY_LIMIT),
		nextUpEntries: await listHomeNextUpEntries(context, ROW_ENTRY_LIMIT),
		pinnedRoots: await listPinnedRoots(context),
		pinnedEntries: await listPinnedFolderEntries(database),
		favouriteEntries: await listFavouriteEntries(database, ROW_ENTRY_LIMIT),
		recentlyAddedEntries: await listRecentlyAddedEntries(database, ROW_ENTRY_LIMIT),
	};
}
