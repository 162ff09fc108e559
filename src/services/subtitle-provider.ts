import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "./file-storage";
import type { RangeReader } from "./range-reader";

export type SubtitleFormat = "srt" | "webvtt" | "ass" | "pgs";

/** A subtitle track or a font of one video. */
export interface SubtitleResource {
	/** Locates the resource for its provider. Unique within the video and stable across playbacks. */
	id: string;
	/** Differs whenever the content differs. */
	revision: string;
	/** Null for a track that is not a file of its own. */
	fileName: string | null;
	/** True if the app extracts it from the video file. */
	isEmbedded: boolean;
	/** Present if the app holds a copy, which is read instead of the provider's. */
	storagePath?: StoragePath;
}

export interface SubtitleTrack extends SubtitleResource {
	/** What draws the track: the app's overlay, a server's burn-in, or the playback engine. */
	renderer: "app" | "server" | "engine";
	/** Null unless `renderer` is `app`. */
	format: SubtitleFormat | null;
	language: string | null;
	title: string | null;
	isForced: boolean;
	isDefault: boolean;
}

/** Identifies a chosen track again, in the same video or in another episode. */
export type TrackChoice = Pick<SubtitleTrack, "id" | "format" | "language" | "title" | "isForced">;

export interface SubtitleListing {
	tracks: SubtitleTrack[];
	fonts: SubtitleResource[];
}

export const EMPTY_SUBTITLE_LISTING: SubtitleListing = { tracks: [], fonts: [] };

export interface SubtitleRequest {
	item: MediaItem;
	/** A `MediaFormat.versionId`. Defaults to the first version. */
	versionId?: string;
	signal?: AbortSignal;
}

export interface TrackExcerpt {
	/** A subtitle file with at least the cues of the requested range. */
	bytes: Uint8Array;
	/** False if `openTrack` needs one read per frame of the video. */
	isIndexed: boolean;
}

/** The subtitle tracks and fonts that a source holds for its videos. */
export interface SubtitleProvider {
	listSubtitles(request: SubtitleRequest): Promise<SubtitleListing>;
	/** Opens a track whose `renderer` is `app` as a subtitle file, in any text encoding. */
	openTrack(track: SubtitleTrack, request: SubtitleRequest): Promise<RangeReader>;
	/** Present if the provider lists embedded tracks, which are slow to read in full. */
	readExcerpt?(
		track: SubtitleTrack,
		range: { startMs: number; endMs: number },
		request: SubtitleRequest,
	): Promise<TrackExcerpt>;
	readFont(font: SubtitleResource, request: SubtitleRequest): Promise<Uint8Array>;
}
