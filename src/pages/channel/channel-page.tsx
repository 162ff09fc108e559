import { router } from "expo-router";
import type { ReactNode } from "react";
import { ChannelActionSheet } from "~/components/channels/channel-action-sheet";
import { ErrorState } from "~/components/error-state";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { MediaListRowSkeleton } from "~/components/media/media-list-row-skeleton";
import { MoreButton } from "~/components/more-button";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { useChannelPlaylist } from "~/queries/channels";
import { useSheet } from "~/state/sheet";
import { ChannelHeaderSkeleton } from "./channel-header";
import { EmptyChannel } from "./empty-channel";
import { VideoList } from "./video-list";

const SKELETON_KEYS = [0, 1, 2, 3];

export function ChannelPage({ channelId }: { channelId: string }): ReactNode {
	const { openSheet } = useSheet();
	const { data: playlist, error, isPending, isSuccess, refetch } = useChannelPlaylist(channelId);
	const channel = playlist?.channel;
	const menuButton = channel && (
		<MoreButton
			name={channel.name}
			onPress={() =>
				openSheet(<ChannelActionSheet channel={channel} onDeleted={() => router.back()} />)
			}
		/>
	);
	return (
		<Screen title={channel?.name ?? ""} backdropItem={channel?.coverItems[0]} actions={menuButton}>
			{isSuccess && playlist.videoIds.length > 0 ? (
				<VideoList playlist={playlist} />
			) : (
				<ScreenScrollView>
					{isPending && <ChannelSkeleton />}
					{error && <ErrorState error={error} onRetry={refetch} />}
					{isSuccess && <EmptyChannel playlist={playlist} />}
				</ScreenScrollView>
			)}
		</Screen>
	);
}

function ChannelSkeleton(): ReactNode {
	return (
		<DetailColumn>
			<ChannelHeaderSkeleton />
			{SKELETON_KEYS.map((key) => (
				<MediaListRowSkeleton key={key} shape="landscape" artworkWidth={104} />
			))}
		</DetailColumn>
	);
}
