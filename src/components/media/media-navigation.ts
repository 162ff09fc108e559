import { router } from "expo-router";
import type { PlaybackRequest } from "~/domain/playback/resolve-playback";

export function openPlayer(request: PlaybackRequest): void {
	router.navigate({ pathname: "/player/[mediaId]", params: { ...request } });
}
