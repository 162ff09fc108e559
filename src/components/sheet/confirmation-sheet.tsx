import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AppContext } from "~/domain/app-context";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { SheetBody, SheetSection } from "./sheet-body";

export interface ConfirmationSheetProps {
	title: string;
	/** States what will be lost. */
	message: string;
	confirmLabel: string;
	/** The sheet stays open and busy until this resolves. */
	onConfirm(context: AppContext): Promise<void>;
}

export function ConfirmationSheet({
	title,
	message,
	confirmLabel,
	onConfirm,
}: ConfirmationSheetProps): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const confirmation = useWorkflow(onConfirm);
	return (
		<SheetBody title={title}>
			<SheetSection>
				<Text color="secondaryText">{message}</Text>
			</SheetSection>
			<SheetSection>
				<Button
					variant="destructive"
					label={confirmLabel}
					isBusy={!confirmation.isIdle && !confirmation.isError}
					onPress={() => confirmation.mutate(undefined, { onSuccess: closeSheet })}
				/>
				<Button variant="tonal" label={t("common.cancel")} onPress={closeSheet} />
			</SheetSection>
		</SheetBody>
	);
}
