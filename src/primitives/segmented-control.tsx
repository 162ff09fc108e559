import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface SegmentedControlProps<Value> {
	/** Read by screen readers. */
	label: string;
	options: { value: Value; label: string }[];
	value: Value;
	onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
	label,
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactNode {
	return (
		<View role="radiogroup" aria-label={label} style={styles.group}>
			<View style={styles.track} />
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onChange(option.value)}
						style={styles.touchTarget}
					>
						<View style={[styles.segment, isSelected && styles.selectedSegment]}>
							<Text variant="label" color={isSelected ? "onFill" : "text"} numberOfLines={1}>
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	group: { flexDirection: "row", paddingHorizontal: 3 },
	track: {
		position: "absolute",
		top: 3,
		bottom: 3,
		left: 0,
		right: 0,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.surface,
	},
	touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
	segment: { flexGrow: 1, alignItems: "center", justifyContent: "center", borderRadius: 6 },
	selectedSegment: { backgroundColor: theme.colors.fill },
}));
