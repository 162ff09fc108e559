import { useEffect } from "react";
import { AppState } from "react-native";
import { saveProgress } from "~/domain/playback/save-progress";
import { trackProgress } from "~/domain/playback/track-progress";
import type { MediaItem } from "~/models/media-item";
import { showErrorToast } from "~/primitives/toast";
import type { PlaybackEngine } from "~/services/playback-engine";
import { useAppContext } from "~/state/app-context";

/** Saves the engine's position as the progress of `item`, also on unmount and when the app leaves the foreground. */
export function useProgressTracking(engine: PlaybackEngine, item: MediaItem | undefined): void {
	const context = useAppContext();

	useEffect(() => {
		if (!item) {
			return;
		}
		const tracker = trackProgress(engine, (position) =>
			saveProgress(context, item, position).catch(showErrorToast),
		);
		const subscription = AppState.addEventListener("change", tracker.flush);
		return () => {
			subscription.remove();
			tracker.stop();
		};
	}, [context, engine, item]);
}
