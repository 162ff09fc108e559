import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Takes the place of one line of text while it loads. */
export function TextSkeleton({ width }: { width: `${number}%` }): ReactNode {
	return <View style={[styles.line, { width }]} />;
}

const styles = StyleSheet.create((theme) => ({
	line: {
		height: 12,
		marginVertical: theme.space(0.5),
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.divider,
	},
}));
