import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PRESET_BUDGETS_MINUTES } from "~/domain/recommendations/time-budget";
import { Chip } from "~/primitives/chip";
import { useSheet } from "~/state/sheet";
import { CustomBudgetSheet } from "./custom-budget-sheet";

interface BudgetChipsProps {
	/** Makes the chips a radio group; without it they are buttons. */
	selectedMinutes?: number;
	onSelect(budgetMinutes: number): void;
}

export function BudgetChips({ selectedMinutes, onSelect }: BudgetChipsProps): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const hasSelection = selectedMinutes !== undefined;
	return (
		<View
			role={hasSelection ? "radiogroup" : "group"}
			aria-label={t("home.pick.question")}
			style={styles.chips}
		>
			{PRESET_BUDGETS_MINUTES.map((minutes) => (
				<Chip
					key={minutes}
					label={t("common.units.minutes", { minutes })}
					isSelected={hasSelection ? minutes === selectedMinutes : undefined}
					onPress={() => onSelect(minutes)}
				/>
			))}
			<Chip
				label={t("home.pick.custom")}
				isSelected={hasSelection ? !PRESET_BUDGETS_MINUTES.includes(selectedMinutes) : undefined}
				onPress={() => openSheet(<CustomBudgetSheet onSubmit={onSelect} />)}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.space(0.75) },
}));
