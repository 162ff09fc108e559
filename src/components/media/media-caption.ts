import { t } from "i18next";
import { isAvailable } from "~/domain/library/availability";
import { getRemainingSec, isResumable } from "~/domain/playback/progress-rules";
import type { ArtworkShape } from "~/domain/thumbnails/artwork";
import { isVideo, type MediaEntry } from "~/models/media-item";
import { formatEpisodeNumber } from "~/translations/format-media";
import { formatDuration, formatShortDate, joinCaptionParts } from "~/translations/format-text";

/** Returns the running time, or null if it is unknown. */
export function getRunningTimeText({ item }: MediaEntry): string | null {
	return item.durationSec === null ? null : formatDuration(item.durationSec);
}

/** Returns `18 min left`, or null unless the entry can be resumed and has a duration. */
export function getTimeLeftText(entry: MediaEntry): string | null {
	const remainingSec = getRemainingSec(entry);
	if (!isResumable(entry) || remainingSec === null) {
		return null;
	}
	return t("media.timeLeft", { duration: formatDuration(remainingSec) });
}

/** Returns where the entry plays from: `Downloaded`, or the name of its source. */
export function getOriginText({ item, source, downloadState }: MediaEntry): string {
	return isVideo(item) && downloadState === "done" ? t("downloads.state.done") : source.name;
}

/** Returns the line below an entry's title. The time left replaces the length if `showsTimeLeft`. */
export function getMediaCaption(entry: MediaEntry, { showsTimeLeft = true } = {}): string {
	const { item, seriesTitle, videoCount } = entry;
	const timeLeft = showsTimeLeft ? getTimeLeftText(entry) : null;
	const length = timeLeft ?? getRunningTimeText(entry);
	switch (item.kind) {
		case "folder":
			return t("sources.videoCount", { count: videoCount });
		case "series":
			return t("media.episodeCount", { count: videoCount });
		case "episode":
			return joinCaptionParts(seriesTitle, formatEpisodeNumber(item), length);
		case "movie":
			return joinCaptionParts(item.year, length);
		case "home_video":
			return timeLeft ?? formatShortDate(item.addedAt);
	}
}

/** Returns a tile's two lines, which are too short for all that describes an episode. */
export function getTileLines(
	entry: MediaEntry,
	shape: ArtworkShape,
): { title: string; caption: string } {
	const { item, seriesTitle } = entry;
	if (item.kind !== "episode" || seriesTitle === null) {
		// A poster is too narrow for the time left, and its progress bar tells the same.
		const caption = getMediaCaption(entry, { showsTimeLeft: shape === "landscape" });
		return { title: item.title, caption };
	}
	if (shape === "portrait") {
		return { title: item.title, caption: seriesTitle };
	}
	const length = getTimeLeftText(entry) ?? getRunningTimeText(entry);
	return {
		title: seriesTitle,
		caption: joinCaptionParts(formatEpisodeNumber(item) ?? item.title, length),
	};
}

/** Returns `lines` followed by the states that only badges and dimming show, for screen readers. */
export function getAccessibleLabel(entry: MediaEntry, lines: string[]): string {
	const states = [
		entry.isWatched && t("media.watched"),
		entry.isFavourite && t("media.favourite"),
		entry.downloadState && t(`downloads.state.${entry.downloadState}`),
		!isAvailable(entry) && t("media.unavailable"),
	];
	return [...lines, ...states].filter(Boolean).join(", ");
}
