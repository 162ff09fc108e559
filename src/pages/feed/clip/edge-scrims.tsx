import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const TOP_SCRIM_COLORS = ["#000000b0", "#00000098", "#00000050", "#00000018", "#00000000"] as const;
const BOTTOM_SCRIM_COLORS = [
	"#00000000",
	"#00000030",
	"#00000090",
	"#000000b0",
	"#000000c0",
] as const;
const SCRIM_STYLE = { height: 240 };

/** Keeps the title bar and the caption readable over a bright picture. */
export function EdgeScrims(): ReactNode {
	return (
		<View style={styles.container}>
			<LinearGradient colors={TOP_SCRIM_COLORS} style={SCRIM_STYLE} />
			<LinearGradient colors={BOTTOM_SCRIM_COLORS} style={SCRIM_STYLE} />
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		...StyleSheet.absoluteFillObject,
		justifyContent: "space-between",
		pointerEvents: "none",
	},
});
