import { useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Rect } from "~/formats/geometry";

const PANEL_GAP = 10;
const SIDE_PANEL_WIDTH = 380;
const VIDEO_ASPECT_RATIO = 16 / 9;

export interface PlayerLayout {
	/** The part of the window that the video surface fills. */
	videoArea: Rect;
	/** Null while the Subtitle Panel is closed. */
	panelArea: Rect | null;
}

/** The open Subtitle Panel lies below the video in portrait, and beside it in landscape. */
export function usePlayerLayout(isPanelOpen: boolean): PlayerLayout {
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	if (!isPanelOpen) {
		return { videoArea: { x: 0, y: 0, width, height }, panelArea: null };
	}
	if (width > height) {
		const x = width - Math.min(SIDE_PANEL_WIDTH + insets.right, width * 0.6);
		const y = insets.top + PANEL_GAP;
		return {
			videoArea: { x: insets.left, y: 0, width: x - insets.left - PANEL_GAP, height },
			panelArea: { x, y, width: width - x, height: height - y },
		};
	}
	const videoHeight = Math.round(width / VIDEO_ASPECT_RATIO);
	const y = insets.top + videoHeight + PANEL_GAP;
	return {
		videoArea: { x: 0, y: insets.top, width, height: videoHeight },
		panelArea: { x: 0, y, width, height: height - y },
	};
}

export function createRectStyle({ x, y, width, height }: Rect): ViewStyle {
	return { position: "absolute", left: x, top: y, width, height };
}
