import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { setChannelMembership } from "~/domain/channels/channels";
import { Button } from "~/primitives/button";
import { IconTile } from "~/primitives/icon-tile";
import { AddIcon } from "~/primitives/icons";
import { useChannelIdsOfItem, useChannelSummaries } from "~/queries/channels";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { ErrorState } from "../error-state";
import { ListRow } from "../list-row";
import { SheetBody, SheetSection } from "../sheet/sheet-body";
import { ChannelCover } from "./channel-cover";
import { MembershipRow } from "./membership-row";
import { NewChannelSheet } from "./new-channel-sheet";

export function AddToChannelSheet({ mediaId }: { mediaId: string }): ReactNode {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const { data: channels, error, refetch } = useChannelSummaries();
	const { data: memberChannelIds = [] } = useChannelIdsOfItem(mediaId);
	const { mutate: setMembership } = useWorkflow(setChannelMembership);
	return (
		<SheetBody title={t("channels.addTo")}>
			<ListRow
				title={t("channels.newChannel")}
				leading={<IconTile icon={AddIcon} />}
				onPress={() => openSheet(<NewChannelSheet firstMediaId={mediaId} />)}
			/>
			{error && <ErrorState error={error} onRetry={refetch} />}
			{channels?.map(({ id: channelId, name, videoCount, coverItems }) => (
				<MembershipRow
					key={channelId}
					title={name}
					caption={t("sources.videoCount", { count: videoCount })}
					leading={<ChannelCover items={coverItems} size={48} />}
					isMember={memberChannelIds.includes(channelId)}
					onChange={(isMember) => setMembership({ channelId, mediaId, isMember })}
				/>
			))}
			<SheetSection>
				<Button label={t("common.done")} onPress={closeSheet} />
			</SheetSection>
		</SheetBody>
	);
}
