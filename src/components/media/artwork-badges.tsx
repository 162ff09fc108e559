import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getPlayedFraction } from "~/domain/playback/progress-rules";
import type { MediaEntry } from "~/models/media-item";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { formatTimecode } from "~/translations/format-text";

/** The state of an entry, drawn over its `Artwork`. */
export function ArtworkBadges({ entry }: { entry: MediaEntry }): ReactNode {
	const { kind, durationSec } = entry.item;
	const playedFraction = getPlayedFraction(entry);
	return (
		<View style={styles.bottomEdge}>
			{kind === "home_video" && durationSec !== null && (
				<View style={styles.durationBadge}>
					<Text variant="badge" color="onArtwork" isTabular>
						{formatTimecode(durationSec)}
					</Text>
				</View>
			)}
			{playedFraction > 0 && <ProgressBar variant="overlay" fraction={playedFraction} />}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bottomEdge: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		gap: theme.space(0.5),
		padding: theme.space(0.75),
	},
	durationBadge: {
		alignSelf: "flex-end",
		paddingHorizontal: theme.space(0.75),
		paddingVertical: theme.space(0.25),
		borderRadius: 6,
		backgroundColor: theme.colors.overlay,
	},
}));
