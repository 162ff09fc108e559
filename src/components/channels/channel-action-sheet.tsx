import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deleteChannel } from "~/database/channel-repository";
import { channelNameSchema, renameChannel } from "~/domain/channels/channels";
import type { ChannelSummary } from "~/models/channel";
import { ChannelIcon } from "~/primitives/icons";
import { ListRow } from "../list-row";
import { ActionRow } from "../sheet/action-row";
import { DeleteRow } from "../sheet/delete-row";
import { RenameRow } from "../sheet/rename-row";
import { SheetBody } from "../sheet/sheet-body";
import { ChannelCover } from "./channel-cover";
import { openChannelEditor } from "./channel-navigation";

interface ChannelActionSheetProps {
	channel: ChannelSummary;
	onDeleted?(): void;
}

export function ChannelActionSheet({
	channel: { id, name, videoCount, coverItems },
	onDeleted,
}: ChannelActionSheetProps): ReactNode {
	const { t } = useTranslation();
	return (
		<SheetBody
			title={name}
			header={
				<ListRow
					title={name}
					caption={t("sources.videoCount", { count: videoCount })}
					leading={<ChannelCover items={coverItems} size={48} />}
					hasDivider={false}
				/>
			}
		>
			<ActionRow
				icon={ChannelIcon}
				label={t("channels.edit")}
				onPress={() => openChannelEditor(id)}
			/>
			<RenameRow
				label={t("common.rename")}
				title={t("channels.rename")}
				initialName={name}
				nameSchema={channelNameSchema}
				onSave={(context, newName) => renameChannel(context, id, newName)}
			/>
			<DeleteRow
				label={t("channels.delete.action")}
				title={t("channels.delete.title", { name })}
				message={t("channels.delete.message")}
				confirmLabel={t("common.delete")}
				onConfirm={({ database }) => deleteChannel(database, id).then(onDeleted)}
			/>
		</SheetBody>
	);
}
