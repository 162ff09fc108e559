import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddToChannelSheet } from "~/components/channels/add-to-channel-sheet";
import { ActionRow } from "~/components/sheet/action-row";
import { AddToChannelIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";
import type { MediaAction } from "./media-action";

export function useChannelAction(mediaId: string): MediaAction {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	return {
		icon: AddToChannelIcon,
		label: t("channels.addTo"),
		onPress: () => openSheet(<AddToChannelSheet mediaId={mediaId} />),
	};
}

export function ChannelAction({ mediaId }: { mediaId: string }): ReactNode {
	return <ActionRow {...useChannelAction(mediaId)} />;
}
