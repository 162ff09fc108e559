import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { FadingView } from "~/components/playback/overlay-layer";
import { CONTROLS_HEIGHTS, TOP_BAR_HEIGHT, useControlsVariant } from "../player-layout";

/** The second and the last but one keep text contrast at 4.5:1 over a white picture. */
const SCRIM_COLORS = [
	"#000000c0",
	"#000000a0",
	"#00000030",
	"#00000000",
	"#00000000",
	"#00000030",
	"#000000a0",
	"#000000d8",
] as const;
const MAX_FADE_HEIGHT = 96;

/** Darkens the video behind the controls. It lies below the subtitles, which stay readable in a pause. */
export function ControlsScrim(): ReactNode {
	const { height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const topBarEnd = (insets.top + TOP_BAR_HEIGHT) / height;
	const controlsStart = 1 - (insets.bottom + CONTROLS_HEIGHTS[useControlsVariant()]) / height;
	const fadeLength = Math.min(MAX_FADE_HEIGHT / height, (controlsStart - topBarEnd) / 2);
	return (
		<FadingView pointerEvents="none" style={StyleSheet.absoluteFillObject}>
			<LinearGradient
				colors={SCRIM_COLORS}
				locations={[
					0,
					topBarEnd,
					topBarEnd + fadeLength / 2,
					topBarEnd + fadeLength,
					controlsStart - fadeLength,
					controlsStart - fadeLength / 2,
					controlsStart,
					1,
				]}
				style={StyleSheet.absoluteFillObject}
			/>
		</FadingView>
	);
}
