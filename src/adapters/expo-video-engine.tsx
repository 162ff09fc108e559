import { createVideoPlayer, type VideoPlayerStatus, VideoView } from "expo-video";
import { createObservableStore } from "~/services/observable-store";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";

const TIME_UPDATE_INTERVAL_SEC = 0.25;
/** expo-video has no seek-completed event; a time this close to the target ends the seek. */
const SEEK_TOLERANCE_SEC = 1.5;
const FILL_PARENT = { width: "100%", height: "100%" } as const;

/** The system player: AVPlayer on iOS and Media3 on Android. */
export function createExpoVideoEngine(): PlaybackEngine {
	const player = createVideoPlayer(null);
	player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
	// Documented as the default, but initialised to false on Android.
	player.preservesPitch = true;

	const { getSnapshot, subscribe, update } = createObservableStore<PlaybackSnapshot>({
		status: "loading",
		isPaused: true,
		positionSec: 0,
		durationSec: null,
	});
	/** Changes with each `load` and with `release`, which makes a pending `load` obsolete. */
	let loadId = 0;
	/** False while the player's events and commands would apply to an earlier source. */
	let hasCurrentSource = false;
	let nativeStatus: VideoPlayerStatus = "idle";

	function applyPauseState(): void {
		if (!hasCurrentSource) {
			return;
		}
		if (getSnapshot().isPaused) {
			player.pause();
		} else {
			player.play();
		}
	}

	/** Leaves `loading` once the player is at the start position; until then repeats the seek. */
	function completeLoading(): void {
		const durationSec = player.duration > 0 && !player.isLive ? player.duration : null;
		const targetSec = Math.min(getSnapshot().positionSec, durationSec ?? 0);
		if (durationSec !== null && Math.abs(player.currentTime - targetSec) > SEEK_TOLERANCE_SEC) {
			player.currentTime = targetSec;
		} else {
			update({ status: "ready", durationSec });
		}
	}

	function applyNativeStatus(): void {
		const { status } = getSnapshot();
		if (!hasCurrentSource) {
			return;
		}
		if (nativeStatus === "error") {
			update({ status: "failed" });
		} else if (nativeStatus === "readyToPlay" && status === "loading") {
			completeLoading();
		} else if (nativeStatus === "readyToPlay" && status === "buffering") {
			update({ status: "ready" });
		} else if (nativeStatus === "loading" && status === "ready") {
			update({ status: "buffering" });
		}
	}

	const subscriptions = [
		player.addListener("statusChange", ({ status }) => {
			nativeStatus = status;
			applyNativeStatus();
		}),
		player.addListener("timeUpdate", ({ currentTime }) => {
			if (getSnapshot().status === "ready") {
				update({ positionSec: currentTime });
			} else {
				applyNativeStatus();
			}
		}),
		// The system also pauses playback, for example when headphones are unplugged.
		player.addListener("playingChange", ({ isPlaying }) => {
			if (getSnapshot().status === "ready") {
				update({ isPaused: !isPlaying });
			}
		}),
		player.addListener("playToEnd", () => {
			const { durationSec } = getSnapshot();
			if (durationSec !== null) {
				update({ status: "ended", isPaused: true, positionSec: durationSec });
				// Media3 would otherwise start playing again after the next seek.
				applyPauseState();
			}
		}),
	];

	return {
		getSnapshot,
		subscribe,
		VideoSurface: ({ contentFit }) => (
			<VideoView
				player={player}
				contentFit={contentFit}
				nativeControls={false}
				style={FILL_PARENT}
			/>
		),
		async load({ stream, startPositionSec, isPaused }) {
			const currentLoadId = ++loadId;
			hasCurrentSource = false;
			nativeStatus = "loading";
			update({ status: "loading", isPaused, positionSec: startPositionSec, durationSec: null });

			const isReplaced = await player
				.replaceAsync({ uri: stream.url, headers: stream.headers })
				.then(
					() => true,
					() => false,
				);
			if (currentLoadId !== loadId) {
				return;
			}
			if (!isReplaced) {
				update({ status: "failed" });
				return;
			}
			hasCurrentSource = true;
			player.currentTime = getSnapshot().positionSec;
			applyPauseState();
			applyNativeStatus();
		},
		play() {
			update({ isPaused: false });
			applyPauseState();
		},
		pause() {
			update({ isPaused: true });
			applyPauseState();
		},
		seek(positionSec) {
			const { status } = getSnapshot();
			update({ positionSec, status: status === "ended" ? "ready" : status });
			if (hasCurrentSource) {
				player.currentTime = positionSec;
			}
		},
		release() {
			loadId++;
			hasCurrentSource = false;
			for (const subscription of subscriptions) {
				subscription.remove();
			}
			player.timeUpdateEventInterval = 0;
			player.pause();
			player.release();
		},
	};
}
