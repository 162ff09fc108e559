import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { useSheet } from "~/state/sheet";

/** Asks before a screen with `hasChanges` closes. Returns the function that lets it close unasked. */
export function useDiscardConfirmation(
	hasChanges: boolean,
	textKey: "sourceForm.discard" | "channels.discard",
): () => void {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const [isClosing, setIsClosing] = useState(false);

	const disablePrevention = usePreventRemove(hasChanges && !isClosing, ({ repeat }) => {
		openSheet(
			<ConfirmationSheet
				title={t(`${textKey}.title`)}
				message={t(`${textKey}.message`)}
				confirmLabel={t(`${textKey}.action`)}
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
