import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";

const MAX_LARGE_TITLE_LENGTH = 28;

export function DetailHeading({ title, caption }: { title: string; caption: string }): ReactNode {
	return (
		<View style={styles.heading}>
			<Text
				role="heading"
				variant={title.length > MAX_LARGE_TITLE_LENGTH ? "headline" : "title"}
				numberOfLines={3}
			>
				{title}
			</Text>
			<Text color="secondaryText" numberOfLines={2}>
				{caption}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	heading: { flexShrink: 1, gap: theme.space(0.5) },
}));
