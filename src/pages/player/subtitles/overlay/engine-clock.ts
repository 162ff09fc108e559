import type { SubtitleClock } from "~/components/subtitles/subtitle-clock";
import { estimatePositionSec } from "~/domain/playback/transport";
import { convertToTrackTimeMs } from "~/domain/subtitles/transcript";
import { isPlaying } from "~/services/engine-store";
import type { PlaybackEngine } from "~/services/playback-engine";

/** A position event can be this far behind the estimate before it, because it takes time to arrive. */
const MAX_JITTER_MS = 150;

/** While it runs, the clock holds instead of stepping back, so that a cue that has ended stays hidden. */
export function createEngineClock(engine: PlaybackEngine, offsetMs: number): SubtitleClock {
	let latestTimeMs = Number.NEGATIVE_INFINITY;
	return {
		getTimeMs() {
			const snapshot = engine.getSnapshot();
			const timeMs = convertToTrackTimeMs(estimatePositionSec(snapshot), offsetMs);
			const isContinuous = isPlaying(snapshot) && latestTimeMs - timeMs <= MAX_JITTER_MS;
			latestTimeMs = isContinuous ? Math.max(latestTimeMs, timeMs) : timeMs;
			return latestTimeMs;
		},
		isRunning: () => isPlaying(engine.getSnapshot()),
		getRate: () => engine.getSnapshot().rate,
		subscribe: engine.subscribe,
	};
}
