import { useSyncExternalStore } from "react";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import type { SubtitleState } from "~/domain/subtitles/subtitle-state";

/** Reads one field of the session's subtitle state, and renders again only when it changes. */
export function useSubtitleState<Key extends keyof SubtitleState>(
	{ subtitles }: PlaybackSession,
	key: Key,
): SubtitleState[Key] {
	return useSyncExternalStore(subtitles.subscribe, () => subtitles.getSnapshot()[key]);
}
