import type { ObservableStore } from "~/services/observable-store";
import type { LoadedVideo, SessionState } from "./session-state";

/**
 * Calls `attach` for each stream that `session` passes to an engine. The function that it
 * returns is called when the session starts to replace that stream.
 */
export function observeVideo(
	session: ObservableStore<SessionState>,
	attach: (video: LoadedVideo) => () => void,
): void {
	let attachedVideo: LoadedVideo | null = null;
	let detach: (() => void) | null = null;

	session.subscribe(({ video, isResolving, error }) => {
		const activeVideo = isResolving || error ? null : video;
		if (activeVideo !== attachedVideo) {
			attachedVideo = activeVideo;
			detach?.();
			detach = activeVideo && attach(activeVideo);
		}
	});
}
