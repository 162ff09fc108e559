import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deleteChannel } from "~/database/channel-repository";
import { channelNameSchema, renameChannel } from "~/domain/channels/channels";
import type { Channel } from "~/models/channel";
import { ChannelIcon, DeleteIcon, EditIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";
import { ActionRow } from "../sheet/action-row";
import { ConfirmationSheet } from "../sheet/confirmation-sheet";
import { NameSheet } from "../sheet/name-sheet";
import { SheetBody } from "../sheet/sheet-body";
import { openChannelEditor } from "./channel-navigation";

interface ChannelActionSheetProps {
	channel: Channel;
	onDeleted?(): void;
}

export function ChannelActionSheet({
	channel: { id, name },
	onDeleted,
}: ChannelActionSheetProps): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const renameSheet = (
		<NameSheet
			title={t("channels.rename")}
			initialName={name}
			nameSchema={channelNameSchema}
			onSave={(context, newName) => renameChannel(context, id, newName)}
		/>
	);
	const deleteSheet = (
		<ConfirmationSheet
			title={t("channels.delete.title", { name })}
			message={t("channels.delete.message")}
			confirmLabel={t("common.delete")}
			onConfirm={({ database }) => deleteChannel(database, id).then(onDeleted)}
		/>
	);
	return (
		<SheetBody title={name}>
			<ActionRow
				icon={ChannelIcon}
				label={t("channels.edit")}
				onPress={() => openChannelEditor(id)}
			/>
			<ActionRow
				icon={EditIcon}
				label={t("common.rename")}
				onPress={() => openSheet(renameSheet)}
			/>
			<ActionRow
				icon={DeleteIcon}
				label={t("channels.delete.action")}
				isDestructive
				onPress={() => openSheet(deleteSheet)}
			/>
		</SheetBody>
	);
}
