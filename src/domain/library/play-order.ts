import { listScopeVideoIds } from "~/database/browse-repository";
import type { BrowseScope } from "~/models/browse-scope";
import type { AppContext } from "../app-context";

/** Lists the scope's videos in its play order. A shuffle is new each time and starts at `firstId`. */
export async function listPlayOrderIds(
	{ database }: AppContext,
	scope: BrowseScope,
	firstId?: string,
): Promise<string[]> {
	const videoIds = await listScopeVideoIds(database, scope);
	if (scope.playOrder === "sequential") {
		return videoIds;
	}
	const otherIds = shuffleIds(videoIds.filter((id) => id !== firstId));
	return firstId === undefined ? otherIds : [firstId, ...otherIds];
}

/** The inside-out Fisher–Yates shuffle. */
function shuffleIds(ids: string[]): string[] {
	const shuffledIds: string[] = [];
	for (const id of ids) {
		const targetIndex = Math.floor(Math.random() * (shuffledIds.length + 1));
		shuffledIds.push(shuffledIds[targetIndex] ?? id);
		shuffledIds[targetIndex] = id;
	}
	return shuffledIds;
}
