import { useEffect, useState } from "react";
import { type LongPressGesture, useLongPressGesture } from "react-native-gesture-handler";
import type { PlaybackEngine } from "~/services/playback-engine";
import { useAppContext } from "~/state/app-context";
import type { Feedback } from "./gesture-feedback";

const HOLD_RATE = 2;

/** Plays at 2× while a finger rests on a playing video. */
export function useHoldRate(engine: PlaybackEngine): {
	gesture: LongPressGesture;
	feedback: Feedback | null;
} {
	const { haptics } = useAppContext();
	const [isHeld, setIsHeld] = useState(false);

	useEffect(() => {
		if (isHeld) {
			const { rate } = engine.getSnapshot();
			engine.setRate(HOLD_RATE);
			void haptics.playImpact();
			return () => engine.setRate(rate);
		}
	}, [engine, haptics, isHeld]);

	const gesture = useLongPressGesture({
		disableReanimated: true,
		onActivate: () => setIsHeld(!engine.getSnapshot().isPaused),
		onFinalize: () => setIsHeld(false),
	});
	return { gesture, feedback: isHeld ? { kind: "rate", rate: HOLD_RATE } : null };
}
