import type { PlayerProfile } from "~/services/device-info";

export const AV_PLAYER_PROFILE: PlayerProfile = {
	files: [
		{
			containers: ["mp4", "m4v", "mov"],
			videoCodecs: ["h264", "hevc"],
			audioCodecs: ["aac", "mp3", "ac3", "eac3", "alac", "flac"],
		},
	],
	// AVPlayer plays HEVC over HLS only from fragmented MP4 segments.
	hls: {
		segmentFormat: "fmp4",
		videoCodecs: ["h264", "hevc"],
		audioCodecs: ["aac", "ac3", "eac3"],
	},
	hevcCodecTags: ["hvc1", "dvh1"],
	supportsDolbyVision: true,
};

/** Only decoders that every Android phone has: without an audio decoder, ExoPlayer plays silence. */
export const EXO_PLAYER_PROFILE: PlayerProfile = {
	files: [
		{
			containers: ["mp4", "m4v", "mov", "mkv", "webm"],
			videoCodecs: ["h264", "hevc", "vp8", "vp9"],
			audioCodecs: ["aac", "mp3", "opus", "vorbis", "flac"],
		},
	],
	hls: { segmentFormat: "ts", videoCodecs: ["h264", "hevc"], audioCodecs: ["aac", "mp3"] },
	supportsDolbyVision: false,
};
