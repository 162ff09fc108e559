import { type QueryClient, skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { getTableName } from "drizzle-orm";
import { use } from "react";
import { mediaItems } from "~/database/schema/media-items";
import { sources } from "~/database/schema/sources";
import type { AppContext } from "~/domain/app-context";
import {
	type ArtworkShape,
	findArtworkOwner,
	getArtworkUri,
	usesDescendantArtwork,
} from "~/domain/thumbnails/artwork";
import type { MediaItem } from "~/models/media-item";
import { useAppContext } from "~/state/app-context";
import { ScreenFocusContext } from "~/state/screen-focus";

const ARTWORK_QUERY_NAME = "artworkUri";
/** Keeps memory flat while thousands of tiles scroll by. The file stays cached. */
const ARTWORK_GC_TIME_MS = 30_000;

/**
 * Resolves the URI of the item's image. A request that is still queued is cancelled
 * when its tile scrolls away or another screen covers it.
 */
export function useArtworkUri(
	item: MediaItem | undefined,
	shape: ArtworkShape = "portrait",
): UseQueryResult<string> {
	const context = useAppContext();
	const owner = useArtworkOwner(item);
	return useQuery({
		queryKey: [
			ARTWORK_QUERY_NAME,
			shape,
			owner?.id,
			owner?.posterPath,
			owner?.backdropPath,
			owner?.addedAt.getTime(),
		],
		queryFn: owner ? ({ signal }) => getArtworkUri(context, owner, shape, signal) : skipToken,
		// A video that cannot be decoded is not tried again each time its tile mounts.
		retryOnMount: false,
		gcTime: ARTWORK_GC_TIME_MS,
		subscribed: use(ScreenFocusContext),
	});
}

/** Follows the database, because a scan stores a folder before its contents. */
function useArtworkOwner(item: MediaItem | undefined): MediaItem | undefined {
	const context = useAppContext();
	const container = item && usesDescendantArtwork(item) ? item : undefined;
	const { data: owner } = useQuery({
		queryKey: ["artworkOwner", container?.id],
		queryFn: container
			? async () => (await findArtworkOwner(context, container)) ?? container
			: skipToken,
		meta: { tableNames: [getTableName(mediaItems)] },
		gcTime: ARTWORK_GC_TIME_MS,
		subscribed: use(ScreenFocusContext),
	});
	return container ? owner : item;
}

/** Retries failed artwork when a source syncs or changes status, and all artwork when the cache is cleared. */
export function reloadArtworkOnChanges(queryClient: QueryClient, context: AppContext): void {
	const queryKey = [ARTWORK_QUERY_NAME];
	context.cache.generation.subscribe(() => queryClient.resetQueries({ queryKey }));
	context.database.subscribeToWrites(({ tableName }) => {
		if (tableName === getTableName(sources)) {
			void queryClient.resetQueries({
				queryKey,
				predicate: ({ state }) => state.status === "error",
			});
		}
	});
}
