import { describe, expect, it } from "vitest";
import { themes } from "./themes";

/** Red, green and blue, each from 0 to 255. */
type Channels = number[];

/** Draws `color`, as `#rrggbb` or `rgba(…)`, over `base`. */
function blendColor(base: Channels, color: string): Channels {
	const values = color.startsWith("#")
		? [...Buffer.from(color.slice(1), "hex")]
		: color.slice("rgba(".length, -1).split(",").map(Number);
	const alpha = values[3] ?? 1;
	return base.map((channel, index) => channel * (1 - alpha) + (values[index] ?? 0) * alpha);
}

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getLuminance(channels: Channels): number {
	const [red = 0, green = 0, blue = 0] = channels
		.map((channel) => channel / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `layerColors` lie behind the text, the lowest first. */
function getContrastRatio(textColor: string, layerColors: string[]): number {
	const background = layerColors.reduce(blendColor, [0, 0, 0]);
	const luminances = [background, blendColor(background, textColor)].map(getLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
	["dark", "255, 255, 255"],
	["light", "0, 0, 0"],
] as const)("the %s theme over artwork of rgb(%s)", (name, artworkChannels) => {
	const { colors, backdropOpacity, heroOpacity } = themes[name];
	const backdropColors = [
		colors.background,
		`rgba(${artworkChannels}, ${backdropOpacity})`,
		colors.backdropScrim,
	];

	it.each(["text", "secondaryText", "error"] as const)("gives %s a contrast of 4.5", (color) => {
		expect(getContrastRatio(colors[color], backdropColors)).toBeGreaterThanOrEqual(4.5);
	});

	it.each(["text", "secondaryText", "error"] as const)(
		"gives %s on a sheet or bar a contrast of 4.5 without a blur",
		(color) => {
			const ratio = getContrastRatio(colors[color], [
				`rgba(${artworkChannels}, 1)`,
				colors.blurTint,
			]);

			expect(ratio).toBeGreaterThanOrEqual(4.5);
		},
	);

	it.each([
		["title", "text"],
		["caption", "secondaryText"],
	] as const)("gives the %s of a hero a contrast of 4.5", (line, color) => {
		const heroColor = `rgba(${artworkChannels}, ${heroOpacity[line]})`;

		expect(getContrastRatio(colors[color], [...backdropColors, heroColor])).toBeGreaterThanOrEqual(
			4.5,
		);
	});

	it.each(["secondaryText", "error"] as const)(
		"gives %s on a surface a contrast of 4.5",
		(color) => {
			const ratio = getContrastRatio(colors[color], [...backdropColors, colors.surface]);

			expect(ratio).toBeGreaterThanOrEqual(4.5);
		},
	);
});

describe("themes", () => {
	it.each([
		["light", "dark"],
		["dark", "light"],
	] as const)("onFill of the %s theme differs from text of the %s theme", (name, otherName) => {
		expect(themes[name].colors.onFill).not.toBe(themes[otherName].colors.text);
	});
});
