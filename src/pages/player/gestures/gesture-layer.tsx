import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
	GestureDetector,
	useCompetingGestures,
	useExclusiveGestures,
	useTapGesture,
} from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { clamp } from "~/formats/clamp";
import type { PlaybackEngine } from "~/services/playback-engine";
import type { ControlsVisibility } from "../controls/use-controls-visibility";
import type { ContentFitProps } from "../player-props";
import { type Feedback, GestureFeedback, type LevelKind } from "./gesture-feedback";
import type { LevelControl } from "./use-brightness";
import { useDoubleTapSeek } from "./use-double-tap-seek";
import { useHoldRate } from "./use-hold-rate";
import { useLevelSwipe } from "./use-level-swipe";
import { usePinchSteps } from "./use-pinch-steps";
import { useTransientValue } from "./use-transient-value";

const FEEDBACK_DURATION_MS = 900;
const PINCH_STEP_SCALE = 1.15;
const MAX_TAP_DISTANCE = 16;
/** The screen reader's equivalents of the swipes. */
const LEVEL_ACTIONS = [
	{ name: "brightness.increase", kind: "brightness", offset: 0.1 },
	{ name: "brightness.decrease", kind: "brightness", offset: -0.1 },
	{ name: "volume.increase", kind: "volume", offset: 0.1 },
	{ name: "volume.decrease", kind: "volume", offset: -0.1 },
] as const;

interface GestureLayerProps extends Pick<ContentFitProps, "onContentFitChange"> {
	engine: PlaybackEngine;
	visibility: ControlsVisibility;
	brightness: LevelControl;
}

/** The gestures on the picture. Their callbacks run in JavaScript, where the engine is. */
export function GestureLayer({
	engine,
	visibility,
	brightness,
	onContentFitChange,
}: GestureLayerProps): ReactNode {
	const { t } = useTranslation();
	const [feedback, showFeedback] = useTransientValue<Feedback>(FEEDBACK_DURATION_MS);
	const volume: LevelControl = {
		getLevel: () => engine.getSnapshot().volume,
		setLevel: (level) => engine.setVolume(level),
	};

	function toggleControls(): void {
		visibility.setIsShown(!visibility.isVisible);
	}

	function changeLevel(kind: LevelKind, offset: number): void {
		const control = kind === "brightness" ? brightness : volume;
		const level = clamp(control.getLevel() + offset, 0, 1);
		control.setLevel(level);
		showFeedback({ kind, level });
	}

	function handleAccessibilityAction(actionName: string): void {
		const action = LEVEL_ACTIONS.find(({ name }) => name === actionName);
		if (action) {
			changeLevel(action.kind, action.offset);
		} else {
			toggleControls();
		}
	}

	const tap = useTapGesture({
		disableReanimated: true,
		maxDistance: MAX_TAP_DISTANCE,
		onActivate: () => toggleControls(),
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
	const swipe = useLevelSwipe(changeLevel);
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
	const shownFeedback = hold.feedback ?? feedback;

	return (
		<>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					role="button"
					aria-label={t(visibility.isVisible ? "player.hideControls" : "player.showControls")}
					accessibilityActions={[
						{ name: "activate" },
						...LEVEL_ACTIONS.map(({ name }) => ({ name, label: t(`player.levels.${name}`) })),
					]}
					onAccessibilityAction={({ nativeEvent }) =>
						handleAccessibilityAction(nativeEvent.actionName)
					}
					style={StyleSheet.absoluteFillObject}
				/>
			</GestureDetector>
			{shownFeedback && <GestureFeedback feedback={shownFeedback} />}
		</>
	);
}
