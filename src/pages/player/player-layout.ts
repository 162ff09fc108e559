import { useWindowDimensions, type ViewStyle } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import type { Rect, Size } from "~/formats/geometry";
import type { MediaFormat } from "~/models/media-item";
import type { ContentFit } from "~/services/playback-engine";

/** The heights of the controls along the bottom edge, above the safe area's inset. */
export const CONTROLS_HEIGHTS = { portrait: 280, landscape: 92 };
const SKIP_ROW_HEIGHT = 56;
const TOP_BAR_HEIGHT = 60;
const PANEL_GAP = 10;
const SIDE_PANEL_WIDTH = 380;
const VIDEO_ASPECT_RATIO = 16 / 9;

export interface PlayerLayout {
	/** The part of the window that the video surface fills. */
	videoArea: Rect;
	/** Null while the Subtitle Panel is closed. */
	panelArea: Rect | null;
}

interface LayoutOptions {
	isPanelOpen: boolean;
	contentFit: ContentFit;
	/** Undefined until the video has loaded. */
	format: MediaFormat | undefined;
}

/** The open Subtitle Panel lies below the video in portrait, and beside it in landscape. */
export function usePlayerLayout({ isPanelOpen, contentFit, format }: LayoutOptions): PlayerLayout {
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	if (!isPanelOpen) {
		const isLetterboxed = width < height && contentFit === "contain";
		const offset = isLetterboxed ? getPictureOffset({ width, height }, insets, format) : 0;
		return { videoArea: { x: 0, y: 0, width, height: height - 2 * offset }, panelArea: null };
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

/** Returns how far a centred picture moves up to clear the Skip button, stopping at the top bar. */
function getPictureOffset(windowSize: Size, insets: EdgeInsets, format?: MediaFormat): number {
	const aspectRatio =
		format?.width && format.height ? format.width / format.height : VIDEO_ASPECT_RATIO;
	const letterboxHeight = (windowSize.height - windowSize.width / aspectRatio) / 2;
	const overlap = insets.bottom + CONTROLS_HEIGHTS.portrait + SKIP_ROW_HEIGHT - letterboxHeight;
	const maxOffset = letterboxHeight - insets.top - TOP_BAR_HEIGHT;
	return Math.max(0, Math.round(Math.min(overlap, maxOffset)));
}

export function createRectStyle({ x, y, width, height }: Rect): ViewStyle {
	return { position: "absolute", left: x, top: y, width, height };
}
