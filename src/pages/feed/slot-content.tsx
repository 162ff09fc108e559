import { type ReactNode, useSyncExternalStore } from "react";
import { useWindowDimensions } from "react-native";
import type { FeedSession } from "~/domain/feed/feed-session";
import type { FeedSlot } from "~/domain/feed/player-pool";
import { useOptionalEntry } from "~/queries/library";
import { ClipOverlay } from "./clip/clip-overlay";
import { ClipPreview, Letterbox } from "./clip/clip-preview";
import { getContentFit } from "./clip/content-fit";
import { EndPage } from "./end-page";

interface SlotContentProps {
	session: FeedSession;
	slot: FeedSlot;
	isCurrent: boolean;
}

/** One page. The surface stays mounted from page to page, because its engine is reused. */
export function SlotContent({ session, slot, isCurrent }: SlotContentProps): ReactNode {
	const { page, pageIndex, player } = slot;
	const engine = useSyncExternalStore(player.subscribe, () => player.getSnapshot().video?.engine);
	const item = useOptionalEntry(page?.type === "clip" ? page.mediaId : null).data?.item;
	const contentFit = getContentFit(item?.formats[0], useWindowDimensions());

	return (
		<>
			<Letterbox item={item} contentFit={contentFit}>
				{engine && <engine.VideoSurface contentFit={contentFit} />}
			</Letterbox>
			{page === null && <ClipPreview item={undefined} contentFit={contentFit} />}
			{page?.type === "clip" && (
				<ClipOverlay
					key={page.mediaId}
					mediaId={page.mediaId}
					player={player}
					item={item}
					contentFit={contentFit}
					isCurrent={isCurrent}
					onSwipe={(offset) => session.showPage(pageIndex + offset)}
				/>
			)}
			{page?.type === "end" && (
				<EndPage
					onRestart={() => session.restart()}
					onPrevious={() => session.showPage(pageIndex - 1)}
				/>
			)}
		</>
	);
}
