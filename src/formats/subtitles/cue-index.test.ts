import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { compareStartTimes } from "./cue";
import { createCueIndex } from "./cue-index";

const cuesArbitrary = fc.array(
	fc
		.tuple(fc.nat(100), fc.nat(60))
		.map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs })),
	{ maxLength: 1000, size: "max" },
);

describe("createCueIndex", () => {
	it("finds the same cues as a linear scan", () => {
		const property = fc.property(cuesArbitrary, fc.nat(160), (cues, timeMs) => {
			const expectedCues = cues.filter((cue) => cue.startMs <= timeMs && timeMs < cue.endMs);

			expect(createCueIndex(cues).findActiveCues(timeMs)).toEqual(
				expectedCues.sort(compareStartTimes),
			);
		});
		fc.assert(property, { seed: 1, numRuns: 200 });
	});

	it.each([
		[0, 10],
		[10, 20],
		[25, 30],
		[30, 50],
		[50, Infinity],
	])("finds the next change after %d at %d", (timeMs, expectedMs) => {
		const index = createCueIndex([
			{ startMs: 10, endMs: 50 },
			{ startMs: 20, endMs: 30 },
		]);

		expect(index.findNextChangeMs(timeMs)).toBe(expectedMs);
	});
});
