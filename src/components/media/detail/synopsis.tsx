import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";

/** Equal layouts can differ by rounding to physical pixels. */
const HEIGHT_TOLERANCE = 2;

interface SynopsisProps {
	text: string;
	collapsedLineCount: number;
}

/** Shows the first lines of `text`, with More if it has further lines. */
export function Synopsis({ text, collapsedLineCount }: SynopsisProps): ReactNode {
	const { t } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(false);
	const [visibleHeight, setVisibleHeight] = useState(Number.POSITIVE_INFINITY);
	const [fullHeight, setFullHeight] = useState(0);
	const isTruncated = fullHeight > visibleHeight + HEIGHT_TOLERANCE;

	const visibleText = (
		<Text
			numberOfLines={isExpanded ? undefined : collapsedLineCount}
			onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
		>
			{text}
		</Text>
	);
	return (
		<View style={styles.container}>
			<View aria-hidden style={styles.measuredCopy}>
				<Text onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}>{text}</Text>
			</View>
			{isTruncated || isExpanded ? (
				<Pressable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
					{visibleText}
					<Text variant="label">
						{t(isExpanded ? "media.synopsis.collapse" : "media.synopsis.expand")}
					</Text>
				</Pressable>
			) : (
				visibleText
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { overflow: "hidden", marginVertical: theme.space(0.5) },
	measuredCopy: { position: "absolute", left: 0, right: 0, opacity: 0, pointerEvents: "none" },
}));
