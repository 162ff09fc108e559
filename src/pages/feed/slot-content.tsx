import { type ReactNode, useSyncExternalStore } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { FeedSession } from "~/domain/feed/feed-session";
import type { FeedSlot } from "~/domain/feed/player-pool";
import { Image } from "~/primitives/image";
import { useArtworkUri } from "~/queries/artwork";
import { useOptionalEntry } from "~/queries/library";
import { ClipOverlay } from "./clip/clip-overlay";
import { getContentFit } from "./clip/content-fit";
import { EndPage } from "./end-page";

const BACKDROP_BLUR_RADIUS = 40;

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
	const { data: previewUri } = useArtworkUri(item);
	const contentFit = getContentFit(item?.formats[0], useWindowDimensions());

	return (
		<>
			<View style={[styles.picture, page?.type !== "clip" && styles.hidden]}>
				{previewUri && contentFit === "contain" && (
					<Image
						source={{ uri: previewUri }}
						alt=""
						blurRadius={BACKDROP_BLUR_RADIUS}
						style={styles.backdrop}
					/>
				)}
				<View style={styles.picture}>
					{engine && <engine.VideoSurface contentFit={contentFit} />}
				</View>
			</View>
			{page?.type === "clip" && (
				<ClipOverlay
					key={page.mediaId}
					mediaId={page.mediaId}
					player={player}
					previewUri={previewUri}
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

const styles = StyleSheet.create({
	picture: { ...StyleSheet.absoluteFillObject, overflow: "hidden", pointerEvents: "none" },
	hidden: { opacity: 0 },
	backdrop: { ...StyleSheet.absoluteFillObject, opacity: 0.28 },
});
