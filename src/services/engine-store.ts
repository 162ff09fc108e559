import { createObservableStore, type WritableStore } from "./observable-store";
import type { LoadRequest, PlaybackSnapshot } from "./playback-engine";

/** Neither library has a seek-completed event; a position this close to the target ends the seek. */
const SEEK_TOLERANCE_SEC = 1.5;
/** An inexact seek never reports a position near its target. */
const SEEK_TIMEOUT_MS = 2000;

const UNLOADED_VIDEO = {
	status: "loading",
	durationSec: null,
	hasFirstFrame: false,
	videoSize: null,
	audioTracks: [],
	audioTrackId: null,
	subtitleTracks: [],
	subtitleTrackId: null,
} satisfies Partial<PlaybackSnapshot>;

/** The state transitions that every `PlaybackEngine` shares. */
export interface EngineStore extends WritableStore<PlaybackSnapshot> {
	beginLoad(request: LoadRequest): void;
	beginSeek(positionSec: number): void;
	/** True if the native player's `positionSec` predates the last load or seek. */
	isStalePosition(positionSec: number): boolean;
	/** Stores the native player's position unless it is stale. */
	reportPosition(positionSec: number): void;
	/** Ignored until a video with a duration has loaded. */
	reportEnd(): void;
}

export function isPlaying({ status, isPaused }: PlaybackSnapshot): boolean {
	return status === "ready" && !isPaused;
}

/** True from when the video has reached its start position, unless it has failed since. */
export function isVideoLoaded({ status }: PlaybackSnapshot): boolean {
	return status !== "loading" && status !== "failed";
}

export function isNearPosition(positionSec: number, targetSec: number): boolean {
	return Math.abs(positionSec - targetSec) <= SEEK_TOLERANCE_SEC;
}

export function createEngineStore(): EngineStore {
	const store = createObservableStore<PlaybackSnapshot>({
		...UNLOADED_VIDEO,
		isPaused: true,
		positionSec: 0,
		positionTimestampMs: Date.now(),
		rate: 1,
		volume: 1,
		isInPictureInPicture: false,
		isPlayingExternally: false,
	});
	let seekDeadlineMs = 0;

	function update(changes: Partial<PlaybackSnapshot>): void {
		const previous = store.getSnapshot();
		const next = { ...previous, ...changes };
		const isTimestampValid =
			next.positionSec === previous.positionSec && isPlaying(next) === isPlaying(previous);
		store.update(isTimestampValid ? changes : { ...changes, positionTimestampMs: Date.now() });
	}

	function isStalePosition(positionSec: number): boolean {
		return (
			Date.now() < seekDeadlineMs && !isNearPosition(positionSec, store.getSnapshot().positionSec)
		);
	}

	return {
		...store,
		update,
		isStalePosition,
		beginLoad({ startPositionSec, isPaused }) {
			seekDeadlineMs = Date.now() + SEEK_TIMEOUT_MS;
			update({ ...UNLOADED_VIDEO, isPaused, positionSec: startPositionSec });
		},
		beginSeek(positionSec) {
			const { status } = store.getSnapshot();
			seekDeadlineMs = Date.now() + SEEK_TIMEOUT_MS;
			update({ positionSec, status: status === "ended" ? "ready" : status });
		},
		reportPosition(positionSec) {
			if (!isStalePosition(positionSec)) {
				seekDeadlineMs = 0;
				update({ positionSec });
			}
		},
		reportEnd() {
			const { durationSec } = store.getSnapshot();
			if (durationSec !== null) {
				update({ status: "ended", isPaused: true, positionSec: durationSec });
			}
		},
	};
}
