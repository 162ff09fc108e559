import { useWindowDimensions, type ViewStyle } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import type { Rect, Size } from "~/formats/geometry";
import { DEFAULT_ASPECT_RATIO, getAspectRatio, type MediaFormat } from "~/models/media-item";
import type { ContentFit } from "~/services/playback-engine";

/** The heights of the controls along the bottom edge, above the safe area's inset. */
export const CONTROLS_HEIGHTS = { portrait: 280, compact: 184, landscape: 84 };
/** The row of the Skip button and the next episode's countdown. */
const PROMPT_ROW_HEIGHT = 64;
export const TOP_BAR_HEIGHT = 60;
const PANEL_GAP = 10;
const SIDE_PANEL_WIDTH = 380;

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

/** Returns `compact` for a portrait window that is too short for the full controls below the picture. */
export function useControlsVariant(): keyof typeof CONTROLS_HEIGHTS {
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	if (width > height) {
		return "landscape";
	}
	const pictureBottom = insets.top + TOP_BAR_HEIGHT + width / DEFAULT_ASPECT_RATIO;
	const freeHeight = height - insets.bottom - pictureBottom - PROMPT_ROW_HEIGHT;
	return freeHeight < CONTROLS_HEIGHTS.portrait ? "compact" : "portrait";
}

/** The open Subtitle Panel lies below the video in portrait, and beside it in landscape. */
export function usePlayerLayout({ isPanelOpen, contentFit, format }: LayoutOptions): PlayerLayout {
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const controlsHeight = CONTROLS_HEIGHTS[useControlsVariant()];
	if (!isPanelOpen) {
		const controlInsets = {
			...insets,
			top: insets.top + TOP_BAR_HEIGHT,
			bottom: insets.bottom + controlsHeight + PROMPT_ROW_HEIGHT,
		};
		const isLetterboxed = width < height && contentFit === "contain";
		const offset = isLetterboxed ? getPictureOffset({ width, height }, controlInsets, format) : 0;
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
	const videoHeight = Math.round(width / DEFAULT_ASPECT_RATIO);
	const y = insets.top + videoHeight + PANEL_GAP;
	return {
		videoArea: { x: 0, y: insets.top, width, height: videoHeight },
		panelArea: { x: 0, y, width, height: height - y },
	};
}

/** Returns how far a centred picture moves up to clear the bottom controls, stopping at the top bar. */
function getPictureOffset(
	windowSize: Size,
	controlInsets: EdgeInsets,
	format?: MediaFormat,
): number {
	const aspectRatio = getAspectRatio(format);
	const letterboxHeight = (windowSize.height - windowSize.width / aspectRatio) / 2;
	const overlap = controlInsets.bottom - letterboxHeight;
	const maxOffset = letterboxHeight - controlInsets.top;
	return Math.max(0, Math.round(Math.min(overlap, maxOffset)));
}

export function createRectStyle({ x, y, width, height }: Rect): ViewStyle {
	return { position: "absolute", left: x, top: y, width, height };
}
