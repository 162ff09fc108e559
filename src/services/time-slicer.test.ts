import { describe, expect, it, vi } from "vitest";
import { createTimeSlicer } from "./time-slicer";

describe("createTimeSlicer", () => {
	it("yields to a queued task and resumes while timers are stopped", async () => {
		vi.useFakeTimers({ toFake: ["performance", "setTimeout"] });
		const yieldIfDue = createTimeSlicer();
		const queuedTask = vi.fn();
		setImmediate(queuedTask);
		vi.advanceTimersByTime(10);

		await yieldIfDue();

		expect(queuedTask).toHaveBeenCalled();
	});
});
