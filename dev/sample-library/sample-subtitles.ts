import { serializeAss } from "~/formats/containers/embedded-subtitles/serialize-ass";
import {
	serializeSrt,
	serializeWebVtt,
	type TimedText,
} from "~/formats/containers/embedded-subtitles/timed-text";
import type { DialogueLine } from "./dialogue";

const LINE_DURATION_MS = 3600;
const TITLE_CARD_TIMING = { startMs: 1000, endMs: 9500 };
const COLUMN_INDEXES = { english: 1, french: 2, japanese: 3 } as const;

export function listCues(
	dialogue: DialogueLine[],
	language: keyof typeof COLUMN_INDEXES,
): TimedText[] {
	return dialogue.map((line) => ({
		startMs: line[0] * 1000,
		endMs: line[0] * 1000 + LINE_DURATION_MS,
		// French puts a no-break space before these marks.
		text: line[COLUMN_INDEXES[language]].replace(/ (?=[?!])/g, "\u00a0"),
	}));
}

export function createEnglishSrt(dialogue: DialogueLine[]): string {
	return serializeSrt(listCues(dialogue, "english"));
}

export function createJapaneseWebVtt(dialogue: DialogueLine[]): string {
	return serializeWebVtt(listCues(dialogue, "japanese"));
}

/** The script opens with `title` as a tilted, glowing sign in `titleFont`. */
export function createFrenchAss(
	dialogue: DialogueLine[],
	title: string,
	titleFont: string,
): string {
	const header = [
		"[Script Info]",
		"ScriptType: v4.00+",
		"PlayResX: 1280",
		"PlayResY: 720",
		"ScaledBorderAndShadow: yes",
		"",
		"[V4+ Styles]",
		"Format: Name, Fontname, Fontsize, PrimaryColour, OutlineColour, BackColour, Spacing, BorderStyle, Outline, Shadow, Alignment, MarginL, MarginR, MarginV",
		"Style: Default,Rubik,62,&H00F4FBFF,&H00402418,&H80000000,0,1,3.5,2,2,60,60,36",
		`Style: Title,${titleFont},130,&H00C8F0FF,&H00503CB4,&H80000000,6,1,5,0,8,60,60,70`,
		"",
	].join("\n");
	const titleCard = {
		...TITLE_CARD_TIMING,
		text: String.raw`0,0,Title,,0,0,0,,{\fad(900,900)\blur5\frz3}${title}`,
	};
	const events = listCues(dialogue, "french").map((cue, index) => {
		const markup = cue.text.replace("\n", "\\N").replace("<i>", "{\\i1}").replace("</i>", "");
		return { ...cue, text: `${index + 1},0,Default,,0,0,0,,${markup}` };
	});
	return serializeAss(header, [titleCard, ...events]);
}
