import type { ObservableStore } from "~/services/observable-store";
import { isSameFile, type LoadedVideo, type SessionState } from "../playback/session-state";
import type { SubtitleState } from "./subtitle-state";

export interface BurnInHost extends ObservableStore<SessionState> {
	/** Requests the stream again. Undefined asks for one without subtitles. */
	setBurnedSubtitles(trackId: string | undefined): Promise<void>;
}

/**
 * Has the server burn in the primary track whenever it needs that.
 * Calls `onFailure`, which must deselect the track, if the server refuses or its stream fails.
 */
export function synchronizeBurnIn(
	host: BurnInHost,
	store: ObservableStore<SubtitleState>,
	onFailure: () => void,
): void {
	let request: { video: LoadedVideo; trackId: string | undefined } | undefined;

	/** Another episode or version starts without burned subtitles. */
	function getRequestedTrackId(): string | undefined {
		const { video, requestedEntry } = host.getSnapshot();
		const isCurrent = video && request && isSameFile(request.video, video);
		return isCurrent && requestedEntry === video.entry ? request?.trackId : undefined;
	}

	store.subscribe(({ primary }) => {
		const { video, requestedEntry } = host.getSnapshot();
		const trackId = primary?.track.renderer === "server" ? primary.track.id : undefined;
		if (video && requestedEntry === video.entry && trackId !== getRequestedTrackId()) {
			request = { video, trackId };
			void host.setBurnedSubtitles(trackId);
		}
	});

	host.subscribe(({ video, isResolving, error }) => {
		const trackId = getRequestedTrackId();
		const hasFailed = error !== null || video?.stream.burnedSubtitleId !== trackId;
		if (trackId !== undefined && !isResolving && hasFailed) {
			onFailure();
		}
	});
}
