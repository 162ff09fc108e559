import sharp, { type OverlayOptions, type Sharp } from "sharp";
import type { SampleTitle } from "../catalog";
import { type Layer, renderSvg } from "./canvas";
import { SCENES, type SceneName } from "./scenes";

export const FONT_PATH = require.resolve(
	"@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf",
);

const POSTER_WIDTH = 480;
const POSTER_HEIGHT = 720;
const JPEG_OPTIONS = { quality: 80, mozjpeg: true };

const drawTitleScrim: Layer = ({ createGradient }) =>
	`<rect x="-900" y="660" width="1800" height="340" fill="${createGradient("#00000000", "#000000a0")}"/>`;

export function renderScene(layers: Layer[], width: number, height: number): Sharp {
	return sharp(Buffer.from(renderSvg(layers, width, height)));
}

function createGrainOverlay(width: number, height: number): OverlayOptions {
	const noise = { type: "gaussian", mean: 128, sigma: 7 } as const;
	return {
		input: { create: { width, height, channels: 3, background: "gray", noise } },
		blend: "overlay",
	};
}

async function createTextOverlay(
	text: string,
	sizePt: number,
	centerY: number,
): Promise<OverlayOptions> {
	const markup = `<span foreground="white" letter_spacing="5000">${text.toUpperCase()}</span>`;
	const { data, info } = await sharp({
		text: { text: markup, font: `Rubik SemiBold ${sizePt}`, fontfile: FONT_PATH, rgba: true },
	})
		.png()
		.toBuffer({ resolveWithObject: true });
	return {
		input: data,
		left: Math.round((POSTER_WIDTH - info.width) / 2),
		top: Math.round(centerY - info.height / 2),
	};
}

export async function writeStill(scene: SceneName, outputPath: string): Promise<void> {
	await renderScene(SCENES[scene], 1280, 720)
		.composite([createGrainOverlay(1280, 720)])
		.jpeg(JPEG_OPTIONS)
		.toFile(outputPath);
}

export async function writePoster(
	{ title, scene }: SampleTitle,
	outputPath: string,
): Promise<void> {
	await renderScene([...SCENES[scene], drawTitleScrim], POSTER_WIDTH, POSTER_HEIGHT)
		.composite([
			createGrainOverlay(POSTER_WIDTH, POSTER_HEIGHT),
			await createTextOverlay(title, title.length > 9 ? 46 : 56, 610),
		])
		.jpeg(JPEG_OPTIONS)
		.toFile(outputPath);
}
