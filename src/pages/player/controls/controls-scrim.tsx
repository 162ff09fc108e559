import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { FadingView } from "~/components/playback/overlay-layer";
import { CONTROLS_HEIGHTS, TOP_BAR_HEIGHT, useControlsVariant } from "../player-layout";

/** From the window's edge inwards. The steps are eased, because a linear fade shows a band. */
const SCRIM_COLORS = [
	"#000000c0",
	"#000000bc",
	"#000000b4",
	"#000000a8",
	"#00000090",
	"#0000005c",
	"#0000002c",
	"#0000000c",
	"#00000000",
] as const;
/** How far each scrim extends beyond its controls. */
const FADE_HEIGHTS = { top: 96, bottom: 144 };
const EDGE_STYLE = { position: "absolute", left: 0, right: 0 } as const;

/** Darkens the video behind the controls. It lies below the subtitles, which stay readable in a pause. */
export function ControlsScrim(): ReactNode {
	const insets = useSafeAreaInsets();
	const topHeight = insets.top + TOP_BAR_HEIGHT + FADE_HEIGHTS.top;
	const bottomHeight = insets.bottom + CONTROLS_HEIGHTS[useControlsVariant()] + FADE_HEIGHTS.bottom;
	return (
		<FadingView pointerEvents="none" style={StyleSheet.absoluteFillObject}>
			<LinearGradient colors={SCRIM_COLORS} style={{ ...EDGE_STYLE, top: 0, height: topHeight }} />
			<LinearGradient
				colors={SCRIM_COLORS}
				start={{ x: 0, y: 1 }}
				end={{ x: 0, y: 0 }}
				style={{ ...EDGE_STYLE, bottom: 0, height: bottomHeight }}
			/>
		</FadingView>
	);
}
