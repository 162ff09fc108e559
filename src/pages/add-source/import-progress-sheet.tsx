import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import type { ImportProgress } from "~/domain/imports/import-files";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";

export const importProgressAtom = atom<ImportProgress | null>(null);

export function ImportProgressSheet({ fileCount }: { fileCount: number }): ReactNode {
	const { t } = useTranslation();
	const {
		fileName = "",
		fileIndex = 0,
		copiedFraction = 0,
	} = useAtomValue(importProgressAtom) ?? {};
	const importedFraction = (fileIndex + copiedFraction) / fileCount;
	const title = t("imports.progress", { fileNumber: fileIndex + 1, fileCount });
	return (
		<SheetBody title={title}>
			<SheetSection>
				<Text color="secondaryText" numberOfLines={1}>
					{fileName}
				</Text>
				<ProgressBar label={title} fraction={importedFraction > 0 ? importedFraction : null} />
			</SheetSection>
		</SheetBody>
	);
}
