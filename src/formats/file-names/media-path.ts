import type { VIDEO_KINDS } from "~/models/media-item";

export type VideoKind = (typeof VIDEO_KINDS)[number];

/** What the path of a video file says about its content. */
export interface MediaPath {
	kind: VideoKind;
	/** The series title for an episode. */
	title: string;
	/** The year of the series for an episode. */
	year: number | null;
	/** 0 for specials. */
	season: number | null;
	/** The first episode of a multi-episode file. */
	episode: number | null;
	episodeTitle: string | null;
	/** Relative path of the directory of the whole series. Null if the series has none of its own. */
	seriesDirectory: string | null;
}
