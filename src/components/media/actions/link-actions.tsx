import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeleteRow } from "~/components/sheet/delete-row";
import { RenameRow } from "~/components/sheet/rename-row";
import { linkTitleSchema, removeLink, renameLink } from "~/domain/links/edit-link";
import type { MediaItem } from "~/models/media-item";

export function LinkActions({ item }: { item: MediaItem }): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<RenameRow
				label={t("links.rename")}
				title={t("links.rename")}
				initialName={item.title}
				nameSchema={linkTitleSchema}
				onSave={(context, title) => renameLink(context, item, title)}
			/>
			<DeleteRow
				label={t("links.delete.action")}
				title={t("links.delete.title", { title: item.title })}
				message={t("links.delete.message")}
				confirmLabel={t("common.delete")}
				onConfirm={(context) => removeLink(context, item)}
			/>
		</>
	);
}
