import { t } from "i18next";
import { type ChannelPlaylist, EXCLUSION_REASONS } from "~/domain/channels/playlist";

/** Returns `5 excluded: 4 finished, 1 later episode`, or null if no video is excluded. */
export function getExclusionText({
	channel,
	videoIds,
	excludedCounts,
}: ChannelPlaylist): string | null {
	const reasons = EXCLUSION_REASONS.filter((reason) => excludedCounts[reason] > 0)
		.map((reason) => t(`channels.exclusions.${reason}`, { count: excludedCounts[reason] }))
		.join(", ");
	const count = channel.videoCount - videoIds.length;
	return count === 0 ? null : t("channels.excludedCount", { count, reasons });
}
