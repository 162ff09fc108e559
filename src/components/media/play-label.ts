import { t } from "i18next";
import { isResumable } from "~/domain/playback/progress-rules";
import type { MediaEntry } from "~/models/media-item";
import { formatEpisodeNumber } from "~/translations/format-media";

/** Returns `Play` or `Resume`, followed by the number of an episode. */
export function getPlayLabel(video: MediaEntry): string {
	const action = isResumable(video) ? "resume" : "play";
	const episodeNumber = formatEpisodeNumber(video.item);
	return episodeNumber ? t(`media.${action}Episode`, { episodeNumber }) : t(`media.${action}`);
}
