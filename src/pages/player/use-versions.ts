import { useQuery } from "@tanstack/react-query";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { requestFromSource } from "~/domain/sources/source-requests";
import type { MediaFormat } from "~/models/media-item";
import { useAppContext } from "~/state/app-context";

/** Lists the versions of a video that a server streams. Empty for any other video, and until they have loaded. */
export function useVersions({ entry: { item }, stream }: LoadedVideo): MediaFormat[] {
	const context = useAppContext();
	const { data } = useQuery({
		queryKey: ["versions", item.id],
		queryFn: ({ signal }) =>
			requestFromSource(
				context,
				item.sourceId,
				(client) => client.listVersions?.(item, signal) ?? [],
			),
		enabled: stream.session !== undefined,
		staleTime: 0,
	});
	return data ?? [];
}
