import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { deleteImportedVideo } from "~/domain/imports/delete-imports";
import type { MediaItem } from "~/models/media-item";
import { DeleteIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";

export function DeleteImportAction({ item }: { item: MediaItem }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const confirmation = (
		<ConfirmationSheet
			title={t("imports.delete.title", { title: item.title })}
			message={t("imports.delete.message")}
			confirmLabel={t("common.delete")}
			onConfirm={(context) => deleteImportedVideo(context, item)}
		/>
	);
	return (
		<ActionRow
			icon={DeleteIcon}
			label={t("imports.delete.action")}
			isDestructive
			onPress={() => openSheet(confirmation)}
		/>
	);
}
