/** Regenerates the PGS track that the stand-in servers offer for "Low Tide". */
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { serializeSup } from "~/formats/containers/embedded-subtitles/serialize-sup";
import type { SubtitlePacket } from "~/formats/containers/subtitle-packet";
import { SegmentType } from "~/formats/subtitles/pgs/segments";
import { LOW_TIDE_DIALOGUE } from "../dialogue";
import { IMAGE_SUBTITLE_PATH } from "../sample-paths";
import { listCues } from "../sample-subtitles";
import { FONT_PATH } from "./render-images";

const FRAME_WIDTH = 1280;
const FRAME_HEIGHT = 720;
const BOTTOM_MARGIN = 44;
const PADDING = 12;
/** The luma and alpha of colours 1 to 4, from a translucent black box to white text. */
const SHADES = [
	[16, 140],
	[90, 180],
	[165, 220],
	[235, 255],
];

function encodeUint16(...values: number[]): number[] {
	return values.flatMap((value) => [value >>> 8, value & 0xff]);
}

function encodeSegment(type: number, ...parts: number[][]): number[] {
	return [type, ...encodeUint16(parts.flat().length), ...parts.flat()];
}

/** Without `position`, the composition clears the screen. */
function encodeComposition(position?: { x: number; y: number }): number[] {
	return encodeSegment(
		SegmentType.composition,
		encodeUint16(FRAME_WIDTH, FRAME_HEIGHT),
		[0x10, 0, 0, 0x80, 0, 0, position ? 1 : 0],
		position ? encodeUint16(0, 0, position.x, position.y) : [],
	);
}

function encodeRow(colors: number[]): number[] {
	const bytes: number[] = [];
	let runStartIndex = 0;
	for (const [index, color] of colors.entries()) {
		if (color !== colors[index + 1]) {
			const run = colors.slice(runStartIndex, index + 1);
			bytes.push(...(run.length <= 4 ? run : [0, ...encodeUint16(0xc000 | run.length), color]));
			runStartIndex = index + 1;
		}
	}
	return [...bytes, 0, 0];
}

async function encodeCue(markup: string): Promise<number[]> {
	const { data, info } = await sharp({
		text: { text: markup, font: "Rubik SemiBold 46", fontfile: FONT_PATH, align: "centre" },
	})
		.extend(PADDING)
		.extractChannel(0)
		.raw()
		.toBuffer({ resolveWithObject: true });
	const { width, height } = info;
	const colors = [...data].map((coverage) => 1 + Math.floor((coverage * SHADES.length) / 256));
	const runs = Array.from({ length: height }, (_, y) =>
		encodeRow(colors.slice(y * width, (y + 1) * width)),
	).flat();
	const palette = SHADES.flatMap(([luma = 0, alpha = 0], index) => [
		index + 1,
		luma,
		128,
		128,
		alpha,
	]);
	return [
		...encodeComposition({
			x: Math.round((FRAME_WIDTH - width) / 2),
			y: FRAME_HEIGHT - BOTTOM_MARGIN - height,
		}),
		...encodeSegment(SegmentType.palette, [0, 0], palette),
		...encodeSegment(
			SegmentType.object,
			[0, 0, 0, 0xc0, 0],
			encodeUint16(runs.length + 4, width, height),
			runs,
		),
	];
}

function createPacket(startMs: number, segments: number[]): SubtitlePacket {
	const data = Uint8Array.from([...segments, ...encodeSegment(SegmentType.end)]);
	return { startMs, endMs: null, data };
}

async function generateImageSubtitles(): Promise<void> {
	const packets: SubtitlePacket[] = [];
	for (const { startMs, endMs, text } of listCues(LOW_TIDE_DIALOGUE, "english")) {
		packets.push(
			createPacket(startMs, await encodeCue(text)),
			createPacket(endMs, encodeComposition()),
		);
	}
	writeFileSync(join(__dirname, "../../public", IMAGE_SUBTITLE_PATH), serializeSup(packets));
}

void generateImageSubtitles();
