import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/list-row";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import type { ImportOutcome } from "~/domain/imports/import-outcome";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";
import { getErrorText } from "~/translations/error-text";

interface ImportFailuresSheetProps extends ImportOutcome {
	/** The text for `importedCount`. */
	summaryKey: "imports.imported" | "links.added" | "subtitles.fonts.imported";
}

export function ImportFailuresSheet({
	failures,
	importedCount,
	summaryKey,
}: ImportFailuresSheetProps): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	return (
		<SheetBody title={t("imports.failed", { count: failures.length })}>
			{failures.map(({ file, error }) => {
				const { title, hint } = getErrorText(error);
				return (
					<ListRow key={file.uri} title={file.name}>
						<Text variant="label" color="error">
							{title}
						</Text>
						<Text variant="caption" color="secondaryText">
							{hint}
						</Text>
					</ListRow>
				);
			})}
			<SheetSection>
				{importedCount > 0 && (
					<Text color="secondaryText">{t(summaryKey, { count: importedCount })}</Text>
				)}
				<Button label={t("common.done")} onPress={closeSheet} />
			</SheetSection>
		</SheetBody>
	);
}
