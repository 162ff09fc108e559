import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { encodeFileTime, encodeUint64, encodeUtf16, FieldReader } from "./wire-format";

describe("FieldReader", () => {
	it("reads back every safe 64-bit integer", () => {
		const property = fc.property(fc.maxSafeNat(), (value) => {
			expect(new FieldReader(encodeUint64(value)).readUint64(0)).toBe(value);
		});

		fc.assert(property, { seed: 445 });
	});

	it("reads back a FILETIME to the millisecond", () => {
		const timeMs = Date.UTC(2024, 1, 29, 12, 30, 15, 123);

		expect(new FieldReader(encodeFileTime(timeMs)).readFileTimeMs(0)).toBe(timeMs);
	});

	it("reads back a name with an unpaired surrogate", () => {
		const name = "\ud83c 映画 🎬";

		expect(new FieldReader(encodeUtf16(name)).readUtf16(0, name.length * 2)).toBe(name);
	});
});
