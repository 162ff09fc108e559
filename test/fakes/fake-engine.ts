import { createEngineStore } from "~/services/engine-store";
import type {
	EngineOptions,
	LoadRequest,
	PlaybackEngine,
	PlaybackSnapshot,
} from "~/services/playback-engine";

export interface FakeEngine extends PlaybackEngine {
	readonly kind: "system" | "compat";
	readonly options: EngineOptions;
	readonly loadRequests: LoadRequest[];
	isReleased: boolean;
	/** Emits a snapshot as the native player would. */
	update(changes: Partial<PlaybackSnapshot>): void;
}

/** An engine that stays in `loading` until the test calls `update`. */
export function createFakeEngine(
	kind: FakeEngine["kind"] = "system",
	options: EngineOptions = {},
): FakeEngine {
	const { getSnapshot, subscribe, update, beginLoad, beginSeek } = createEngineStore();
	const engine: FakeEngine = {
		kind,
		options,
		capabilities: { pictureInPicture: kind === "system", casting: kind === "system" },
		getSnapshot,
		subscribe,
		update,
		VideoSurface: () => null,
		loadRequests: [],
		isReleased: false,
		load(request) {
			engine.loadRequests.push(request);
			beginLoad(request);
		},
		play: () => update({ isPaused: false }),
		pause: () => update({ isPaused: true }),
		seek: beginSeek,
		setRate: (rate) => update({ rate }),
		setVolume: (volume) => update({ volume }),
		selectAudioTrack: (audioTrackId) => update({ audioTrackId }),
		selectSubtitleTrack: (subtitleTrackId) => update({ subtitleTrackId }),
		startPictureInPicture: async () => update({ isInPictureInPicture: true }),
		release() {
			engine.isReleased = true;
		},
	};
	return engine;
}
