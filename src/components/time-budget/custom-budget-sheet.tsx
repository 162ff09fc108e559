import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
	budgetTextSchema,
	MAX_BUDGET_MINUTES,
	MIN_BUDGET_MINUTES,
} from "~/domain/recommendations/time-budget";
import { Button } from "~/primitives/button";
import { TextField } from "~/primitives/text-field";
import { pickBudgetMinutesAtom } from "~/state/pick-budget";
import { useSheet } from "~/state/sheet";
import { SheetBody, SheetSection } from "../sheet/sheet-body";

const BUDGET_RANGE = { min: MIN_BUDGET_MINUTES, max: MAX_BUDGET_MINUTES };

export function CustomBudgetSheet({
	onSubmit,
}: {
	onSubmit(budgetMinutes: number): void;
}): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const lastBudgetMinutes = useAtomValue(pickBudgetMinutesAtom);
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(z.object({ minutes: budgetTextSchema })),
		defaultValues: { minutes: String(lastBudgetMinutes) },
	});
	const { field, fieldState } = useController({ control, name: "minutes" });
	const submitForm = handleSubmit(({ minutes }) => {
		closeSheet();
		onSubmit(minutes);
	});

	return (
		<SheetBody title={t("home.pick.question")}>
			<SheetSection>
				<TextField
					label={t("home.pick.minutes")}
					placeholder={t("home.pick.range", BUDGET_RANGE)}
					isInSheet
					autoFocus
					selectTextOnFocus
					inputMode="numeric"
					value={field.value}
					error={fieldState.error && t("home.pick.outOfRange", BUDGET_RANGE)}
					onChangeText={field.onChange}
					onSubmitEditing={() => submitForm()}
				/>
			</SheetSection>
			<SheetSection>
				<Button label={t("home.pick.submit")} onPress={submitForm} />
			</SheetSection>
		</SheetBody>
	);
}
