import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import { isWaitingForData } from "~/domain/playback/transport";
import { PlayIcon } from "~/primitives/custom-icons";
import { Icon } from "~/primitives/icon";
import { Spinner } from "~/primitives/spinner";
import type { PlaybackEngine } from "~/services/playback-engine";
import { FADE_DURATION_MS } from "~/theme/themes";

/** A local clip starts within this time, so it never shows a spinner. */
const SPINNER_DELAY_MS = 400;

/** Says why the picture is not moving. */
export function ClipStatus({ engine }: { engine: PlaybackEngine }): ReactNode {
	const isPaused = useEngineState(engine, (snapshot) => snapshot.isPaused);
	const isWaiting = useEngineState(engine, isWaitingForData);
	if (isPaused) {
		return (
			<StatusBadge delayMs={0}>
				<Icon icon={PlayIcon} variant="bold" size={32} color="onArtwork" />
			</StatusBadge>
		);
	}
	return isWaiting && <LoadingBadge />;
}

export function LoadingBadge(): ReactNode {
	return (
		<StatusBadge delayMs={SPINNER_DELAY_MS}>
			<Spinner size="large" color="onArtwork" />
		</StatusBadge>
	);
}

function StatusBadge({ delayMs, children }: PropsWithChildren<{ delayMs: number }>): ReactNode {
	return (
		<Animated.View entering={FadeIn.duration(FADE_DURATION_MS).delay(delayMs)}>
			<View style={styles.badge}>{children}</View>
		</Animated.View>
	);
}

const styles = StyleSheet.create((theme) => ({
	badge: {
		width: theme.space(9),
		height: theme.space(9),
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.overlay,
	},
}));
