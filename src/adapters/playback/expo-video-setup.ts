import { createVideoPlayer, type VideoPlayer, type VideoSource } from "expo-video";
import type { EngineOptions, LoadRequest } from "~/services/playback-engine";
import { canDecodeAudio } from "./audio-decoders";

const TIME_UPDATE_INTERVAL_SEC = 0.25;

export function createConfiguredPlayer({
	forwardBufferSec,
	playsInBackground,
}: EngineOptions): VideoPlayer {
	const player = createVideoPlayer(null);
	player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
	player.keepScreenOnWhilePlaying = true;
	// Documented as the default, but initialised to false on Android.
	player.preservesPitch = true;
	if (forwardBufferSec !== undefined) {
		player.bufferOptions = { preferredForwardBufferDuration: forwardBufferSec };
	}
	if (playsInBackground) {
		player.staysActiveInBackground = true;
		player.showNowPlayingNotification = true;
	}
	return player;
}

/** Returns null if no audio track can be decoded: both platforms would play silence without an error. */
export function createVideoSource({ stream, metadata }: LoadRequest): VideoSource {
	const { url, headers, contentType, audioCodecs } = stream;
	return canDecodeAudio(audioCodecs) ? { uri: url, headers, contentType, metadata } : null;
}
