import { describe, expect, it } from "vitest";
import { estimateRemainingSec, sampleProgress } from "./transfer-progress";

const FIRST_SAMPLE = sampleProgress(undefined, 5000, 0);

describe("sampleProgress", () => {
	it("keeps a sample that is less than 500 ms old", () => {
		expect(sampleProgress(FIRST_SAMPLE, 6000, 499)).toBe(FIRST_SAMPLE);
	});

	it("excludes the bytes of the partial file from the rate", () => {
		expect(sampleProgress(FIRST_SAMPLE, 6000, 1000).bytesPerSec).toBe(1000);
	});

	it("discards the rate when the transfer restarts", () => {
		expect(sampleProgress(FIRST_SAMPLE, 100, 1000).bytesPerSec).toBeNull();
	});
});

describe("estimateRemainingSec", () => {
	it.each([
		[1000, 10_000, 4],
		[0, 10_000, null],
		[1000, null, null],
	])(
		"returns, for bytesPerSec=%s and bytesTotal=%s, %s",
		(bytesPerSec, bytesTotal, expectedSec) => {
			const progress = { bytesDone: 6000, bytesPerSec, sampledAtMs: 0 };

			expect(estimateRemainingSec(progress, bytesTotal)).toBe(expectedSec);
		},
	);
});
