import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { FrameImage, useFrameIndex } from "~/components/playback/frame-image";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import { Text } from "~/primitives/text";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { formatTimecode } from "~/translations/format-text";
import type { MapViewport } from "./use-map-viewport";

const FRAME_COUNT = 10;
const MIN_WINDOW_WIDTH = 12;

interface OverviewStripProps {
	provider: FrameProvider;
	durationSec: number;
	viewport: MapViewport;
}

/** The whole video, with the grid's range outlined. A touch or drag scrolls the grid. */
export function OverviewStrip({
	provider,
	durationSec,
	viewport: { visibleRange, scrollToTime },
}: OverviewStripProps): ReactNode {
	const { t } = useTranslation();
	const [stripWidth, setStripWidth] = useState(0);
	const { startSec, endSec } = visibleRange;
	const timesSec = Array.from(
		{ length: FRAME_COUNT },
		(_, index) => ((index + 0.5) / FRAME_COUNT) * durationSec,
	);
	const drag = usePanGesture({
		disableReanimated: true,
		minDistance: 0,
		onBegin: ({ x }) => scrollToTime((x / stripWidth) * durationSec),
		onUpdate: ({ x }) => scrollToTime((x / stripWidth) * durationSec),
	});

	return (
		<View style={styles.overview}>
			<GestureDetector gesture={drag}>
				<View
					accessible
					role="slider"
					aria-label={t("player.contentMap.overview")}
					aria-valuemin={0}
					aria-valuemax={Math.floor(durationSec)}
					aria-valuenow={Math.floor(startSec)}
					aria-valuetext={`${formatTimecode(startSec)}–${formatTimecode(endSec)}`}
					accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
					onAccessibilityAction={({ nativeEvent }) =>
						scrollToTime(nativeEvent.actionName === "increment" ? endSec : startSec)
					}
					onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
					style={styles.strip}
				>
					{timesSec.map((timeSec) => (
						<StripFrame key={timeSec} provider={provider} timeSec={timeSec} />
					))}
					<View style={styles.rangeLayer}>
						<View style={[styles.outsideRange, { flexGrow: startSec }]} />
						<View style={[styles.range, { flexGrow: endSec - startSec }]} />
						<View style={[styles.outsideRange, { flexGrow: durationSec - endSec }]} />
					</View>
				</View>
			</GestureDetector>
			<View style={styles.labels}>
				{[
					formatTimecode(0),
					t("player.contentMap.pinchHint"),
					formatTimecode(Math.ceil(durationSec)),
				].map((label) => (
					<Text key={label} variant="caption" color="secondaryText" isTabular>
						{label}
					</Text>
				))}
			</View>
		</View>
	);
}

function StripFrame({
	provider,
	timeSec,
}: {
	provider: FrameProvider;
	timeSec: number;
}): ReactNode {
	const frameIndex = useFrameIndex({ provider, timeSec });
	return (
		<View style={styles.cell}>
			<View
				style={[
					styles.frame,
					{
						width: MIN_TOUCH_SIZE * provider.source.aspectRatio,
						aspectRatio: provider.source.aspectRatio,
					},
				]}
			>
				<FrameImage provider={provider} frameIndex={frameIndex} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	overview: {
		gap: theme.space(0.5),
		marginHorizontal: theme.screenMargin,
		marginBottom: theme.space(1),
	},
	strip: {
		height: MIN_TOUCH_SIZE,
		flexDirection: "row",
		overflow: "hidden",
		borderRadius: theme.radius.control,
	},
	cell: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
	frame: { minWidth: "100%" },
	rangeLayer: { ...StyleSheet.absoluteFillObject, flexDirection: "row" },
	outsideRange: { backgroundColor: "rgba(0, 0, 0, 0.55)" },
	range: {
		minWidth: MIN_WINDOW_WIDTH,
		borderWidth: 2,
		borderColor: theme.colors.onArtwork,
		borderRadius: theme.radius.control,
	},
	labels: { flexDirection: "row", justifyContent: "space-between" },
}));
