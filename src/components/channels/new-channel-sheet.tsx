import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AppContext } from "~/domain/app-context";
import { channelNameSchema, createChannel, setChannelMembership } from "~/domain/channels/channels";
import { showToast } from "~/primitives/toast";
import { NameSheet } from "../sheet/name-sheet";
import { openChannelEditor } from "./channel-navigation";

/** Creates a channel that contains `firstMediaId`. Without one, the Channel Editor opens. */
export function NewChannelSheet({ firstMediaId }: { firstMediaId?: string }): ReactNode {
	const { t } = useTranslation();

	async function saveChannel(context: AppContext, name: string): Promise<void> {
		const channelId = await createChannel(context, name);
		if (firstMediaId === undefined) {
			openChannelEditor(channelId);
		} else {
			await setChannelMembership(context, { channelId, mediaId: firstMediaId, isMember: true });
			showToast(t("channels.added", { name }));
		}
	}

	return (
		<NameSheet
			title={t("channels.newChannel")}
			nameSchema={channelNameSchema}
			onSave={saveChannel}
		/>
	);
}
