import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import { getPreviewTimeSec } from "~/domain/frames/preview-time";
import { clamp } from "~/formats/clamp";
import { Text } from "~/primitives/text";
import { useSettings } from "~/queries/settings";
import { formatTimecode, joinCaptionParts } from "~/translations/format-text";
import { FrameImage, useFrameIndex } from "./frame-image";

const PREVIEW_WIDTH = 176;
const MAX_FRAME_HEIGHT = 132;

interface ScrubPreviewProps {
	/** Without frames, the preview shows only the time. */
	provider: FrameProvider | null | undefined;
	positionSec: number;
	durationSec: number;
	chapterTitle: string | undefined;
	barWidth: number;
}

/** Follows the thumb above the seek bar without passing either end of the bar. */
export function ScrubPreview({
	provider,
	positionSec,
	durationSec,
	chapterTitle,
	barWidth,
}: ScrubPreviewProps): ReactNode {
	const thumbX = (positionSec / durationSec) * barWidth;
	const left = clamp(thumbX - PREVIEW_WIDTH / 2, 0, barWidth - PREVIEW_WIDTH);
	return (
		<View testID="scrub-preview" style={[styles.preview, { left }]}>
			{provider && <PreviewFrame provider={provider} positionSec={positionSec} />}
			<View style={styles.caption}>
				<Text variant="label" color="onArtwork" isTabular numberOfLines={1}>
					{joinCaptionParts(formatTimecode(positionSec), chapterTitle)}
				</Text>
			</View>
		</View>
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
	preview: {
		position: "absolute",
		bottom: "100%",
		width: PREVIEW_WIDTH,
		alignItems: "center",
		gap: theme.space(0.5),
		pointerEvents: "none",
	},
	frame: {
		overflow: "hidden",
		borderWidth: 2,
		borderColor: theme.colors.onArtwork,
		borderRadius: theme.radius.control,
		backgroundColor: "black",
	},
	caption: {
		maxWidth: "100%",
		paddingHorizontal: theme.space(1),
		paddingVertical: theme.space(0.25),
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.overlay,
	},
}));
