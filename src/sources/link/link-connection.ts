import type { LinkTarget } from "~/formats/strm/link-text";
import { AppError, type ErrorCode } from "~/models/app-error";
import type { HttpClient } from "~/services/http/http-client";
import { getResponseText, type HttpResponse } from "~/services/http/http-response";
import type { StreamLocation } from "~/services/stream-location";
import { probeAddress } from "../probe-address";
import type { LinkStream } from "./link-secrets";

const SNIFFED_BYTES = 512;

const STATUS_ERROR_CODES = new Map<number, ErrorCode>([
	[400, "link_refused"],
	[401, "link_refused"],
	[403, "link_refused"],
	[404, "link_not_found"],
	[410, "link_not_found"],
	[416, "empty_file"],
]);

const HLS_PATTERN = /^\s*#EXTM3U/;
const HTML_PATTERN = /^\s*<(!doctype html|html|head|body)\b/i;
const JSON_PATTERN = /^\s*\{\s*"/;
const NON_VIDEO_TYPE_PATTERN = /^(image\/|application\/(pdf|zip)\b)/;

/** Returns the stream that `target` plays as, after checking that its first bytes can be a video. */
export async function testLink(
	httpClient: HttpClient,
	target: LinkTarget,
	signal?: AbortSignal,
): Promise<LinkStream> {
	const location = { url: await selectUrl(httpClient, target, signal), headers: target.headers };
	const response = await requestFirstBytes(httpClient, location, signal);
	if (HLS_PATTERN.test(getResponseText(response))) {
		return { ...location, contentType: "hls" };
	}
	const errorCode = STATUS_ERROR_CODES.get(response.status) ?? findContentError(response);
	if (errorCode) {
		throw new AppError(errorCode, `The link returned status=${response.status} and no video`);
	}
	// A redirect's target is not kept, because signed ones expire.
	return location;
}

/** Probes only the origin, so that no path or query is sent over HTTP to a host that has HTTPS. */
async function selectUrl(
	httpClient: HttpClient,
	target: LinkTarget,
	signal?: AbortSignal,
): Promise<string> {
	if (target.fallbackUrl === null) {
		return target.url;
	}
	return probeAddress(target, async (url) => {
		await requestFirstBytes(httpClient, { url: new URL(url).origin }, signal);
		return url;
	});
}

/** Uses GET, because some servers and most signed URLs reject HEAD. */
function requestFirstBytes(
	httpClient: HttpClient,
	{ url, headers }: StreamLocation,
	signal?: AbortSignal,
): Promise<HttpResponse> {
	return httpClient.sendRequest({
		url,
		headers: { ...headers, Range: `bytes=0-${SNIFFED_BYTES - 1}` },
		maxBodyBytes: SNIFFED_BYTES,
		allowsTruncation: true,
		acceptedStatuses: [...STATUS_ERROR_CODES.keys()],
		signal,
	});
}

/** Servers label videos with all kinds of types, so only what is certainly no video is rejected. */
function findContentError(response: HttpResponse): ErrorCode | null {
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
