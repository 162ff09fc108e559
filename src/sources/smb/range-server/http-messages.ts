/** The part of HTTP/1.1 that media players use (RFC 9110 and RFC 9112). */
import type { ByteRange } from "~/formats/containers/byte-range";
import type { TcpSocket } from "~/services/tcp-transport";
import { encodeAscii } from "../protocol/wire-format";

const MAX_REQUEST_BYTES = 8192;
const REQUEST_TIMEOUT_MS = 10_000;
const HEADER_TERMINATOR = "\r\n\r\n";

const REASON_PHRASES = {
	200: "OK",
	206: "Partial Content",
	404: "Not Found",
	405: "Method Not Allowed",
	416: "Range Not Satisfiable",
	502: "Bad Gateway",
};

export interface RangeRequest {
	method: string;
	target: string;
	rangeHeader: string;
}

/** Returns null if the request is incomplete, oversized or late. */
export function readRequest(socket: TcpSocket): Promise<RangeRequest | null> {
	const timer = setTimeout(() => socket.close(), REQUEST_TIMEOUT_MS);
	return new Promise<RangeRequest | null>((resolve) => {
		let text = "";
		socket.onClose(() => resolve(null));
		socket.onData((chunk) => {
			text += String.fromCharCode(...chunk.subarray(0, MAX_REQUEST_BYTES - text.length));
			if (text.includes(HEADER_TERMINATOR)) {
				resolve(parseRequest(text));
			} else if (text.length === MAX_REQUEST_BYTES) {
				resolve(null);
			}
		});
	}).finally(() => clearTimeout(timer));
}

function parseRequest(text: string): RangeRequest {
	const [method = "", target = ""] = text.split(" ", 2);
	return { method, target, rangeHeader: /^range:(.*)$/im.exec(text)?.[1]?.trim() ?? "" };
}

/**
 * Returns null unless `rangeHeader` is one valid range: a server may ignore others (RFC 9110 14.2).
 * The result is unsatisfiable unless its `endOffset` exceeds its `startOffset`.
 */
export function parseByteRange(rangeHeader: string, sizeBytes: number): ByteRange | null {
	const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(rangeHeader) ?? [];
	if (!first) {
		return last
			? { startOffset: Math.max(0, sizeBytes - Number(last)), endOffset: sizeBytes }
			: null;
	}
	const startOffset = Number(first);
	const lastOffset = last ? Number(last) : Number.POSITIVE_INFINITY;
	return lastOffset < startOffset
		? null
		: { startOffset, endOffset: Math.min(lastOffset + 1, sizeBytes) };
}

export function writeResponseHeader(
	socket: TcpSocket,
	status: keyof typeof REASON_PHRASES,
	fields: Record<string, string | number> = {},
): Promise<void> {
	const fieldLines = Object.entries({ "Content-Length": 0, Connection: "close", ...fields }).map(
		([name, value]) => `${name}: ${value}`,
	);
	const lines = [`HTTP/1.1 ${status} ${REASON_PHRASES[status]}`, ...fieldLines];
	return socket.write(encodeAscii(lines.join("\r\n") + HEADER_TERMINATOR));
}
