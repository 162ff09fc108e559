import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "~/primitives/chip";
import { IconButton } from "~/primitives/icon-button";
import { AddIcon, MinusIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useChangeAnnouncement } from "~/primitives/use-change-announcement";

export interface StepperProps {
	label: string;
	value: number;
	range: { min: number; max: number; step: number };
	presets: number[];
	formatValue(value: number): string;
	onChange(value: number): void;
}

/** Chooses a number by steps or from presets. */
export function Stepper({
	label,
	value,
	range,
	presets,
	formatValue,
	onChange,
}: StepperProps): ReactNode {
	const { t } = useTranslation();
	useChangeAnnouncement(formatValue(value));

	function addToValue(offset: number): void {
		// Rounding removes the binary error of steps such as 0.05.
		onChange(Number((value + offset).toFixed(2)));
	}

	return (
		<>
			<View style={styles.valueRow}>
				<IconButton
					icon={MinusIcon}
					label={t("player.stepper.decrease")}
					variant="tonal"
					isDisabled={value <= range.min}
					onPress={() => addToValue(-range.step)}
				/>
				<Text variant="title" align="center" isTabular style={styles.value}>
					{formatValue(value)}
				</Text>
				<IconButton
					icon={AddIcon}
					label={t("player.stepper.increase")}
					variant="tonal"
					isDisabled={value >= range.max}
					onPress={() => addToValue(range.step)}
				/>
			</View>
			<View role="radiogroup" aria-label={label} style={styles.presets}>
				{presets.map((preset) => (
					<View key={preset} style={styles.preset}>
						<Chip
							label={formatValue(preset)}
							isSelected={preset === value}
							onPress={() => onChange(preset)}
						/>
					</View>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	valueRow: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		paddingVertical: theme.space(1),
	},
	value: { minWidth: 136 },
	presets: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -theme.space(0.5) },
	preset: { width: "25%", paddingHorizontal: theme.space(0.5) },
}));
