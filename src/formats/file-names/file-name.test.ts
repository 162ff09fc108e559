import { describe, expect, it } from "vitest";
import { isVideoFileName, splitFileName } from "./file-name";

describe("splitFileName", () => {
	it.each([
		["Beach.MP4", "Beach", "mp4"],
		["a.b.mkv", "a.b", "mkv"],
		["README", "README", ""],
		[".hidden", ".hidden", ""],
	])("splits %s", (fileName, stem, extension) => {
		expect(splitFileName(fileName)).toEqual({ stem, extension });
	});
});

describe("isVideoFileName", () => {
	it.each([
		["IMG_0001.MOV", true],
		["film.mkv", true],
		["film.mkv.txt", false],
		["mp4", false],
	])("returns for %s: %s", (fileName, expected) => {
		expect(isVideoFileName(fileName)).toBe(expected);
	});
});
