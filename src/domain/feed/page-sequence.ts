import type { PlayOrder } from "~/models/browse-scope";
import { shuffleIds } from "../library/shuffle";

export type FeedPage =
	/** `clipIndex` is the clip's index in the sort order, or in its shuffle cycle. */
	| { type: "clip"; mediaId: string; clipIndex: number }
	/** Follows the last clip and offers to start again. */
	| { type: "end" };

export interface PageSequence {
	/** Returns the page at `offset` from the first clip played, or null beyond either end. */
	getPage(offset: number): FeedPage | null;
}

/** `clipIds` is in sort order and contains `firstId`. */
export function createPageSequence(
	clipIds: string[],
	firstId: string,
	playOrder: PlayOrder,
): PageSequence {
	// The second cycle of a single clip would have to start with the previous clip.
	return playOrder === "shuffle" && clipIds.length > 1
		? createShuffledSequence(clipIds, firstId)
		: createSortedSequence(clipIds, firstId);
}

function createSortedSequence(clipIds: string[], firstId: string): PageSequence {
	const firstIndex = clipIds.indexOf(firstId);
	return {
		getPage(offset) {
			const clipIndex = firstIndex + offset;
			return clipIndex === clipIds.length ? { type: "end" } : getClipPage(clipIds, clipIndex);
		},
	};
}

/** Keeps every cycle, so that swiping down retraces the clips played. */
function createShuffledSequence(clipIds: string[], firstId: string): PageSequence {
	const cycles = [createCycle(clipIds, firstId)];
	return {
		getPage(offset) {
			const cycleIndex = Math.floor(offset / clipIds.length);
			while (cycles.length <= cycleIndex) {
				cycles.push(createNextCycle(cycles.at(-1) ?? clipIds));
			}
			return getClipPage(cycles[cycleIndex] ?? [], offset % clipIds.length);
		},
	};
}

function createCycle(clipIds: string[], firstId: string): string[] {
	return [firstId, ...shuffleIds(clipIds.filter((id) => id !== firstId))];
}

/** Starts with any clip but the last one of `previousCycle`. */
function createNextCycle(previousCycle: string[]): string[] {
	const firstId = previousCycle[Math.floor(Math.random() * (previousCycle.length - 1))];
	return firstId === undefined ? [] : createCycle(previousCycle, firstId);
}

function getClipPage(clipIds: string[], clipIndex: number): FeedPage | null {
	const mediaId = clipIds[clipIndex];
	return mediaId === undefined ? null : { type: "clip", mediaId, clipIndex };
}
