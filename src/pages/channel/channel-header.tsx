import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ChannelCover } from "~/components/channels/channel-cover";
import { openChannelEditor } from "~/components/channels/channel-navigation";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { SquareButton } from "~/components/media/detail/play-button-row";
import type { ChannelPlaylist } from "~/domain/channels/playlist";
import type { MediaItem } from "~/models/media-item";
import { Button } from "~/primitives/button";
import { PlayIcon } from "~/primitives/custom-icons";
import { EditIcon } from "~/primitives/icons";
import { BlockSkeleton, TextSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatDuration } from "~/translations/format-text";
import { getExclusionText } from "./exclusion-text";

const COVER_SIZE = 136;

export function ChannelHeader({
	playlist,
	onPlay,
}: {
	playlist: ChannelPlaylist;
	onPlay(): void;
}): ReactNode {
	const { t } = useTranslation();
	const { channel, videoIds, totalDurationSec } = playlist;
	const exclusionText = getExclusionText(playlist);
	return (
		<DetailColumn hasMargins>
			<Summary coverItems={channel.coverItems}>
				<Text variant="headline">{t("sources.videoCount", { count: videoIds.length })}</Text>
				{totalDurationSec > 0 && (
					<Text variant="item">
						{t("channels.totalDuration", { duration: formatDuration(totalDurationSec) })}
					</Text>
				)}
				{exclusionText !== null && (
					<Text variant="caption" color="secondaryText">
						{exclusionText}
					</Text>
				)}
			</Summary>
			<View style={styles.buttons}>
				<View style={styles.playButton}>
					<Button icon={PlayIcon} iconVariant="bold" label={t("media.play")} onPress={onPlay} />
				</View>
				<SquareButton
					icon={EditIcon}
					label={t("channels.edit")}
					onPress={() => openChannelEditor(channel.id)}
				/>
			</View>
		</DetailColumn>
	);
}

export function ChannelHeaderSkeleton(): ReactNode {
	return (
		<DetailColumn hasMargins>
			<Summary coverItems={[]}>
				<TextSkeleton width="70%" />
				<TextSkeleton width="50%" />
			</Summary>
			<BlockSkeleton />
		</DetailColumn>
	);
}

function Summary({
	coverItems,
	children,
}: {
	coverItems: MediaItem[];
	children: ReactNode;
}): ReactNode {
	return (
		<View style={styles.summary}>
			<ChannelCover items={coverItems} size={COVER_SIZE} />
			<View style={styles.lines}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	summary: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(2),
		paddingVertical: theme.space(1),
	},
	lines: { flex: 1, gap: theme.space(0.5) },
	buttons: { flexDirection: "row", gap: theme.space(1), paddingBottom: theme.space(1) },
	playButton: { flex: 1 },
}));
