import { describe, expect, it, vi } from "vitest";
import { indexDisplaySets } from "~/formats/subtitles/pgs/index-display-sets";
import { createMemoryReader } from "~/services/memory-reader";
import { encodeDisplaySet } from "~test/factories/subtitles";
import { createFakeSubtitleClock } from "~test/fakes/fake-subtitle-clock";
import { scheduleDisplaySets } from "./schedule-display-sets";

const STREAM = Uint8Array.from([
	...encodeDisplaySet({ timeMs: 0, object: { width: 1, height: 1, runs: [1] } }),
	...encodeDisplaySet({ timeMs: 1000, object: { width: 2, height: 1, runs: [1, 1] } }),
]);

describe("scheduleDisplaySets", () => {
	it("drops a display set whose decoding finishes after a seek", async () => {
		const reader = createMemoryReader(STREAM);
		const displaySets = await indexDisplaySets(reader);
		const clock = createFakeSubtitleClock();
		const onFrame = vi.fn();

		scheduleDisplaySets({ reader, displaySets, clock, onFrame, onError: vi.fn() });
		clock.seek(1000);

		await expect.poll(() => onFrame.mock.calls).toMatchObject([[{ bitmaps: [{ width: 2 }] }]]);
	});
});
