import { AppError } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { MediaStream, StreamOptions } from "~/services/media-stream";
import { getContainer, listStreams } from "../dto/media-source-dto";
import type { ServerApi } from "../server-api";
import { type PlaybackInfo, requestPlaybackInfo } from "./playback-info";
import { createServerSession } from "./server-session";

/** The `TranscodeReasons` that a server resolves without re-encoding the video. */
const REMUX_REASON_PATTERN =
	/Audio|^(ContainerNotSupported|VideoCodecTagNotSupported|DirectPlayError)$/;

/** Returns the original if the system player supports it, else a remux, else a transcode. */
export async function openStream(
	api: ServerApi,
	item: MediaItem,
	options: StreamOptions = {},
): Promise<MediaStream> {
	const { bestDelivery = "original", burnedSubtitleId } = options;
	const info = await requestPlaybackInfo(api, item, options);
	const { TranscodingUrl, [api.dialect.originalFlag]: supportsOriginal } = info.mediaSource;

	// Without permission to convert, the original is the only stream that can be tried.
	if (bestDelivery === "original" && (supportsOriginal || !TranscodingUrl)) {
		return { url: getOriginalUrl(api, info), session: createServerSession(api, info, "original") };
	}
	if (!TranscodingUrl) {
		throw new AppError("unsupported_format", `No ${bestDelivery} exists for itemId=${info.itemId}`);
	}
	const url = api.resolveMediaUrl(TranscodingUrl);
	const canCopyVideo = bestDelivery !== "transcode" && burnedSubtitleId === undefined;
	const delivery = canCopyVideo && isVideoCopied(api, info, url) ? "remux" : "transcode";
	const session = createServerSession(api, info, delivery);
	return { url, contentType: "hls", burnedSubtitleId, session };
}

export function getOriginalUrl(
	api: ServerApi,
	{ itemId, mediaSource, playSessionId }: PlaybackInfo,
): string {
	if (mediaSource.SupportsDirectStream && mediaSource.DirectStreamUrl) {
		return api.resolveMediaUrl(mediaSource.DirectStreamUrl);
	}
	const container = getContainer(mediaSource);
	const extension = container && `.${encodeURIComponent(container)}`;
	const query = { Static: true, MediaSourceId: mediaSource.Id, PlaySessionId: playSessionId };
	return api.resolveMediaUrl(
		api.formatPath({ route: `/Videos/{itemId}/stream${extension}`, itemId, query }),
	);
}

/** Neither server states whether it copies the video, so this infers it from `transcodingUrl`. */
export function isVideoCopied(
	api: ServerApi,
	{ mediaSource }: PlaybackInfo,
	transcodingUrl: string,
): boolean {
	const [video] = listStreams(mediaSource, "Video");
	const reasons = new URL(transcodingUrl).searchParams.get("TranscodeReasons")?.match(/\w+/g) ?? [];
	return (
		api.services.deviceInfo.playerProfile.hls.videoCodecs.includes(video?.Codec ?? "") &&
		reasons.every((reason) => REMUX_REASON_PATTERN.test(reason))
	);
}
