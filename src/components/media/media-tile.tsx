import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { isAvailable } from "~/domain/library/availability";
import type { ArtworkShape } from "~/domain/thumbnails/artwork";
import type { MediaEntry } from "~/models/media-item";
import { Pressable } from "~/primitives/pressable";
import { TextSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";
import { Artwork } from "./artwork";
import { ArtworkBadges } from "./artwork-badges";
import { MediaActionSheet } from "./media-action-sheet";
import { getAccessibleLabel, getMediaCaption } from "./media-caption";

interface MediaTileProps {
	/** Null renders a skeleton. */
	entry: MediaEntry | null;
	shape: ArtworkShape;
	onPress(entry: MediaEntry): void;
}

/** The one tile for every kind of item. A long press opens its action sheet. */
export function MediaTile({ entry, shape, onPress }: MediaTileProps): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	if (!entry) {
		return <TileSkeleton shape={shape} />;
	}

	const { item } = entry;
	// A poster is too narrow for the time left, and its progress bar tells the same.
	const caption = getMediaCaption(entry, { showsTimeLeft: shape === "landscape" });
	const isDimmed = !isAvailable(entry);
	const openActionSheet = (): void => openSheet(<MediaActionSheet entry={entry} />);
	return (
		<Pressable
			testID="media-tile"
			aria-label={getAccessibleLabel(entry, [item.title, caption])}
			accessibilityActions={[
				{ name: "longpress", label: t("common.moreOptions", { name: item.title }) },
			]}
			onAccessibilityAction={openActionSheet}
			onPress={() => onPress(entry)}
			onLongPress={openActionSheet}
		>
			<Artwork item={item} shape={shape} isDimmed={isDimmed}>
				<ArtworkBadges entry={entry} showsEpisodeNumber={shape === "portrait"} />
			</Artwork>
			<View style={styles.lines}>
				<Text variant="item" color={isDimmed ? "secondaryText" : "text"} numberOfLines={1}>
					{item.title}
				</Text>
				<Text variant="caption" color="secondaryText" numberOfLines={1}>
					{caption}
				</Text>
			</View>
		</Pressable>
	);
}

function TileSkeleton({ shape }: { shape: ArtworkShape }): ReactNode {
	return (
		<View>
			<Artwork item={undefined} shape={shape} />
			<View style={styles.lines}>
				<TextSkeleton width="80%" />
				<TextSkeleton width="50%" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	lines: { paddingTop: theme.space(0.75) },
}));
