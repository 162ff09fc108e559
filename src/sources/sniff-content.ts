/** Tells from its first bytes what a URL leads to. */
import type { ErrorCode } from "~/models/app-error";
import type { HttpClient } from "~/services/http/http-client";
import type { HttpRequest } from "~/services/http/http-request";
import { getResponseText, type HttpResponse } from "~/services/http/http-response";
import type { StreamLocation } from "~/services/stream-location";

const SNIFFED_BYTES = 512;

const HLS_PATTERN = /^\s*#EXTM3U/;
const HTML_PATTERN = /^\s*<(!doctype html|html|head|body)\b/i;
const JSON_PATTERN = /^\s*\{\s*"/;
const NON_VIDEO_TYPE_PATTERN = /^(image\/|application\/(pdf|zip)\b)/;

/** Uses GET, because some servers and most signed URLs reject HEAD. */
export function requestFirstBytes(
	httpClient: HttpClient,
	{ url, headers }: StreamLocation,
	options: Pick<HttpRequest, "acceptedStatuses" | "signal">,
): Promise<HttpResponse> {
	return httpClient.sendRequest({
		url,
		headers: { ...headers, Range: `bytes=0-${SNIFFED_BYTES - 1}` },
		maxBodyBytes: SNIFFED_BYTES,
		allowsTruncation: true,
		...options,
	});
}

/** Servers label videos with all kinds of types, so only what is certainly no video is rejected. */
export function findContentError(response: HttpResponse): ErrorCode | null {
	const contentType = response.headers.get("Content-Type")?.toLowerCase() ?? "";
	const text = getResponseText(response);
	const isText = !response.body.includes(0);
	if (response.body.length === 0) {
		return "empty_file";
	}
	if (HTML_PATTERN.test(text) || (isText && contentType.includes("html"))) {
		return "link_is_web_page";
	}
	return JSON_PATTERN.test(text) || NON_VIDEO_TYPE_PATTERN.test(contentType) ? "not_a_video" : null;
}

export function isHlsPlaylist(response: HttpResponse): boolean {
	return HLS_PATTERN.test(getResponseText(response));
}
