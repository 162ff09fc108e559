import { describe, expect, it } from "vitest";
import { getSkipRanges } from "./timeline";

function getRanges({
	chapters = [],
	skipRanges = [],
	kind = "episode",
	introSec = 0,
	outroSec = 0,
}) {
	return getSkipRanges({
		timeline: { chapters, skipRanges },
		item: { kind },
		durationSec: 1200,
		settings: { introSec, outroSec },
	});
}

function createChapters(title: string) {
	return [
		{ title, startSec: 30 },
		{ title: "Part A", startSec: 120 },
	];
}

describe("getSkipRanges", () => {
	it("prefers a server marker to a chapter", () => {
		const skipRanges = [{ kind: "intro", startSec: 5, endSec: 50 }];

		expect(getRanges({ skipRanges, chapters: createChapters("Opening") })).toEqual(skipRanges);
	});

	it("prefers a chapter to introSec", () => {
		expect(getRanges({ chapters: createChapters("Opening"), introSec: 60 })).toEqual([
			{ kind: "intro", startSec: 30, endSec: 120 },
		]);
	});

	it("falls back to introSec and outroSec for an episode", () => {
		expect(getRanges({ introSec: 85, outroSec: 60 })).toEqual([
			{ kind: "intro", startSec: 0, endSec: 85 },
			{ kind: "outro", startSec: 1140, endSec: 1200 },
		]);
	});

	it("ignores introSec and outroSec for a movie", () => {
		expect(getRanges({ kind: "movie", introSec: 85, outroSec: 60 })).toEqual([]);
	});

	it.each([
		["OP", "intro"],
		["01. Opening Credits", "intro"],
		["End Credits", "outro"],
		["ED2", "outro"],
		["Opening the vault", undefined],
		["Red sky", undefined],
	])("classifies the chapter %j as %s", (title, expectedKind) => {
		expect(getRanges({ chapters: createChapters(title) })[0]?.kind).toBe(expectedKind);
	});
});
