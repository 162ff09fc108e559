import { useLayoutEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { PlaybackSession } from "~/domain/playback/playback-session";
import type { PlaybackRequest } from "~/domain/playback/resolve-playback";
import type { SessionState } from "~/domain/playback/session-state";
import { showErrorToast } from "~/primitives/toast";
import { useAppContext } from "~/state/app-context";
import { showSubtitleNotice } from "./subtitles/subtitle-text";

/** Plays `request` until the caller unmounts. Returns null on the first render. */
export function usePlaybackSession({
	mediaId,
	startPositionSec,
	versionId,
	queueId,
}: PlaybackRequest): PlaybackSession | null {
	const context = useAppContext();
	const [session, setSession] = useState<PlaybackSession | null>(null);

	// A layout effect starts the database reads before the first frame is drawn.
	useLayoutEffect(() => {
		const request = { mediaId, startPositionSec, versionId, queueId };
		const createdSession = new PlaybackSession(
			context,
			request,
			showErrorToast,
			showSubtitleNotice,
		);
		const subscription = AppState.addEventListener("change", () => createdSession.flushProgress());
		void createdSession.start();
		setSession(createdSession);
		return () => {
			subscription.remove();
			createdSession.close();
		};
	}, [context, mediaId, startPositionSec, versionId, queueId]);

	return session;
}

export function useSessionState(session: PlaybackSession): SessionState {
	return useSyncExternalStore(session.subscribe, session.getSnapshot);
}
