import { beforeEach, describe, expect, it, vi } from "vitest";
import { createFakeEngine } from "~test/fakes/fake-engine";
import { createEngineClock } from "./engine-clock";

beforeEach(() => void vi.useFakeTimers());

describe("createEngineClock at 10.25 s", () => {
	it.each([
		{ event: "a late position event", positionSec: 10.2, expectedMs: 10_250 },
		{ event: "a backward seek", positionSec: 9, expectedMs: 9000 },
	])("returns $expectedMs after $event", ({ positionSec, expectedMs }) => {
		const engine = createFakeEngine();
		const clock = createEngineClock(engine, 0);
		engine.update({ status: "ready", isPaused: false, positionSec: 10 });
		vi.advanceTimersByTime(250);
		clock.getTimeMs();

		engine.update({ positionSec });

		expect(clock.getTimeMs()).toBe(expectedMs);
	});
});
