import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BrowseSourcesButton } from "~/components/browse-sources-button";
import { EmptyState } from "~/components/empty-state";
import type { PickPage } from "~/domain/recommendations/picks";
import { Button } from "~/primitives/button";
import { PickIcon, TimerIcon } from "~/primitives/icons";
import { pickBudgetMinutesAtom } from "~/state/pick-budget";

export function NoPicks({ page }: { page: PickPage }): ReactNode {
	const { t } = useTranslation();
	const setBudgetMinutes = useSetAtom(pickBudgetMinutesAtom);
	const { budgetMinutes, suggestedBudgetMinutes } = page;

	if (suggestedBudgetMinutes === null) {
		return (
			<EmptyState
				icon={PickIcon}
				title={t("home.pick.noCandidates.title")}
				message={t("home.pick.noCandidates.message")}
			>
				<BrowseSourcesButton />
			</EmptyState>
		);
	}
	return (
		<EmptyState
			icon={TimerIcon}
			title={t("home.pick.nothingFits.title", { minutes: budgetMinutes })}
			message={t("home.pick.nothingFits.message", { minutes: suggestedBudgetMinutes })}
		>
			<Button
				label={t("home.pick.nothingFits.action", { minutes: suggestedBudgetMinutes })}
				onPress={() => setBudgetMinutes(suggestedBudgetMinutes)}
			/>
		</EmptyState>
	);
}
