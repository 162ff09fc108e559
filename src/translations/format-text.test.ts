import "./configure-i18next";
import { describe, expect, it } from "vitest";
import { formatDuration, formatTimecode, joinCaptionParts } from "./format-text";

describe("formatTimecode", () => {
	it.each([
		[0, "0:00"],
		[83.9, "1:23"],
		[3723, "1:02:03"],
		[-1, "0:00"],
	])("formats %d s as %s", (timeSec, expected) => {
		expect(formatTimecode(timeSec)).toBe(expected);
	});
});

describe("formatDuration", () => {
	it.each([
		[40, "40 s"],
		[2520, "42 min"],
		[3590, "1h 00m"],
		[7440, "2h 04m"],
	])("formats %d s as %s", (durationSec, expected) => {
		expect(formatDuration(durationSec)).toBe(expected);
	});
});

describe("joinCaptionParts", () => {
	it("omits the missing parts", () => {
		expect(joinCaptionParts(2021, null, "NAS")).toBe("2021 • NAS");
	});
});
