import { router } from "expo-router";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BudgetChips } from "~/components/time-budget/budget-chips";
import { PickIcon } from "~/primitives/icons";
import { pickBudgetMinutesAtom } from "~/state/pick-budget";
import { HomeCard } from "./home-card";

export function PickForMeCard(): ReactNode {
	const { t } = useTranslation();
	const setBudgetMinutes = useSetAtom(pickBudgetMinutesAtom);

	function selectBudget(budgetMinutes: number): void {
		void setBudgetMinutes(budgetMinutes);
		router.navigate("/pick");
	}

	return (
		<View style={styles.section}>
			<HomeCard
				icon={PickIcon}
				title={t("home.pick.title")}
				caption={t("home.pick.question")}
				onPress={() => router.navigate("/pick")}
			>
				<BudgetChips onSelect={selectBudget} />
			</HomeCard>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	section: { marginTop: theme.space(0.5), marginBottom: theme.space(2) },
}));
