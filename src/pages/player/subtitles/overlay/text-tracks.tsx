import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ReservedInsets } from "~/components/subtitles/collisions";
import type { SubtitleClock } from "~/components/subtitles/subtitle-clock";
import type { Rect } from "~/formats/geometry";
import type { Cue } from "~/formats/subtitles/cue";
import { createRectStyle } from "../../player-layout";
import { CueText, LINE_HEIGHT_RATIO } from "./cue-text";
import { useActiveCues } from "./use-active-cues";

const PLACEMENTS = ["top", "bottom"] as const;
/** The signs and effects of an ASS script can be dozens of simultaneous cues. */
const MAX_SECONDARY_CUE_COUNT = 2;

/** What every kind of track needs in order to draw. */
export interface TrackLayout extends ReservedInsets {
	videoRect: Rect;
	clock: SubtitleClock;
}

interface TextTrackProps extends TrackLayout {
	cues: Cue[];
	fontSize: number;
}

export function PrimaryTextTrack(props: TextTrackProps): ReactNode {
	const activeCues = useActiveCues(props.cues, props.clock);
	return (
		<View style={[createAreaStyle(props), styles.primaryArea]}>
			{PLACEMENTS.map((placement) => (
				<View key={placement} style={styles.stack}>
					{activeCues
						.filter((cue) => cue.placement === placement)
						.map((cue) => (
							<CueText key={cue.text} cue={cue} trackRole="primary" fontSize={props.fontSize} />
						))}
				</View>
			))}
		</View>
	);
}

interface SecondaryTextTrackProps extends TextTrackProps {
	/** Reports at least one line, so that the primary track does not move between two cues. */
	onHeightChange(height: number): void;
}

export function SecondaryTextTrack(props: SecondaryTextTrackProps): ReactNode {
	const { fontSize, onHeightChange } = props;
	const activeCues = useActiveCues(props.cues, props.clock);
	return (
		<View style={[createAreaStyle(props), styles.secondaryArea]}>
			<View
				onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
				style={[styles.stack, { minHeight: fontSize * LINE_HEIGHT_RATIO }]}
			>
				{activeCues.slice(-MAX_SECONDARY_CUE_COUNT).map((cue) => (
					<CueText key={cue.text} cue={cue} trackRole="secondary" fontSize={fontSize} />
				))}
			</View>
		</View>
	);
}

function createAreaStyle({ videoRect, topInset, bottomInset }: TrackLayout): ViewStyle {
	return { ...createRectStyle(videoRect), paddingTop: topInset, paddingBottom: bottomInset };
}

const styles = StyleSheet.create({
	primaryArea: { justifyContent: "space-between" },
	secondaryArea: { justifyContent: "flex-end" },
	stack: { alignItems: "center", gap: 2, paddingHorizontal: "5%" },
});
