import * as fc from "fast-check";
import { storeProgress } from "./progress";
import { createSourceContext, createSourceItem } from "./sources";

const SERIES_KEYS = ["Series A", "Series B"];
const FOLDER_KEYS = ["Folder A", "Folder B"];

const videoArbitrary = fc.record({
	kind: fc.constantFrom("movie", "home_video", "episode", "episode"),
	durationSec: fc.integer({ min: 60, max: 4000 }),
	parentKey: fc.constantFrom(...FOLDER_KEYS),
	numbering: fc.record({
		seriesKey: fc.constantFrom(...SERIES_KEYS),
		season: fc.integer({ min: 0, max: 2 }),
		episode: fc.integer({ min: 1, max: 3 }),
	}),
	progress: fc.option(
		fc.record({
			playedPercent: fc.integer({ min: 0, max: 94 }),
			completed: fc.boolean(),
			ageDays: fc.integer({ min: 0, max: 14 }),
		}),
		{ freq: 2 },
	),
});

export const libraryArbitrary = fc.array(videoArbitrary, { maxLength: 30, size: "max" });

/** Stores the videos that `libraryArbitrary` generated, with their series, folders and progress. */
export async function storeLibrary(videos) {
	const { context, itemsByKey } = await createSourceContext([
		...FOLDER_KEYS.map((key) => createSourceItem(key, { kind: "folder" })),
		...SERIES_KEYS.map((key) => createSourceItem(key, { kind: "series" })),
		...videos.map(({ kind, durationSec, parentKey, numbering }, index) =>
			createSourceItem(`Video ${index}`, {
				kind,
				durationSec,
				parentKey,
				...(kind === "episode" && numbering),
			}),
		),
	]);
	for (const [index, { durationSec, progress }] of videos.entries()) {
		if (progress) {
			const positionSec = Math.floor((durationSec * progress.playedPercent) / 100);
			await storeProgress(context, itemsByKey[`Video ${index}`], { ...progress, positionSec });
		}
	}
	return { context, items: Object.values(itemsByKey) };
}
