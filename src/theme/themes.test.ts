import { describe, expect, it } from "vitest";
import { themes } from "./themes";

describe("themes", () => {
	it.each([
		["light", "dark"],
		["dark", "light"],
	] as const)("onFill of the %s theme differs from text of the %s theme", (name, otherName) => {
		expect(themes[name].colors.onFill).not.toBe(themes[otherName].colors.text);
	});
});
