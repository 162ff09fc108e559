import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { FadingView } from "~/components/playback/overlay-layer";

const SCRIM_COLORS = ["#000000b0", "#00000018", "#00000070", "#000000d8"] as const;

/** Darkens the video behind the controls. It lies below the subtitles, which stay readable in a pause. */
export function ControlsScrim(): ReactNode {
	return (
		<FadingView pointerEvents="none" style={StyleSheet.absoluteFillObject}>
			<LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFillObject} />
		</FadingView>
	);
}
