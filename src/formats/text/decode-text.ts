/** WHATWG labels for the encodings that jschardet names differently. */
const WHATWG_LABELS: Record<string, string> = {
	cp874: "windows-874",
	cp932: "shift_jis",
	cp949: "euc-kr",
	"utf-8-sig": "utf-8",
	"utf-16-be": "utf-16be",
	"utf-16-le": "utf-16le",
};

/** Decodes a text file of unknown encoding. */
export function decodeText(bytes: Uint8Array): string {
	// Inline requires defer more than 1 MB of tables from launch to the first call.
	const { chardet }: typeof import("jschardet") = require("jschardet");
	const {
		legacyHookDecode,
		normalizeEncoding,
	}: typeof import("@exodus/bytes/encoding.js") = require("@exodus/bytes/encoding.js");

	const { encoding } = chardet.detect(bytes, {
		encodingEra: chardet.EncodingEra.MODERN_WEB,
		preferSuperset: true,
		maxBytes: Math.max(bytes.length, 1),
	});
	const label = encoding?.toLowerCase() ?? "";
	return legacyHookDecode(bytes, WHATWG_LABELS[label] ?? normalizeEncoding(label) ?? undefined);
}
