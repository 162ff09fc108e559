import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Takes the place of one line of text while it loads. */
export function TextSkeleton({ width }: { width: `${number}%` }): ReactNode {
	return <View style={[styles.line, { width }]} />;
}

/** Takes the place of a button or a card while it loads. */
export function BlockSkeleton({ height = 48 }: { height?: number }): ReactNode {
	return <View style={[styles.block, { height }]} />;
}

const styles = StyleSheet.create((theme) => ({
	block: { borderRadius: theme.radius.control, backgroundColor: theme.colors.divider },
	line: {
		height: 12,
		marginVertical: theme.space(0.5),
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.divider,
	},
}));
