import type { MediaEntry, MediaItem } from "./media-item";

export const COVER_ITEM_COUNT = 4;

export interface Channel {
	id: string;
	name: string;
	excludeFinished: boolean;
	excludeRecentlyStarted: boolean;
}

export interface ChannelSummary extends Channel {
	/** Counts each video once, excluded or not. */
	videoCount: number;
	/** The items of the first `COVER_ITEM_COUNT` entries. */
	coverItems: MediaItem[];
}

/** The values that the Channel Editor changes. */
export interface ChannelDraft extends Channel {
	entries: MediaEntry[];
}

/** One video of a channel whose series and folders have been expanded. */
export interface ChannelVideo {
	id: string;
	seriesId: string | null;
	/** Ascends with the play order of the video's series. */
	episodeRank: number;
	durationSec: number | null;
	isCompleted: boolean;
	/** Null if the video has no progress. */
	startedAtMs: number | null;
}
