import { readFileSync } from "node:fs";
import { parseAssScript } from "~/formats/subtitles/ass/parse-script";
import type { AssScript } from "~/formats/subtitles/ass/script";
import type { SystemFonts } from "~/services/system-fonts";

export function readRubikFont(variant = "400Regular"): Uint8Array {
	const path = `node_modules/@expo-google-fonts/rubik/${variant}/Rubik_${variant}.ttf`;
	return new Uint8Array(readFileSync(path));
}

export function createSystemFonts(): SystemFonts {
	return { installedFamilies: [], defaultFamily: "Rubik", defaultFontFile: readRubikFont() };
}

/** A 1280x720 script. Each of `events` is a `Dialogue:` line, or markup that is shown from 0 to 4 s. */
export function createAssText(events: string[], headerLines: string[] = []): string {
	return [
		"[Script Info]",
		"ScriptType: v4.00+",
		"PlayResX: 1280",
		"PlayResY: 720",
		"ScaledBorderAndShadow: yes",
		...headerLines,
		"[V4+ Styles]",
		"Format: Name, Fontname, Fontsize, PrimaryColour, SecondaryColour, OutlineColour, BackColour, Bold, Italic, Underline, StrikeOut, ScaleX, ScaleY, Spacing, Angle, BorderStyle, Outline, Shadow, Alignment, MarginL, MarginR, MarginV, Encoding",
		"Style: Default,Rubik,100,&H00FFFFFF,&H000000FF,&H00FF0000,&H0000FF00,0,0,0,0,100,100,0,0,1,3,0,2,40,40,30,1",
		"Style: Sign,Rubik,120,&H0000FFFF,&H000000FF,&H00FF00FF,&H0000FF00,-1,0,0,0,110,90,3,5,1,4,3,8,40,40,60,1",
		"Style: Box,Rubik,100,&H00FFFFFF,&H000000FF,&H00FF0000,&H0000FF00,0,0,0,0,100,100,0,0,3,10,6,2,40,40,30,1",
		"[Events]",
		"Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text",
		...events.map((event) =>
			event.startsWith("Dialogue:")
				? event
				: `Dialogue: 0,0:00:00.00,0:00:04.00,Default,,0,0,0,,${event}`,
		),
		"",
	].join("\n");
}

export function createAssScript(events: string[], headerLines: string[] = []): AssScript {
	return parseAssScript(createAssText(events, headerLines).split("\n"));
}

function encodeUint16(...values: number[]): number[] {
	return values.flatMap((value) => [(value >>> 8) & 0xff, value & 0xff]);
}

interface DisplaySetOptions {
	timeMs: number;
	/** Without `object`, the set reuses the object of the previous set. */
	object?: { width: number; height: number; runs: number[] };
	/** The alpha of colour 1, which is white. */
	alpha?: number;
}

/** Encodes a 1920x1080 PGS display set that shows one object at (100, 900). */
export function encodeDisplaySet({ timeMs, object, alpha = 255 }: DisplaySetOptions): number[] {
	const ticks = timeMs * 90;
	const encodeSegment = (type: number, ...parts: number[][]): number[] => [
		...encodeUint16(0x5047, ticks >>> 16, ticks, 0, 0),
		type,
		...encodeUint16(parts.flat().length),
		...parts.flat(),
	];
	const compositionState = object ? 0x80 : 0;
	return [
		encodeSegment(
			0x16,
			encodeUint16(1920, 1080),
			[0x10, 0, 0, compositionState, 0, 0, 1],
			encodeUint16(0, 0, 100, 900),
		),
		encodeSegment(0x14, [0, 0], [1, 235, 128, 128, alpha]),
		object
			? encodeSegment(
					0x15,
					[0, 0, 0, 0xc0, 0],
					encodeUint16(object.runs.length + 4, object.width, object.height),
					object.runs,
				)
			: [],
		encodeSegment(0x80),
	].flat();
}
