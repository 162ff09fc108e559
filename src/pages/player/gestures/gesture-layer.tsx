import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { clamp } from "~/formats/clamp";
import type { PlaybackEngine } from "~/services/playback-engine";
import type { ControlsVisibility } from "../controls/use-controls-visibility";
import type { ContentFitProps } from "../player-props";
import { type Feedback, GestureFeedback, type LevelKind } from "./gesture-feedback";
import type { LevelControl } from "./use-brightness";
import { usePictureGestures } from "./use-picture-gestures";
import { useTransientValue } from "./use-transient-value";

const FEEDBACK_DURATION_MS = 900;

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

/** Receives the gestures on the picture and their accessibility actions, and shows their feedback. */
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

	const { gesture, holdFeedback } = usePictureGestures({
		engine,
		feedback,
		showFeedback,
		onTap: toggleControls,
		onLevelChange: changeLevel,
		onContentFitChange,
	});
	const shownFeedback = holdFeedback ?? feedback;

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
