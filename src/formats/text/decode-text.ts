/** WHATWG labels for the encodings that jschardet names differently. */
const WHATWG_LABELS: Record<string, string> = {
	cp874: "windows-874",
	cp932: "shift_jis",
	cp949: "euc-kr",
	"utf-8-sig": "utf-8",
	"utf-16-be": "utf-16be",
	"utf-16-le": "utf-16le",
};

/** Detection is statistical, and this few non-ASCII bytes are no evidence. */
const MAX_SPARSE_BYTE_COUNT = 4;
/** The accented letters of Latin-1, and the inverted marks of Spanish. */
const LATIN_1_TEXT = /^[¡¿À-ÿ]+$/;

/** True for ASCII with a few separate Latin-1 letters, such as `¿Qué?`. UTF-8 has no separate ones. */
function isSparseLatin1(bytes: Uint8Array): boolean {
	const highBytes = bytes.filter((byte) => byte > 0x7f);
	return (
		highBytes.length <= MAX_SPARSE_BYTE_COUNT &&
		LATIN_1_TEXT.test(String.fromCharCode(...highBytes)) &&
		bytes.every((byte, index) => byte !== 0 && Math.min(byte, bytes[index + 1] ?? 0) <= 0x7f)
	);
}

/** Decodes a text file of unknown encoding. */
export function decodeText(bytes: Uint8Array): string {
	// Inline requires defer more than 1 MB of tables from launch to the first call.
	const { chardet }: typeof import("jschardet") = require("jschardet");
	const {
		legacyHookDecode,
		normalizeEncoding,
	}: typeof import("@exodus/bytes/encoding.js") = require("@exodus/bytes/encoding.js");

	if (isSparseLatin1(bytes)) {
		return legacyHookDecode(bytes, "windows-1252");
	}
	const { encoding } = chardet.detect(bytes, {
		encodingEra: chardet.EncodingEra.MODERN_WEB,
		preferSuperset: true,
		maxBytes: Math.max(bytes.length, 1),
	});
	const label = encoding?.toLowerCase() ?? "";
	return legacyHookDecode(bytes, WHATWG_LABELS[label] ?? normalizeEncoding(label) ?? undefined);
}
