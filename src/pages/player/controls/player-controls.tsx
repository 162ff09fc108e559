import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BackButton } from "~/components/navigation/back-button";
import { useEngineState } from "~/components/playback/use-engine-state";
import { Gradient } from "~/primitives/gradient";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import type { PlaybackEngine } from "~/services/playback-engine";
import { FADE_DURATION_MS } from "~/theme/themes";
import { SeekBar } from "./seek-bar";
import { TransportButtons } from "./transport-buttons";
import { useControlsVisibility } from "./use-controls-visibility";

const SCRIM_COLORS = ["#000000b0", "#00000000", "#00000000", "#000000d0"] as const;

interface PlayerControlsProps {
	engine: PlaybackEngine;
	title: string;
}

export function PlayerControls({ engine, title }: PlayerControlsProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { isVisible, toggleVisibility, setIsTouched } = useControlsVisibility(engine);
	const isWaiting = useEngineState(
		engine,
		({ status }) => status === "loading" || status === "buffering",
	);

	return (
		<View
			style={StyleSheet.absoluteFillObject}
			onTouchStart={() => setIsTouched(true)}
			onTouchEnd={() => setIsTouched(false)}
		>
			<StatusBar hidden={!isVisible} style="light" />
			<Pressable
				role="button"
				aria-label={t(isVisible ? "player.hideControls" : "player.showControls")}
				onPress={toggleVisibility}
				style={styles.videoArea}
			>
				{isWaiting && <Spinner size="large" />}
			</Pressable>
			{isVisible && (
				<Animated.View
					entering={FadeIn.duration(FADE_DURATION_MS)}
					exiting={FadeOut.duration(FADE_DURATION_MS)}
					pointerEvents="box-none"
					style={StyleSheet.absoluteFillObject}
				>
					<Gradient colors={SCRIM_COLORS} style={styles.scrim} />
					<View pointerEvents="box-none" style={styles.bars(insets)}>
						<View style={styles.topBar}>
							<BackButton />
							<Text role="heading" variant="item" numberOfLines={2} style={styles.title}>
								{title}
							</Text>
						</View>
						<View pointerEvents="box-none" style={styles.bottomBar}>
							<TransportButtons engine={engine} />
							<SeekBar engine={engine} onScrubbingChange={setIsTouched} />
						</View>
					</View>
				</Animated.View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	videoArea: { flex: 1, alignItems: "center", justifyContent: "center" },
	scrim: { ...StyleSheet.absoluteFillObject, pointerEvents: "none" },
	bars: (insets: EdgeInsets) => ({
		flex: 1,
		justifyContent: "space-between",
		paddingTop: insets.top,
		paddingBottom: insets.bottom,
		paddingLeft: insets.left,
		paddingRight: insets.right,
	}),
	topBar: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(0.5),
		padding: theme.space(0.5),
	},
	title: { flex: 1, marginRight: theme.screenMargin },
	bottomBar: { gap: theme.space(1), padding: theme.screenMargin },
}));
