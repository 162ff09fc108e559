import type { PlaybackRequest } from "~/domain/playback/resolve-playback";
import type { FeedScope } from "~/models/feed-scope";
import type { MediaEntry } from "~/models/media-item";
import { useAppContext } from "~/state/app-context";
import { openEntry, openPlayer } from "./media-navigation";

interface MediaNavigation {
	openPlayer(request: PlaybackRequest): void;
	/** Opens the Player, whatever the entry's kind. */
	playEntry(entry: MediaEntry): void;
	openEntry(entry: MediaEntry, feedScope?: FeedScope): void;
}

export function useMediaNavigation(): MediaNavigation {
	const context = useAppContext();
	return {
		openPlayer: (request) => void openPlayer(context, request),
		playEntry: ({ item }) => void openPlayer(context, { mediaId: item.id }),
		openEntry: (entry, feedScope) => openEntry(context, entry, feedScope),
	};
}
