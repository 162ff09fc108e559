import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet, type UnistylesVariants } from "react-native-unistyles";

type ProgressBarProps = UnistylesVariants<typeof styles> & {
	/** From 0 to 1. */
	fraction: number;
	/** Read by screen readers. Without it the bar is decorative. */
	label?: string;
};

export function ProgressBar({ fraction, label, variant = "themed" }: ProgressBarProps): ReactNode {
	styles.useVariants({ variant });
	const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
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
			<View style={[styles.fill, { width: `${percent}%` }]} />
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
