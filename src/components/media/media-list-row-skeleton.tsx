import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ArtworkShape } from "~/domain/thumbnails/artwork";
import { TextSkeleton } from "~/primitives/skeleton";
import { Artwork } from "./artwork";

interface MediaListRowSkeletonProps {
	shape: ArtworkShape;
	artworkWidth: number;
}

/** Has the size of a `ListRow` that starts with artwork. */
export function MediaListRowSkeleton({
	shape,
	artworkWidth,
}: MediaListRowSkeletonProps): ReactNode {
	return (
		<View style={styles.row}>
			<Artwork item={undefined} shape={shape} width={artworkWidth} />
			<View style={styles.lines}>
				<TextSkeleton width="60%" />
				<TextSkeleton width="40%" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		gap: theme.space(1.5),
		marginHorizontal: theme.screenMargin,
		paddingVertical: theme.space(1.5),
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.divider,
	},
	lines: { flex: 1, justifyContent: "center" },
}));
