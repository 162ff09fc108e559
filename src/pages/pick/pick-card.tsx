import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Artwork } from "~/components/media/artwork";
import { MediaActionSheet } from "~/components/media/media-action-sheet";
import { getOriginText, getTimeLeftText } from "~/components/media/media-caption";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { useActionSheetProps } from "~/components/sheet/use-action-sheet-props";
import { getRemainingSec } from "~/domain/playback/progress-rules";
import type { MediaEntry } from "~/models/media-item";
import { PlayIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";
import { Pressable } from "~/primitives/pressable";
import { ProgressBar } from "~/primitives/progress-bar";
import { TextSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatEpisodeNumber } from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";

const POSTER_WIDTH = 80;

export function PickCard({
	entry,
	budgetMinutes,
}: {
	entry: MediaEntry;
	budgetMinutes: number;
}): ReactNode {
	const { openEntry, playEntry } = useMediaNavigation();
	const { item } = entry;
	const title = entry.seriesTitle ?? item.title;
	const actionSheetProps = useActionSheetProps(title, <MediaActionSheet entry={entry} />);
	const remainingMinutes = (getRemainingSec(entry) ?? 0) / 60;
	const timeLeft = getTimeLeftText(entry);
	const reason = timeLeft
		? t("home.pick.resumeReason", { timeLeft })
		: t("home.pick.fitReason", {
				minutes: Math.max(1, Math.round(remainingMinutes)),
				budgetMinutes,
			});

	return (
		<View testID="pick-card" style={styles.card}>
			<Pressable {...actionSheetProps} onPress={() => openEntry(entry)} style={styles.content}>
				<Artwork item={item} shape="portrait" width={POSTER_WIDTH} />
				<View style={styles.lines}>
					<Text variant="item" numberOfLines={2}>
						{title}
					</Text>
					<Text variant="caption" color="secondaryText" numberOfLines={2}>
						{joinCaptionParts(formatEpisodeNumber(item) ?? item.year, getOriginText(entry))}
					</Text>
					<View style={styles.reason}>
						<Text variant="label">{reason}</Text>
						<ProgressBar fraction={remainingMinutes / budgetMinutes} />
					</View>
				</View>
			</Pressable>
			<IconButton
				variant="filled"
				size={48}
				icon={PlayIcon}
				iconVariant="bold"
				label={t("home.pick.play", { title })}
				onPress={() => playEntry(entry)}
			/>
		</View>
	);
}

export function PickCardSkeleton(): ReactNode {
	return (
		<View style={styles.card}>
			<Artwork item={undefined} shape="portrait" width={POSTER_WIDTH} />
			<View style={styles.lines}>
				<TextSkeleton width="50%" />
				<TextSkeleton width="35%" />
				<TextSkeleton width="70%" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.75),
		padding: theme.space(1.5),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	content: { flex: 1, flexDirection: "row", alignItems: "center", gap: theme.space(1.75) },
	lines: { flex: 1, gap: theme.space(0.25) },
	reason: { gap: theme.space(1), marginTop: theme.space(1.25) },
}));
