import { router } from "expo-router";
import { t } from "i18next";
import type { AppContext } from "~/domain/app-context";
import { isAvailable } from "~/domain/library/availability";
import { listPlayOrderIds } from "~/domain/library/play-order";
import { storeQueue } from "~/domain/playback/queue";
import type { PlaybackRequest } from "~/domain/playback/resolve-playback";
import type { BrowseLocation, BrowseScope } from "~/models/browse-scope";
import type { MediaEntry } from "~/models/media-item";
import { showToast } from "~/primitives/toast";
import { useWorkflow } from "~/queries/use-workflow";

export function openPlayer(request: PlaybackRequest): void {
	router.navigate({ pathname: "/player/[mediaId]", params: { ...request } });
}

export function playEntry({ item }: MediaEntry): void {
	openPlayer({ mediaId: item.id });
}

export function openSeries(seriesId: string): void {
	router.navigate(`/series/${seriesId}`);
}

function openFolder({ sourceId, folderId }: BrowseLocation): void {
	router.navigate(folderId === null ? `/library/${sourceId}` : `/library/${sourceId}/${folderId}`);
}

/** Plays the videos of `scope` in its play order, from `firstId` if it is given. */
export async function playScope(
	context: AppContext,
	{ scope, firstId }: { scope: BrowseScope; firstId?: string },
): Promise<void> {
	const mediaIds = await listPlayOrderIds(context, scope, firstId);
	const mediaId = firstId ?? mediaIds[0];
	if (mediaId === undefined) {
		showToast(t("library.nothingToPlay"));
	} else {
		openPlayer({ mediaId, queueId: storeQueue(context, mediaIds) });
	}
}

/** Returns the handler for a tap on a tile. With `scope`, a home video continues with its other videos. */
export function useEntryOpener(scope?: BrowseScope): (entry: MediaEntry) => void {
	const { mutate: startPlayback } = useWorkflow(playScope);

	return function openEntry(entry) {
		const { item } = entry;
		if (item.kind === "folder") {
			openFolder({ sourceId: item.sourceId, folderId: item.id });
		} else if (item.kind === "movie") {
			router.navigate(`/movie/${item.id}`);
		} else if (item.kind === "series") {
			openSeries(item.id);
		} else if (item.kind === "home_video" && scope && isAvailable(entry)) {
			startPlayback({ scope, firstId: item.id });
		} else {
			openPlayer({ mediaId: item.id });
		}
	};
}
