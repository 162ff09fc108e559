import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface ChipProps {
	label: string;
	/** Makes the chip one option of a group; without it the chip is a button. */
	isSelected?: boolean;
	onPress(): void;
}

/** A pill that shares the width of its row with its siblings. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
	return (
		<Pressable
			role={isSelected === undefined ? "button" : "radio"}
			aria-checked={isSelected}
			onPress={() => onPress()}
			style={styles.touchTarget}
		>
			<View style={[styles.pill, isSelected && styles.selectedPill]}>
				<Text variant="label" color={isSelected ? "onFill" : "text"} numberOfLines={1}>
					{label}
				</Text>
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
	pill: {
		minHeight: 36,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: theme.space(1.25),
		borderWidth: 1,
		borderColor: theme.colors.fill,
		borderRadius: theme.radius.pill,
	},
	selectedPill: { backgroundColor: theme.colors.fill },
}));
