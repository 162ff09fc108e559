import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ArtworkShape } from "~/domain/thumbnails/artwork";
import type { MediaEntry } from "~/models/media-item";
import { useTheme } from "~/theme/use-theme";
import { Section } from "../section";
import { MediaTile } from "./media-tile";

const SKELETON_ENTRIES = [null, null, null, null];
const CELL_PADDING = 6;

interface MediaRowProps {
	title: string;
	action?: ReactNode;
	/** Keyed tiles that precede `entries`. */
	leadingTiles?: ReactElement[];
	/** Undefined renders skeletons. */
	entries: MediaEntry[] | undefined;
	shape: ArtworkShape;
	onEntryPress(entry: MediaEntry): void;
}

/** A titled row of tiles that scrolls horizontally. Renders nothing if it has no tiles. */
export function MediaRow({
	title,
	action,
	leadingTiles = [],
	entries,
	shape,
	onEntryPress,
}: MediaRowProps): ReactNode {
	const { screenMargin } = useTheme();
	if (entries?.length === 0 && leadingTiles.length === 0) {
		return null;
	}
	return (
		<Section title={title} action={action}>
			<FlashList<MediaEntry | null>
				horizontal
				data={entries ?? SKELETON_ENTRIES}
				keyExtractor={(entry, index) => entry?.item.id ?? String(index)}
				maintainVisibleContentPosition={{ disabled: true }}
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={{ paddingHorizontal: screenMargin - CELL_PADDING }}
				ListHeaderComponent={
					<View style={styles.leadingTiles}>
						{leadingTiles.map((tile) => (
							<View key={tile.key} style={[styles.cell, styles[shape]]}>
								{tile}
							</View>
						))}
					</View>
				}
				renderItem={({ item: entry }) => (
					<View style={[styles.cell, styles[shape]]}>
						<MediaTile entry={entry} shape={shape} onPress={onEntryPress} />
					</View>
				)}
			/>
		</Section>
	);
}

const styles = StyleSheet.create({
	leadingTiles: { flexDirection: "row" },
	cell: { paddingHorizontal: CELL_PADDING },
	// Not variants, because React Compiler skips a component that calls `useVariants`.
	portrait: { width: 120 },
	landscape: { width: 260 },
});
