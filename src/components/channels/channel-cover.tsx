import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { COVER_ITEM_COUNT } from "~/models/channel";
import type { MediaItem } from "~/models/media-item";
import { Icon } from "~/primitives/icon";
import { ChannelIcon } from "~/primitives/icons";
import { Artwork } from "../media/artwork";

/** Landscape artwork of this width per cell height overflows its cell, rounded corners included. */
const ARTWORK_WIDTH_FACTOR = 2.25;

interface ChannelCoverProps {
	items: MediaItem[];
	size: number;
}

/** A square collage of the first items' artwork, in one or two rows. */
export function ChannelCover({ items, size }: ChannelCoverProps): ReactNode {
	const coverItems = items.slice(0, COVER_ITEM_COUNT);
	const topItemCount = Math.floor(coverItems.length / 2);
	const rowHeight = topItemCount === 0 ? size : size / 2;
	return (
		<View style={[styles.cover, { width: size, height: size }]}>
			{coverItems.length === 0 && (
				<Icon icon={ChannelIcon} color="secondaryText" size={size * 0.4} />
			)}
			<CoverRow items={coverItems.slice(0, topItemCount)} height={rowHeight} />
			<CoverRow items={coverItems.slice(topItemCount)} height={rowHeight} />
		</View>
	);
}

function CoverRow({ items, height }: { items: MediaItem[]; height: number }): ReactNode {
	return (
		<View style={styles.row}>
			{items.map((item) => (
				<View key={item.id} style={[styles.cell, { height }]}>
					<Artwork item={item} shape="landscape" width={height * ARTWORK_WIDTH_FACTOR} />
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	cover: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.divider,
		overflow: "hidden",
	},
	row: { alignSelf: "stretch", flexDirection: "row" },
	cell: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
}));
