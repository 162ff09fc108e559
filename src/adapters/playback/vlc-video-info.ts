import type { Track, VideoInfo } from "react-native-vlc-media-player";
import type { MediaTrack, PlaybackSnapshot } from "~/services/playback-engine";

/** libVLC lists "Disable" as a track with this id. */
export const DISABLED_TRACK_ID = -1;

/** libVLC names a track `<title> - [<language>]`, with `Track <number>` for a missing title. */
const TRACK_NAME_PATTERN = /^(?:Track \d+|(.*?))(?: - \[(.+)\])?$/;

function convertTracks(tracks: Track[] = []): MediaTrack[] {
	return tracks
		.filter(({ id }) => id !== DISABLED_TRACK_ID)
		.map(({ id, name }) => {
			const [, title, language] = TRACK_NAME_PATTERN.exec(name) ?? [];
			return { id: String(id), language: language ?? null, title: title || null };
		});
}

/** Converts an `onLoad` event. Both platforms omit the fields that libVLC has not yet read. */
export function convertVideoInfo(info: Partial<VideoInfo>): Partial<PlaybackSnapshot> {
	return {
		videoSize: info.videoSize?.width ? info.videoSize : null,
		audioTracks: convertTracks(info.audioTracks),
		subtitleTracks: convertTracks(info.textTracks),
	};
}
