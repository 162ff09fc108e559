import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Artwork } from "~/components/media/artwork";
import { ArtworkBadges } from "~/components/media/artwork-badges";
import { MediaActionSheet } from "~/components/media/media-action-sheet";
import { getRunningTimeText, getTimeLeftText } from "~/components/media/media-caption";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { MoreButton } from "~/components/more-button";
import { isAvailable } from "~/domain/library/availability";
import type { MediaEntry } from "~/models/media-item";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";
import { joinCaptionParts } from "~/translations/format-text";

export function EpisodeRow({
	entry,
	isNextUp,
}: {
	entry: MediaEntry;
	isNextUp: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const { openSheet } = useSheet();
	const { id, title, episode } = entry.item;
	const isDimmed = !isAvailable(entry);
	const caption = joinCaptionParts(
		getTimeLeftText(entry) ?? getRunningTimeText(entry),
		entry.isWatched && t("media.watched"),
		entry.downloadState && t(`downloads.state.${entry.downloadState}`),
		isDimmed && t("media.unavailable"),
	);
	const openActionSheet = (): void => openSheet(<MediaActionSheet entry={entry} />);

	return (
		<View style={[styles.row, isNextUp && styles.highlightedRow]}>
			<Pressable
				testID="episode-row"
				onPress={() => openPlayer({ mediaId: id })}
				onLongPress={openActionSheet}
				style={styles.content}
			>
				<Artwork item={entry.item} shape="landscape" width={124} isDimmed={isDimmed}>
					<ArtworkBadges entry={entry} />
				</Artwork>
				<View style={styles.lines}>
					{isNextUp && (
						<Text variant="badge" style={styles.nextUpLabel}>
							{t("library.series.nextUp")}
						</Text>
					)}
					<Text variant="item" color={isDimmed ? "secondaryText" : "text"} numberOfLines={2}>
						{episode === null ? title : t("library.series.episodeTitle", { episode, title })}
					</Text>
					<Text variant="caption" color="secondaryText" numberOfLines={2}>
						{caption}
					</Text>
				</View>
			</Pressable>
			<MoreButton name={title} onPress={openActionSheet} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		marginHorizontal: theme.space(1),
		padding: theme.space(1),
		borderRadius: theme.radius.card,
	},
	highlightedRow: { backgroundColor: theme.colors.surface },
	content: { flex: 1, flexDirection: "row", alignItems: "center", gap: theme.space(1.5) },
	lines: { flex: 1 },
	nextUpLabel: { textTransform: "uppercase" },
}));
