import { useSyncExternalStore } from "react";
import type { ClipPlayer } from "~/domain/feed/clip-player";
import type { SessionState } from "~/domain/playback/session-state";

export interface ClipProps {
	mediaId: string;
	player: ClipPlayer;
}

/** `video` is null while the player's engine holds no video, or that of an earlier page. */
export function useClip({ mediaId, player }: ClipProps): Pick<SessionState, "video" | "error"> {
	const { video, error } = useSyncExternalStore(player.subscribe, player.getSnapshot);
	return { video: video?.entry.item.id === mediaId ? video : null, error };
}
