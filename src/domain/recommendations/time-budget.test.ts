import { describe, expect, it } from "vitest";
import { budgetTextSchema } from "./time-budget";

describe("budgetTextSchema", () => {
	it.each([
		["5", 5],
		["600", 600],
		[" 075 ", 75],
		["７５", 75],
	])("parses %j as %d minutes", (text, expectedMinutes) => {
		expect(budgetTextSchema.parse(text)).toBe(expectedMinutes);
	});

	it.each(["", "4", "601", "-20", "12.5", "soon"])("rejects %j", (text) => {
		expect(budgetTextSchema.safeParse(text).success).toBe(false);
	});
});
