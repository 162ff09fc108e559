/** The vocabulary that movie, episode and directory names share. */

/** Regular expression sources. Years end at 2039, so that `Blade Runner 2049` keeps its title. */
export const YEAR = String.raw`(?:19\d\d|20[0-3]\d)`;
export const MONTH = "(?:0[1-9]|1[0-2])";
export const DAY = String.raw`(?:0[1-9]|[12]\d|3[01])`;

const SOURCE_TAGS =
	"blu-?ray|b[dr]-?rip|(?:bd)?remux|dvd-?(?:rip|scr)|hd-?(?:tv|rip|dvd|cam)|[ps]dtv|(?:tv|vhs|cam)rip|web[ .-]?(?:dl|rip|[xh]26[45])";
const FORMAT_TAGS = String.raw`(?:480|576|720|1080|2160)[pi]|[xh]\.?26[45]|hevc|av[c1]|xvid|divx|10-?bit|uhd|aac|e?ac-?3|dts|truehd`;
const EDITION_TAGS =
	"remastered|unrated|repack|imax|director'?s[ .]cut|(?:extended|theatrical|criterion|special)[ .](?:cut|edition)";

const RELEASE_TAG = new RegExp(
	String.raw`\b(?:${SOURCE_TAGS}|${FORMAT_TAGS}|${EDITION_TAGS})\b`,
	"i",
);
/** A leading `[Group]`, a CRC-32 or a source tag. A resolution alone also occurs in home videos. */
const RELEASE_SIGNATURE = new RegExp(
	String.raw`^\[[^\]]*[^\]\d .-]|\[[\da-f]{8}\]|\b(?:${SOURCE_TAGS})\b|\[\d{3,4}p\b`,
	"i",
);
const FULL_WIDTH_CHARACTER = /[０-９（）［］\u3000]/g;
/** Includes the release group of `[1080p]-GRP`. Most parentheses belong to the title: `(US)`. */
const BRACKETED_TEXT = / ?(?:\[[^\]]*\](?:-\w+$)?|\{[^}]*\}|\((?:TV|DVD|BD|VHS)\))/g;
/** Only in uppercase after a dot, because the same words occur in titles. */
const TRAILING_SCENE_FLAGS =
	/(?:\.(?:3D|4K|HDR|EXTENDED|UNCUT|THEATRICAL|PROPER|L[Ii]M[Ii]TED|[Ii]NTERNAL|MULT[Ii]|DUBBED|SUBBED|VOSTFR|(?:TRUE)?FRENCH|GERMAN|DL|NF|AMZN|WEB))+[ .]*$/;
const SITE_PREFIX = /^www\.\S+ +- +/i;
const DOT_OUTSIDE_ACRONYM = /(?<!\b[A-Z])\.|\.(?![A-Z]\b)/g;
const OUTER_SEPARATORS = /^[\s.,:)[\]★–—-]+|[\s,:([#–—-]+$/g;

/** Unifies separators, digits and brackets. Underscores become spaces, so that `\b` applies. */
export function normalizeName(name: string): string {
	return name
		.replaceAll("_", " ")
		.replaceAll("【", "[")
		.replaceAll("】", "]")
		.replace(FULL_WIDTH_CHARACTER, (character) => character.normalize("NFKC"))
		.trim();
}

/** Returns `name` up to its first release tag, such as `1080p` or `BluRay`. */
export function removeReleaseTags(name: string): string {
	const tagIndex = name.search(RELEASE_TAG);
	return tagIndex === -1 ? name : name.slice(0, tagIndex);
}

export function hasReleaseTag(name: string): boolean {
	return RELEASE_TAG.test(name);
}

export function hasReleaseSignature(name: string): boolean {
	return RELEASE_SIGNATURE.test(name);
}

/** Removes bracketed text, release tags and separators. The result can be empty. */
export function cleanTitle(text: string): string {
	const title = removeReleaseTags(text.replace(SITE_PREFIX, "").replace(BRACKETED_TEXT, ""))
		.replace(TRAILING_SCENE_FLAGS, "")
		.replace(OUTER_SEPARATORS, "");
	const isDotSeparated = title.includes(".") && !title.includes(" ");
	return isDotSeparated
		? title.replace(DOT_OUTSIDE_ACRONYM, " ").replace(OUTER_SEPARATORS, "")
		: title;
}
