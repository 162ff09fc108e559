import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import { type Nfo, readNfo } from "./parse-nfo";

function readText(text: string, encoding: BufferEncoding = "utf8"): Promise<Nfo | null> {
	return readNfo(createMemoryReader(Buffer.from(text, encoding)));
}

describe("readNfo", () => {
	it("reads a movie", async () => {
		const nfo = await readText(`<?xml version="1.0" encoding="UTF-8" standalone="yes" ?>
			<movie>
				<set><title>Collection</title></set>
				<title>Salt Road</title>
				<outline>Short.</outline>
				<plot>A caravan crosses the desert.</plot>
				<year>1994</year>
			</movie>`);

		expect(nfo).toMatchObject({
			kind: "movie",
			title: "Salt Road",
			overview: "A caravan crosses the desert.",
			year: 1994,
		});
	});

	it("takes the year of a series from its premiere", async () => {
		const nfo = await readText("<tvshow><year>0</year><premiered>2019-04-02</premiered></tvshow>");

		expect(nfo).toMatchObject({ kind: "series", year: 2019 });
	});

	it("reads the first episode of a multi-episode file", async () => {
		const nfo = await readText(`
			<episodedetails><showtitle>Night Ferry</showtitle><season>0</season><episode>2</episode></episodedetails>
			<episodedetails><season>0</season><episode>3</episode></episodedetails>`);

		expect(nfo).toMatchObject({
			kind: "episode",
			seriesTitle: "Night Ferry",
			season: 0,
			episode: 2,
		});
	});

	it("treats season -1 as unknown", async () => {
		const nfo = await readText("<episodedetails><season>-1</season></episodedetails>");

		expect(nfo).toMatchObject({ season: null });
	});

	it.each([
		["entities", "<movie><plot>Caf&eacute; &amp; th&#233;</plot></movie>", "Café & thé"],
		["a bare ampersand", "<movie><plot>Salt & sand</plot></movie>", "Salt & sand"],
		["CDATA", "<movie><plot><![CDATA[1 < 2]]></plot></movie>", "1 < 2"],
		["a bare less-than sign", "<movie><plot>1 < 2 <3</plot></movie>", "1 < 2 <3"],
		["HTML", "<movie><plot>A <i>long</i> way.<br>Home.</plot></movie>", "A long way.\nHome."],
		["padding", "<movie><plot>\n\tA\u00a0b \r\n\tc</plot></movie>", "A b\nc"],
		["a BOM and a null byte", "\ufeff<movie><plot>Text\0</plot></movie>", "Text"],
		["a link element", "<movie><link>a</link><plot>Text</plot></movie>", "Text"],
		["a trailing URL", "<movie><plot>Text</plot></movie>\nhttps://example.org/?a=1&b=2", "Text"],
		["uppercase tags", "<MOVIE><PLOT>Text</PLOT></MOVIE>", "Text"],
		["an empty plot", "<movie><plot/><outline>Text</outline></movie>", "Text"],
		["a truncated end", "<movie><plot>Text</plot><genre>Dra", "Text"],
		["an unclosed script element", "<movie><plot>Text</plot><script>", "Text"],
	])("reads the overview of a file with %s", async (_feature, text, overview) => {
		expect(await readText(text)).toMatchObject({ overview });
	});

	it("decodes UTF-16", async () => {
		const nfo = await readText("\ufeff<movie><title>盐路</title></movie>", "utf16le");

		expect(nfo).toMatchObject({ title: "盐路" });
	});

	it.each([
		["an empty file", ""],
		["a URL", "https://example.org/title/1"],
		["a scene release's text", "▄▄ <GRP> presents ▄▄\n<< Salt Road >>\nVideo: 1080p"],
		["mismatched tags", "<movie><title>A</plot></movie>"],
		["nesting that exhausts the stack", `<movie><plot>${"<a>".repeat(100_000)}`],
	])("returns null for %s", async (_content, text) => {
		expect(await readText(text)).toBeNull();
	});

	it("rejects a file above 1 MB", async () => {
		await expect(readText(" ".repeat(2 ** 20 + 1))).rejects.toMatchObject({ code: "too_large" });
	});

	it("resolves for any sequence of XML tokens", async () => {
		const tokens = fc.constantFrom(
			...'<title> </title> <style> <![CDATA[ ]]> <!-- --> <! <? ?> </ <a b= " & < > /'.split(" "),
			" ",
		);
		const property = fc.asyncProperty(fc.array(tokens), async (parts) => {
			await expect(readText(`<movie>${parts.join("")}`)).resolves.toBeDefined();
		});

		await fc.assert(property, { seed: 1, numRuns: 2000 });
	});
});
