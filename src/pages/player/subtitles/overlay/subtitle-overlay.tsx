import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useEngineState } from "~/components/playback/use-engine-state";
import type { ReservedInsets } from "~/components/subtitles/collisions";
import { findPlayingFormat, type LoadedVideo } from "~/domain/playback/session-state";
import type { Rect, Size } from "~/formats/geometry";
import { useSettings } from "~/queries/settings";
import type { ContentFit } from "~/services/playback-engine";
import { CONTROLS_HEIGHTS, useControlsVariant } from "../../player-layout";
import type { PlayerProps } from "../../player-props";
import { useSubtitleState } from "../use-subtitle-state";
import { createEngineClock } from "./engine-clock";
import { PrimaryTrack } from "./primary-track";
import { getFontSize, getHiddenInsets, getVideoRect } from "./subtitle-geometry";
import { SecondaryTextTrack } from "./text-tracks";

const EDGE_MARGIN_PER_HEIGHT = 0.04;
const SECONDARY_FONT_SCALE = 0.9;
const TRACK_GAP = 2;

interface SubtitleOverlayProps extends PlayerProps {
	videoArea: Rect;
	contentFit: ContentFit;
	/** Moves the subtitles above the bottom controls. */
	areControlsVisible: boolean;
}

/** Draws the selected tracks above the video surface. Without one, it does not observe the engine. */
export function SubtitleOverlay(props: SubtitleOverlayProps): ReactNode {
	const primary = useSubtitleState(props.session, "primary");
	const secondary = useSubtitleState(props.session, "secondary");
	return primary || secondary ? <SelectedTracks {...props} /> : null;
}

/** The secondary track lies along the bottom edge, and the primary one keeps clear of it. */
function SelectedTracks(props: SubtitleOverlayProps): ReactNode {
	const { session, video, videoArea, contentFit, areControlsVisible } = props;
	const primary = useSubtitleState(session, "primary");
	const secondaryContent = useSubtitleState(session, "secondary")?.content;
	const clock = createEngineClock(video.engine, useSubtitleState(session, "offsetMs"));
	const videoSize = useVideoSize(video);
	const videoRect = getVideoRect(videoArea, videoSize, contentFit);
	const { topInset, bottomInset } = useEdgeInsets(videoRect, areControlsVisible);
	const fontSize = getFontSize(videoRect, useSettings().subtitleSize);
	const [secondaryHeight, setSecondaryHeight] = useState(0);

	const secondaryCues = secondaryContent?.format === "pgs" ? undefined : secondaryContent?.cues;
	// The app cannot move a track that a server or the engine draws, so the other one goes to the top.
	const isBottomOccupied = primary !== null && primary.track.renderer !== "app";
	const layout = { videoRect, clock, topInset };
	return (
		<View style={styles.layer}>
			{primary && (
				<PrimaryTrack
					key={primary.track.id}
					{...layout}
					bottomInset={bottomInset + (secondaryCues ? secondaryHeight + TRACK_GAP : 0)}
					session={session}
					video={video}
					selection={primary}
					videoSize={videoSize}
					fontSize={fontSize}
				/>
			)}
			{secondaryCues && (
				<SecondaryTextTrack
					{...layout}
					bottomInset={
						isBottomOccupied ? videoRect.height - topInset - secondaryHeight : bottomInset
					}
					cues={secondaryCues}
					fontSize={Math.round(fontSize * SECONDARY_FONT_SCALE)}
					onHeightChange={setSecondaryHeight}
				/>
			)}
		</View>
	);
}

/** Prefers the item's format, because an engine reports the size before rotation. */
function useVideoSize(video: LoadedVideo): Size | null {
	const engineSize = useEngineState(video.engine, ({ videoSize }) => videoSize);
	const format = findPlayingFormat(video);
	const { width, height } = (format?.width ? format : engineSize) ?? {};
	return width && height ? { width, height } : null;
}

/** Returns a margin, plus whatever the safe area and the controls cover of `videoRect`. */
function useEdgeInsets(videoRect: Rect, areControlsVisible: boolean): ReservedInsets {
	const { height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const controlsHeight = CONTROLS_HEIGHTS[useControlsVariant()];
	const maxY = height - insets.bottom - (areControlsVisible ? controlsHeight : 0);
	const { topInset, bottomInset } = getHiddenInsets(videoRect, insets.top, maxY);
	const margin = videoRect.height * EDGE_MARGIN_PER_HEIGHT;
	return { topInset: Math.max(topInset, margin), bottomInset: Math.max(bottomInset, margin) };
}

const styles = StyleSheet.create({
	layer: { ...StyleSheet.absoluteFillObject, overflow: "hidden", pointerEvents: "none" },
});
