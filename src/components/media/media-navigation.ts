import { router } from "expo-router";
import { t } from "i18next";
import type { AppContext } from "~/domain/app-context";
import { findFirstClipId, listPlayOrderIds } from "~/domain/library/play-order";
import { prefetchFirstVideo } from "~/domain/playback/first-video";
import { storeQueue } from "~/domain/playback/queue";
import type { PlaybackRequest } from "~/domain/playback/resolve-playback";
import type { BrowseScope } from "~/models/browse-scope";
import type { FeedScope } from "~/models/feed-scope";
import type { MediaEntry, MediaItem } from "~/models/media-item";
import { showToast } from "~/primitives/toast";
import { waitForDelay } from "~/services/delay";

/** A navigation blocks the thread while it renders, so the prefetch gets this long to run first. */
const MAX_PREFETCH_WAIT_MS = 30;

export async function openPlayer(context: AppContext, request: PlaybackRequest): Promise<void> {
	await Promise.race([prefetchFirstVideo(context, request), waitForDelay(MAX_PREFETCH_WAIT_MS)]);
	router.navigate({ pathname: "/player/[mediaId]", params: { ...request } });
}

export function openSeries(seriesId: string): void {
	router.navigate(`/series/${seriesId}`);
}

function openFeed(mediaId: string, scope: FeedScope): void {
	router.navigate({ pathname: "/feed/[mediaId]", params: { mediaId, ...scope } });
}

function getParentFolderScope({ sourceId, parentId }: MediaItem): FeedScope {
	return { type: "library", sourceId, folderId: parentId, searchText: "" };
}

/** Plays `scope` in its play order: in the Swipe Feed if it has only home videos, else in the Player. */
export async function playScope(context: AppContext, scope: BrowseScope): Promise<void> {
	const { sourceId, folderId, searchText } = scope;
	const firstClipId = await findFirstClipId(context, scope);
	if (firstClipId !== null) {
		openFeed(firstClipId, { type: "library", sourceId, folderId, searchText });
		return;
	}
	const mediaIds = await listPlayOrderIds(context, scope);
	const [mediaId] = mediaIds;
	if (mediaId === undefined) {
		showToast(t("library.nothingToPlay"));
	} else {
		await openPlayer(context, { mediaId, queueId: storeQueue(context, mediaIds) });
	}
}

/** Handles a tap on a tile. `feedScope` defaults to a home video's own folder. */
export function openEntry(context: AppContext, { item }: MediaEntry, feedScope?: FeedScope): void {
	switch (item.kind) {
		case "folder":
			router.navigate(`/library/${item.sourceId}/${item.id}`);
			break;
		case "movie":
			router.navigate(`/movie/${item.id}`);
			break;
		case "series":
			openSeries(item.id);
			break;
		case "episode":
			void openPlayer(context, { mediaId: item.id });
			break;
		case "home_video":
			openFeed(item.id, feedScope ?? getParentFolderScope(item));
			break;
	}
}
