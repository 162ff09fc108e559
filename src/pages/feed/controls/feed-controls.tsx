import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OverlayLayer } from "~/components/playback/overlay-layer";
import { TitleBar } from "~/components/playback/title-bar";
import type { FeedSlot } from "~/domain/feed/player-pool";
import { Text } from "~/primitives/text";
import { useOptionalEntry } from "~/queries/library";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { type ClipProps, useClip } from "../use-clip";
import { ClipActions, type ShuffleProps } from "./clip-actions";
import { ClipCaption } from "./clip-caption";
import { ClipSeekBar } from "./clip-seek-bar";

interface FeedControlsProps extends ShuffleProps {
	title: string;
	/** The slot of the current page. */
	slot: FeedSlot | undefined;
	clipCount: number | null;
}

export function FeedControls({
	title,
	slot,
	clipCount,
	...shuffleProps
}: FeedControlsProps): ReactNode {
	const { t } = useTranslation();
	const clipPage = slot?.page?.type === "clip" ? slot.page : null;
	return (
		<OverlayLayer>
			<TitleBar title={title}>
				{clipPage && clipCount !== null && (
					<Text variant="caption" isTabular style={styles.counter}>
						{t("feed.counter", { clipNumber: clipPage.clipIndex + 1, clipCount })}
					</Text>
				)}
			</TitleBar>
			{slot && clipPage && (
				<ClipControls
					key={clipPage.mediaId}
					{...shuffleProps}
					mediaId={clipPage.mediaId}
					player={slot.player}
				/>
			)}
		</OverlayLayer>
	);
}

function ClipControls({ mediaId, player, ...shuffleProps }: ClipProps & ShuffleProps): ReactNode {
	const { data: entry } = useOptionalEntry(mediaId);
	const { video, error } = useClip({ mediaId, player });
	// The preview frame of a drag is drawn over the area of the actions and the caption.
	const [isScrubbing, setIsScrubbing] = useState(false);
	if (!entry) {
		return null;
	}
	return (
		<View pointerEvents="box-none" style={styles.controls}>
			{!isScrubbing && !error && (
				<ClipActions {...shuffleProps} entry={entry} player={player} engine={video?.engine} />
			)}
			{!isScrubbing && <ClipCaption item={entry.item} engine={video?.engine} />}
			<View style={styles.seekBar}>
				{video && !error && (
					<ClipSeekBar
						player={player}
						video={video}
						isScrubbing={isScrubbing}
						onScrubbingChange={setIsScrubbing}
					/>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	counter: { marginRight: theme.space(1.5) },
	controls: {
		flex: 1,
		justifyContent: "flex-end",
		paddingHorizontal: theme.screenMargin,
		paddingBottom: theme.space(0.5),
	},
	seekBar: { height: MIN_TOUCH_SIZE },
}));
