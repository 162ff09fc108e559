/** Reproduces react-native-vlc-media-player 1.0.98 as RCTVLCPlayer.m and ReactVlcPlayerView.java implement it. */
import { Component } from "react";
import { Platform } from "react-native";
import type { VLCPlayerProps } from "react-native-vlc-media-player";
import {
	CLOCK_STEP_SEC,
	createNativeOutput,
	type NativeOutput,
	type NativePlayer,
	SAMPLE_VIDEO,
} from "./native-player";

const isAndroid = Platform.OS === "android";
const DURATION_MS = SAMPLE_VIDEO.durationSec * 1000;
const LANGUAGES_BY_TRACK_ID = { 1: "English", 2: "French", 3: "German" };
const VIDEO_INFO = {
	target: 1,
	duration: DURATION_MS,
	videoSize: SAMPLE_VIDEO.size,
	audioTracks: [
		{ id: -1, name: "Disable" },
		{ id: 1, name: "Track 1 - [English]" },
		{ id: 2, name: "Commentary - [French]" },
	],
	textTracks: [
		{ id: -1, name: "Disable" },
		{ id: 3, name: "Track 1 - [German]" },
	],
};

export const vlcViews: FakeVlcPlayer[] = [];

export class FakeVlcPlayer extends Component<VLCPlayerProps> implements NativePlayer {
	// Initial props arrive before the player exists, so it starts playing with a default subtitle track.
	private readonly player = {
		...createNativeOutput(),
		isPlaying: true,
		subtitleLanguage: "German",
	};
	private isMuted = false;
	private hasLoaded = false;
	private isStopped = false;

	private readonly propSetters = {
		paused: (isPaused) => this.setPaused(isPaused),
		seek: (fraction) => this.updatePlayer({ positionSec: fraction * SAMPLE_VIDEO.durationSec }),
		rate: (rate) => this.updatePlayer({ rate }),
		volume: (volume) => this.updatePlayer({ volume: volume / 100 }),
		muted: (isMuted) => this.setMuted(isMuted),
		audioTrack: (id) => this.updatePlayer({ audioLanguage: LANGUAGES_BY_TRACK_ID[id] }),
		textTrack: (id) => this.updatePlayer({ subtitleLanguage: LANGUAGES_BY_TRACK_ID[id] ?? null }),
	};

	get output(): NativeOutput {
		return { ...this.player, volume: this.isMuted ? 0 : this.player.volume };
	}

	componentDidMount(): void {
		vlcViews.push(this);
		this.setMuted(this.props.muted);
		// Android opens these URIs as file paths.
		if (isAndroid && /^(file|content):/.test(this.props.source.uri)) {
			this.failDecoding();
		}
	}

	componentDidUpdate(previousProps: VLCPlayerProps): void {
		for (const [propName, setProp] of Object.entries(this.propSetters)) {
			if (!this.isStopped && this.props[propName] !== previousProps[propName]) {
				setProp(this.props[propName]);
			}
		}
	}

	componentWillUnmount(): void {
		this.updatePlayer({ isPlaying: false, isReleased: true });
	}

	advanceClock(): void {
		if (!this.player.isPlaying) {
			return;
		}
		this.player.positionSec += CLOCK_STEP_SEC * this.player.rate;
		if (this.player.positionSec >= SAMPLE_VIDEO.durationSec) {
			this.stopPlayer();
			this.props.onEnd({ target: 1 });
			return;
		}
		if (!this.hasLoaded) {
			this.hasLoaded = true;
			this.props.onLoad(VIDEO_INFO);
		}
		this.props.onProgress({ currentTime: this.player.positionSec * 1000, duration: DURATION_MS });
	}

	failDecoding(): void {
		this.stopPlayer();
		if (isAndroid) {
			this.props.onError({ target: 1 });
		}
	}

	interruptPlayback(): void {
		this.setPaused(true);
	}

	render() {
		// The library writes to `source`; React Native then freezes it in development builds.
		Object.freeze(Object.assign(this.props.source, { autoplay: true }));
		return null;
	}

	private updatePlayer(changes: Partial<NativeOutput>): void {
		Object.assign(this.player, changes);
	}

	private setPaused(isPaused: boolean): void {
		this.updatePlayer({ isPlaying: !isPaused });
		(isPaused ? this.props.onPaused : this.props.onPlaying)({ target: 1 });
	}

	/** Android mutes through the volume, and unmutes to the level that it read before playback: 0. */
	private setMuted(isMuted: boolean): void {
		if (isAndroid) {
			this.updatePlayer({ volume: 0 });
		} else {
			this.isMuted = isMuted;
		}
	}

	private stopPlayer(): void {
		this.isStopped = true;
		this.updatePlayer({ isPlaying: false });
	}
}
