import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BackButton } from "~/components/navigation/back-button";
import { Text } from "~/primitives/text";

interface TitleBarProps {
	title: string;
	caption?: string;
	/** Buttons at the end of the bar. */
	children?: ReactNode;
}

export function TitleBar({ title, caption, children }: TitleBarProps): ReactNode {
	return (
		<View style={styles.bar}>
			<BackButton />
			<View style={styles.lines}>
				<Text role="heading" variant="item" numberOfLines={1}>
					{title}
				</Text>
				{caption ? (
					<Text variant="caption" color="secondaryText" numberOfLines={1}>
						{caption}
					</Text>
				) : null}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: theme.space(0.5),
		paddingTop: theme.space(1.25),
	},
	lines: { flex: 1, marginHorizontal: theme.space(1) },
}));
