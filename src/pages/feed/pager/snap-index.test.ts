import { describe, expect, it } from "vitest";
import { getSnapIndex } from "./snap-index";

describe("getSnapIndex on page 3", () => {
	it.each([
		["a short, slow drag", 0.1, 0, 3],
		["a long drag up", 0.3, 0, 4],
		["a long drag down", -0.3, 0, 2],
		["a short fling", 0.05, 1.5, 4],
		["a long drag that is flung back", 0.4, -4, 3],
	])("handles %s", (_gesture, distance, velocityPerSec, expectedIndex) => {
		const swipe = { scrollPosition: 3 + distance, distance, velocityPerSec };

		expect(getSnapIndex(swipe, 3)).toBe(expectedIndex);
	});

	it("skips no page if page 2 ended during the drag", () => {
		expect(getSnapIndex({ scrollPosition: 2.4, distance: 0.4, velocityPerSec: 0 }, 3)).toBe(3);
	});
});
