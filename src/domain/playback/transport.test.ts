import { describe, expect, it } from "vitest";
import { createFakeEngine } from "~test/fakes/fake-engine";
import { seekByOffset, togglePlayback } from "./transport";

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
