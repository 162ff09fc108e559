import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { getPreviewUri } from "~/domain/thumbnails/preview";
import type { MediaItem } from "~/models/media-item";
import { useAppContext } from "~/state/app-context";

/** Resolves the URI of the item's image. Unmounting cancels a preview that is still queued. */
export function useArtworkUri(item: MediaItem | undefined): UseQueryResult<string> {
	const context = useAppContext();
	return useQuery({
		queryKey: ["artworkUri", item?.id],
		queryFn: item ? ({ signal }) => getPreviewUri(context, item, signal) : skipToken,
		// A video that cannot be decoded is not tried again each time its tile mounts.
		retryOnMount: false,
	});
}
