import { beforeEach, describe, expect, it, vi } from "vitest";
import { createFakeSubtitleClock } from "~test/fakes/fake-subtitle-clock";
import { scheduleFrames } from "./subtitle-clock";

const FRAME_DURATION_MS = 20;

function startFrames(rate: number, getNextChangeMs: (timeMs: number) => number) {
	const clock = createFakeSubtitleClock();
	const drawnTimesMs: number[] = [];
	clock.seek(0, rate);
	const stopFrames = scheduleFrames(clock, (timeMs) => {
		drawnTimesMs.push(timeMs);
		return getNextChangeMs(timeMs);
	});
	return { clock, drawnTimesMs, stopFrames };
}

beforeEach(() => {
	vi.useFakeTimers();
	vi.stubGlobal("requestAnimationFrame", (callback: () => void) =>
		setTimeout(callback, FRAME_DURATION_MS),
	);
	vi.stubGlobal("cancelAnimationFrame", clearTimeout);
});

describe("scheduleFrames", () => {
	it.each([0.5, 1, 2])("draws static frames at their change times at rate %d", (rate) => {
		const { drawnTimesMs } = startFrames(rate, (timeMs) => timeMs + 1000);

		vi.advanceTimersByTime(2500 / rate);

		expect(drawnTimesMs).toEqual([0, 1000, 2000]);
	});

	it("draws every animation frame during an animation", () => {
		const { drawnTimesMs } = startFrames(1, (timeMs) => timeMs);

		vi.advanceTimersByTime(50);

		expect(drawnTimesMs).toEqual([0, 20, 40]);
	});

	it("schedules nothing while the clock is paused", () => {
		startFrames(0, (timeMs) => timeMs);

		expect(vi.getTimerCount()).toBe(0);
	});

	it("ignores a notification before the next change", () => {
		const { clock, drawnTimesMs } = startFrames(0, () => 1000);

		clock.seek(500);

		expect(drawnTimesMs).toEqual([0]);
	});

	it("draws after a backward seek", () => {
		const { clock, drawnTimesMs } = startFrames(0, () => 1000);

		clock.seek(-500);

		expect(drawnTimesMs).toEqual([0, -500]);
	});

	it("draws nothing after it is stopped", () => {
		const { clock, drawnTimesMs, stopFrames } = startFrames(1, (timeMs) => timeMs);

		stopFrames();
		clock.seek(500, 1);
		vi.advanceTimersByTime(100);

		expect(drawnTimesMs).toEqual([0]);
	});
});
