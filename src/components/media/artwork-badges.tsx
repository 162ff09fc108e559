import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getPlayedFraction } from "~/domain/playback/progress-rules";
import type { MediaEntry } from "~/models/media-item";
import { StarIcon } from "~/primitives/custom-icons";
import { Icon, type IconComponent } from "~/primitives/icon";
import { CheckIcon, FolderIcon } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { formatEpisodeNumber } from "~/translations/format-media";
import { formatTimecode } from "~/translations/format-text";
import { DOWNLOAD_STATE_ICONS } from "../downloads/download-icons";

const BADGE_RADIUS = 6;

interface ArtworkBadgesProps {
	entry: MediaEntry;
	/** For a tile whose caption has no room for the number. */
	showsEpisodeNumber?: boolean;
}

/** The state of an entry, drawn over its `Artwork`. */
export function ArtworkBadges({ entry, showsEpisodeNumber }: ArtworkBadgesProps): ReactNode {
	const { kind, durationSec } = entry.item;
	const duration =
		kind === "home_video" && durationSec !== null ? formatTimecode(durationSec) : null;
	const episodeNumber = showsEpisodeNumber ? formatEpisodeNumber(entry.item) : null;
	const playedFraction = getPlayedFraction(entry);
	return (
		<View style={styles.overlay}>
			<View style={styles.topBadges}>
				{/* At the top, because a poster has its title along the bottom. */}
				{episodeNumber !== null && (
					<View style={styles.episodeNumber}>
						<TextBadge text={episodeNumber} />
					</View>
				)}
				{entry.downloadState && <IconBadge icon={DOWNLOAD_STATE_ICONS[entry.downloadState]} />}
				{entry.isFavourite && <IconBadge icon={StarIcon} />}
				{entry.isWatched && <IconBadge icon={CheckIcon} />}
				{kind === "folder" && <IconBadge icon={FolderIcon} />}
			</View>
			{duration !== null && <TextBadge text={duration} />}
			{playedFraction > 0 && <ProgressBar variant="overlay" fraction={playedFraction} />}
		</View>
	);
}

function TextBadge({ text }: { text: string }): ReactNode {
	return (
		<View style={styles.textBadge}>
			<Text variant="badge" color="onArtwork" isTabular>
				{text}
			</Text>
		</View>
	);
}

function IconBadge({ icon }: { icon: IconComponent }): ReactNode {
	return (
		<View style={styles.iconBadge}>
			<Icon icon={icon} variant="bold" color="onArtwork" size={16} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	overlay: { ...StyleSheet.absoluteFillObject, gap: theme.space(0.5), padding: theme.space(0.75) },
	episodeNumber: { marginRight: "auto" },
	topBadges: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "flex-start",
		justifyContent: "flex-end",
		gap: theme.space(0.5),
	},
	iconBadge: { padding: 3, borderRadius: BADGE_RADIUS, backgroundColor: theme.colors.overlay },
	textBadge: {
		alignSelf: "flex-end",
		paddingHorizontal: theme.space(0.75),
		paddingVertical: theme.space(0.25),
		borderRadius: BADGE_RADIUS,
		backgroundColor: theme.colors.overlay,
	},
}));
