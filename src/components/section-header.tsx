import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TextSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { MIN_TOUCH_SIZE } from "~/theme/themes";

interface SectionHeaderProps {
	/** An empty string renders a skeleton. */
	title: string;
	action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
	return (
		<View style={styles.header}>
			{title === "" ? (
				<TextSkeleton width="30%" />
			) : (
				<Text role="heading" variant="section" numberOfLines={1} style={styles.title}>
					{title}
				</Text>
			)}
			{action}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
		paddingHorizontal: theme.screenMargin,
	},
	title: { flex: 1, paddingVertical: theme.space(1) },
}));
