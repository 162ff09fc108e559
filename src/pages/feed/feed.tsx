import { type ReactNode, useDeferredValue, useSyncExternalStore } from "react";
import { VideoScreen } from "~/components/playback/video-screen";
import { useDarkScreen } from "~/components/screen/use-dark-screen";
import type { FeedRequest } from "~/domain/feed/feed-session";
import type { PlayOrder } from "~/models/browse-scope";
import { FeedControls } from "./controls/feed-controls";
import { Pager } from "./pager/pager";
import { SlotContent } from "./slot-content";
import { useFeedSession } from "./use-feed-session";

export interface FeedProps extends FeedRequest {
	title: string;
	onPlayOrderChange(playOrder: PlayOrder): void;
}

export function Feed({
	title,
	firstId,
	playOrder,
	listClipIds,
	onPlayOrderChange,
}: FeedProps): ReactNode {
	const session = useFeedSession({ firstId, playOrder, listClipIds });
	// The session starts the next clip itself, and a synchronous render would delay that.
	const { pageIndex, slots, clipCount } = useDeferredValue(
		useSyncExternalStore(session.subscribe, session.getSnapshot),
	);
	const isShuffled = playOrder === "shuffle";
	useDarkScreen();

	function toggleShuffle(): void {
		const nextOrder = isShuffled ? "sequential" : "shuffle";
		session.setPlayOrder(nextOrder);
		onPlayOrderChange(nextOrder);
	}

	return (
		<VideoScreen>
			<Pager
				currentIndex={pageIndex}
				slots={slots}
				renderSlot={(slot) => (
					<SlotContent session={session} slot={slot} isCurrent={slot.pageIndex === pageIndex} />
				)}
				onPageChange={(index) => session.showPage(index)}
			>
				<FeedControls
					title={title}
					slot={slots.find((slot) => slot.pageIndex === pageIndex)}
					clipCount={clipCount}
					isShuffled={isShuffled}
					onShuffleToggle={toggleShuffle}
				/>
			</Pager>
		</VideoScreen>
	);
}
