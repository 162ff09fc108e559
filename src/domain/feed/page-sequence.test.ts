import { describe, expect, it } from "vitest";
import { createPageSequence, type PageSequence } from "./page-sequence";

const CYCLE_COUNT = 200;

function createClipIds(clipCount: number): string[] {
	return Array.from({ length: clipCount }, (_, index) => `clip-${index}`);
}

function getPageName(sequence: PageSequence, offset: number): string | undefined {
	const page = sequence.getPage(offset);
	return page?.type === "clip" ? page.mediaId : page?.type;
}

function listShuffleCycles(clipIds: string[]) {
	const sequence = createPageSequence(clipIds, clipIds[0], "shuffle");
	return Array.from({ length: CYCLE_COUNT }, (_, cycleIndex) =>
		clipIds.map((_, index) => getPageName(sequence, cycleIndex * clipIds.length + index)),
	);
}

describe("a sequential page sequence", () => {
	it("surrounds firstId with the sort order, followed by the end page", () => {
		const sequence = createPageSequence(["a", "b", "c"], "b", "sequential");

		const names = [-2, -1, 0, 1, 2, 3].map((offset) => getPageName(sequence, offset));

		expect(names).toEqual([undefined, "a", "b", "c", "end", undefined]);
	});
});

describe("a shuffled page sequence", () => {
	it("starts at firstId", () => {
		const sequence = createPageSequence(createClipIds(30), "clip-7", "shuffle");

		expect([-1, 0].map((offset) => getPageName(sequence, offset))).toEqual([undefined, "clip-7"]);
	});

	it.each([2, 3, 5, 30])("plays each of %i clips once per cycle", (clipCount) => {
		const clipIds = createClipIds(clipCount);

		for (const cycle of listShuffleCycles(clipIds)) {
			expect(cycle.toSorted()).toEqual(clipIds.toSorted());
		}
	});

	it.each([2, 3, 5])("never plays one of %i clips twice in a row", (clipCount) => {
		const names = listShuffleCycles(createClipIds(clipCount)).flat();

		expect(names.filter((name, index) => name === names[index - 1])).toEqual([]);
	});

	it("orders each cycle differently", () => {
		const [firstCycle, secondCycle] = listShuffleCycles(createClipIds(30));

		expect(secondCycle).not.toEqual(firstCycle);
	});

	it("retraces its pages across cycles", () => {
		const sequence = createPageSequence(createClipIds(5), "clip-0", "shuffle");
		const offsets = Array.from({ length: 18 }, (_, offset) => offset);
		const forwardNames = offsets.map((offset) => getPageName(sequence, offset));

		const backwardNames = offsets.toReversed().map((offset) => getPageName(sequence, offset));

		expect(backwardNames).toEqual(forwardNames.toReversed());
	});

	it("follows a single clip with the end page", () => {
		expect(createPageSequence(["a"], "a", "shuffle").getPage(1)).toEqual({ type: "end" });
	});
});
