import { describe, expect, it } from "vitest";
import type { DownloadState, DownloadStatus } from "~/models/download";
import { type DownloadEvent, getNextStatus } from "./transitions";

function createStatus(state: DownloadState, isPausedByUser = false): DownloadStatus {
	return { state, isPausedByUser, error: null };
}

describe("getNextStatus", () => {
	it.each<DownloadEvent>([
		{ type: "pause" },
		{ type: "resume" },
		{ type: "reconnect" },
		{ type: "interrupt", error: null },
		{ type: "fail", error: "not_found" },
	])("ignores $type for a finished download", (event) => {
		expect(getNextStatus(createStatus("done"), event)).toBeNull();
	});

	it.each<DownloadState>(["queued", "paused", "failed"])(
		"does not finish a %s download",
		(state) => {
			expect(getNextStatus(createStatus(state), { type: "finish" })).toBeNull();
		},
	);

	it("lets the user's pause replace an interruption", () => {
		expect(getNextStatus(createStatus("paused"), { type: "pause" })).toEqual(
			createStatus("paused", true),
		);
	});

	it("clears the error on retry", () => {
		const status: DownloadStatus = { ...createStatus("failed"), error: "not_enough_space" };

		expect(getNextStatus(status, { type: "resume" })).toEqual(createStatus("queued"));
	});
});
