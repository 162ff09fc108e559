import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { clamp, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import { getPreviewTimeSec } from "~/domain/frames/preview-time";
import { Text } from "~/primitives/text";
import { useSettings } from "~/queries/settings";
import { formatTimecode, joinCaptionParts } from "~/translations/format-text";
import { FrameImage, useFrameIndex } from "./frame-image";

const PREVIEW_WIDTH = 176;
const MAX_FRAME_HEIGHT = 132;
const ABOVE_BAR = {
	position: "absolute",
	bottom: "100%",
	width: PREVIEW_WIDTH,
	alignItems: "center",
} as const;

interface ScrubPreviewProps {
	/** Without frames, the preview shows only the time. */
	provider: FrameProvider | null | undefined;
	positionSec: number;
	/** The thumb's position, from 0 to 1. */
	thumbFraction: SharedValue<number>;
	chapterTitle: string | undefined;
	barWidth: number;
}

/** Follows the thumb above the seek bar without passing either end of the bar. */
export function ScrubPreview({
	provider,
	positionSec,
	thumbFraction,
	chapterTitle,
	barWidth,
}: ScrubPreviewProps): ReactNode {
	const offsetStyle = useAnimatedStyle(() => {
		const thumbX = thumbFraction.get() * barWidth;
		const translateX = clamp(thumbX - PREVIEW_WIDTH / 2, 0, barWidth - PREVIEW_WIDTH);
		return { transform: [{ translateX }] };
	});
	return (
		<Animated.View testID="scrub-preview" pointerEvents="none" style={[ABOVE_BAR, offsetStyle]}>
			{provider && <PreviewFrame provider={provider} positionSec={positionSec} />}
			<View style={styles.caption}>
				<Text variant="label" color="onArtwork" isTabular numberOfLines={1}>
					{joinCaptionParts(formatTimecode(positionSec), chapterTitle)}
				</Text>
			</View>
		</Animated.View>
	);
}

function PreviewFrame({
	provider,
	positionSec,
}: {
	provider: FrameProvider;
	positionSec: number;
}): ReactNode {
	const { thumbIntervalSec } = useSettings();
	const timeSec = getPreviewTimeSec(provider.source.layout, positionSec, thumbIntervalSec);
	const frameIndex = useFrameIndex({ provider, timeSec, allowsNearest: true });
	const { aspectRatio } = provider.source;
	const width = Math.min(PREVIEW_WIDTH, MAX_FRAME_HEIGHT * aspectRatio);
	return (
		frameIndex !== null && (
			<View style={[styles.frame, { width, aspectRatio }]}>
				<FrameImage provider={provider} frameIndex={frameIndex} />
			</View>
		)
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: {
		overflow: "hidden",
		borderWidth: 2,
		borderColor: theme.colors.onArtwork,
		borderRadius: theme.radius.control,
		backgroundColor: "black",
	},
	caption: {
		maxWidth: "100%",
		marginTop: theme.space(0.5),
		paddingHorizontal: theme.space(1),
		paddingVertical: theme.space(0.25),
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.overlay,
	},
}));
