/** Kodi's NFO files: https://kodi.wiki/view/NFO_files */
import { decodeHTMLStrict } from "entities/decode";
import { isElementNode, type TNode } from "txml/txml";
import { decodeText } from "~/formats/text/decode-text";
import { parseXml } from "~/formats/xml";
import { assertSizeWithinLimit } from "~/models/size-limit";
import type { RangeReader } from "~/services/range-reader";

const MAX_NFO_BYTES = 1024 * 1024;
const MAX_NESTING_DEPTH = 64;
const ROOT_KINDS = { movie: "movie", tvshow: "series", episodedetails: "episode" } as const;
/** Matches a `<` that starts no markup, and CDATA sections so as to skip their content. */
const BARE_LESS_THAN_OR_CDATA = /<!\[CDATA\[.*?(?:\]\]>|$)|<(?![a-z_/!?])/gis;

export interface Nfo {
	kind: "movie" | "series" | "episode";
	title: string | null;
	/** Only an episode has a series title, a season and an episode number. */
	seriesTitle: string | null;
	season: number | null;
	episode: number | null;
	overview: string | null;
	year: number | null;
}

/** Returns null for a file without Kodi's XML, such as a scene release's text NFO. */
export async function readNfo(reader: RangeReader): Promise<Nfo | null> {
	assertSizeWithinLimit(reader.sizeBytes, MAX_NFO_BYTES);
	const text = decodeText(await reader.readRange(0, reader.sizeBytes));
	for (const [tagName, kind] of Object.entries(ROOT_KINDS)) {
		const root = parseElement(text, tagName);
		if (root) {
			return createNfo(kind, root);
		}
	}
	return null;
}

/** Parses only the first `tagName` element: a URL or a second episode can follow it. */
function parseElement(text: string, tagName: string): TNode | null {
	const startIndex = text.search(new RegExp(`<${tagName}[\\s>]`, "i"));
	if (startIndex === -1) {
		return null;
	}
	const endIndex = text.search(new RegExp(`</${tagName}\\s*>`, "i"));
	const xml = text
		.slice(startIndex, endIndex === -1 ? undefined : endIndex)
		.replace(BARE_LESS_THAN_OR_CDATA, (match) => (match === "<" ? "&lt;" : match));
	const nodes = parseXml(xml, { keepWhitespace: true, selfClosingTags: ["br", "hr", "img"] });
	return nodes.find(isElementNode) ?? null;
}

function createNfo(kind: Nfo["kind"], root: TNode): Nfo {
	const isEpisode = kind === "episode";
	return {
		kind,
		title: findText(root, ["title", "localtitle", "originaltitle"]),
		seriesTitle: isEpisode ? findText(root, ["showtitle"]) : null,
		season: isEpisode ? findNumber(root, ["season"], /^\d{1,4}$/) : null,
		episode: isEpisode ? findNumber(root, ["episode"], /^\d{1,4}$/) : null,
		overview: findText(root, ["plot", "outline"]),
		year: findNumber(root, ["year", "premiered", "aired", "releasedate"], /\b[12]\d{3}\b/),
	};
}

/** Returns the non-empty texts of the children named `tagNames`, in the order of `tagNames`. */
function listTexts(root: TNode, tagNames: string[]): string[] {
	const elements = root.children.filter(isElementNode);
	return tagNames
		.flatMap((tagName) => elements.filter((element) => element.tagName.toLowerCase() === tagName))
		.map((element) => decodeHTMLStrict(getTextContent(element)))
		.map(normalizeText)
		.filter((text) => text !== "");
}

function normalizeText(text: string): string {
	const lines = text
		.replaceAll("\0", "")
		.normalize("NFC")
		.split(/\r\n?|\n/);
	return lines
		.map((line) => line.replace(/\s+/g, " ").trim())
		.join("\n")
		.trim();
}

function getTextContent(node: TNode | string, depth = 0): string {
	if (typeof node === "string") {
		return node;
	}
	if (node.tagName === "br") {
		return "\n";
	}
	const children = depth < MAX_NESTING_DEPTH ? node.children : [];
	return children.map((child) => getTextContent(child, depth + 1)).join("");
}

function findText(root: TNode, tagNames: string[]): string | null {
	return listTexts(root, tagNames)[0] ?? null;
}

/** `pattern` excludes the 0 and -1 that Kodi writes for unknown values. */
function findNumber(root: TNode, tagNames: string[], pattern: RegExp): number | null {
	const [digits] = listTexts(root, tagNames).flatMap((text) => text.match(pattern) ?? []);
	return digits ? Number(digits) : null;
}
