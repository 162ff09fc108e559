import type { AudioTrack, SourceLoadEventPayload, SubtitleTrack } from "expo-video";
import { Platform } from "react-native";
import type { MediaTrack, PlaybackSnapshot } from "~/services/playback-engine";

type NativeTrack = AudioTrack | SubtitleTrack;

/** iOS has no track id; it selects a track by its label and language. */
export function getTrackId(track: NativeTrack): string {
	return track.id ?? `${track.language}/${track.label}`;
}

export function findNativeTrack(tracks: NativeTrack[], trackId: string | null): NativeTrack | null {
	return tracks.find((track) => getTrackId(track) === trackId) ?? null;
}

export function convertTracks(tracks: NativeTrack[]): MediaTrack[] {
	return tracks.map((track) => ({
		id: getTrackId(track),
		language: track.language || null,
		title: track.name || track.label || null,
	}));
}

/** Media3 omits a track whose codec it does not know. iOS lists none for an HLS media playlist. */
function isVideoTrackExpected(event: SourceLoadEventPayload): boolean {
	return (
		event.availableVideoTracks.length > 0 ||
		(Platform.OS === "android" && event.availableAudioTracks.length > 0)
	);
}

/** Returns what a `sourceLoad` event says about the video. */
export function convertSourceLoad(event: SourceLoadEventPayload): Partial<PlaybackSnapshot> {
	const videoTrack = event.availableVideoTracks.find((track) => track.isSupported);
	if (!videoTrack && isVideoTrackExpected(event)) {
		// Without a decoder for the picture, both platforms play the audio and report no error.
		return { status: "failed" };
	}
	return {
		videoSize: videoTrack?.size ?? null,
		audioTracks: convertTracks(event.availableAudioTracks),
		subtitleTracks: convertTracks(event.availableSubtitleTracks),
	};
}
