import { z } from "zod";
import { AppError, type ErrorCode } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import { type MediaSourceDto, mediaSourceSchema } from "../dto/media-source-dto";
import { createListSchema, createOptionalSchema } from "../dto/values";
import type { ServerApi } from "../server-api";
import { createDeviceProfile, MAX_STREAMING_BITRATE, type ProfileOptions } from "./device-profile";

/** Any other index can make the server burn in a track that the app draws itself. */
const NO_SUBTITLE_INDEX = -1;

const ERROR_CODES: Record<string, ErrorCode> = {
	NotAllowed: "forbidden",
	NoCompatibleStream: "unsupported_format",
	RateLimitExceeded: "server_error",
};

const playbackInfoSchema = z.object({
	MediaSources: createListSchema(mediaSourceSchema).catch([]),
	PlaySessionId: createOptionalSchema(z.string()),
	ErrorCode: createOptionalSchema(z.string()),
});

export interface PlaybackInfo {
	itemId: string | null;
	mediaSource: MediaSourceDto;
	playSessionId: string;
}

/** Asks the server how it can deliver `item` to this device's system player. */
export async function requestPlaybackInfo(
	api: ServerApi,
	item: MediaItem,
	options: ProfileOptions,
): Promise<PlaybackInfo> {
	const itemId = item.remoteId;
	const body = createRequestBody(api, item, options);
	const { MediaSources, PlaySessionId, ErrorCode } = await api.requestJson(
		{ method: "POST", route: "/Items/{itemId}/PlaybackInfo", itemId, body },
		playbackInfoSchema,
	);
	const mediaSource = MediaSources.find(({ Id }) => Id === options.versionId) ?? MediaSources[0];
	if (!mediaSource || !PlaySessionId) {
		const code = ERROR_CODES[ErrorCode ?? ""] ?? "invalid_response";
		throw new AppError(code, `PlaybackInfo for itemId=${itemId} returned ErrorCode=${ErrorCode}`);
	}
	return { itemId, mediaSource, playSessionId: PlaySessionId };
}

function createRequestBody(api: ServerApi, item: MediaItem, options: ProfileOptions): object {
	const { audioTrackId, burnedSubtitleId, bestDelivery = "original" } = options;
	const allowsOriginal = bestDelivery === "original" && burnedSubtitleId === undefined;
	const firstVersionId = api.dialect.usesItemIdAsVersionId ? item.remoteId : undefined;
	return {
		UserId: api.connection.account?.userId,
		// Jellyfin ignores both stream indexes unless the version is named.
		MediaSourceId: options.versionId ?? item.formats[0]?.versionId ?? firstVersionId,
		AudioStreamIndex: audioTrackId === undefined ? undefined : Number(audioTrackId),
		SubtitleStreamIndex: Number(burnedSubtitleId ?? NO_SUBTITLE_INDEX),
		MaxStreamingBitrate: MAX_STREAMING_BITRATE,
		EnableDirectPlay: allowsOriginal,
		EnableDirectStream: allowsOriginal,
		EnableTranscoding: true,
		AllowVideoStreamCopy: bestDelivery !== "transcode",
		AllowAudioStreamCopy: bestDelivery !== "transcode",
		DeviceProfile: createDeviceProfile(api.dialect, api.services.deviceInfo.playerProfile, options),
	};
}
