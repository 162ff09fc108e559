import type { MediaItem } from "~/models/media-item";
import type { StreamLocation } from "./stream-location";

export type MediaMetadata = Pick<MediaItem, "durationSec" | "formats">;

/** An item as its source lists it. */
export interface SourceItem
	extends Pick<MediaItem, "kind" | "title" | "addedAt">,
		Partial<
			Omit<MediaItem, "id" | "sourceId" | "parentId" | "seriesId" | "kind" | "title" | "addedAt">
		> {
	/** Identifies the item within its source across syncs: its `remoteId` or `path`. */
	key: string;
	/** Differs whenever another field or the file's content differs. Sync skips unchanged items. */
	revision: string;
}

/** Everything that the app asks of a source. Failures are `AppError`s. */
export interface SourceClient {
	testConnection(signal?: AbortSignal): Promise<void>;
	/** Lists the whole source, one page at a time. */
	listItems(signal?: AbortSignal): AsyncIterable<SourceItem[]>;
	getStreamUrl(item: MediaItem): Promise<StreamLocation>;
	/** Reads the metadata that the listing lacks from the video file. */
	probeItem?(item: MediaItem, signal?: AbortSignal): Promise<MediaMetadata>;
}
