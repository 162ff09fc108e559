import { createObservableStore } from "~/services/observable-store";
import type { LoadRequest, PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";

export interface FakeEngine extends PlaybackEngine {
	readonly loadRequests: LoadRequest[];
	isReleased: boolean;
	/** Emits a snapshot as the native player would. */
	update(changes: Partial<PlaybackSnapshot>): void;
}

/** An engine that stays in `loading` until the test calls `update`. */
export function createFakeEngine(): FakeEngine {
	const store = createObservableStore<PlaybackSnapshot>({
		status: "loading",
		isPaused: true,
		positionSec: 0,
		durationSec: null,
	});
	const engine: FakeEngine = {
		...store,
		VideoSurface: () => null,
		loadRequests: [],
		isReleased: false,
		load(request) {
			engine.loadRequests.push(request);
			store.update({
				status: "loading",
				isPaused: request.isPaused,
				positionSec: request.startPositionSec,
			});
		},
		play: () => store.update({ isPaused: false }),
		pause: () => store.update({ isPaused: true }),
		seek: (positionSec) => store.update({ positionSec }),
		release() {
			engine.isReleased = true;
		},
	};
	return engine;
}
