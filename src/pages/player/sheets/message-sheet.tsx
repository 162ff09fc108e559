import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";

/** The empty state of a sheet that has no options to list. */
export function MessageSheet({ title, message }: { title: string; message: string }): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	return (
		<SheetBody title={title}>
			<SheetSection>
				<Text color="secondaryText">{message}</Text>
			</SheetSection>
			<SheetSection>
				<Button variant="tonal" label={t("common.done")} onPress={closeSheet} />
			</SheetSection>
		</SheetBody>
	);
}
