import { describe, expect, it } from "vitest";
import type { SubtitleTrack } from "~/services/subtitle-provider";
import { createSubtitleTrack } from "~test/factories/subtitle-tracks";
import { type SelectionPreferences, selectInitialTracks } from "./track-selection";

const FORCED_ENGLISH = createSubtitleTrack("1", { language: "eng", isForced: true });
const ENGLISH = createSubtitleTrack("2", { language: "eng" });
const ENGLISH_SDH = createSubtitleTrack("3", { language: "eng", title: "SDH" });
const DEFAULT_FRENCH = createSubtitleTrack("4", { language: "fre", isDefault: true });
const BURNED_GERMAN = createSubtitleTrack("5", { language: "ger", renderer: "server" });
const TRACKS = [FORCED_ENGLISH, ENGLISH, ENGLISH_SDH, DEFAULT_FRENCH];

function selectPrimary(tracks: SubtitleTrack[], preferences: Partial<SelectionPreferences>) {
	const defaults = { choices: undefined, subtitleLanguage: null, audioLanguage: null };
	return selectInitialTracks(tracks, { ...defaults, ...preferences }).primary;
}

describe("selectInitialTracks without a choice", () => {
	it("takes a full track in the preferred language", () => {
		expect(selectPrimary(TRACKS, { subtitleLanguage: "en" })).toBe(ENGLISH);
	});

	it("takes the default track if no language is preferred", () => {
		expect(selectPrimary(TRACKS, {})).toBe(DEFAULT_FRENCH);
	});

	it("takes the forced track of the audio language if none is the default", () => {
		expect(selectPrimary([ENGLISH, FORCED_ENGLISH], { audioLanguage: "en" })).toBe(FORCED_ENGLISH);
	});

	it("never takes a track that needs burn-in", () => {
		expect(selectPrimary([BURNED_GERMAN], { subtitleLanguage: "de" })).toBeNull();
	});
});

describe("selectInitialTracks with the choice of another episode", () => {
	it.each([
		{ field: "forced flag", choice: { ...FORCED_ENGLISH, id: "2" }, expected: FORCED_ENGLISH },
		{ field: "title", choice: { ...ENGLISH_SDH, id: "2" }, expected: ENGLISH_SDH },
		{ field: "language", choice: { ...ENGLISH, language: "fr" }, expected: DEFAULT_FRENCH },
	])("ranks the $field above the id", ({ choice, expected }) => {
		const choices = { primaryTrack: choice, secondaryTrack: null };

		expect(selectPrimary(TRACKS, { choices })).toBe(expected);
	});

	it("keeps Off despite a preferred language", () => {
		const choices = { primaryTrack: null, secondaryTrack: null };

		expect(selectPrimary(TRACKS, { choices, subtitleLanguage: "en" })).toBeNull();
	});
});
