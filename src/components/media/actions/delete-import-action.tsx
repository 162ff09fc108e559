import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeleteRow } from "~/components/sheet/delete-row";
import { deleteImportedVideo } from "~/domain/imports/delete-imports";
import type { MediaItem } from "~/models/media-item";

export function DeleteImportAction({ item }: { item: MediaItem }): ReactNode {
	const { t } = useTranslation();
	return (
		<DeleteRow
			label={t("imports.delete.action")}
			title={t("imports.delete.title", { title: item.title })}
			message={t("imports.delete.message")}
			confirmLabel={t("common.delete")}
			onConfirm={(context) => deleteImportedVideo(context, item)}
		/>
	);
}
