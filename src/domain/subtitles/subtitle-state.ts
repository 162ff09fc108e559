import type { SubtitleListing, SubtitleTrack } from "~/services/subtitle-provider";
import type { TrackContent } from "./track-content";
import type { TrackRole } from "./track-selection";

export const MAX_OFFSET_MS = 10_000;
export const OFFSET_STEP_MS = 100;

export interface SelectedTrack {
	track: SubtitleTrack;
	/** Null until the first cues have loaded, and for a track that the app does not draw. */
	content: TrackContent | null;
	/** False while `content` holds only the cues around the position. */
	isComplete: boolean;
	error: unknown;
}

export interface SubtitleState extends SubtitleListing, Record<TrackRole, SelectedTrack | null> {
	isListing: boolean;
	/** Null unless the source failed to list its tracks. */
	listingError: unknown;
	/** Positive shows the subtitles later. */
	offsetMs: number;
}

export const INITIAL_SUBTITLE_STATE: SubtitleState = {
	tracks: [],
	fonts: [],
	isListing: true,
	listingError: null,
	primary: null,
	secondary: null,
	offsetMs: 0,
};

/** Something that the viewer is told while playback goes on. */
export type SubtitleNotice =
	| { kind: "trackFailed"; track: SubtitleTrack; error: unknown }
	| { kind: "fileFailed"; fileName: string; error: unknown }
	| { kind: "missingFonts"; families: string[] }
	| { kind: "saveFailed"; error: unknown }
	| {
			kind: "burnInFailed" | "needsCompatPlayer" | "notInPictureInPicture" | "notOnExternalScreen";
	  };
