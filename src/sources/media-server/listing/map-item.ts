import { getDisplaySize, type MediaFormat, type MediaKind } from "~/models/media-item";
import type { SourceItem } from "~/services/source-client";
import type { ItemDto } from "../dto/item-dto";
import {
	getContainer,
	listStreams,
	type MediaSourceDto,
	mapAudioFormat,
} from "../dto/media-source-dto";
import { convertToSeconds } from "../dto/values";
import { appendQuery } from "../server-api";

const POSTER_WIDTH = 480;
const STILL_WIDTH = 720;
const BACKDROP_WIDTH = 1280;
const IMAGE_QUALITY = 85;

const KINDS_BY_TYPE: Record<string, MediaKind> = {
	Movie: "movie",
	Series: "series",
	Episode: "episode",
};

export type ItemPosition = Pick<SourceItem, "parentKey" | "seriesKey">;

/** Maps a library or one of its directories. */
export function mapFolder(folder: ItemDto, parentKey?: string): SourceItem {
	const title = folder.Name ?? "";
	return {
		key: folder.Id,
		revision: JSON.stringify([title, parentKey]),
		remoteId: folder.Id,
		kind: "folder",
		title,
		formats: [],
		parentKey,
		addedAt: folder.DateCreated ?? new Date(0),
	};
}

/** Maps a video or a series. */
export function mapItem(item: ItemDto, position: ItemPosition): SourceItem {
	const kind = KINDS_BY_TYPE[item.Type ?? ""] ?? "home_video";
	// The run time of a series is that of a typical episode.
	const runTimeTicks = kind === "series" ? undefined : item.RunTimeTicks;
	const fields = {
		...position,
		...mapArtwork(item, kind),
		...(kind === "episode" && {
			season: item.ParentIndexNumber ?? 1,
			episode: item.IndexNumber ?? null,
		}),
		key: item.Id,
		remoteId: item.Id,
		kind,
		title: item.Name ?? "",
		overview: item.Overview ?? null,
		year: item.ProductionYear ?? null,
		durationSec: runTimeTicks ? Math.ceil(convertToSeconds(runTimeTicks)) : null,
		formats: mapFormats(item.MediaSources ?? []),
		addedAt: item.DateCreated ?? new Date(0),
	};
	return { ...fields, revision: getRevision(item, position) ?? JSON.stringify(fields) };
}

/** Returns null if the server sent no `Etag`, so that only the full metadata can show a change. */
export function getRevision(item: ItemDto, { parentKey, seriesKey }: ItemPosition): string | null {
	return item.Etag === undefined ? null : [item.Etag, parentKey, seriesKey].join();
}

function mapArtwork(
	item: ItemDto,
	kind: MediaKind,
): Pick<SourceItem, "posterPath" | "backdropPath" | "blurhash"> {
	const primaryTag = item.ImageTags?.Primary;
	const blurhash = item.ImageBlurHashes?.Primary?.[primaryTag ?? ""] ?? null;
	if (kind === "movie" || kind === "series") {
		return {
			posterPath: getImagePath(item.Id, "Primary", primaryTag, POSTER_WIDTH),
			backdropPath: getImagePath(item.Id, "Backdrop", item.BackdropImageTags?.[0], BACKDROP_WIDTH),
			blurhash,
		};
	}
	// The primary image of an episode or a home video is one of its frames.
	const stillPath = getImagePath(item.Id, "Primary", primaryTag, STILL_WIDTH);
	return { posterPath: stillPath, backdropPath: stillPath, blurhash };
}

function getImagePath(
	itemId: string,
	imageType: "Primary" | "Backdrop",
	tag: string | undefined,
	maxWidth: number,
): string | null {
	if (tag === undefined) {
		return null;
	}
	const path = `/Items/${encodeURIComponent(itemId)}/Images/${imageType}`;
	return appendQuery(path, { Tag: tag, MaxWidth: maxWidth, Quality: IMAGE_QUALITY });
}

export function mapFormats(mediaSources: MediaSourceDto[]): MediaFormat[] {
	return mediaSources.map((source) => mapFormat(source, mediaSources.length > 1));
}

function mapFormat(mediaSource: MediaSourceDto, hasAlternatives: boolean): MediaFormat {
	const [video] = listStreams(mediaSource, "Video");
	return {
		versionId: mediaSource.Id,
		// A single version is named after its file.
		versionName: hasAlternatives ? mediaSource.Name : undefined,
		container: getContainer(mediaSource),
		...getDisplaySize(video?.Width, video?.Height, video?.Rotation),
		videoCodec: video?.Codec ?? null,
		audioTracks: listStreams(mediaSource, "Audio").map(mapAudioFormat),
		sizeBytes: mediaSource.Size ?? null,
	};
}
