import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Slider } from "react-native-awesome-slider";
import Animated, { type SharedValue, useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import { findChapterIndex } from "~/domain/playback/timeline";
import { SEEK_STEP_SEC, seekByOffset } from "~/domain/playback/transport";
import type { Chapter } from "~/models/timeline";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { useTheme } from "~/theme/use-theme";
import { formatTimecode } from "~/translations/format-text";
import { ScrubPreview } from "./scrub-preview";
import { useEngineState } from "./use-engine-state";

const THUMB_SIZE = 14;
const MARK_WIDTH = 3;

interface SeekBarProps {
	engine: PlaybackEngine;
	chapters: Chapter[];
	frameProvider: FrameProvider | null | undefined;
	onScrubbingChange(isScrubbing: boolean): void;
}

/** The progress bar, with chapter marks and a preview frame while it is dragged. */
export function SeekBar({
	engine,
	chapters,
	frameProvider,
	onScrubbingChange,
}: SeekBarProps): ReactNode {
	const { t } = useTranslation();
	const theme = useTheme();
	const durationSec = useEngineState(engine, (snapshot) => snapshot.durationSec ?? 0);
	const positionSec = useEngineState(engine, (snapshot) => Math.floor(snapshot.positionSec));
	const [scrubPositionSec, setScrubPositionSec] = useState<number | null>(null);
	const [barWidth, setBarWidth] = useState(0);
	const minFraction = useSharedValue(0);
	const maxFraction = useSharedValue(1);
	const playedFraction = usePlayedFraction(engine, scrubPositionSec !== null);

	function updateScrub(fraction: number): void {
		setScrubPositionSec(fraction * durationSec);
		onScrubbingChange(true);
	}

	function finishScrub(fraction: number): void {
		engine.seek(fraction * durationSec);
		setScrubPositionSec(null);
		onScrubbingChange(false);
	}

	return (
		<View
			accessible
			role="slider"
			aria-label={t("player.position")}
			aria-valuemin={0}
			aria-valuemax={Math.floor(durationSec)}
			aria-valuenow={positionSec}
			aria-valuetext={formatTimecode(positionSec)}
			accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
			onAccessibilityAction={({ nativeEvent: { actionName } }) =>
				seekByOffset(engine, actionName === "increment" ? SEEK_STEP_SEC : -SEEK_STEP_SEC)
			}
			onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
		>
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
				onValueChange={updateScrub}
				onSlidingComplete={finishScrub}
				style={{ flex: 0, minHeight: MIN_TOUCH_SIZE }}
				containerStyle={{ borderRadius: theme.radius.pill }}
				theme={{
					minimumTrackTintColor: theme.colors.onArtwork,
					disableMinTrackTintColor: theme.colors.onArtwork,
					maximumTrackTintColor: theme.colors.overlayTrack,
				}}
			/>
			{scrubPositionSec !== null && (
				<ScrubPreview
					provider={frameProvider}
					positionSec={scrubPositionSec}
					durationSec={durationSec}
					chapterTitle={chapters[findChapterIndex(chapters, scrubPositionSec)]?.title}
					barWidth={barWidth}
				/>
			)}
		</View>
	);
}

/** Follows the engine's position without rendering. The slider writes the value during a drag. */
function usePlayedFraction(engine: PlaybackEngine, isScrubbing: boolean): SharedValue<number> {
	const playedFraction = useSharedValue(0);
	useEffect(() => {
		function updateFraction({ positionSec, durationSec }: PlaybackSnapshot): void {
			playedFraction.set(durationSec ? positionSec / durationSec : 0);
		}
		if (!isScrubbing) {
			updateFraction(engine.getSnapshot());
			return engine.subscribe(updateFraction);
		}
	}, [engine, isScrubbing, playedFraction]);
	return playedFraction;
}

function ChapterMarks({
	chapters,
	durationSec,
}: {
	chapters: Chapter[];
	durationSec: number;
}): ReactNode {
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
