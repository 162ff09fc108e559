import { t } from "i18next";
import { getMediaCaption, getOriginText } from "~/components/media/media-caption";
import type { MediaEntry } from "~/models/media-item";
import { joinCaptionParts } from "~/translations/format-text";

/** Returns `Series • 24 episodes • NAS`, which tells equal titles of different kinds and sources apart. */
export function getEntryCaption(entry: MediaEntry): string {
	const { kind } = entry.item;
	return joinCaptionParts(
		kind !== "episode" && t(`channels.kinds.${kind}`),
		kind === "movie" ? entry.item.year : getMediaCaption(entry, { showsTimeLeft: false }),
		getOriginText(entry),
	);
}
