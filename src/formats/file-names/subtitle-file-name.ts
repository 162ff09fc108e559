/** Jellyfin's and Kodi's naming of subtitle files, such as `Film.en.forced.srt`. */
import type { SubtitleFormat, SubtitleTrack } from "~/services/subtitle-provider";
import { findLanguage, findLanguageByName } from "../language";
import { splitFileName } from "./file-name";

const FORMAT_BY_EXTENSION = new Map<string, SubtitleFormat>([
	["srt", "srt"],
	["vtt", "webvtt"],
	["ass", "ass"],
	["ssa", "ass"],
	["sup", "pgs"],
]);
/** The tags that fansub groups use for Simplified and Traditional Chinese. */
const CHINESE_SCRIPT_TAG = /^(?:chs|cht|sc|tc)$/i;
const FORCED_TAG = /^(?:forced|foreign)$/i;
const DEFAULT_TAG = /^default$/i;
/** Hindi's code, which after another language means "hearing impaired". */
const AMBIGUOUS_TAG = /^hi$/i;

export function getSubtitleFormat(fileName: string): SubtitleFormat | undefined {
	return FORMAT_BY_EXTENSION.get(splitFileName(fileName).extension);
}

/** Parses the part of a file's stem that follows the video's stem. Unknown tags form the title. */
export function parseSubtitleTags(
	suffix: string,
): Pick<SubtitleTrack, "language" | "title" | "isForced" | "isDefault"> {
	const tags = suffix.split(/[._]/).filter(Boolean);
	const languageTags = tags.filter(parseLanguageTag);
	const languageTag = languageTags.findLast((tag) => !AMBIGUOUS_TAG.test(tag)) ?? languageTags[0];
	const titleTags = tags.filter((tag) =>
		tag === languageTag ? hasLanguageVariant(tag) : !FORCED_TAG.test(tag) && !DEFAULT_TAG.test(tag),
	);
	return {
		language: languageTag ? parseLanguageTag(languageTag) : null,
		title: titleTags.join(" ") || null,
		isForced: tags.some((tag) => FORCED_TAG.test(tag)),
		isDefault: tags.some((tag) => DEFAULT_TAG.test(tag)),
	};
}

function parseLanguageTag(tag: string): string | null {
	const code = tag.replace(CHINESE_SCRIPT_TAG, "zh").replace(/^jp$/i, "ja");
	return (findLanguage(code) ?? findLanguageByName(tag))?.code ?? null;
}

/** True if `tag` also names a script or region, as `cht` and `pt-BR` do. */
function hasLanguageVariant(tag: string): boolean {
	return CHINESE_SCRIPT_TAG.test(tag) || tag.includes("-");
}
