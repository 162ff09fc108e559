import type { VideoPlayer, VideoPlayerStatus, VideoView } from "expo-video";
import { createRef, type ReactNode } from "react";
import { createEngineStore, isNearPosition, isVideoLoaded } from "~/services/engine-store";
import type {
	EngineCapabilities,
	EngineOptions,
	LoadRequest,
	PlaybackEngine,
	PlaybackSnapshot,
	VideoSurfaceProps,
} from "~/services/playback-engine";
import type { StreamLocation } from "~/services/stream-location";
import { createConfiguredPlayer, createVideoSource } from "./expo-video-setup";
import { ExpoVideoSurface } from "./expo-video-surface";
import { convertSourceLoad, convertTracks, findNativeTrack, getTrackId } from "./expo-video-tracks";

function getDurationSec(player: VideoPlayer): number | null {
	return player.duration > 0 && !player.isLive ? player.duration : null;
}

/** The system player: AVPlayer on iOS and Media3 on Android. */
export class ExpoVideoEngine implements PlaybackEngine {
	private readonly store = createEngineStore();
	private readonly viewRef = createRef<VideoView>();
	private readonly player: VideoPlayer;
	private readonly subscriptions: { remove(): void }[];
	/** The request that a finished `replaceAsync` call must match. */
	private latestRequest: LoadRequest | null = null;
	/** False while the player's events and commands would apply to an earlier source. */
	private hasCurrentSource = false;
	private nativeStatus: VideoPlayerStatus = "idle";
	private isReleased = false;

	readonly capabilities: EngineCapabilities = { pictureInPicture: true, casting: true };
	readonly VideoSurface: (props: VideoSurfaceProps) => ReactNode;
	readonly getSnapshot = this.store.getSnapshot;
	readonly subscribe = this.store.subscribe;

	constructor(options: EngineOptions = {}) {
		this.player = createConfiguredPlayer(options);
		this.subscriptions = [...this.observePlayback(), ...this.observeTracks()];
		this.VideoSurface = (props) => (
			<ExpoVideoSurface
				{...props}
				ref={this.viewRef}
				player={this.player}
				store={this.store}
				options={options}
			/>
		);
	}

	async load(request: LoadRequest): Promise<void> {
		if (this.isReleased) {
			return;
		}
		this.latestRequest = request;
		this.hasCurrentSource = false;
		this.nativeStatus = "loading";
		this.store.beginLoad(request);

		const source = createVideoSource(request);
		const [replacement] = await Promise.allSettled([this.player.replaceAsync(source)]);
		if (request !== this.latestRequest) {
			return;
		}
		if (source === null || replacement.status === "rejected") {
			this.store.update({ status: "failed" });
			return;
		}
		this.hasCurrentSource = true;
		this.player.currentTime = this.getSnapshot().positionSec;
		this.applyState({});
		this.handleNativeStatus();
	}

	play(): void {
		this.applyState({ isPaused: false });
	}

	pause(): void {
		this.applyState({ isPaused: true });
	}

	seek(positionSec: number): void {
		this.store.beginSeek(positionSec);
		if (this.hasCurrentSource) {
			this.player.currentTime = positionSec;
		}
	}

	setRate(rate: number): void {
		this.applyState({ rate });
	}

	setVolume(volume: number): void {
		this.applyState({ volume });
	}

	selectAudioTrack(trackId: string): void {
		// Assigning null would turn the audio off on Android.
		const track =
			this.hasCurrentSource && findNativeTrack(this.player.availableAudioTracks, trackId);
		if (track) {
			this.player.audioTrack = track;
			this.store.update({ audioTrackId: trackId });
		}
	}

	selectSubtitleTrack(trackId: string | null): void {
		if (this.hasCurrentSource) {
			this.player.subtitleTrack = findNativeTrack(this.player.availableSubtitleTracks, trackId);
			this.store.update({ subtitleTrackId: trackId });
		}
	}

	async startPictureInPicture(): Promise<void> {
		await this.viewRef.current?.startPictureInPicture();
	}

