/** Decodes `text` once. A `%` that starts no valid UTF-8 sequence stays as it is, and so does `+`. */
export function decodePercentEncoding(text: string): string {
	return tryDecode(text) ?? text.replace(/(%[\da-f]{2})+/gi, (run) => tryDecode(run) ?? run);
}

/** Encodes the characters that RFC 3986 forbids in a path or query. Existing `%XX` is kept. */
export function encodeIllegalCharacters(text: string): string {
	return text.replace(/%(?![\da-f]{2})|[^\w%.~!$&'()*+,;=:@/?-]+/gi, encodeURIComponent);
}

function tryDecode(text: string): string | null {
	try {
		return decodeURIComponent(text);
	} catch {
		return null;
	}
}
