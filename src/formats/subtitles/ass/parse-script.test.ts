import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { decodeEmbeddedFont } from "./embedded-fonts";
import { parseAssScript } from "./parse-script";

const BASE64_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";

/** The `[Fonts]` encoding is unpadded Base64 with an alphabet that starts at character 33. */
function encodeFontLines(bytes: Uint8Array): string[] {
	const text = Buffer.from(bytes)
		.toString("base64url")
		.replace(/./g, (character) => String.fromCharCode(33 + BASE64_ALPHABET.indexOf(character)));
	return text.match(/.{1,80}/g) ?? [];
}

describe("parseAssScript", () => {
	it.each([
		["", { width: 384, height: 288 }],
		["PlayResX: 640", { width: 640, height: 480 }],
		["playresy:1024", { width: 1280, height: 1024 }],
	])("completes the resolution of the header '%s'", (line, expectedSize) => {
		expect(parseAssScript(["[Script Info]", line]).playResolution).toEqual(expectedSize);
	});

	it("converts the decimal colours and the alignment of an SSA style", () => {
		const lines = [
			"[V4 Styles]",
			"Format: Name, PrimaryColour, Alignment",
			"Style: *Default,255,6",
		];

		expect(parseAssScript(lines).defaultStyle).toMatchObject({
			alignment: 8,
			text: { fillColor: { red: 1, green: 0, blue: 0, alpha: 1 } },
		});
	});

	it("reads event fields in the order of the Format line", () => {
		const lines = ["[Events]", "Format: End, Start, Text", "Dialogue: 0:00:02.00,0:00:01.00,a, b"];

		expect(parseAssScript(lines).events).toMatchObject([{ startMs: 1000, markup: "a, b" }]);
	});

	it("scales outlines by default in a script with a shortened event format", () => {
		const lines = ["[Events]", "Format: Layer, Start, End, Style, Text"];

		expect(parseAssScript(lines).scalesOutlines).toBe(true);
	});

	it("restores any bytes from a [Fonts] section", () => {
		const property = fc.property(fc.uint8Array({ maxLength: 2000, size: "max" }), (bytes) => {
			const script = parseAssScript(["[Fonts]", "fontname: a.ttf", ...encodeFontLines(bytes)]);

			expect(script.embeddedFonts.map(decodeEmbeddedFont)).toEqual([bytes]);
		});
		fc.assert(property, { seed: 1 });
	});
});
