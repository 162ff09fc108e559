import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet, type UnistylesVariants } from "react-native-unistyles";

type TextProps = NativeTextProps & UnistylesVariants<typeof styles>;

export function Text({
	variant = "body",
	color = "text",
	align,
	isTabular,
	style,
	...props
}: TextProps): ReactNode {
	styles.useVariants({ variant, color, align, isTabular });
	return <NativeText {...props} style={[styles.text, style]} />;
}

const styles = StyleSheet.create((theme) => ({
	text: {
		variants: {
			variant: {
				title: { fontFamily: theme.fonts.semibold, fontSize: 28, lineHeight: 34 },
				headline: { fontFamily: theme.fonts.semibold, fontSize: 22, lineHeight: 28 },
				section: { fontFamily: theme.fonts.regular, fontSize: 21, lineHeight: 26 },
				item: { fontFamily: theme.fonts.medium, fontSize: 15, lineHeight: 20 },
				body: { fontFamily: theme.fonts.regular, fontSize: 14, lineHeight: 21 },
				label: { fontFamily: theme.fonts.medium, fontSize: 13, lineHeight: 18 },
				caption: { fontFamily: theme.fonts.regular, fontSize: 13, lineHeight: 19 },
				badge: { fontFamily: theme.fonts.medium, fontSize: 11, lineHeight: 14 },
				tab: { fontFamily: theme.fonts.regular, fontSize: 11, lineHeight: 14 },
			},
			color: {
				text: { color: theme.colors.text },
				secondaryText: { color: theme.colors.secondaryText },
				onFill: { color: theme.colors.onFill },
				onArtwork: { color: theme.colors.onArtwork },
				error: { color: theme.colors.error },
			},
			align: { center: { textAlign: "center" } },
			isTabular: { true: { fontVariant: ["tabular-nums"] } },
		},
	},
}));
