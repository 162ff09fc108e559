import type { AppContext } from "../app-context";
import { reportPlayback } from "../progress-sync/report-playback";
import { saveProgress } from "./save-progress";
import type { LoadedVideo } from "./session-state";
import { type ProgressTracker, trackProgress } from "./track-progress";

/** Saves the progress of a video that has just been passed to `load`, and reports it to its server. */
export function recordPlayback(
	context: AppContext,
	{ entry: { item }, stream: { session }, engine }: Omit<LoadedVideo, "engineKind">,
	onSaveError: (error: unknown) => void,
	canComplete = (): boolean => true,
): ProgressTracker {
	const tracker = trackProgress(engine, (position) =>
		saveProgress(context, item, position, canComplete()).catch(onSaveError),
	);
	const stopReporting = session && reportPlayback(context, { item, session, engine });
	return {
		flush: tracker.flush,
		stop() {
			tracker.stop();
			stopReporting?.();
		},
	};
}
