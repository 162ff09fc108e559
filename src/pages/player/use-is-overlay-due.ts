import { useEffect, useState } from "react";
import { isVideoLoaded } from "~/services/engine-store";
import type { PlaybackEngine } from "~/services/playback-engine";

/** Most videos load sooner, and a spinner would only flash. */
const MAX_OVERLAY_DELAY_MS = 200;

/**
 * Returns true once the first video has loaded or `MAX_OVERLAY_DELAY_MS` has passed. Until then
 * the engine needs the thread to seek and start, and rendering the controls would delay it.
 */
export function useIsOverlayDue(engine: PlaybackEngine | undefined): boolean {
	const [isDue, setIsDue] = useState(false);

	useEffect(() => {
		const timer = setTimeout(() => setIsDue(true), MAX_OVERLAY_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);

	useEffect(
		() =>
			engine?.subscribe((snapshot) => {
				if (isVideoLoaded(snapshot)) {
					setIsDue(true);
				}
			}),
		[engine],
	);

	return isDue;
}
