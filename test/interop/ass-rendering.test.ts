import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { createAssText, readRubikFont } from "../factories/subtitles";
import { compareWithLibass } from "../subtitles/compare-with-libass";
import { COMPOSITE_SCRIPTS, SINGLE_LINE_SCRIPTS } from "./ass-features";

vi.mock("@shopify/react-native-skia", async () =>
	(await import("../subtitles/headless-skia")).loadHeadlessSkia(),
);

const MIN_COLOR_IOU = 0.8;

const workDirectory = mkdtempSync(join(tmpdir(), "spoolight-ass-"));
const fontsDirectory = join(workDirectory, "fonts");

beforeAll(() => {
	mkdirSync(fontsDirectory);
	for (const variant of ["400Regular", "400Regular_Italic", "700Bold"]) {
		writeFileSync(join(fontsDirectory, `${variant}.ttf`), readRubikFont(variant));
	}
});

afterAll(() => rmSync(workDirectory, { recursive: true }));

describe.each([
	{ kind: "a single line", scripts: SINGLE_LINE_SCRIPTS, minMaskIou: 0.9 },
	{ kind: "several lines or a drawing", scripts: COMPOSITE_SCRIPTS, minMaskIou: 0.8 },
])("ASS rendering of $kind", ({ scripts, minMaskIou }) => {
	it.for(scripts)(
		"matches libass for $name",
		async ({ name, events, headerLines }, { annotate }) => {
			const scriptPath = join(workDirectory, `${name}.ass`);
			writeFileSync(scriptPath, createAssText(events, headerLines));

			const { maskIou, colorIou } = compareWithLibass({
				scriptPath,
				fontsDirectory,
				timeMs: 1000,
				background: "black",
			});

			await annotate(`maskIou=${maskIou.toFixed(3)} colorIou=${colorIou.toFixed(3)}`);
			expect(maskIou).toBeGreaterThanOrEqual(minMaskIou);
			expect(colorIou).toBeGreaterThanOrEqual(MIN_COLOR_IOU);
		},
	);
});
