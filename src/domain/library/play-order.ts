import { hasOnlyClips, listScopeEntries, listScopeVideoIds } from "~/database/browse-repository";
import type { BrowseScope } from "~/models/browse-scope";
import type { AppContext } from "../app-context";
import { createShuffleSeed, shuffleIds } from "./shuffle";

/** Lists the scope's videos in its play order. A shuffle is new each time. */
export async function listPlayOrderIds(
	{ database }: AppContext,
	scope: BrowseScope,
): Promise<string[]> {
	const videoIds = await listScopeVideoIds(database, scope);
	return scope.playOrder === "shuffle" ? shuffleIds(videoIds) : videoIds;
}

/** Returns the clip that starts the scope's play order, or null unless the scope has only home videos. */
export async function findFirstClipId(
	{ database }: AppContext,
	scope: BrowseScope,
): Promise<string | null> {
	if (!(await hasOnlyClips(database, scope))) {
		return null;
	}
	const order: Partial<BrowseScope> =
		scope.playOrder === "shuffle" ? { sort: "random", shuffleSeed: createShuffleSeed() } : {};
	const [entry] = await listScopeEntries(
		database,
		{ ...scope, ...order, view: "media" },
		{ offset: 0, limit: 1 },
	);
	return entry?.item.id ?? null;
}
