import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImportFailuresSheet } from "~/components/import-failures-sheet";
import { importStrmFiles, type StrmImportResult } from "~/domain/links/import-strm-files";
import { processPickedFiles } from "~/domain/storage/process-picked-files";
import type { Source } from "~/models/source";
import { Button } from "~/primitives/button";
import { showToast } from "~/primitives/toast";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";

interface StrmImportButtonProps {
	isDisabled: boolean;
	/** Called if at least one file became a link. */
	onImported(source: Source): void;
}

export function StrmImportButton({ isDisabled, onImported }: StrmImportButtonProps): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const importing = useWorkflow((context) =>
		processPickedFiles(context, (files) =>
			importStrmFiles(context, { files, sourceName: t("links.sourceName") }),
		),
	);

	function showResult({ source, ...outcome }: StrmImportResult): void {
		if (source) {
			onImported(source);
		}
		if (outcome.failures.length > 0) {
			openSheet(<ImportFailuresSheet {...outcome} summaryKey="links.added" />);
		} else if (source) {
			showToast(t("links.added", { count: outcome.importedCount }));
		}
	}

	return (
		<Button
			variant="tonal"
			label={t("links.chooseStrm")}
			isBusy={importing.isPending}
			isDisabled={isDisabled}
			onPress={() => importing.mutate(undefined, { onSuccess: showResult })}
		/>
	);
}
