import { type ReactNode, useRef } from "react";
import { PgsOverlay } from "~/components/subtitles/overlays";
import type { SelectedTrack } from "~/domain/subtitles/subtitle-state";
import type { Size } from "~/formats/geometry";
import type { PlayerProps } from "../../player-props";
import { StyledTrack } from "./styled-track";
import { PrimaryTextTrack, type TrackLayout } from "./text-tracks";

interface PrimaryTrackProps extends PlayerProps, TrackLayout {
	selection: SelectedTrack;
	videoSize: Size | null;
	fontSize: number;
}

/** Draws the primary track in its own format. */
export function PrimaryTrack({
	session,
	video,
	selection: { track, content },
	videoSize,
	fontSize,
	...layout
}: PrimaryTrackProps): ReactNode {
	const hasReportedError = useRef(false);

	/** Reports the first failure only, because a broken track can fail on every frame. */
	function reportError(error: unknown): void {
		if (!hasReportedError.current) {
			hasReportedError.current = true;
			session.subtitles.showNotice({ kind: "trackFailed", track, error });
		}
	}

	switch (content?.format) {
		case undefined:
			return null;
		case "ass":
			return (
				<StyledTrack
					{...layout}
					session={session}
					video={video}
					script={content.script}
					videoSize={videoSize}
					onError={reportError}
				/>
			);
		case "pgs":
			return (
				<PgsOverlay
					{...layout}
					reader={content.reader}
					displaySets={content.displaySets}
					onError={reportError}
				/>
			);
		default:
			return content && <PrimaryTextTrack {...layout} cues={content.cues} fontSize={fontSize} />;
	}
}
