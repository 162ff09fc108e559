import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { useSheet } from "~/state/sheet";

/** Asks before a screen with `hasChanges` closes. Returns the function that lets it close unasked. */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const [isClosing, setIsClosing] = useState(false);

	const disablePrevention = usePreventRemove(hasChanges && !isClosing, ({ repeat }) => {
		Keyboard.dismiss();
		openSheet(
			<ConfirmationSheet
				title={t("sourceForm.discard.title")}
				message={t("sourceForm.discard.message")}
				confirmLabel={t("sourceForm.discard.action")}
				onConfirm={async () => {
					closeSheet();
					setIsClosing(true);
					repeat();
				}}
			/>,
		);
	});

	return () => {
		setIsClosing(true);
		disablePrevention();
	};
}
