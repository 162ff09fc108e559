import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import type { FrameProvider } from "~/domain/frames/frame-provider";
import { findChapterIndex } from "~/domain/playback/timeline";
import { SEEK_STEP_SEC, seekByOffset } from "~/domain/playback/transport";
import type { Chapter } from "~/models/timeline";
import type { PlaybackEngine, PlaybackSnapshot } from "~/services/playback-engine";
import { formatTimecode } from "~/translations/format-text";
import { ScrubPreview } from "./scrub-preview";
import { SeekSlider } from "./seek-slider";
import { useEngineState } from "./use-engine-state";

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
	const durationSec = useEngineState(engine, (snapshot) => snapshot.durationSec ?? 0);
	const positionSec = useEngineState(engine, (snapshot) => Math.floor(snapshot.positionSec));
	const [scrubPositionSec, setScrubPositionSec] = useState<number | null>(null);
	const [barWidth, setBarWidth] = useState(0);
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
			<SeekSlider
				playedFraction={playedFraction}
				chapters={chapters}
				durationSec={durationSec}
				onDrag={updateScrub}
				onRelease={finishScrub}
			/>
			{scrubPositionSec !== null && (
				<ScrubPreview
					provider={frameProvider}
					positionSec={scrubPositionSec}
					thumbFraction={playedFraction}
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
