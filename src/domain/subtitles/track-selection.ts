import type { TrackChoices } from "~/database/subtitle-repository";
import type { SubtitleTrack, TrackChoice } from "~/services/subtitle-provider";
import { filterByLanguage } from "../playback/track-matching";

export const TRACK_ROLES = ["primary", "secondary"] as const;

export type TrackRole = (typeof TRACK_ROLES)[number];

/** Within one language, each field breaks the ties of the one before it. */
const MATCHED_FIELDS = ["isForced", "title", "format", "id"] as const;

export interface SelectionPreferences {
	/** Undefined until the user has chosen tracks for the video or its series. */
	choices: TrackChoices | undefined;
	subtitleLanguage: string | null;
	audioLanguage: string | null;
}

/** The secondary track is drawn as plain text, so it needs text. */
export function canFillRole({ format }: SubtitleTrack, role: TrackRole): boolean {
	return role === "primary" || (format !== null && format !== "pgs");
}

export function createTrackChoice(track: SubtitleTrack | undefined): TrackChoice | null {
	if (!track) {
		return null;
	}
	const { id, format, language, title, isForced } = track;
	return { id, format, language, title, isForced };
}

/** Applies the user's choices, Off included. Without a match, the default rules apply. */
export function selectInitialTracks(
	tracks: SubtitleTrack[],
	preferences: SelectionPreferences,
): Record<TrackRole, SubtitleTrack | null> {
	const { primaryTrack, secondaryTrack } = preferences.choices ?? {};
	const primary =
		primaryTrack === null
			? null
			: (findChosenTrack(tracks, primaryTrack) ?? findDefaultTrack(tracks, preferences));
	const candidates = tracks.filter((track) => track !== primary && canFillRole(track, "secondary"));
	return { primary, secondary: findChosenTrack(candidates, secondaryTrack) };
}

function findChosenTrack(
	tracks: SubtitleTrack[],
	choice: TrackChoice | null | undefined,
): SubtitleTrack | null {
	if (!choice) {
		return null;
	}
	let candidates = filterByLanguage(tracks, choice.language);
	for (const field of MATCHED_FIELDS) {
		const matches = candidates.filter((track) => track[field] === choice[field]);
		candidates = matches.length > 0 ? matches : candidates;
	}
	return candidates[0] ?? null;
}

/** Considers only the tracks that the app draws, so that no default starts a transcode. */
function findDefaultTrack(
	tracks: SubtitleTrack[],
	{ subtitleLanguage, audioLanguage }: SelectionPreferences,
): SubtitleTrack | null {
	const candidates = tracks.filter(({ renderer }) => renderer === "app");
	const preferredTracks = subtitleLanguage ? filterByLanguage(candidates, subtitleLanguage) : [];
	const fullTracks = preferredTracks.filter(({ isForced }) => !isForced);
	return (
		fullTracks.find(({ isDefault }) => isDefault) ??
		fullTracks[0] ??
		preferredTracks[0] ??
		candidates.find(({ isDefault }) => isDefault) ??
		filterByLanguage(candidates, audioLanguage).find(({ isForced }) => isForced) ??
		null
	);
}
