import { z } from "zod";
import { AppError } from "~/models/app-error";
import type { DownloadChoice, DownloadOption } from "~/models/download";
import type { MediaItem } from "~/models/media-item";
import type { DownloadTarget } from "~/services/download-target";
import { getContainer, type MediaSourceDto, mediaSourceSchema } from "./dto/media-source-dto";
import { createListSchema } from "./dto/values";
import { getOriginalUrl, isVideoCopied } from "./playback/open-stream";
import { type PlaybackInfo, requestPlaybackInfo } from "./playback/playback-info";
import type { ServerApi } from "./server-api";

const REMUX_CONTAINER = "mp4";

const downloadInfoSchema = z.object({
	CanDownload: z.boolean().catch(true),
	/** `IsRemote` marks the target of a STRM file. */
	MediaSources: createListSchema(
		mediaSourceSchema.extend({ IsRemote: z.boolean().catch(false) }),
	).catch([]),
});

type Version = z.infer<typeof downloadInfoSchema>["MediaSources"][number];

/** Lists each version's original, followed by its remux if the system player needs one. */
export async function listDownloadOptions(
	api: ServerApi,
	item: MediaItem,
	signal: AbortSignal,
): Promise<DownloadOption[]> {
	const versions = await listDownloadableVersions(api, item, signal);
	const optionsByVersion = versions.map(async (version): Promise<DownloadOption[]> => {
		const info = await requestDownloadInfo(api, item, version);
		const original: DownloadOption = {
			versionId: version.Id,
			delivery: "original",
			versionName: versions.length > 1 ? (version.Name ?? null) : null,
			container: getContainer(version),
			sizeBytes: version.Size ?? null,
			needsCompatPlayer: !info.mediaSource[api.dialect.originalFlag],
		};
		return findRemuxUrl(api, info)
			? [
					original,
					{ ...original, delivery: "remux", container: REMUX_CONTAINER, needsCompatPlayer: false },
				]
			: [original];
	});
	return (await Promise.all(optionsByVersion)).flat();
}

/** A `remux` choice gives the original if that needs no remux or the server offers none. */
export async function getDownloadTarget(
	api: ServerApi,
	item: MediaItem,
	{ versionId, delivery }: DownloadChoice,
	signal: AbortSignal,
): Promise<DownloadTarget> {
	const versions = await listDownloadableVersions(api, item, signal);
	const version = versions.find(({ Id }) => versionId === null || Id === versionId);
	if (!version) {
		throw new AppError("not_found", `itemId=${item.remoteId} has no versionId=${versionId}`);
	}
	const remuxUrl =
		delivery === "remux" && findRemuxUrl(api, await requestDownloadInfo(api, item, version));
	if (remuxUrl) {
		return {
			kind: "conversion",
			location: { url: remuxUrl },
			extension: REMUX_CONTAINER,
			estimatedSizeBytes: version.Size ?? 0,
		};
	}
	// The download route cannot select a version, and for a STRM item it sends the pointer file.
	const url =
		version.IsRemote || versions.length > 1
			? getOriginalUrl(api, await requestDownloadInfo(api, item, version))
			: api.resolveMediaUrl(
					api.formatPath({ route: "/Items/{itemId}/Download", itemId: item.remoteId }),
				);
	return { kind: "http", location: { url }, extension: getContainer(version) };
}

async function listDownloadableVersions(
	api: ServerApi,
	{ remoteId: itemId }: MediaItem,
	signal: AbortSignal,
): Promise<Version[]> {
	const { CanDownload, MediaSources } = await api.requestJson(
		{ route: api.dialect.routes.item, itemId, signal },
		downloadInfoSchema,
	);
	if (!CanDownload) {
		throw new AppError("download_forbidden", `itemId=${itemId} has CanDownload=false`);
	}
	return MediaSources;
}

function requestDownloadInfo(
	api: ServerApi,
	item: MediaItem,
	version: MediaSourceDto,
): Promise<PlaybackInfo> {
	return requestPlaybackInfo(api, item, {
		versionId: version.Id,
		progressiveContainer: REMUX_CONTAINER,
	});
}

/** Returns null if the system player opens the original, or the server would re-encode the video. */
function findRemuxUrl(api: ServerApi, info: PlaybackInfo): string | null {
	const { TranscodingUrl, [api.dialect.originalFlag]: supportsOriginal } = info.mediaSource;
	if (supportsOriginal || !TranscodingUrl) {
		return null;
	}
	const url = api.resolveMediaUrl(TranscodingUrl);
	return isVideoCopied(api, info, url) ? url : null;
}
