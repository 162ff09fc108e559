import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Artwork } from "~/components/media/artwork";
import { TextSkeleton } from "~/primitives/skeleton";
import { POSTER_WIDTH } from "./download-rows";

const SKELETON_KEYS = [0, 1, 2];

export function DownloadListSkeleton(): ReactNode {
	return SKELETON_KEYS.map((key) => (
		<View key={key} style={styles.row}>
			<Artwork item={undefined} shape="portrait" width={POSTER_WIDTH} />
			<View style={styles.lines}>
				<TextSkeleton width="50%" />
				<TextSkeleton width="35%" />
			</View>
		</View>
	));
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		paddingHorizontal: theme.screenMargin,
		paddingVertical: theme.space(1),
	},
	lines: { flex: 1, justifyContent: "center", paddingLeft: theme.space(1.5) },
}));
