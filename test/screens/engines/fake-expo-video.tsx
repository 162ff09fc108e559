/** Reproduces expo-video 58 as VideoPlayer.swift and VideoPlayer.kt implement it. */
import { EventEmitter } from "node:events";
import type {
	AudioTrack,
	SubtitleTrack,
	VideoPlayerStatus,
	VideoSource,
	VideoViewProps,
} from "expo-video";
import { Component } from "react";
import { Platform, View } from "react-native";
import {
	CLOCK_STEP_SEC,
	createNativeOutput,
	type NativeOutput,
	type NativePlayer,
	SAMPLE_VIDEO,
} from "./native-player";

const isAndroid = Platform.OS === "android";

function createTrack(language: string, label: string): AudioTrack {
	return { id: isAndroid ? `track-${language}` : undefined, language, label };
}

class FakeVideoPlayer implements NativePlayer {
	private readonly emitter = new EventEmitter();
	private readonly state = createNativeOutput();
	private status: VideoPlayerStatus = "idle";
	private playWhenReady = false;

	source: VideoSource = null;
	availableVideoTracks = [{ size: SAMPLE_VIDEO.size, isSupported: true }];
	duration = 0;
	playing = false;
	volume = 1;
	muted = false;
	audioTrack: AudioTrack | null = null;
	subtitleTrack: SubtitleTrack | null = null;
	availableAudioTracks = [createTrack("en", "English"), createTrack("fr", "French")];
	availableSubtitleTracks = [createTrack("de", "German")];

	get output(): NativeOutput {
		return {
			...this.state,
			isPlaying: this.playing,
			volume: this.muted ? 0 : this.volume,
			audioLanguage: (this.audioTrack ?? this.availableAudioTracks[0]).label,
			subtitleLanguage: this.subtitleTrack?.label ?? null,
		};
	}

	get currentTime(): number {
		return this.state.positionSec;
	}

	set currentTime(positionSec: number) {
		this.assertNotReleased();
		this.state.positionSec = positionSec;
		if (isAndroid) {
			this.setStatus("loading");
		}
	}

	set playbackRate(rate: number) {
		this.state.rate = rate;
		// iOS writes AVPlayer.rate, which starts playback.
		this.playWhenReady ||= !isAndroid;
	}

	addListener(eventName: string, listener: (payload: unknown) => void) {
		this.emitter.on(eventName, listener);
		return { remove: () => this.emitter.off(eventName, listener) };
	}

	/** Events reach JavaScript asynchronously. */
	emit(eventName: string, payload?: unknown): void {
		void Promise.resolve().then(() => this.emitter.emit(eventName, payload));
	}

	async replaceAsync(source: VideoSource): Promise<void> {
		this.assertNotReleased();
		this.source = source;
		this.duration = 0;
		this.state.positionSec = 0;
		this.subtitleTrack = null;
		this.setStatus(source === null ? "idle" : "loading");
	}

	async generateThumbnailsAsync(timesSec: number[]) {
		this.assertNotReleased();
		return timesSec.map((requestedTime) => ({ requestedTime, release: jest.fn() }));
	}

	play(): void {
		this.assertNotReleased();
		this.playWhenReady = true;
		this.updatePlaying();
	}

	pause(): void {
		this.assertNotReleased();
		this.playWhenReady = false;
		this.updatePlaying();
	}

	release(): void {
		this.state.isReleased = true;
	}

	advanceClock(): void {
		if (this.status === "loading") {
			this.finishLoading();
		} else if (this.playing) {
			this.advancePosition();
		}
		this.updatePlaying();
		if (this.playing || isAndroid) {
			this.emit("timeUpdate", { currentTime: this.currentTime });
		}
	}

	failDecoding(): void {
		this.setStatus("error");
	}

	interruptPlayback(): void {
		this.pause();
	}

	setStatus(status: VideoPlayerStatus): void {
		if (status !== this.status) {
			this.status = status;
			this.emit("statusChange", { status });
			this.updatePlaying();
		}
	}

	private finishLoading(): void {
		if (this.duration === 0) {
			this.duration = SAMPLE_VIDEO.durationSec;
			this.emit("sourceLoad", {
				availableVideoTracks: this.availableVideoTracks,
				availableAudioTracks: this.availableAudioTracks,
				availableSubtitleTracks: this.availableSubtitleTracks,
			});
		}
		if (isAndroid && this.currentTime >= this.duration) {
			// Media3 can go from buffering to the end without being ready in between.
			this.advancePosition();
		} else {
			this.setStatus("readyToPlay");
		}
	}

	private advancePosition(): void {
		this.state.positionSec = Math.min(
			this.duration,
			this.currentTime + CLOCK_STEP_SEC * this.state.rate,
		);
		if (this.currentTime === this.duration) {
			this.emit("playToEnd");
			// Media3 keeps playWhenReady at the end of a video.
			this.playWhenReady = isAndroid;
			this.setStatus(isAndroid ? "idle" : "readyToPlay");
		}
	}

	private updatePlaying(): void {
		const isPlaying = this.playWhenReady && this.status === "readyToPlay";
		if (isPlaying !== this.playing) {
			this.playing = isPlaying;
			this.emit("playingChange", { isPlaying });
		}
	}

	private assertNotReleased(): void {
		if (this.state.isReleased) {
			throw new Error("Cannot use shared object that was already released");
		}
	}
}

export const videoPlayers: FakeVideoPlayer[] = [];

class VideoView extends Component<VideoViewProps> {
	async startPictureInPicture(): Promise<void> {
		this.props.onPictureInPictureStart?.();
	}

	render() {
		return <View testID="video-view" {...this.props} />;
	}
}

export const expoVideoModule = {
	VideoView,
	createVideoPlayer(): FakeVideoPlayer {
		const player = new FakeVideoPlayer();
		videoPlayers.push(player);
		return player;
	},
};
