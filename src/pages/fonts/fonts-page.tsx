import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { ErrorState } from "~/components/error-state";
import { ImportFailuresSheet } from "~/components/import-failures-sheet";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView, useScreenScrollProps } from "~/components/screen/screen-scroll";
import type { ImportedFont } from "~/database/font-repository";
import { processPickedFiles } from "~/domain/storage/process-picked-files";
import { importFonts } from "~/domain/subtitles/imported-fonts";
import { Button } from "~/primitives/button";
import { AddIcon, FontIcon } from "~/primitives/icons";
import { useImportedFonts } from "~/queries/fonts";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { FontRow } from "./font-row";

export function FontsPage(): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { data: fonts = [], isSuccess, error, refetch } = useImportedFonts();
	const fontImport = useWorkflow(async (context) => {
		const result = await processPickedFiles(context, (files) => importFonts(context, files));
		if (result.failures.length > 0) {
			openSheet(<ImportFailuresSheet {...result} summaryKey="subtitles.fonts.imported" />);
		}
	});
	const buttonProps = { icon: AddIcon, isBusy: fontImport.isPending, onPress: fontImport.mutate };
	const hasFonts = fonts.length > 0;

	return (
		<Screen
			title={t("subtitles.fonts.title")}
			actions={
				hasFonts && <Button {...buttonProps} size="small" label={t("subtitles.fonts.import")} />
			}
		>
			{hasFonts ? (
				<FontList fonts={fonts} />
			) : (
				<ScreenScrollView>
					{error && <ErrorState error={error} onRetry={refetch} />}
					{isSuccess && (
						<EmptyState
							icon={FontIcon}
							title={t("subtitles.fonts.emptyTitle")}
							message={t("subtitles.fonts.emptyMessage")}
						>
							<Button {...buttonProps} label={t("subtitles.fonts.importFonts")} />
						</EmptyState>
					)}
				</ScreenScrollView>
			)}
		</Screen>
	);
}

function FontList({ fonts }: { fonts: ImportedFont[] }): ReactNode {
	return (
		<FlashList
			{...useScreenScrollProps()}
			data={fonts}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => <FontRow font={item} />}
		/>
	);
}
