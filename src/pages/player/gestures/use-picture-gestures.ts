import {
	type ComposedGesture,
	useCompetingGestures,
	useExclusiveGestures,
	useTapGesture,
} from "react-native-gesture-handler";
import type { PlaybackEngine } from "~/services/playback-engine";
import type { ContentFitProps } from "../player-props";
import type { Feedback, LevelKind } from "./gesture-feedback";
import { useDoubleTapSeek } from "./use-double-tap-seek";
import { useHoldRate } from "./use-hold-rate";
import { useLevelSwipe } from "./use-level-swipe";
import { usePinchSteps } from "./use-pinch-steps";

const PINCH_STEP_SCALE = 1.15;
const MAX_TAP_DISTANCE = 16;

interface PictureGestureOptions extends Pick<ContentFitProps, "onContentFitChange"> {
	engine: PlaybackEngine;
	/** The feedback on screen. Repeated seeks in one direction add to it. */
	feedback: Feedback | null;
	showFeedback(feedback: Feedback): void;
	onTap(): void;
	onLevelChange(kind: LevelKind, offset: number): void;
}

/** Combines the gestures on the picture. Their callbacks run in JavaScript, where the engine is. */
export function usePictureGestures({
	engine,
	feedback,
	showFeedback,
	onTap,
	onLevelChange,
	onContentFitChange,
}: PictureGestureOptions): { gesture: ComposedGesture; holdFeedback: Feedback | null } {
	const tap = useTapGesture({
		disableReanimated: true,
		maxDistance: MAX_TAP_DISTANCE,
		onActivate: () => onTap(),
	});
	const doubleTap = useDoubleTapSeek(engine, (offsetSec) => {
		const isRepeated =
			feedback?.kind === "seek" && Math.sign(feedback.offsetSec) === Math.sign(offsetSec);
		showFeedback({
			kind: "seek",
			offsetSec: isRepeated ? feedback.offsetSec + offsetSec : offsetSec,
		});
	});
	const hold = useHoldRate(engine);
	const swipe = useLevelSwipe(onLevelChange);
	const pinch = usePinchSteps(PINCH_STEP_SCALE, (direction) => {
		const contentFit = direction === "in" ? "cover" : "contain";
		onContentFitChange(contentFit);
		showFeedback({ kind: "fit", contentFit });
	});
	const gesture = useCompetingGestures(
		pinch,
		swipe,
		hold.gesture,
		useExclusiveGestures(doubleTap, tap),
	);
	return { gesture, holdFeedback: hold.feedback };
}
