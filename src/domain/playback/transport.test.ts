import { describe, expect, it, vi } from "vitest";
import { createFakeEngine } from "~test/fakes/fake-engine";
import { estimatePositionSec, getCountdownSec, seekByOffset, togglePlayback } from "./transport";

describe("seekByOffset", () => {
	it.each([
		{ positionSec: 50, offsetSec: 10, expectedSec: 60 },
		{ positionSec: 4, offsetSec: -10, expectedSec: 0 },
		{ positionSec: 95, offsetSec: 10, expectedSec: 100 },
	])(
		"moves from $positionSec by $offsetSec to $expectedSec",
		({ positionSec, offsetSec, expectedSec }) => {
			const engine = createFakeEngine();
			engine.update({ status: "ready", positionSec, durationSec: 100 });

			seekByOffset(engine, offsetSec);

			expect(engine.getSnapshot().positionSec).toBe(expectedSec);
		},
	);
});

describe("togglePlayback", () => {
	it("plays an ended video from its start", () => {
		const engine = createFakeEngine();
		engine.update({ status: "ended", isPaused: true, positionSec: 100, durationSec: 100 });

		togglePlayback(engine);

		expect(engine.getSnapshot()).toMatchObject({ positionSec: 0, isPaused: false });
	});
});

describe("estimatePositionSec", () => {
	it.each([
		{ isPaused: false, elapsedMs: 250, expectedSec: 50.5 },
		{ isPaused: false, elapsedMs: 9000, expectedSec: 52 },
		{ isPaused: true, elapsedMs: 250, expectedSec: 50 },
	])(
		"returns $expectedSec after $elapsedMs ms at rate 2 with isPaused=$isPaused",
		({ isPaused, elapsedMs, expectedSec }) => {
			vi.useFakeTimers();
			const engine = createFakeEngine();
			engine.update({ status: "ready", positionSec: 50, rate: 2, isPaused });

			vi.advanceTimersByTime(elapsedMs);

			expect(estimatePositionSec(engine.getSnapshot())).toBe(expectedSec);
		},
	);
});

describe("getCountdownSec", () => {
	it.each([
		{ positionSec: 589, durationSec: 600, rate: 1, expectedSec: null },
		{ positionSec: 589, durationSec: 600, rate: 2, expectedSec: 6 },
		{ positionSec: 1, durationSec: 8, rate: 1, expectedSec: null },
	])(
		"returns $expectedSec at $positionSec of $durationSec s at rate $rate",
		({ expectedSec, ...snapshot }) => {
			expect(getCountdownSec(snapshot)).toBe(expectedSec);
		},
	);
});
