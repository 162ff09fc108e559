import { describe, expect, it } from "vitest";
import { getPreviewTimeSec } from "./preview-time";

describe("getPreviewTimeSec", () => {
	it.each([
		{ durationSec: 600, positionSec: 47, thumbIntervalSec: 10, expectedSec: 40 },
		{ durationSec: 600, positionSec: 47, thumbIntervalSec: 30, expectedSec: 30 },
		{ durationSec: 8, positionSec: 5.5, thumbIntervalSec: 10, expectedSec: 5 },
	])(
		"returns $expectedSec at $positionSec of $durationSec s with thumbIntervalSec=$thumbIntervalSec",
		({ durationSec, positionSec, thumbIntervalSec, expectedSec }) => {
			const layout = { intervalSec: 1, frameCount: durationSec, columnCount: 1, rowCount: 1 };

			expect(getPreviewTimeSec(layout, positionSec, thumbIntervalSec)).toBe(expectedSec);
		},
	);
});
