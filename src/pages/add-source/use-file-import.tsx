import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { ImportFailuresSheet } from "~/components/import-failures-sheet";
import type { AppContext } from "~/domain/app-context";
import { type ImportResult, importFiles } from "~/domain/imports/import-files";
import { processPickedFiles } from "~/domain/storage/process-picked-files";
import { showToast } from "~/primitives/toast";
import { useWorkflow } from "~/queries/use-workflow";
import type { PickedFile } from "~/services/file-picker";
import { useSheet } from "~/state/sheet";
import { ImportProgressSheet, importProgressAtom } from "./import-progress-sheet";

/** Returns the function that opens the file picker, imports the selection and shows the outcome. */
export function useFileImport(): () => void {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const setProgress = useSetAtom(importProgressAtom);

	function showResult({ sourceId, importedCount, failures }: ImportResult): void {
		if (failures.length > 0) {
			openSheet(
				<ImportFailuresSheet
					failures={failures}
					importedCount={importedCount}
					summaryKey="imports.imported"
				/>,
			);
		} else {
			closeSheet();
			showToast(t("imports.imported", { count: importedCount }));
		}
		if (importedCount > 0) {
			router.replace(`/library/${sourceId}`);
		}
	}

	async function importPickedFiles(context: AppContext, files: PickedFile[]): Promise<void> {
		if (files.length > 0) {
			setProgress(null);
			openSheet(<ImportProgressSheet fileCount={files.length} />, { isDismissible: false });
			showResult(
				await importFiles(context, {
					files,
					sourceName: t("imports.sourceName"),
					onProgress: setProgress,
				}),
			);
		}
	}

	return useWorkflow(
		(context) => processPickedFiles(context, (files) => importPickedFiles(context, files)),
		{ onError: closeSheet },
	).mutate;
}
