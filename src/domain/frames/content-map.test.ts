import { describe, expect, it } from "vitest";
import { createMapRows, listMapIntervals } from "./content-map";

describe("listMapIntervals", () => {
	it.each([
		{ durationSec: 2, minIntervalSec: 1, expected: [1] },
		{ durationSec: 20, minIntervalSec: 1, expected: [1, 2, 5] },
		{ durationSec: 6000, minIntervalSec: 10, expected: [10, 30, 60, 120, 300, 600] },
	])(
		"lists $expected for $durationSec s with minIntervalSec=$minIntervalSec",
		({ durationSec, minIntervalSec, expected }) => {
			expect(listMapIntervals(durationSec, minIntervalSec)).toEqual(expected);
		},
	);
});

describe("createMapRows", () => {
	it("starts a new row at each chapter", () => {
		const chapters = [
			{ startSec: 0, title: "A" },
			{ startSec: 35, title: "B" },
		];

		const rows = createMapRows({ durationSec: 55, intervalSec: 10, columnCount: 3, chapters });

		expect(rows).toEqual([
			{ startSec: 0, endSec: 30, frameTimesSec: [0, 10, 20], chapterIndex: 0 },
			{ startSec: 30, endSec: 40, frameTimesSec: [30], chapterIndex: null },
			{ startSec: 40, endSec: 55, frameTimesSec: [40, 50], chapterIndex: 1 },
		]);
	});
});
