import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openChannelEditor } from "~/components/channels/channel-navigation";
import { EmptyState } from "~/components/empty-state";
import type { ChannelPlaylist } from "~/domain/channels/playlist";
import { Button } from "~/primitives/button";
import { ChannelIcon } from "~/primitives/icons";
import { getExclusionText } from "./exclusion-text";

/** Explains a channel that has no videos, or only excluded ones. */
export function EmptyChannel({ playlist }: { playlist: ChannelPlaylist }): ReactNode {
	const { t } = useTranslation();
	const exclusionText = getExclusionText(playlist);
	return (
		<EmptyState
			icon={ChannelIcon}
			title={t(exclusionText ? "channels.allExcluded" : "channels.empty.title")}
			message={exclusionText ?? t("channels.empty.message")}
		>
			<Button label={t("channels.edit")} onPress={() => openChannelEditor(playlist.channel.id)} />
		</EmptyState>
	);
}
