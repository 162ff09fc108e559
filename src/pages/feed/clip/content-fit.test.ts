import { describe, expect, it } from "vitest";
import { getContentFit } from "./content-fit";

const PHONE = { width: 390, height: 844 };
const LANDSCAPE_TABLET = { width: 1180, height: 820 };

describe("getContentFit", () => {
	it.each([
		["a portrait clip on a phone", { width: 1080, height: 1920 }, PHONE, "cover"],
		["a landscape clip on a phone", { width: 1920, height: 1080 }, PHONE, "contain"],
		["a square clip on a phone", { width: 1080, height: 1080 }, PHONE, "contain"],
		["a portrait clip on a tablet", { width: 1080, height: 1920 }, LANDSCAPE_TABLET, "contain"],
		["a clip of unknown size", undefined, PHONE, "contain"],
	])("fits %s", (_clip, format, windowSize, expectedFit) => {
		expect(getContentFit(format, windowSize)).toBe(expectedFit);
	});
});
