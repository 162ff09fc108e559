import { randomBytes } from "node:crypto";
import { Hono } from "hono";
import { z } from "zod";
import { getToken, requireToken } from "../authorization";
import type { CatalogVersion } from "../catalog";
import { createMediaSourceDto, FIRST_AUDIO_STREAM_INDEX } from "../dto/media-source-dto";
import { parseBody } from "../request-values";
import { type MediaServerState, USER_ID } from "../server-state";

/** Every version counts as this, which is above the limit that applies when a client names none. */
const VERSION_BITRATE = 20_000_000;
const DEFAULT_MAX_BITRATE = 8_000_000;

const nameListSchema = z.string().transform((names) => names.split(","));
const codecProfileSchema = z.object({ Conditions: z.array(z.object({ Property: z.string() })) });

const requestSchema = z.object({
	UserId: z.literal(USER_ID),
	MediaSourceId: z.string().optional(),
	AudioStreamIndex: z.int().default(FIRST_AUDIO_STREAM_INDEX),
	SubtitleStreamIndex: z.int().default(-1),
	MaxStreamingBitrate: z.int32().default(DEFAULT_MAX_BITRATE),
	EnableDirectPlay: z.boolean().default(true),
	EnableDirectStream: z.boolean().default(true),
	AllowVideoStreamCopy: z.boolean().default(true),
	DeviceProfile: z.object({
		DirectPlayProfiles: z.array(
			z.object({
				Container: nameListSchema,
				VideoCodec: nameListSchema,
				AudioCodec: nameListSchema,
			}),
		),
		TranscodingProfiles: z.array(z.object({ Protocol: z.enum(["hls", "http"]) })).default([]),
		CodecProfiles: z.array(codecProfileSchema).default([]),
	}),
});

type PlaybackInfoRequest = z.infer<typeof requestSchema>;

interface StreamAddress {
	itemId: string;
	/** `PlaySessionId` and the token. */
	query: Record<string, string>;
}

export function createPlaybackInfoRoutes(state: MediaServerState): Hono {
	return new Hono().post("/Items/:itemId/PlaybackInfo", requireToken(state), async (context) => {
		const item = state.requireItem(context.req.param("itemId"));
		const request = await parseBody(context, requestSchema);
		const versions = item.versions.filter(({ id }) => id === (request.MediaSourceId ?? id));
		if (versions.length === 0) {
			return context.json({ MediaSources: [], ErrorCode: "NoCompatibleStream" });
		}
		const query = {
			PlaySessionId: randomBytes(16).toString("hex"),
			[state.isJellyfin("10.11") ? "ApiKey" : "api_key"]: getToken(state, context),
		};
		return context.json({
			PlaySessionId: query.PlaySessionId,
			MediaSources: versions.map((version) => ({
				...createMediaSourceDto(state, version),
				...createDeliveryFields(state, request, version, { itemId: item.id, query }),
			})),
		});
	});
}

function createDeliveryFields(
	state: MediaServerState,
	request: PlaybackInfoRequest,
	version: CatalogVersion,
	{ itemId, query }: StreamAddress,
): object {
	// Jellyfin ignores stream indexes unless the version is named.
	const audioStreamIndex = request.MediaSourceId
		? request.AudioStreamIndex
		: FIRST_AUDIO_STREAM_INDEX;
	const reasons = listTranscodeReasons(request, version, audioStreamIndex);
	const isOriginal =
		reasons.length === 0 &&
		(state.isJellyfin() ? request.EnableDirectPlay : request.EnableDirectStream);
	const canConvert = state.policy.canConvert && version.playlistPath !== undefined;

	function createUrl(fileName: string, parameters: Record<string, string>): string {
		return `/Videos/${itemId}/${fileName}?${new URLSearchParams({ MediaSourceId: version.id, ...query, ...parameters })}`;
	}

	const isProgressive = request.DeviceProfile.TranscodingProfiles[0]?.Protocol === "http";
	const transcodingUrl = createUrl(isProgressive ? "stream.mp4" : "master.m3u8", {
		AudioStreamIndex: String(audioStreamIndex),
		// The stand-in has no encoder, so its picture stays the same.
		...(request.SubtitleStreamIndex >= 0 && {
			SubtitleStreamIndex: String(request.SubtitleStreamIndex),
			SubtitleMethod: "Encode",
		}),
		TranscodeReasons: reasons.join() || "DirectPlayError",
		allowVideoStreamCopy: String(request.AllowVideoStreamCopy),
	});
	return {
		DefaultAudioStreamIndex: audioStreamIndex,
		SupportsDirectPlay: isOriginal && state.isJellyfin(),
		SupportsDirectStream: isOriginal,
		SupportsTranscoding: canConvert,
		DirectStreamUrl:
			isOriginal && !state.isJellyfin()
				? createUrl(`stream.${version.container}`, { Static: "true" })
				: undefined,
		TranscodingUrl: !isOriginal && canConvert ? transcodingUrl : undefined,
	};
}

function listTranscodeReasons(
	request: PlaybackInfoRequest,
	version: CatalogVersion,
	audioStreamIndex: number,
): string[] {
	const { DirectPlayProfiles: profiles, CodecProfiles } = request.DeviceProfile;
	const audioCodec = version.audioTracks[audioStreamIndex - FIRST_AUDIO_STREAM_INDEX]?.codec ?? "";
	const rejectsSecondaryAudio = CodecProfiles.flatMap(({ Conditions }) => Conditions).some(
		({ Property }) => Property === "IsSecondaryAudio",
	);
	const failures = {
		ContainerNotSupported: !profiles.some(({ Container }) => Container.includes(version.container)),
		VideoCodecNotSupported: !profiles.some(({ VideoCodec }) =>
			VideoCodec.includes(version.videoCodec),
		),
		AudioCodecNotSupported: !profiles.some(({ AudioCodec }) => AudioCodec.includes(audioCodec)),
		SecondaryAudioNotSupported:
			rejectsSecondaryAudio && audioStreamIndex !== FIRST_AUDIO_STREAM_INDEX,
		SubtitleCodecNotSupported: request.SubtitleStreamIndex >= 0,
		ContainerBitrateExceedsLimit: request.MaxStreamingBitrate < VERSION_BITRATE,
	};
	return Object.entries(failures)
		.filter(([, hasFailed]) => hasFailed)
		.map(([reason]) => reason);
}
