import type { Chapter } from "~/models/timeline";
import { findChapterIndex } from "../playback/timeline";

const INTERVALS_SEC = [1, 2, 5, 10, 30, 60, 120, 300, 600];
const MIN_FRAME_COUNT = 3;
/** About three screens of frames. */
const MAX_INITIAL_FRAME_COUNT = 60;

/** One row of frames, which covers the time from `startSec` to `endSec`. */
export interface ContentMapRow {
	startSec: number;
	endSec: number;
	frameTimesSec: number[];
	/** The index of the chapter that this row starts, else null. */
	chapterIndex: number | null;
}

/** Lists the intervals that a video offers, finest first. `minIntervalSec` is its frame source's. */
export function listMapIntervals(durationSec: number, minIntervalSec: number): number[] {
	const coarserIntervalsSec = INTERVALS_SEC.filter(
		(intervalSec) => intervalSec > minIntervalSec && durationSec / intervalSec >= MIN_FRAME_COUNT,
	);
	return [minIntervalSec, ...coarserIntervalsSec];
}

export function getInitialIntervalSec(durationSec: number, intervalsSec: number[]): number {
	return (
		intervalsSec.find((intervalSec) => durationSec / intervalSec <= MAX_INITIAL_FRAME_COUNT) ??
		Math.max(...intervalsSec)
	);
}

interface ContentMapLayout {
	durationSec: number;
	intervalSec: number;
	columnCount: number;
	chapters: Chapter[];
}

/** Arranges one frame per `intervalSec` in rows. Each chapter starts a new row. */
export function createMapRows({
	durationSec,
	intervalSec,
	columnCount,
	chapters,
}: ContentMapLayout): ContentMapRow[] {
	const rows: ContentMapRow[] = [];
	let previousChapterIndex = -1;
	for (let timeSec = 0; timeSec < durationSec; timeSec += intervalSec) {
		const chapterIndex = findChapterIndex(chapters, timeSec);
		const startsChapter = chapterIndex !== previousChapterIndex;
		const endSec = Math.min(timeSec + intervalSec, durationSec);
		const row = rows.at(-1);
		if (row && !startsChapter && row.frameTimesSec.length < columnCount) {
			row.frameTimesSec.push(timeSec);
			row.endSec = endSec;
		} else {
			rows.push({
				startSec: timeSec,
				endSec,
				frameTimesSec: [timeSec],
				chapterIndex: startsChapter ? chapterIndex : null,
			});
		}
		previousChapterIndex = chapterIndex;
	}
	return rows;
}

export function findRowIndex(rows: ContentMapRow[], timeSec: number): number {
	return Math.max(
		0,
		rows.findLastIndex((row) => row.startSec <= timeSec),
	);
}
