import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseSubtitles } from "~/formats/subtitles/parse-subtitles";
import { createSrt } from "~test/factories/subtitle-files";
import { createAssText } from "~test/factories/subtitles";
import { createTranscript } from "./transcript";
import { createSearchPattern, searchTranscripts, splitAtMatches } from "./transcript-search";

/** Returns the highlighted parts of the lines that match `query`. */
function findMatches(cueText: string, query: string): string[] {
	const pattern = createSearchPattern(query) as RegExp;
	return searchTranscripts([createTranscript(parseSubtitles(createSrt(cueText)).cues)], pattern)
		.flatMap((line) => splitAtMatches(line, pattern))
		.flatMap(({ text, isMatch }) => (isMatch ? text : []));
}

describe("a transcript search", () => {
	it.each([
		["case", "The TIDE turns", "tide", "TIDE"],
		["accents", "La marée change", "maree", "marée"],
		["decomposed accents", "Un cafe\u0301 noir", "café", "cafe\u0301"],
		["ligatures", "Ma sœur arrive", "soeur a", "sœur a"],
		["markup", "The <i>ti</i>de turns", "tide", "tide"],
		["line breaks", "The tide\nturns", " tide  turns ", "tide turns"],
		["a line break inside Japanese", "六時に潮が\n変わる", "潮が変", "潮が 変"],
		["character width", "ｶﾀｶﾅです", "カタカナ", "ｶﾀｶﾅ"],
		["smart quotes", "It's late", "it’s", "It's"],
	])("ignores %s", (_difference, cueText, query, expected) => {
		expect(findMatches(cueText, query)).toEqual([expected]);
	});

	it("does not join the letters of two words", () => {
		expect(findMatches("That idea", "tide")).toEqual([]);
	});

	it("treats pattern syntax as text", () => {
		expect(findMatches("What? (Sighs.)", "? (s")).toEqual(["? (S"]);
	});

	it("finds any line by its own text", () => {
		const texts = fc.string({ unit: "grapheme", minLength: 1 });
		fc.assert(
			fc.property(texts, (text) => {
				const pattern = createSearchPattern(text);
				fc.pre(pattern !== null);
				const cue = { startMs: 0, endMs: 1, text, spans: [], placement: "bottom" as const };

				expect(searchTranscripts([createTranscript([cue])], pattern)).toHaveLength(1);
			}),
			{ seed: 1, numRuns: 500 },
		);
	});
});

describe("createTranscript", () => {
	it("lists a line once that ASS draws in several layers, and omits drawings", () => {
		const script = createAssText(["{\\blur4}Hello", "Hello", "{\\p1}m 0 0 l 9 9"]);

		expect(createTranscript(parseSubtitles(script).cues)).toMatchObject([{ text: "Hello" }]);
	});
});
