import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { NameSheet } from "~/components/sheet/name-sheet";
import { linkTitleSchema, removeLink, renameLink } from "~/domain/links/edit-link";
import type { MediaItem } from "~/models/media-item";
import { DeleteIcon, EditIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";

export function LinkActions({ item }: { item: MediaItem }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const renameSheet = (
		<NameSheet
			title={t("links.rename")}
			initialName={item.title}
			nameSchema={linkTitleSchema}
			onSave={(context, title) => renameLink(context, item, title)}
		/>
	);
	const deleteSheet = (
		<ConfirmationSheet
			title={t("links.delete.title", { title: item.title })}
			message={t("links.delete.message")}
			confirmLabel={t("common.delete")}
			onConfirm={(context) => removeLink(context, item)}
		/>
	);
	return (
		<>
			<ActionRow icon={EditIcon} label={t("links.rename")} onPress={() => openSheet(renameSheet)} />
			<ActionRow
				icon={DeleteIcon}
				label={t("links.delete.action")}
				isDestructive
				onPress={() => openSheet(deleteSheet)}
			/>
		</>
	);
}