	release(): void {
		this.isReleased = true;
		this.latestRequest = null;
		this.hasCurrentSource = false;
		for (const subscription of this.subscriptions) {
			subscription.remove();
		}
		this.player.timeUpdateEventInterval = 0;
		this.player.pause();
		this.player.release();
	}

	/** Returns null unless `stream` is the loaded video. */
	protected findPlayerOfStream({ url }: StreamLocation): VideoPlayer | null {
		const isLoaded = this.latestRequest?.stream.url === url && isVideoLoaded(this.getSnapshot());
		return isLoaded ? this.player : null;
	}

	/** Stores `changes` and brings the native player to the stored state. */
	private applyState(changes: Partial<PlaybackSnapshot>): void {
		this.store.update(changes);
		if (!this.hasCurrentSource) {
			return;
		}
		const { status, isPaused, rate, volume } = this.getSnapshot();
		this.player.volume = volume;
		if (isPaused || status === "failed") {
			this.player.pause();
		} else {
			// On iOS this assignment starts playback, so a paused player keeps its previous rate.
			this.player.playbackRate = rate;
			this.player.play();
		}
	}

	/** Leaves `loading` once the player is at the start position; until then repeats the seek. */
	private completeLoading(): void {
		const { player } = this;
		const durationSec = getDurationSec(player);
		const targetSec = Math.min(this.getSnapshot().positionSec, durationSec ?? 0);
		if (durationSec === null || isNearPosition(player.currentTime, targetSec)) {
			this.applyState({ status: "ready", durationSec });
		} else {
			player.currentTime = targetSec;
		}
	}

	private handleNativeStatus(): void {
		const { status } = this.getSnapshot();
		if (!this.hasCurrentSource) {
			return;
		}
		if (this.nativeStatus === "error") {
			this.store.update({ status: "failed" });
		} else if (this.nativeStatus === "readyToPlay" && status === "loading") {
			this.completeLoading();
		} else if (this.nativeStatus === "readyToPlay" && status === "buffering") {
			this.store.update({ status: "ready" });
		} else if (this.nativeStatus === "loading" && status === "ready") {
			this.store.update({ status: "buffering" });
		}
	}

	private observePlayback(): { remove(): void }[] {
		const { player, store } = this;
		return [
			player.addListener("statusChange", ({ status }) => {
				this.nativeStatus = status;
				this.handleNativeStatus();
			}),
			player.addListener("timeUpdate", ({ currentTime }) => {
				if (this.getSnapshot().status === "ready") {
					store.reportPosition(currentTime);
				} else {
					this.handleNativeStatus();
				}
			}),
			// The system also pauses and resumes: headphones, calls, the lock screen, picture-in-picture.
			player.addListener("playingChange", ({ isPlaying }) => {
				const { status, isPaused, rate } = this.getSnapshot();
				if (status === "ready" && isPlaying === isPaused) {
					store.update({ isPaused: !isPlaying });
					if (isPlaying && player.playing) {
						player.playbackRate = rate;
					}
				}
			}),
			player.addListener("playToEnd", () => {
				// Media3 is never ready if the start position is at or past the end.
				if (this.hasCurrentSource && this.getSnapshot().status === "loading") {
					store.update({ durationSec: getDurationSec(player) });
				}
				store.reportEnd();
				// Media3 would otherwise start playing again after the next seek.
				this.applyState({});
			}),
			player.addListener("isExternalPlaybackActiveChange", ({ isExternalPlaybackActive }) =>
				store.update({ isPlayingExternally: isExternalPlaybackActive }),
			),
		];
	}

	private observeTracks(): { remove(): void }[] {
		const { player, store } = this;
		return [
			player.addListener("sourceLoad", (event) => this.applyState(convertSourceLoad(event))),
			player.addListener("availableAudioTracksChange", ({ availableAudioTracks }) =>
				store.update({ audioTracks: convertTracks(availableAudioTracks) }),
			),
			player.addListener("availableSubtitleTracksChange", ({ availableSubtitleTracks }) =>
				store.update({ subtitleTracks: convertTracks(availableSubtitleTracks) }),
			),
			player.addListener("audioTrackChange", ({ audioTrack }) =>
				store.update({ audioTrackId: audioTrack ? getTrackId(audioTrack) : null }),
			),
		];
	}
}
