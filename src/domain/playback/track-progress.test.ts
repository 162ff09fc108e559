import { beforeEach, describe, expect, it, vi } from "vitest";
import { createFakeEngine } from "~test/fakes/fake-engine";
import { trackProgress } from "./track-progress";

function startTracking() {
	const engine = createFakeEngine();
	const savedPositions = [];
	const tracker = trackProgress(engine, ({ positionSec }) => savedPositions.push(positionSec));
	return { engine, tracker, savedPositions };
}

const PLAYING = { status: "ready", isPaused: false, durationSec: 3600 };

beforeEach(() => vi.useFakeTimers());

describe("trackProgress", () => {
	it("saves every 10 s during playback", () => {
		const { engine, savedPositions } = startTracking();

		for (let positionSec = 1; positionSec <= 25; positionSec++) {
			vi.advanceTimersByTime(1000);
			engine.update({ ...PLAYING, positionSec });
		}

		expect(savedPositions).toEqual([10, 20]);
	});

	it.each([{ isPaused: true }, { status: "ended" }])("saves at once on %o", (changes) => {
		const { engine, savedPositions } = startTracking();
		engine.update({ ...PLAYING, positionSec: 3 });

		engine.update(changes);

		expect(savedPositions).toEqual([3]);
	});

	it("saves when it stops", () => {
		const { engine, tracker, savedPositions } = startTracking();
		engine.update({ ...PLAYING, positionSec: 3 });

		tracker.stop();

		expect(savedPositions).toEqual([3]);
	});

	it("saves nothing when it stops before the video has loaded", () => {
		const { engine, tracker, savedPositions } = startTracking();
		engine.update({ status: "loading", durationSec: 3600, positionSec: 0 });

		tracker.stop();

		expect(savedPositions).toEqual([]);
	});

	it("saves the last position before a failure", () => {
		const { engine, tracker, savedPositions } = startTracking();
		engine.update({ ...PLAYING, positionSec: 1200 });
		engine.update({ status: "failed", positionSec: 0 });

		tracker.stop();

		expect(savedPositions).toEqual([1200]);
	});
});
