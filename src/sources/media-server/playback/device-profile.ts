import type { CodecSupport, PlayerProfile } from "~/services/device-info";
import type { StreamOptions } from "~/services/media-stream";
import type { Dialect } from "../dialects";

/** Above any file's bit rate. Jellyfin's default of 8 Mbit/s would re-encode most movies. */
export const MAX_STREAMING_BITRATE = 400_000_000;
/** Video that a phone failed to decode must come back in a form that every phone decodes. */
const FALLBACK_CODECS: CodecSupport = { videoCodecs: ["h264"], audioCodecs: ["aac"] };
const FALLBACK_MAX_WIDTH = 1920;
/** The server burns one of these in only if the request names its stream. */
const IMAGE_SUBTITLE_FORMATS = ["pgssub", "dvdsub", "dvbsub"];

export interface ProfileOptions extends StreamOptions {
	/** Requests a conversion as one file in this container, in place of HLS. */
	progressiveContainer?: string;
}

interface CodecProfile {
	Type: "Video" | "VideoAudio";
	Codec?: string;
	Conditions: ProfileCondition[];
}

interface ProfileCondition {
	Property: string;
	Condition: "Equals" | "NotEquals" | "EqualsAny" | "LessThanEqual";
	Value: string;
	/** Whether a stream with an unknown value fails the condition. */
	IsRequired: boolean;
}

/** Returns the `DeviceProfile` from which a server chooses the delivery. */
export function createDeviceProfile(
	dialect: Dialect,
	player: PlayerProfile,
	options: ProfileOptions,
): object {
	const isFallback = options.bestDelivery === "transcode";
	return {
		MaxStreamingBitrate: MAX_STREAMING_BITRATE,
		DirectPlayProfiles: player.files.map((file) => ({
			Type: "Video",
			Container: file.containers.join(),
			...formatCodecs(file),
		})),
		TranscodingProfiles: [
			{
				Type: "Video",
				Context: "Streaming",
				Protocol: options.progressiveContainer ? "http" : "hls",
				Container:
					options.progressiveContainer ??
					dialect.segmentContainers[isFallback ? "ts" : player.hls.segmentFormat],
				...formatCodecs(isFallback ? FALLBACK_CODECS : player.hls),
				MaxAudioChannels: isFallback ? "2" : "6",
			},
		],
		CodecProfiles: [...listDecoderLimits(dialect, player), ...listRequestLimits(options)],
		SubtitleProfiles: IMAGE_SUBTITLE_FORMATS.map((Format) => ({ Format, Method: "Encode" })),
	};
}

function listDecoderLimits(dialect: Dialect, player: PlayerProfile): CodecProfile[] {
	const hevcConditions: ProfileCondition[] = [];
	if (player.hevcCodecTags) {
		const condition = createCondition("VideoCodecTag", "EqualsAny", player.hevcCodecTags.join("|"));
		hevcConditions.push({ ...condition, IsRequired: dialect.requiresCodecTag });
	}
	if (!player.supportsDolbyVision && dialect.hasVideoRangeType) {
		hevcConditions.push(createCondition("VideoRangeType", "NotEquals", "DOVI"));
	}
	return [
		// Phones have no hardware decoder for 10-bit H.264.
		{
			Type: "Video",
			Codec: "h264",
			Conditions: [createCondition("VideoBitDepth", "LessThanEqual", 8)],
		},
		{ Type: "Video", Codec: "hevc", Conditions: hevcConditions },
	];
}

function listRequestLimits({ audioTrackId, bestDelivery }: StreamOptions): CodecProfile[] {
	const profiles: CodecProfile[] = [];
	if (audioTrackId !== undefined) {
		// An engine cannot select a track by the server's index, so the server remuxes any but the first.
		profiles.push({
			Type: "VideoAudio",
			Conditions: [createCondition("IsSecondaryAudio", "Equals", false)],
		});
	}
	if (bestDelivery === "transcode") {
		profiles.push({
			Type: "Video",
			Conditions: [createCondition("Width", "LessThanEqual", FALLBACK_MAX_WIDTH)],
		});
	}
	return profiles;
}

function createCondition(
	property: string,
	condition: ProfileCondition["Condition"],
	value: string | number | boolean,
): ProfileCondition {
	return { Property: property, Condition: condition, Value: String(value), IsRequired: false };
}

function formatCodecs({ videoCodecs, audioCodecs }: CodecSupport): {
	VideoCodec: string;
	AudioCodec: string;
} {
	return { VideoCodec: videoCodecs.join(), AudioCodec: audioCodecs.join() };
}
