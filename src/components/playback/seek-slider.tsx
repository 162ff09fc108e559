import type { ReactNode } from "react";
import { View } from "react-native";
import { Slider } from "react-native-awesome-slider";
import Animated, { type SharedValue, useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import type { Chapter } from "~/models/timeline";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { useTheme } from "~/theme/use-theme";

const THUMB_SIZE = 14;
const MARK_WIDTH = 3;

interface ChapterMarksProps {
	chapters: Chapter[];
	/** 0 while the duration is unknown. */
	durationSec: number;
}

interface SeekSliderProps extends ChapterMarksProps {
	/** From 0 to 1. The slider writes it during a drag. */
	playedFraction: SharedValue<number>;
	onDrag(fraction: number): void;
	onRelease(fraction: number): void;
}

/** The track, chapter marks and thumb of a `SeekBar`. */
export function SeekSlider({
	playedFraction,
	chapters,
	durationSec,
	onDrag,
	onRelease,
}: SeekSliderProps): ReactNode {
	const theme = useTheme();
	const minFraction = useSharedValue(0);
	const maxFraction = useSharedValue(1);
	return (
		<Slider
			progress={playedFraction}
			minimumValue={minFraction}
			maximumValue={maxFraction}
			disable={durationSec === 0}
			sliderHeight={4}
			// The library puts the thumb's left edge under the finger; a width of 0 centres it.
			thumbWidth={0}
			renderThumb={() => <View style={styles.thumb} />}
			renderBubble={() => null}
			renderContainer={({ style, seekStyle }) => (
				<Animated.View style={style}>
					<Animated.View style={seekStyle} />
					<ChapterMarks chapters={chapters} durationSec={durationSec} />
				</Animated.View>
			)}
			onValueChange={onDrag}
			onSlidingComplete={onRelease}
			style={{ flex: 0, minHeight: MIN_TOUCH_SIZE }}
			containerStyle={{ borderRadius: theme.radius.pill }}
			theme={{
				minimumTrackTintColor: theme.colors.onArtwork,
				disableMinTrackTintColor: theme.colors.onArtwork,
				maximumTrackTintColor: theme.colors.overlayTrack,
			}}
		/>
	);
}

function ChapterMarks({ chapters, durationSec }: ChapterMarksProps): ReactNode {
	return [...new Set(chapters.map((chapter) => chapter.startSec))]
		.filter((startSec) => startSec > 0 && startSec < durationSec)
		.map((startSec) => (
			<View
				key={startSec}
				testID="chapter-mark"
				style={[styles.mark, { left: `${(startSec / durationSec) * 100}%` }]}
			/>
		));
}

const styles = StyleSheet.create((theme) => ({
	thumb: {
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		marginLeft: -THUMB_SIZE / 2,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.onArtwork,
	},
	mark: {
		position: "absolute",
		width: MARK_WIDTH,
		height: "100%",
		marginLeft: -MARK_WIDTH / 2,
		backgroundColor: theme.colors.onFill,
	},
}));
