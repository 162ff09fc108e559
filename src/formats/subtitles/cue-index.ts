import { type CueTiming, compareStartTimes } from "./cue";

const CUES_PER_BUCKET = 256;

export interface CueIndex<Item extends CueTiming> {
	/** Returns the cues that cover `timeMs`, in order of start time. */
	findActiveCues(timeMs: number): Item[];
	/** Returns the first time after `timeMs` at which a cue starts or ends, or `Infinity`. */
	findNextChangeMs(timeMs: number): number;
}

/** For each cue, returns the index of the nearest earlier cue that ends after it, or -1. */
function findEnclosingIndexes(cues: CueTiming[]): Int32Array {
	const enclosingIndexes = new Int32Array(cues.length);
	cues.forEach((cue, index) => {
		let candidateIndex = index - 1;
		while ((cues[candidateIndex]?.endMs ?? Infinity) <= cue.endMs && candidateIndex >= 0) {
			candidateIndex = enclosingIndexes[candidateIndex] ?? -1;
		}
		enclosingIndexes[index] = candidateIndex;
	});
	return enclosingIndexes;
}

/** Counts the sorted `startTimesMs` up to `timeMs`, given that the count is from `minCount` to `maxCount`. */
function searchStartCount(
	startTimesMs: Float64Array,
	timeMs: number,
	minCount: number,
	maxCount: number,
): number {
	let low = minCount;
	let high = maxCount;
	while (low < high) {
		const middle = (low + high) >>> 1;
		if ((startTimesMs[middle] ?? Infinity) <= timeMs) {
			low = middle + 1;
		} else {
			high = middle;
		}
	}
	return low;
}

/** Divides the track into buckets of equal duration, so that a search covers one bucket only. */
function createStartCounter(cues: CueTiming[]): (timeMs: number) => number {
	const startTimesMs = Float64Array.from(cues, (cue) => cue.startMs);
	const bucketCount = Math.ceil(cues.length / CUES_PER_BUCKET);
	const bucketDurationMs = Math.ceil(((cues.at(-1)?.startMs ?? 0) + 1) / bucketCount);
	const bucketStartCounts = Int32Array.from({ length: bucketCount }, (_, bucketIndex) =>
		searchStartCount(startTimesMs, bucketIndex * bucketDurationMs, 0, cues.length),
	);
	return (timeMs) => {
		const bucketIndex = Math.floor(timeMs / bucketDurationMs);
		const minCount = bucketStartCounts[bucketIndex] ?? 0;
		const maxCount = bucketStartCounts[bucketIndex + 1] ?? cues.length;
		return searchStartCount(startTimesMs, timeMs, minCount, maxCount);
	};
}

/** A lookup is a binary search, then a backward scan that skips over the cues that have ended. */
export function createCueIndex<Item extends CueTiming>(items: readonly Item[]): CueIndex<Item> {
	const cues = [...items].sort(compareStartTimes);
	const countStartedCues = createStartCounter(cues);
	const enclosingIndexes = findEnclosingIndexes(cues);

	function findActiveCues(timeMs: number): Item[] {
		const activeCues: Item[] = [];
		let index = countStartedCues(timeMs) - 1;
		while (index >= 0) {
			const cue = cues[index];
			if (cue && cue.endMs > timeMs) {
				activeCues.push(cue);
				index -= 1;
			} else {
				index = enclosingIndexes[index] ?? -1;
			}
		}
		return activeCues.reverse();
	}

	function findNextChangeMs(timeMs: number): number {
		const nextStartMs = cues[countStartedCues(timeMs)]?.startMs ?? Infinity;
		return findActiveCues(timeMs).reduce((minMs, cue) => Math.min(minMs, cue.endMs), nextStartMs);
	}

	return { findActiveCues, findNextChangeMs };
}
