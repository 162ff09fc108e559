import type { ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { TrackRole } from "~/domain/subtitles/track-selection";
import type { Cue } from "~/formats/subtitles/cue";

export const LINE_HEIGHT_RATIO = 1.25;

interface CueTextProps {
	cue: Cue;
	trackRole: TrackRole;
	fontSize: number;
}

/** One cue of plain subtitles. Its size follows the subtitle setting instead of the system's. */
export function CueText({ cue, trackRole, fontSize }: CueTextProps): ReactNode {
	return (
		<Text
			testID={`${trackRole}-cue`}
			allowFontScaling={false}
			style={[styles.cue(fontSize), trackRole === "secondary" && styles.secondary]}
		>
			{cue.spans.map(({ text, isBold, isItalic }, index) => (
				<Text key={index} style={[isBold && styles.bold, isItalic && styles.italic]}>
					{text}
				</Text>
			))}
		</Text>
	);
}

const styles = StyleSheet.create((theme) => ({
	cue: (fontSize: number) => ({
		paddingHorizontal: fontSize * 0.35,
		borderRadius: fontSize * 0.25,
		overflow: "hidden",
		backgroundColor: theme.colors.subtitleBackground,
		color: theme.colors.onArtwork,
		fontFamily: theme.fonts.medium,
		fontSize,
		lineHeight: fontSize * LINE_HEIGHT_RATIO,
		textAlign: "center",
		textShadowColor: "black",
		textShadowOffset: { width: 0, height: 1 },
		textShadowRadius: 2,
	}),
	secondary: { color: theme.colors.secondarySubtitle },
	bold: { fontFamily: theme.fonts.semibold },
	italic: { fontFamily: theme.fonts.mediumItalic },
}));
