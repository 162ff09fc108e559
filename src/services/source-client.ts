import type { DownloadChoice, DownloadOption } from "~/models/download";
import type { FolderContentType } from "~/models/folder-content-type";
import type { MediaFormat, MediaItem } from "~/models/media-item";
import type { PlaybackProgress } from "~/models/playback-state";
import type { SkippedEntry } from "~/models/skipped-entry";
import type { Timeline } from "~/models/timeline";
import type { DownloadTarget } from "./download-target";
import type { MediaStream, StreamOptions } from "./media-stream";
import type { SubtitleProvider } from "./subtitle-provider";
import type { TimeThumbs } from "./time-thumbs";

export type MediaMetadata = Pick<MediaItem, "durationSec" | "formats">;

type ListedFields = Omit<MediaItem, "id" | "sourceId" | "parentId" | "seriesId">;

/** An item as its source lists it. */
export type SourceItem = Pick<ListedFields, "kind" | "title" | "addedAt"> &
	Partial<ListedFields> & {
		/** Identifies the item within its source across syncs: its `remoteId` or `path`. */
		key: string;
		/** Differs whenever another field or the file's content differs. Sync skips unchanged items. */
		revision: string;
		/** The key of its folder, listed before this item. Absent at the source's root. */
		parentKey?: string;
		/** The key of an episode's series, listed before this item. */
		seriesKey?: string;
	};

export interface ListingRequest {
	signal?: AbortSignal;
	/** Stands for the name of the root directory, which a file path lacks. */
	sourceName?: string;
	/** The user's overrides by folder path. */
	contentTypes?: ReadonlyMap<string, FolderContentType>;
	/** Lets a client skip the work for an unchanged item. Returns undefined for a new one. */
	getStoredRevision?(key: string): string | undefined;
	onEntrySkipped?(entry: SkippedEntry): void;
}

export interface SourcePage {
	items: SourceItem[];
	/** Items that still exist and have not changed since they were stored. */
	unchangedKeys?: string[];
	/** A folder that could not be listed. The stored items below it are kept. */
	unreadableFolderKey?: string;
	/** The source's own progress for videos on this or an earlier page. Null means unplayed. */
	progressByKey?: Map<string, PlaybackProgress | null>;
}

/** Everything that the app asks of a source. Failures are `AppError`s. */
export interface SourceClient {
	testConnection(signal?: AbortSignal): Promise<void>;
	/** Lists the whole source, one page at a time. */
	listItems(request: ListingRequest): AsyncIterable<SourcePage>;
	/** Set if `listItems` applies `ListingRequest.contentTypes`. */
	readonly supportsContentTypes?: boolean;
	/** Makes `listItems` list this folder and its descendants before the rest. */
	prioritizeFolder?(folderPath: string): void;
	getStreamUrl(item: MediaItem, options?: StreamOptions): Promise<MediaStream>;
	/** Lists the choices for `StreamOptions.versionId`, which the listing of an episode omits. */
	listVersions?(item: MediaItem, signal?: AbortSignal): Promise<MediaFormat[]>;
	getProgress?(item: MediaItem): Promise<PlaybackProgress | null>;
	pushProgress?(item: MediaItem, progress: PlaybackProgress): Promise<void>;
	/** Ends the playback that the source still shows for this device after a lost stop report. */
	stopStalePlayback?(): Promise<void>;
	/** Returns null if the source has no time thumbnails for `item`. */
	getTimeThumbs?(item: MediaItem, signal?: AbortSignal): Promise<TimeThumbs | null>;
	getTimeline?(item: MediaItem, signal?: AbortSignal): Promise<Timeline>;
	readonly subtitles?: SubtitleProvider;
	/** Lists the files that a download can choose from. Rejects if the account may not download. */
	listDownloadOptions?(item: MediaItem, signal: AbortSignal): Promise<DownloadOption[]>;
	/** Without it, or if it returns null, a download fetches the result of `getStreamUrl`. */
	getDownloadTarget?(
		item: MediaItem,
		choice: DownloadChoice,
		signal: AbortSignal,
	): Promise<DownloadTarget | null>;
	/** Reads the metadata that the listing lacks from the video file. */
	probeItem?(item: MediaItem, signal?: AbortSignal): Promise<MediaMetadata>;
	/** Returns the encoded image for an item's `posterPath` or `backdropPath`. */
	readArtwork?(artworkPath: string, signal?: AbortSignal): Promise<Uint8Array>;
	/** Revokes the app's access when the source is removed: a token or a folder grant. */
	revokeAccess?(): Promise<void>;
	/** Closes the client's connections. */
	close?(): Promise<void>;
}
