import { Skia } from "@shopify/react-native-skia";
import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { createAssScript, createSystemFonts, readRubikFont } from "~test/factories/subtitles";
import {
	createTestRenderer,
	FRAME_SIZE,
	getMaskBounds,
	renderFrame,
} from "~test/subtitles/render-frame";
import type { AssRenderer } from "./ass-renderer";
import { createFontLibrary } from "./fonts/font-library";

vi.mock("@shopify/react-native-skia", async () =>
	(await import("~test/subtitles/headless-skia")).loadHeadlessSkia(),
);

const { raw } = String;

function recordFrame(renderer: AssRenderer, timeMs: number): number {
	return renderer.drawFrame(Skia.PictureRecorder().beginRecording(), timeMs);
}

function getDrawnBounds(renderer: AssRenderer, timeMs: number) {
	return getMaskBounds(renderFrame((canvas) => renderer.drawFrame(canvas, timeMs)));
}

describe("AssRenderer", () => {
	it.each([
		["Static", 1000, 4000],
		["Ended", 5000, Infinity],
		[raw`{\fad(200,300)}Fading`, 100, 100],
		[raw`{\fad(200,300)}Between fades`, 1000, 3700],
		[raw`{\move(0,0,9,9,0,500)}Arrived`, 1000, 4000],
		[raw`{\t(2000,3000,\frz9)}Not yet rotating`, 1000, 2000],
		[raw`{\k150}One{\k50}Two`, 1000, 1500],
		[raw`{\kf150}Sweeping`, 1000, 1000],
	])("reports for %s at %d ms a next change at %d ms", (markup, timeMs, expectedMs) => {
		expect(recordFrame(createTestRenderer(createAssScript([markup])), timeMs)).toBe(expectedMs);
	});

	it("rasterizes a static event once while another event is animated", () => {
		const renderer = createTestRenderer(createAssScript(["Static", raw`{\t(\frz90)}Animated`]));
		const makeSurface = vi.spyOn(Skia.Surface, "Make");

		for (const timeMs of [0, 100, 200]) {
			recordFrame(renderer, timeMs);
		}

		expect(makeSurface).toHaveBeenCalledOnce();
	});

	it("keeps a displaced line in position when the line below it ends", () => {
		const shortEvent = "Dialogue: 0,0:00:00.00,0:00:01.00,Default,,0,0,0,,Short";
		const renderer = createTestRenderer(createAssScript([shortEvent, "Long"]));
		const initialBounds = getDrawnBounds(renderer, 0);

		expect(getDrawnBounds(renderer, 2000).y).toBe(initialBounds.y);
	});

	it("moves dialogue above bottomInset", () => {
		const renderer = createTestRenderer(createAssScript(["Dialogue"]), [], { bottomInset: 200 });

		const { y, height } = getDrawnBounds(renderer, 0);

		expect(FRAME_SIZE.height - (y + height)).toBeCloseTo(200, -1);
	});

	it("leaves a positioned sign within bottomInset", () => {
		const script = createAssScript([raw`{\pos(640,700)}Sign`]);

		const bounds = getDrawnBounds(createTestRenderer(script, [], { bottomInset: 200 }), 0);

		expect(bounds.y).toBeGreaterThan(FRAME_SIZE.height - 200);
	});

	it("draws text whose family is missing", () => {
		const renderer = createTestRenderer(createAssScript([raw`{\fnMissing}Harbour`]));

		expect(getDrawnBounds(renderer, 0).width).toBeGreaterThan(200);
	});

	it("draws arbitrary tags and arguments without throwing", () => {
		const names =
			"fs fscx fscy fsp frx fry frz fax fay bord xbord shad blur be b c alpha an a pos move org fad fade t kf ko clip iclip p pbo q r fn u";
		const argument = fc.oneof(
			fc.integer({ min: -50, max: 900 }),
			fc.constantFrom(
				0,
				1,
				1e9,
				-1e9,
				"",
				"&HFF&",
				raw`\frz40`,
				"m 0 0 l 90 0 9 90",
				"l 1",
				"s 1 2 c",
			),
		);
		const tag = fc
			.tuple(fc.constantFrom(...names.split(" ")), fc.array(argument, { maxLength: 7 }))
			.map(([name, values]) => `\\${name}(${values})`);
		const segment = fc
			.tuple(
				fc.array(tag, { maxLength: 5 }),
				fc.constantFrom("Text ", raw`\N`, "b 0 0 9 9 5 1", "字"),
			)
			.map(([tags, text]) => `{${tags.join("")}}${text}`);
		const property = fc.property(fc.array(segment, { maxLength: 3 }), (segments) => {
			const script = createAssScript([segments.join("")]);
			const renderer = createTestRenderer(script, [], { outputSize: { width: 160, height: 90 } });

			expect(recordFrame(renderer, 500)).toBeGreaterThanOrEqual(500);
		});
		fc.assert(property, { seed: 1, numRuns: 300 });
	});
});

describe("createFontLibrary", () => {
	it("reports only the used families that no file and no installed font supplies", () => {
		const script = createAssScript([
			raw`{\fn@RUBIK}a{\fnRubik-Bold}b{\fnarial}c{\fnGothic}d{\fn}e`,
		]);
		const systemFonts = { ...createSystemFonts(), installedFamilies: ["Arial"] };

		const fonts = createFontLibrary(script, [readRubikFont("700Bold")], systemFonts);

		expect(fonts.missingFamilies).toEqual(["Gothic"]);
	});

	it("reports the family of an invalid file as missing", () => {
		const truncatedFont = readRubikFont().subarray(0, 1000);

		const fonts = createFontLibrary(
			createAssScript(["Text"]),
			[truncatedFont],
			createSystemFonts(),
		);

		expect(fonts.missingFamilies).toEqual(["Rubik"]);
	});
});
