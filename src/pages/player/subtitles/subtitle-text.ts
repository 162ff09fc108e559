import { t } from "i18next";
import type { SubtitleNotice } from "~/domain/subtitles/subtitle-state";
import { findLanguageByName } from "~/formats/language";
import { showErrorToast, showToast } from "~/primitives/toast";
import type { SubtitleTrack } from "~/services/subtitle-provider";
import { getErrorText } from "~/translations/error-text";
import { formatLanguageName } from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";

/** Formats a track as `English`, `English • SDH` or `English • Forced`. */
export function formatTrackName({ language, title, isForced }: SubtitleTrack): string {
	// libVLC states a language's name instead of its code.
	const languageName =
		formatLanguageName(language) ?? findLanguageByName(language ?? "")?.englishName;
	const parts = [languageName, title, isForced && t("subtitles.track.forced")];
	return joinCaptionParts(...new Set(parts)) || t("subtitles.track.unnamed");
}

function formatTrackFormat({ format }: SubtitleTrack): string | null {
	return format && t(`subtitles.track.formats.${format}`);
}

/** Formats a track as `English • SRT`. */
export function formatTrackSummary(track: SubtitleTrack): string {
	return joinCaptionParts(formatTrackName(track), formatTrackFormat(track));
}

/** Says where a track comes from, or what draws it. */
export function formatTrackCaption(track: SubtitleTrack): string {
	if (track.renderer !== "app") {
		return t(`subtitles.track.renderers.${track.renderer}`);
	}
	const origin = track.isEmbedded ? t("subtitles.track.embedded") : track.fileName;
	return joinCaptionParts(formatTrackFormat(track), origin);
}

export function formatOffset(offsetMs: number): string {
	if (offsetMs === 0) {
		return t("subtitles.offset.none");
	}
	const seconds = (Math.abs(offsetMs) / 1000).toFixed(1);
	return t(offsetMs > 0 ? "subtitles.offset.later" : "subtitles.offset.earlier", { seconds });
}

export function formatTrackFailure(track: SubtitleTrack): string {
	return t("subtitles.notices.fileFailed", { name: track.fileName ?? formatTrackSummary(track) });
}

export function showSubtitleNotice(notice: SubtitleNotice): void {
	switch (notice.kind) {
		case "trackFailed":
			showToast(formatTrackFailure(notice.track), getErrorText(notice.error).title);
			break;
		case "fileFailed":
			showToast(
				t("subtitles.notices.fileFailed", { name: notice.fileName }),
				getErrorText(notice.error).title,
			);
			break;
		case "missingFonts":
			showToast(
				t("subtitles.notices.missingFonts", {
					count: notice.families.length,
					families: notice.families.join(", "),
				}),
				t("subtitles.notices.missingFontsHint"),
			);
			break;
		case "saveFailed":
			showErrorToast(notice.error);
			break;
		default:
			showToast(
				t(`subtitles.notices.${notice.kind}.title`),
				t(`subtitles.notices.${notice.kind}.hint`),
			);
	}
}
