import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { getLinePositionSec, type TranscriptLine } from "~/domain/subtitles/transcript";
import { splitAtMatches } from "~/domain/subtitles/transcript-search";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { formatTimecode } from "~/translations/format-text";

interface TranscriptRowProps {
	line: TranscriptLine;
	offsetMs: number;
	/** Its matches are highlighted. */
	pattern: RegExp | null;
	isCurrent: boolean;
	onPress(line: TranscriptLine): void;
}

export function TranscriptRow({
	line,
	offsetMs,
	pattern,
	isCurrent,
	onPress,
}: TranscriptRowProps): ReactNode {
	const segments = pattern ? splitAtMatches(line, pattern) : [{ text: line.text, isMatch: false }];
	return (
		<Pressable
			aria-selected={isCurrent}
			onPress={() => onPress(line)}
			style={[styles.row, isCurrent && styles.currentRow]}
		>
			<Text variant="caption" color="secondaryText" isTabular style={styles.time}>
				{formatTimecode(getLinePositionSec(line, offsetMs))}
			</Text>
			<Text style={styles.text}>
				{segments.map(({ text, isMatch }, index) => (
					<Text key={index} style={isMatch && styles.match}>
						{text}
					</Text>
				))}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
		marginHorizontal: theme.space(1),
		paddingHorizontal: theme.space(1.5),
		paddingVertical: theme.space(1),
		borderRadius: theme.radius.card,
	},
	currentRow: { backgroundColor: theme.colors.surface },
	time: { minWidth: 52 },
	text: { flex: 1 },
	match: { fontFamily: theme.fonts.semibold, backgroundColor: theme.colors.track },
}));
