import { t } from "i18next";
import { getRemainingSec, isResumable } from "~/domain/playback/progress-rules";
import type { MediaEntry } from "~/models/media-item";
import { formatDuration, formatShortDate } from "~/translations/format-text";

/** Returns the line below an entry's title. */
export function getMediaCaption(entry: MediaEntry): string {
	const remainingSec = getRemainingSec(entry);
	if (isResumable(entry) && remainingSec !== null) {
		return t("media.timeLeft", { duration: formatDuration(remainingSec) });
	}
	return formatShortDate(entry.item.addedAt);
}
