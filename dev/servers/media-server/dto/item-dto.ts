import blurhashes from "../../../sample-library/blurhashes.json";
import type { CatalogItem } from "../catalog";
import { type MediaServerState, SERVER_ID, TICKS_PER_SECOND } from "../server-state";
import { createMediaSourceDto } from "./media-source-dto";
import { createChapterDtos, createTrickplayDto } from "./timeline-dto";

const BLURHASH_BY_PATH: Record<string, string> = blurhashes;
const VIDEO_TYPES = ["Movie", "Episode", "Video"];
const CREATED_AT = new Date("2026-09-12T18:30:00Z");

interface DtoOptions {
	hasField(field: string): boolean;
	hasImages: boolean;
	hasUserData: boolean;
}

/** Returns a `BaseItemDto`. Like a real server's, it has an optional field only on request. */
export function createItemDto(
	state: MediaServerState,
	item: CatalogItem,
	options: DtoOptions,
): object {
	const isVideo = VIDEO_TYPES.includes(item.type);
	const optionalFields = Object.entries(createOptionalFields(state, item, options));
	const hasDate = state.isJellyfin() || options.hasField("UserDataLastPlayedDate");
	return {
		Id: item.id,
		ServerId: SERVER_ID,
		Name: item.name,
		Type: item.type,
		CollectionType: item.collectionType,
		IsFolder: !isVideo,
		MediaType: isVideo ? "Video" : undefined,
		RunTimeTicks: item.durationSec && item.durationSec * TICKS_PER_SECOND,
		ProductionYear:
			state.isJellyfin() || options.hasField("ProductionYear") ? item.year : undefined,
		UserData: options.hasUserData ? createUserDataDto(state, item, hasDate) : undefined,
		...(item.type === "Episode" && createEpisodeFields(item)),
		...(options.hasImages && createImageFields(state, item)),
		...Object.fromEntries(optionalFields.filter(([field]) => options.hasField(field))),
		...item.dtoOverrides,
	};
}

export function createUserDataDto(
	state: MediaServerState,
	item: CatalogItem,
	hasDate = true,
): object {
	const { positionSec, isPlayed, lastPlayedAt } = state.getUserData(item);
	return {
		Key: item.id,
		PlaybackPositionTicks: Math.round(positionSec * TICKS_PER_SECOND),
		Played: isPlayed,
		LastPlayedDate: hasDate && lastPlayedAt ? formatDate(state, lastPlayedAt) : undefined,
	};
}

function createOptionalFields(
	state: MediaServerState,
	item: CatalogItem,
	{ hasField }: DtoOptions,
): object {
	const hasAlternates = state.isJellyfin() || hasField("AlternateMediaSources");
	const versions = hasAlternates ? item.versions : item.versions.slice(0, 1);
	return {
		Etag: String(item.etag),
		CanDownload: state.policy.canDownload,
		ParentId: item.parent?.id,
		Path: versions[0] && `/media/${item.name}.${versions[0].container}`,
		Overview: item.overview,
		DateCreated: formatDate(state, CREATED_AT),
		MediaSources: versions.map((version) => createMediaSourceDto(state, version)),
		Chapters: createChapterDtos(state, item),
		Trickplay: state.isJellyfin() ? createTrickplayDto(item) : undefined,
	};
}

function createEpisodeFields({ parent, season, episode }: CatalogItem): object {
	return {
		SeriesId: parent?.id,
		SeriesName: parent?.name,
		ParentIndexNumber: season,
		IndexNumber: episode,
	};
}

function createImageFields(state: MediaServerState, item: CatalogItem): object {
	const { primaryImagePath, backdropImagePath } = item;
	const tag = getImageTag(item);
	return {
		ImageTags: primaryImagePath ? { Primary: tag } : {},
		BackdropImageTags: backdropImagePath ? [tag] : [],
		ImageBlurHashes:
			state.isJellyfin() && primaryImagePath
				? { Primary: { [tag]: BLURHASH_BY_PATH[primaryImagePath] } }
				: undefined,
	};
}

function getImageTag(item: CatalogItem): string {
	return `image${item.etag}`;
}

/** Jellyfin writes seven fractional digits. Emby keeps whole seconds, and can omit the zone. */
function formatDate(state: MediaServerState, date: Date): string {
	const isoText = date.toISOString();
	return state.isJellyfin() ? isoText.replace("Z", "0000Z") : isoText.replace(/\d{3}Z/, "0000000");
}
