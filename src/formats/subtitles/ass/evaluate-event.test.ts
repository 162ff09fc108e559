import { describe, expect, it } from "vitest";
import { createAssScript } from "~test/factories/subtitles";
import { type EventState, evaluateEvent } from "./evaluate-event";
import { parseMarkup } from "./parse-markup";

const { raw } = String;

/** Evaluates an event of 4 s after 1 s. */
function evaluateMarkup(markup: string): EventState {
	const script = createAssScript([markup]);
	return evaluateEvent(script, script.events[0], parseMarkup(markup), 1000);
}

describe("evaluateEvent", () => {
	it.each([
		[raw`\blur.5`, { blurRadius: 0.5 }],
		[raw`\b1\fs20\b\fs`, { fontWeight: 400, fontSize: 100 }],
		[raw`\fs+5`, { fontSize: 150 }],
		[raw`\fnComic Sans MS\i1`, { fontFamily: "Comic Sans MS", isItalic: true }],
		[raw`\c&HFF0000&\alpha&HFF&`, { fillColor: { red: 0, green: 0, blue: 1, alpha: 0 } }],
		[raw`\bord9\ybord1`, { outlineX: 9, outlineY: 1 }],
		[raw`\fs20\rSign`, { fontSize: 120 }],
		[raw`\t(\frz80)`, { rotationZDeg: 20 }],
		[raw`\t(0,2000,2,\frz80)`, { rotationZDeg: 20 }],
		[raw`comment\xyz1\fscx50`, { scaleXPercent: 50 }],
	])("applies %s to the text style", (block, expectedStyle) => {
		expect(evaluateMarkup(`{${block}}Text`).runs[0]?.style).toMatchObject(expectedStyle);
	});

	it.each([
		[raw`\pos(1,2`, { position: { x: 1, y: 2 } }],
		[raw`\ pos( 1 , 2 )\pos(3,4)`, { position: { x: 1, y: 2 } }],
		[raw`\move(0,0,40,80)`, { position: { x: 10, y: 20 } }],
		[raw`\a6\an1`, { alignment: 8 }],
		[raw`\fad(2000,0)`, { opacity: 0.5 }],
		[raw`\iclip(1,2,4,8)`, { clips: { rectangle: { rect: { width: 3 }, isInverse: true } } }],
		[raw`\org(1,2)`, { avoidsCollisions: false }],
	])("applies %s to the event", (block, expectedState) => {
		expect(evaluateMarkup(`Text{${block}}`)).toMatchObject(expectedState);
	});

	it("starts each karaoke syllable when the previous one ends", () => {
		const { runs } = evaluateMarkup(raw`{\k50}One{\kf100}Two{\k50}Three`);

		expect(runs.map((run) => run.karaokeProgress)).toEqual([1, 0.5, 0]);
	});

	it("halves the coordinates of a drawing with precision 2", () => {
		const [run] = evaluateMarkup(raw`{\p2}m 10 10 l 50 10 50 30`).runs;

		expect(run?.drawing?.bounds).toEqual({ x: 5, y: 5, width: 20, height: 10 });
	});
});
