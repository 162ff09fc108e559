import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent } from "~/primitives/icon";
import { Text } from "~/primitives/text";

interface EmptyStateProps {
	icon: IconComponent;
	iconSize?: number;
	title: string;
	message: string;
	/** The buttons that lead out of this state. */
	children?: ReactNode;
}

export function EmptyState({
	icon,
	iconSize = 52,
	title,
	message,
	children,
}: EmptyStateProps): ReactNode {
	return (
		<View style={styles.container}>
			<Icon icon={icon} size={iconSize} />
			<View style={styles.column}>
				<Text role="heading" variant="headline" align="center">
					{title}
				</Text>
				<Text color="secondaryText" align="center">
					{message}
				</Text>
			</View>
			<View style={styles.column}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(3),
		padding: theme.space(4.5),
	},
	column: { width: "100%", maxWidth: 340, gap: theme.space(1) },
}));
