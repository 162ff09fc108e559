import type { PropsWithChildren, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { FADE_DURATION_MS } from "~/theme/themes";

/** Covers the video within the safe area. Touches that miss its children pass through. */
export function OverlayLayer(props: Omit<ViewProps, "style">): ReactNode {
	return <View pointerEvents="box-none" {...props} style={styles.layer(useSafeAreaInsets())} />;
}

/** Fades in when it mounts and out when it unmounts. */
export function FadingView(props: ViewProps): ReactNode {
	return (
		<Animated.View
			entering={FadeIn.duration(FADE_DURATION_MS)}
			exiting={FadeOut.duration(FADE_DURATION_MS)}
			pointerEvents="box-none"
			{...props}
		/>
	);
}

/** A short message over the video. */
export function OverlayBadge({ children }: PropsWithChildren): ReactNode {
	return (
		<View role="status" aria-live="polite" style={styles.badge}>
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	layer: ({ top, bottom, left, right }: EdgeInsets) => ({
		position: "absolute",
		top,
		bottom,
		left,
		right,
	}),
	badge: {
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
		margin: theme.screenMargin,
		paddingHorizontal: theme.space(2),
		paddingVertical: theme.space(1.25),
		borderRadius: theme.radius.pill,
		borderWidth: 1,
		borderColor: theme.colors.divider,
		backgroundColor: theme.colors.overlay,
	},
}));
