import { t } from "i18next";
import type { MediaEntry } from "~/models/media-item";
import type { Chapter } from "~/models/timeline";
import { formatEpisodeNumber } from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";

/** Matches the titles that muxers write for unnamed chapters: `Chapter 01` or a timestamp. */
const GENERATED_CHAPTER_TITLE = /^(chapter\s*\d+|\d+:\d+[\d:.]*)$/i;

export function formatRate(rate: number): string {
	return t("player.speed.value", { rate });
}

/** Formats a time of day in the device's locale. */
export function formatClockTime(timeMs: number): string {
	return new Date(timeMs).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

/** Returns null for a missing or unnamed chapter. */
export function getChapterTitle(chapter: Chapter | undefined): string | null {
	return chapter?.title && !GENERATED_CHAPTER_TITLE.test(chapter.title) ? chapter.title : null;
}

/** Formats a chapter as `Chapter 4 • The pier`; null if `chapters` has no `chapterIndex`. */
export function formatChapterName(chapters: Chapter[], chapterIndex: number): string | null {
	const chapter = chapters[chapterIndex];
	if (!chapter) {
		return null;
	}
	return joinCaptionParts(
		t("player.chapters.numbered", { number: chapterIndex + 1 }),
		getChapterTitle(chapter),
	);
}

/** Formats an episode as `S2 E4 • Title`, and any other entry as its title. */
export function formatEntryTitle({ item }: MediaEntry): string {
	return joinCaptionParts(formatEpisodeNumber(item), item.title);
}
