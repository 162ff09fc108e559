import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";
import { StyleSheet, type UnistylesVariants } from "react-native-unistyles";
import { clamp } from "~/formats/clamp";

const SEGMENT_STYLE = { width: "30%", height: "100%" } as const;
const SEGMENT_ANIMATION: CSSAnimationProperties = {
	animationName: { from: { left: "-30%" }, to: { left: "100%" } },
	animationDuration: "1.4s",
	animationIterationCount: "infinite",
	animationTimingFunction: "ease-in-out",
};

type ProgressBarProps = UnistylesVariants<typeof styles> & {
	/** From 0 to 1. Null if the total is unknown. */
	fraction: number | null;
	/** Read by screen readers. Without it the bar is decorative. */
	label?: string;
};

export function ProgressBar({ fraction, label, variant = "themed" }: ProgressBarProps): ReactNode {
	styles.useVariants({ variant });
	const isMotionReduced = useReducedMotion();
	const percent = fraction === null ? undefined : Math.round(clamp(fraction, 0, 1) * 100);
	return (
		<View
			role="progressbar"
			accessible={label !== undefined}
			aria-hidden={label === undefined}
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			{percent === undefined ? (
				<Animated.View style={[SEGMENT_STYLE, !isMotionReduced && SEGMENT_ANIMATION]}>
					<View style={styles.fill} />
				</Animated.View>
			) : (
				<View style={[styles.fill, { width: `${percent}%` }]} />
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: {
		height: 4,
		borderRadius: theme.radius.pill,
		overflow: "hidden",
		variants: {
			variant: {
				themed: { backgroundColor: theme.colors.track },
				overlay: { backgroundColor: theme.colors.overlayTrack },
			},
		},
	},
	fill: {
		height: "100%",
		variants: {
			variant: {
				themed: { backgroundColor: theme.colors.text },
				overlay: { backgroundColor: theme.colors.onArtwork },
			},
		},
	},
}));
