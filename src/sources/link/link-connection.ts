import type { LinkTarget } from "~/formats/strm/link-text";
import { AppError, type ErrorCode } from "~/models/app-error";
import type { HttpClient } from "~/services/http/http-client";
import { probeAddress } from "../probe-address";
import { findContentError, isHlsPlaylist, requestFirstBytes } from "../sniff-content";
import type { LinkStream } from "./link-secrets";

const STATUS_ERROR_CODES = new Map<number, ErrorCode>([
	[400, "link_refused"],
	[401, "link_refused"],
	[403, "link_refused"],
	[404, "link_not_found"],
	[410, "link_not_found"],
	[416, "empty_file"],
]);

const LINK_ERROR_STATUSES = [...STATUS_ERROR_CODES.keys()];

/** Returns the stream that `target` plays as, after checking that its first bytes can be a video. */
export async function testLink(
	httpClient: HttpClient,
	target: LinkTarget,
	signal?: AbortSignal,
): Promise<LinkStream> {
	const location = { url: await selectUrl(httpClient, target, signal), headers: target.headers };
	const response = await requestFirstBytes(httpClient, location, {
		acceptedStatuses: LINK_ERROR_STATUSES,
		signal,
	});
	if (isHlsPlaylist(response)) {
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
		await requestFirstBytes(
			httpClient,
			{ url: new URL(url).origin },
			{ acceptedStatuses: LINK_ERROR_STATUSES, signal },
		);
		return url;
	});
}
