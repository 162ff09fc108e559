import { findLanguage } from "~/formats/language";
import type { MediaTrack, PlaybackEngine } from "~/services/playback-engine";

/** Identifies a track across videos and engines, whose track ids differ. */
export type TrackPreference = Pick<MediaTrack, "language" | "title">;

/** libVLC states a language's English name; other engines and servers state one of its codes. */
function normalizeLanguage(language: string | null): string | null {
	return language && (findLanguage(language)?.englishName ?? language);
}

export function createLanguagePreference(language: string | null): TrackPreference | null {
	return language ? { language, title: null } : null;
}

export function filterByLanguage<Track extends TrackPreference>(
	tracks: Track[],
	language: string | null,
): Track[] {
	const normalizedLanguage = normalizeLanguage(language);
	return tracks.filter((track) => normalizeLanguage(track.language) === normalizedLanguage);
}

/** Returns the track with the preferred language and title, else the first in that language. */
export function findMatchingTrack<Track extends TrackPreference>(
	tracks: Track[],
	preference: TrackPreference | null,
): Track | undefined {
	if (!preference) {
		return undefined;
	}
	const candidates = filterByLanguage(tracks, preference.language);
	return candidates.find((track) => track.title === preference.title) ?? candidates[0];
}

/** Selects the preferred track once `engine` lists its tracks. Returns the function that cancels this. */
export function applyAudioPreference(
	engine: PlaybackEngine,
	preference: TrackPreference | null,
): () => void {
	const unsubscribe = engine.subscribe(({ audioTracks }) => {
		if (audioTracks.length > 1) {
			unsubscribe();
			const track = findMatchingTrack(audioTracks, preference);
			if (track) {
				engine.selectAudioTrack(track.id);
			}
		}
	});
	return unsubscribe;
}
