import { useWindowDimensions } from "react-native";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import type { LevelKind } from "./gesture-feedback";

const ACTIVATION_DISTANCE = 16;
/** The length of a swipe from level 0 to level 1. */
const FULL_RANGE_DISTANCE = 240;
/** Swipes that start this close to the top or bottom edge belong to the system. */
const SYSTEM_EDGE_SIZE = 48;

/** A vertical swipe changes the brightness in the left half of the screen, and the volume in the right half. */
export function useLevelSwipe(onChange: (kind: LevelKind, offset: number) => void): PanGesture {
	const { width } = useWindowDimensions();
	return usePanGesture({
		disableReanimated: true,
		maxPointers: 1,
		activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		failOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		hitSlop: { vertical: -SYSTEM_EDGE_SIZE },
		onUpdate: ({ x, translationX, changeY }) => {
			const startX = x - translationX;
			onChange(startX < width / 2 ? "brightness" : "volume", -changeY / FULL_RANGE_DISTANCE);
		},
	});
}
