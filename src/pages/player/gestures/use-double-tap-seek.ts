import { useWindowDimensions } from "react-native";
import { type TapGesture, useTapGesture } from "react-native-gesture-handler";
import { SEEK_STEP_SEC, seekByOffset, togglePlayback } from "~/domain/playback/transport";
import type { PlaybackEngine } from "~/services/playback-engine";

/** A single tap waits this long for a second one. */
const MAX_TAP_DELAY_MS = 250;
const MAX_TAP_DISTANCE = 40;

/** A double tap seeks in the outer thirds of the screen, and pauses or plays in the middle third. */
export function useDoubleTapSeek(
	engine: PlaybackEngine,
	onSeek: (offsetSec: number) => void,
): TapGesture {
	const { width } = useWindowDimensions();
	return useTapGesture({
		disableReanimated: true,
		numberOfTaps: 2,
		maxDelay: MAX_TAP_DELAY_MS,
		maxDistance: MAX_TAP_DISTANCE,
		onActivate: ({ x }) => {
			const offsetFromCenter = x - width / 2;
			if (Math.abs(offsetFromCenter) < width / 6) {
				togglePlayback(engine);
				return;
			}
			const offsetSec = Math.sign(offsetFromCenter) * SEEK_STEP_SEC;
			seekByOffset(engine, offsetSec);
			onSeek(offsetSec);
		},
	});
}
