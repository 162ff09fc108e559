export interface Chapter {
	startSec: number;
	/** Empty if the chapter has no name. */
	title: string;
}

export interface SkipRange {
	kind: "intro" | "outro";
	startSec: number;
	endSec: number;
}

/** What a source knows about the structure of one video. */
export interface Timeline {
	chapters: Chapter[];
	/** Only the ranges that a server has marked. */
	skipRanges: SkipRange[];
}

export const EMPTY_TIMELINE: Timeline = { chapters: [], skipRanges: [] };
