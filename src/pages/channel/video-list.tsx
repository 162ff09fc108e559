import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { getPagedListProps } from "~/components/paged-list-props";
import { useScreenScrollProps } from "~/components/screen/screen-scroll";
import type { ChannelPlaylist } from "~/domain/channels/playlist";
import { storeQueue } from "~/domain/playback/queue";
import { useEntriesByIds } from "~/queries/media-entries";
import { getPageIndex, getWindowRange } from "~/queries/row-window";
import { useAppContext } from "~/state/app-context";
import { ChannelHeader } from "./channel-header";
import { VideoRow } from "./video-row";

/** Lists every video of `playlist`, and loads the entries of those near the viewport. */
export function VideoList({ playlist }: { playlist: ChannelPlaylist }): ReactNode {
	const { openPlayer } = useMediaNavigation();
	const { videoIds } = playlist;
	const context = useAppContext();
	const scrollProps = useScreenScrollProps();
	const [pageIndex, setPageIndex] = useState(0);
	const { offset, limit } = getWindowRange(pageIndex);
	const { data: entries } = useEntriesByIds(videoIds.slice(offset, offset + limit));

	function playFromIndex(index: number): void {
		const mediaId = videoIds[index];
		if (mediaId !== undefined) {
			openPlayer({ mediaId, queueId: storeQueue(context, videoIds) });
		}
	}

	return (
		<FlashList
			{...scrollProps}
			{...getPagedListProps((rowIndex) => setPageIndex(getPageIndex(rowIndex)))}
			data={videoIds}
			keyExtractor={(videoId) => videoId}
			ListHeaderComponent={<ChannelHeader playlist={playlist} onPlay={() => playFromIndex(0)} />}
			renderItem={({ item: videoId, index }) => (
				<DetailColumn>
					<VideoRow
						entry={entries?.find(({ item }) => item.id === videoId)}
						onPress={() => playFromIndex(index)}
					/>
				</DetailColumn>
			)}
		/>
	);
}
