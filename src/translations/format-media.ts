import { t } from "i18next";
import prettyBytes from "pretty-bytes";
import { findLanguage } from "~/formats/language";
import { type MediaFormat, type MediaItem, SPECIALS_SEASON } from "~/models/media-item";

/** The ffmpeg codec names whose display name is not their uppercase form. */
const CODEC_NAMES = new Map([
	["h263", "H.263"],
	["h264", "H.264"],
	["mpeg1video", "MPEG-1"],
	["mpeg2video", "MPEG-2"],
	["mpeg4", "MPEG-4"],
	["prores", "ProRes"],
	["vc1", "VC-1"],
	["ac3", "Dolby Digital"],
	["eac3", "Dolby Digital Plus"],
	["truehd", "Dolby TrueHD"],
	["opus", "Opus"],
	["vorbis", "Vorbis"],
]);

const RESOLUTIONS = [
	{ name: "8K", longSide: 7680, shortSide: 4320 },
	{ name: "4K", longSide: 3840, shortSide: 2160 },
	{ name: "1440p", longSide: 2560, shortSide: 1440 },
	{ name: "1080p", longSide: 1920, shortSide: 1080 },
	{ name: "720p", longSide: 1280, shortSide: 720 },
];
/** Encoders crop black borders: 1916×800 is still 1080p. */
const MIN_SIDE_FRACTION = 0.95;
const MIN_SURROUND_CHANNEL_COUNT = 6;

/** Formats a size in decimal units, as both platforms' storage settings do: `14.2 GB`. */
export function formatFileSize(sizeBytes: number): string {
	return prettyBytes(sizeBytes);
}

/** Formats a frame size of either orientation as `4K` or `1080p`; null if it is unknown. */
export function formatResolution({
	width,
	height,
}: Pick<MediaFormat, "width" | "height">): string | null {
	if (!width || !height) {
		return null;
	}
	const longSide = Math.max(width, height);
	const shortSide = Math.min(width, height);
	const resolution = RESOLUTIONS.find(
		(candidate) =>
			longSide >= candidate.longSide * MIN_SIDE_FRACTION ||
			shortSide >= candidate.shortSide * MIN_SIDE_FRACTION,
	);
	return resolution?.name ?? `${shortSide}p`;
}

/** Formats an ffmpeg codec name as `H.264` or `HEVC`. */
export function formatCodecName(codec: string): string {
	return codec.startsWith("pcm_") ? "PCM" : (CODEC_NAMES.get(codec) ?? codec.toUpperCase());
}

/** Formats a language code as `German`; null if `tag` is absent, undetermined or unknown. */
export function formatLanguageName(tag: string | null | undefined): string | null {
	return findLanguage(tag ?? "")?.englishName ?? null;
}

/** Formats `channelCount` as `stereo` or `5.1`. */
export function formatChannelLayout(channelCount: number): string {
	if (channelCount >= MIN_SURROUND_CHANNEL_COUNT) {
		return `${channelCount - 1}.1`;
	}
	return channelCount === 2 ? t("media.stereo") : t("media.channelCount", { count: channelCount });
}

/** Formats an episode's number as `S2 E4`, `E1071` or `Special 2`; null if it has none. */
export function formatEpisodeNumber({
	season,
	episode,
}: Pick<MediaItem, "season" | "episode">): string | null {
	if (episode === null) {
		return null;
	}
	if (season === null) {
		return t("media.episodeNumber.withoutSeason", { episode });
	}
	return season === SPECIALS_SEASON
		? t("media.episodeNumber.special", { episode })
		: t("media.episodeNumber.withSeason", { season, episode });
}
