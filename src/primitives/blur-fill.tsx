import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { BlurTarget } from "~/state/blur-target";
import { useTheme } from "~/theme/use-theme";

const FILL_PARENT = { flex: 1 };

/** Fills its parent with a blur. Android blurs only `target`, which must not contain this view. */
export function BlurFill({ target }: { target: BlurTarget }): ReactNode {
	const theme = useTheme();
	return (
		<View style={styles.container}>
			<BlurView
				blurTarget={target}
				blurMethod="dimezisBlurViewSdk31Plus"
				intensity={80}
				tint={theme.isDark ? "dark" : "light"}
				style={FILL_PARENT}
			/>
			<View style={styles.tint} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { ...StyleSheet.absoluteFillObject, pointerEvents: "none" },
	tint: { ...StyleSheet.absoluteFillObject, backgroundColor: theme.colors.blurTint },
}));
