import { t } from "i18next";
import type { ReactNode } from "react";
import type { DownloadPlan } from "~/domain/downloads/plan-download";
import type { DownloadChoice, DownloadOption } from "~/models/download";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { DownloadIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { formatFileSize } from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";
import { ListRow } from "../list-row";
import { SheetBody, SheetSection } from "../sheet/sheet-body";
import { enqueueWithToast } from "./download-commands";

/** Offers the options of `plan`, or asks for confirmation if there is nothing to choose. */
export function DownloadSheet({ title, plan }: { title: string; plan: DownloadPlan }): ReactNode {
	const { closeSheet } = useSheet();
	const { mediaIds, options } = plan;
	const { mutate } = useWorkflow(enqueueWithToast);

	function submitChoice(choice?: DownloadChoice): void {
		closeSheet();
		mutate({ mediaIds, choice });
	}

	return (
		<SheetBody title={t("downloads.sheet.title", { title })}>
			{mediaIds.length > 1 && (
				<SheetSection>
					<Text color="secondaryText">
						{t("downloads.sheet.message", { count: mediaIds.length })}
					</Text>
				</SheetSection>
			)}
			{options.length > 1 ? (
				options.map((option) => (
					<DownloadOptionRow
						key={`${option.versionId} ${option.delivery}`}
						option={option}
						onPress={() => submitChoice(option)}
					/>
				))
			) : (
				<SheetSection>
					<Button
						icon={DownloadIcon}
						label={t("downloads.sheet.confirm", { count: mediaIds.length })}
						onPress={submitChoice}
					/>
					<Button variant="tonal" label={t("common.cancel")} onPress={closeSheet} />
				</SheetSection>
			)}
		</SheetBody>
	);
}

function DownloadOptionRow({
	option,
	onPress,
}: {
	option: DownloadOption;
	onPress(): void;
}): ReactNode {
	const { delivery, versionName, container, sizeBytes, needsCompatPlayer } = option;
	const size = sizeBytes && formatFileSize(sizeBytes);
	const isRemux = delivery === "remux";
	return (
		<ListRow
			title={joinCaptionParts(versionName, t(`downloads.sheet.${delivery}`))}
			caption={joinCaptionParts(
				container.toUpperCase(),
				size && isRemux ? t("downloads.sheet.estimatedSize", { size }) : size,
			)}
			trailing={<Icon icon={DownloadIcon} />}
			onPress={onPress}
		>
			{(isRemux || needsCompatPlayer) && (
				<Text variant="caption" color="secondaryText">
					{t(isRemux ? "downloads.sheet.remuxHint" : "downloads.sheet.compatHint")}
				</Text>
			)}
		</ListRow>
	);
}
