import { readFile } from "node:fs/promises";
import { parseSubtitles } from "~/formats/subtitles/parse-subtitles";
import { decodeText } from "~/formats/text/decode-text";

interface SubtitlesReport {
	format: string;
	cues: { startMs: number; endMs: number; text: string }[];
}

export async function inspectSubtitles(filePath: string): Promise<SubtitlesReport> {
	const { format, cues } = parseSubtitles(decodeText(await readFile(filePath)));

	return { format, cues: cues.map(({ startMs, endMs, text }) => ({ startMs, endMs, text })) };
}
