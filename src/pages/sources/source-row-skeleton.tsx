import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TextSkeleton } from "~/primitives/skeleton";

export function SourceRowSkeleton(): ReactNode {
	return (
		<View style={styles.row}>
			<View style={styles.icon} />
			<View style={styles.lines}>
				<TextSkeleton width="40%" />
				<TextSkeleton width="65%" />
				<TextSkeleton width="50%" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1.5),
		paddingHorizontal: theme.screenMargin,
		paddingVertical: theme.space(1.5),
	},
	icon: {
		width: 48,
		height: 48,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.divider,
	},
	lines: { flex: 1 },
}));
