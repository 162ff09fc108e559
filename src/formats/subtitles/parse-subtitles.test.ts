import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createAssText } from "~test/factories/subtitles";
import { parseSubtitles } from "./parse-subtitles";
import { MAX_TEXT_SUBTITLE_SIZE_BYTES } from "./size-limits";

const SRT = "1\n00:00:01,000 --> 00:00:02,500\nOne\ntwo\n\n2\n00:00:03,000 --> 00:00:04,000\n42\n";
const WEBVTT =
	"WEBVTT\n\nintro\n00:01.000 --> 00:02.500\nOne\ntwo\n\nNOTE hidden\n\nanswer\n00:03.000 --> 00:04.000\n42\n";
const ASS = createAssText([
	"Dialogue: 0,0:00:03.00,0:00:04.00,Default,,0,0,0,,{\\p1}m 0 0 l 1 1{\\p0}42",
	"Dialogue: 0,0:00:01.00,0:00:02.50,Default,,0,0,0,,{\\pos(1,2)}One\\Ntwo",
]);
const EXPECTED_CUES = [
	{ startMs: 1000, endMs: 2500, text: "One\ntwo" },
	{ startMs: 3000, endMs: 4000, text: "42" },
];

function parsePayload(payload: string, settings = "") {
	return parseSubtitles(`00:00:01.000 --> 00:00:02.000 ${settings}\n${payload}`).cues[0];
}

describe("parseSubtitles", () => {
	it.each([
		["SRT", SRT],
		["WebVTT", WEBVTT],
		["ASS", ASS],
		["CRLF line endings", SRT.replaceAll("\n", "\r\n")],
		["CR line endings", ASS.replaceAll("\n", "\r")],
		["doubled line endings", SRT.replaceAll("\n", "\r\r\n")],
		["no blank lines", SRT.replaceAll("\n\n", "\n")],
		["no sequence numbers", SRT.replace(/^[12]\n/gm, "")],
		["a split arrow", SRT.replaceAll("-->", "- >")],
		["an arrow without spaces", SRT.replaceAll(" --> ", "-->")],
		["short fractions", SRT.replaceAll(",000", "").replace(",500", ",5")],
		["NUL padding", `${SRT}\0\0\0`],
		["a truncated event", `${ASS}Dialogue: 0,0:00:05.00,0:00:06.00,Def`],
		["a malformed cue", `${SRT}\n3\n00:00:xx,000 --> 00:00:06,000\nSkipped\n`],
	])("reads the cues of a file with %s", (_, text) => {
		expect(parseSubtitles(text).cues).toMatchObject(EXPECTED_CUES);
	});

	it.each([
		['<font color="red">Red</font>', "Red"],
		["<v Ann><c.loud>Hi</c> <00:00:01.500>there", "Hi there"],
		["Tom &amp; Jerry &lt;3", "Tom & Jerry <3"],
		["1 < 2 <sighs> {aside}", "1 < 2 <sighs> {aside}"],
		["Left --> right", "Left --> right"],
	])("reads the payload %s as %s", (payload, expectedText) => {
		expect(parsePayload(payload)?.text).toBe(expectedText);
	});

	it("splits the text where the emphasis changes", () => {
		expect(parsePayload("<i>a<B>b</B></i>c")?.spans).toEqual([
			{ text: "a", isBold: false, isItalic: true },
			{ text: "b", isBold: true, isItalic: true },
			{ text: "c", isBold: false, isItalic: false },
		]);
	});

	it.each([
		["{\\an8}Text", "", "top"],
		["Text", "line:10%", "top"],
		["Text", "line:-1", "bottom"],
	])("places %s with settings '%s' at the %s", (payload, settings, expectedPlacement) => {
		expect(parsePayload(payload, settings)?.placement).toBe(expectedPlacement);
	});

	it.each(["", "WEBVTT\n", "<html>Not found</html>"])("throws no_subtitles for %j", (text) => {
		expect(() => parseSubtitles(text)).toThrow(expect.objectContaining({ code: "no_subtitles" }));
	});

	it("throws too_large past the size limit", () => {
		const text = SRT.padEnd(MAX_TEXT_SUBTITLE_SIZE_BYTES + 1);

		expect(() => parseSubtitles(text)).toThrow(expect.objectContaining({ code: "too_large" }));
	});

	it.each([
		["SRT", SRT],
		["WebVTT", WEBVTT],
		["ASS", ASS],
	])("keeps the valid cues of %s when a corrupted copy follows", (_, text) => {
		const property = fc.property(fc.nat(text.length), fc.string(), (index, noise) => {
			const { cues } = parseSubtitles(
				`${text}\n${text.slice(0, index)}${noise}${text.slice(index)}`,
			);

			expect(cues).toContainEqual(expect.objectContaining(EXPECTED_CUES[0]));
		});
		fc.assert(property, { seed: 1, numRuns: 500 });
	});
});
