import { BlurView } from "expo-blur";
import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { BlurTarget } from "~/state/blur-target";
import { useTheme } from "~/theme/use-theme";

const FILL_PARENT = { flex: 1 };
const NO_TARGET: BlurTarget = { current: null };

/** Fills its parent with a blur. Android blurs only `target`, which must not contain this view. */
export function BlurFill({ target }: { target: BlurTarget }): ReactNode {
	const theme = useTheme();
	// `BlurView` reads the ref only when it receives it, and a later sibling's ref is still null at mount.
	const attachedTarget = useDeferredValue(target, NO_TARGET);
	return (
		<View style={styles.container}>
			<BlurView
				blurTarget={attachedTarget}
				blurMethod="dimezisBlurViewSdk31Plus"
				intensity={70}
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
