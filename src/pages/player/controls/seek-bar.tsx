import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Slider } from "react-native-awesome-slider";
import { useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import { SEEK_STEP_SEC, seekByOffset } from "~/domain/playback/transport";
import { Text } from "~/primitives/text";
import type { PlaybackEngine } from "~/services/playback-engine";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { useTheme } from "~/theme/use-theme";
import { formatTimecode } from "~/translations/format-text";

interface SeekBarProps {
	engine: PlaybackEngine;
	onScrubbingChange(isScrubbing: boolean): void;
}

export function SeekBar({ engine, onScrubbingChange }: SeekBarProps): ReactNode {
	const { t } = useTranslation();
	const theme = useTheme();
	const durationSec = useEngineState(engine, (snapshot) => snapshot.durationSec ?? 0);
	const positionSec = useEngineState(engine, (snapshot) => Math.floor(snapshot.positionSec));
	const [scrubPositionSec, setScrubPositionSec] = useState<number | null>(null);
	const shownPositionSec = scrubPositionSec ?? positionSec;
	const minFraction = useSharedValue(0);
	const maxFraction = useSharedValue(1);
	const playedFraction = useSharedValue(0);

	useEffect(() => {
		if (scrubPositionSec === null && durationSec > 0) {
			playedFraction.set(positionSec / Math.floor(Math.max(1, durationSec)));
		}
	}, [playedFraction, scrubPositionSec, positionSec, durationSec]);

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
		<View>
			<View
				accessible
				role="slider"
				aria-label={t("player.position")}
				aria-valuemin={0}
				aria-valuemax={Math.floor(durationSec)}
				aria-valuenow={positionSec}
				aria-valuetext={formatTimecode(positionSec)}
				accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
				onAccessibilityAction={({ nativeEvent }) =>
					seekByOffset(
						engine,
						nativeEvent.actionName === "increment" ? SEEK_STEP_SEC : -SEEK_STEP_SEC,
					)
				}
			>
				<Slider
					progress={playedFraction}
					minimumValue={minFraction}
					maximumValue={maxFraction}
					disable={durationSec === 0}
					sliderHeight={4}
					thumbWidth={14}
					renderBubble={() => null}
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
			</View>
			<View style={styles.times}>
				<Text variant="caption" isTabular>
					{formatTimecode(shownPositionSec)}
				</Text>
				<Text variant="caption" color="secondaryText" isTabular>
					{`−${formatTimecode(durationSec - shownPositionSec)}`}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	times: {
		flexDirection: "row",
		justifyContent: "space-between",
		marginTop: -theme.space(1),
		pointerEvents: "none",
	},
}));
