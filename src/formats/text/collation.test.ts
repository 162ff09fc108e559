import { describe, expect, it } from "vitest";
import { createSortKey, normalizeForSearch } from "./collation";

describe("normalizeForSearch", () => {
	it.each([
		["Amélie", "amelie"],
		["Ame\u0301lie", "amelie"],
		["ＡＢＣ１", "abc1"],
		["東京", "東京"],
		["Keeper’s “Log”", `keeper's "log"`],
		["Tromsø Łódź Straße", "tromso lodz strasse"],
		["ΟΔΌΣ", "οδοσ"],
	])("normalizes %s to %s", (text, expected) => {
		expect(normalizeForSearch(text)).toBe(expected);
	});
});

describe("createSortKey", () => {
	it.each([
		["2", "10"],
		["11", "100"],
		["Clip 007", "Clip 8"],
		["0", "1"],
		["apple", "Banana"],
		["École", "Zoo"],
	])("orders %s before %s", (first, second) => {
		expect(createSortKey(first) < createSortKey(second)).toBe(true);
	});
});
