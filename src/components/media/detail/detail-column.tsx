import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const MAX_COLUMN_WIDTH = 720;

interface DetailColumnProps {
	/** Adds the screen margins and spaces the children. Rows and sections have their own. */
	hasMargins?: boolean;
	children: ReactNode;
}

/** Keeps the content of Movie Detail and Series readable in a wide window. */
export function DetailColumn({ hasMargins, children }: DetailColumnProps): ReactNode {
	return <View style={[styles.column, hasMargins && styles.margins]}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
	column: { width: "100%", maxWidth: MAX_COLUMN_WIDTH, alignSelf: "center" },
	margins: { gap: theme.space(1), paddingHorizontal: theme.screenMargin },
}));
