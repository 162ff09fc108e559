import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent } from "./icon";

/** An icon on a rounded square, at the start of a list row. */
export function IconTile({ icon }: { icon: IconComponent }): ReactNode {
	return (
		<View style={styles.tile}>
			<Icon icon={icon} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	tile: {
		width: 48,
		height: 48,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.surface,
	},
}));
