/** A video element sends no headers, so the preview puts them in a query parameter that the host reads. */
import { z } from "zod";
import type { StreamLocation } from "~/services/stream-location";

const HEADER_PARAMETER = "preview-headers";
const HEADER_PARAMETER_PATTERN = new RegExp(`[?&]${HEADER_PARAMETER}=([^&]*)$`);

const headersSchema = z.record(z.string(), z.string());

/** Returns the URL at which a video element reads `location` from a stand-in server. */
export function encodeHeadersInUrl({ url, headers = {} }: StreamLocation): string {
	// Any other server would ignore the parameter and could log the credentials in it.
	if (Object.keys(headers).length === 0 || new URL(url).hostname !== "127.0.0.1") {
		return url;
	}
	const separator = url.includes("?") ? "&" : "?";
	return `${url}${separator}${HEADER_PARAMETER}=${encodeURIComponent(JSON.stringify(headers))}`;
}

/** Returns `request` as a phone's player would have sent it. */
export function decodeHeadersFromUrl(request: Request): Request {
	const [parameter, encodedHeaders] = HEADER_PARAMETER_PATTERN.exec(request.url) ?? [];
	if (!parameter || !encodedHeaders) {
		return request;
	}
	const headers = new Headers(request.headers);
	const decodedHeaders = headersSchema.parse(JSON.parse(decodeURIComponent(encodedHeaders)));
	for (const [name, value] of Object.entries(decodedHeaders)) {
		headers.set(name, value);
	}
	return new Request(request.url.slice(0, -parameter.length), { method: request.method, headers });
}
