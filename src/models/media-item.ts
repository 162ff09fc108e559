import type { Download, DownloadState } from "./download";
import type { PlaybackState } from "./playback-state";
import type { Source } from "./source";

export const VIDEO_KINDS = ["movie", "episode", "home_video"] as const;

export type MediaKind = (typeof VIDEO_KINDS)[number] | "series" | "folder";

export const SPECIALS_SEASON = 0;

export const DEFAULT_ASPECT_RATIO = 16 / 9;

/** One version of a video. Codec names are ffmpeg's, such as `h264` and `aac`. */
export interface MediaFormat {
	/** Selects this version through `StreamOptions`. Only media servers have one. */
	versionId?: string;
	/** The server's name for the version, such as "Director's cut". */
	versionName?: string;
	/** Lowercase file extension, such as `mp4`. */
	container: string;
	/** Display size in pixels, after rotation. */
	width: number | null;
	height: number | null;
	videoCodec: string | null;
	audioTracks: AudioFormat[];
	sizeBytes: number | null;
}

/** Converts a coded frame size to that of a `MediaFormat`. A quarter turn swaps the sides. */
export function getDisplaySize(
	width: number | null = null,
	height: number | null = null,
	rotationDegrees = 0,
): Pick<MediaFormat, "width" | "height"> {
	return Math.abs(rotationDegrees) % 180 === 90
		? { width: height, height: width }
		: { width, height };
}

/** Returns the width divided by the height, or 16:9 if the size is unknown. */
export function getAspectRatio(format: MediaFormat | undefined): number {
	return format?.width && format.height ? format.width / format.height : DEFAULT_ASPECT_RATIO;
}

export interface AudioFormat {
	codec: string;
	/** ISO 639 code as the file or server states it. */
	language: string | null;
	channelCount: number | null;
}

export interface MediaItem {
	id: string;
	sourceId: string;
	/** The server's identifier. An item has either `remoteId` or `path`. */
	remoteId: string | null;
	/** Slash-separated path relative to the source's root. */
	path: string | null;
	kind: MediaKind;
	title: string;
	overview: string | null;
	year: number | null;
	durationSec: number | null;
	seriesId: string | null;
	season: number | null;
	episode: number | null;
	/** Artwork reference that the item's `SourceClient` resolves. */
	posterPath: string | null;
	backdropPath: string | null;
	blurhash: string | null;
	formats: MediaFormat[];
	parentId: string | null;
	addedAt: Date;
}

export function isVideo({ kind }: Pick<MediaItem, "kind">): boolean {
	return kind !== "folder" && kind !== "series";
}

/** An item with the related rows that its tile shows. */
export interface MediaEntry {
	item: MediaItem;
	source: Pick<Source, "id" | "type" | "name" | "status">;
	playbackState: PlaybackState | null;
	/** Null unless the item is an episode. */
	seriesTitle: string | null;
	/** The episodes of a series, the videos in and below a folder, or 1 for a video. */
	videoCount: number;
	/** True for a completed video, and for a series whose episodes are all completed. */
	isWatched: boolean;
	isFavourite: boolean;
	/** For a series, `done` if any of its episodes is. */
	downloadState: DownloadState | null;
}

export interface DownloadEntry extends MediaEntry {
	download: Download;
}
