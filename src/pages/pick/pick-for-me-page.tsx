import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ErrorState } from "~/components/error-state";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { BudgetChips } from "~/components/time-budget/budget-chips";
import type { PickPage } from "~/domain/recommendations/picks";
import { PRESET_BUDGETS_MINUTES } from "~/domain/recommendations/time-budget";
import { Button } from "~/primitives/button";
import { RestartIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { usePickPage } from "~/queries/home";
import { pickBudgetMinutesAtom } from "~/state/pick-budget";
import { NoPicks } from "./no-picks";
import { PickCard, PickCardSkeleton } from "./pick-card";

const SKELETON_KEYS = [0, 1, 2];

export function PickForMePage(): ReactNode {
	const { t } = useTranslation();
	const [budgetMinutes, setBudgetMinutes] = useAtom(pickBudgetMinutesAtom);
	const [offset, setOffset] = useState(0);
	const { data: page, error, refetch } = usePickPage({ budgetMinutes, offset });

	function selectBudget(minutes: number): void {
		setOffset(0);
		void setBudgetMinutes(minutes);
	}

	return (
		<Screen
			title={t("home.pick.title")}
			backdropItem={page?.picks[0]?.item}
			actions={
				!PRESET_BUDGETS_MINUTES.includes(budgetMinutes) && (
					<Text variant="label">{t("home.pick.customBudget", { minutes: budgetMinutes })}</Text>
				)
			}
			toolbar={
				<DetailColumn hasMargins>
					<View style={styles.chips}>
						<BudgetChips selectedMinutes={budgetMinutes} onSelect={selectBudget} />
					</View>
				</DetailColumn>
			}
		>
			<ScreenScrollView>
				{error ? (
					<ErrorState error={error} onRetry={refetch} />
				) : (
					<PickList page={page} onReroll={setOffset} />
				)}
			</ScreenScrollView>
		</Screen>
	);
}

interface PickListProps {
	/** Undefined renders skeletons. */
	page: PickPage | undefined;
	onReroll(offset: number): void;
}

function PickList({ page, onReroll }: PickListProps): ReactNode {
	const { t } = useTranslation();
	if (page?.picks.length === 0) {
		return <NoPicks page={page} />;
	}
	const nextOffset = page?.nextOffset ?? null;
	return (
		<DetailColumn hasMargins>
			<View style={styles.list}>
				{page
					? page.picks.map((entry) => (
							<PickCard key={entry.item.id} entry={entry} budgetMinutes={page.budgetMinutes} />
						))
					: SKELETON_KEYS.map((key) => <PickCardSkeleton key={key} />)}
				{nextOffset !== null && (
					<Button
						variant="tonal"
						icon={RestartIcon}
						label={t("home.pick.reroll")}
						onPress={() => onReroll(nextOffset)}
					/>
				)}
			</View>
		</DetailColumn>
	);
}

const styles = StyleSheet.create((theme) => ({
	chips: { paddingBottom: theme.space(1) },
	list: { gap: theme.space(1.5), paddingTop: theme.space(1) },
}));
