import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDownloadStarter } from "~/components/downloads/use-download-starter";
import { DetailColumn } from "~/components/media/detail/detail-column";
import type { SeriesDetail } from "~/domain/library/series";
import { Button } from "~/primitives/button";
import { DownloadIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { joinCaptionParts } from "~/translations/format-text";

interface SeasonDownloadRowProps {
	detail: SeriesDetail;
	season: number | null;
}

/** Counts the season's downloads, and offers the episodes that have none. */
export function SeasonDownloadRow({ detail, season }: SeasonDownloadRowProps): ReactNode {
	const { t } = useTranslation();
	const { isPending, startDownload } = useDownloadStarter({ item: detail.series.item, season });
	const states = detail.episodes
		.filter(({ item }) => item.season === season)
		.map((episode) => episode.downloadState);
	const finishedCount = states.filter((state) => state === "done").length;
	return (
		<DetailColumn hasMargins>
			<View style={styles.row}>
				<Text variant="caption" color="secondaryText" style={styles.counts}>
					{joinCaptionParts(
						t("media.episodeCount", { count: states.length }),
						finishedCount > 0 && t("downloads.finishedCount", { count: finishedCount }),
					)}
				</Text>
				{states.includes(null) && (
					<Button
						variant="tonal"
						size="small"
						icon={DownloadIcon}
						label={t(season === null ? "downloads.start.episodes" : "downloads.start.season")}
						isBusy={isPending}
						onPress={startDownload}
					/>
				)}
			</View>
		</DetailColumn>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
	},
	counts: { flex: 1 },
}));
