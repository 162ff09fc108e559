import { BlurTargetView } from "expo-blur";
import { type ReactNode, useDeferredValue, useSyncExternalStore } from "react";
import { useDarkScreen } from "~/components/screen/use-dark-screen";
import { useScreenBlurTarget } from "~/components/screen/use-screen-blur-target";
import type { FeedRequest } from "~/domain/feed/feed-session";
import type { PlayOrder } from "~/models/browse-scope";
import { useBackgroundWorkPause } from "~/queries/background-work";
import { FeedControls } from "./controls/feed-controls";
import { Pager } from "./pager/pager";
import { SlotContent } from "./slot-content";
import { useFeedSession } from "./use-feed-session";

const BLACK_SCREEN = { flex: 1, backgroundColor: "black" };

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
	const blurTarget = useScreenBlurTarget();
	const isShuffled = playOrder === "shuffle";
	useDarkScreen();
	useBackgroundWorkPause();

	function toggleShuffle(): void {
		const nextOrder = isShuffled ? "sequential" : "shuffle";
		session.setPlayOrder(nextOrder);
		onPlayOrderChange(nextOrder);
	}

	return (
		<BlurTargetView ref={blurTarget} style={BLACK_SCREEN}>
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
		</BlurTargetView>
	);
}
