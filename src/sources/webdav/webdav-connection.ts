import type { HttpAddress } from "~/formats/addresses/http-address";
import { AppError, getErrorCode } from "~/models/app-error";
import type { HttpClient } from "~/services/http/http-client";
import type { HttpResponse } from "~/services/http/http-response";
import { probeAddress } from "../probe-address";
import {
	createPropfindRequest,
	getResourceLocation,
	listWebDavDirectory,
	MULTI_STATUS,
	UNKNOWN_METHOD_STATUSES,
	type WebDavShare,
} from "./propfind";

const UNAUTHORIZED_STATUS = 401;
/** Some servers answer an anonymous request for a valid share with 403 or 404. */
const PROBE_STATUSES = [UNAUTHORIZED_STATUS, 403, 404, ...UNKNOWN_METHOD_STATUSES];

/** Returns the base URL at which `address` answers. Sends no credentials. */
export function locateWebDavShare(
	httpClient: HttpClient,
	address: HttpAddress,
	signal?: AbortSignal,
): Promise<string> {
	return probeAddress(address, async (url) => {
		const response = await httpClient.sendRequest({
			...createPropfindRequest({ url }, "0"),
			acceptedStatuses: PROBE_STATUSES,
			signal,
		});
		if (isDigestOnly(response)) {
			throw new AppError("digest_only", "WWW-Authenticate offers Digest but not Basic");
		}
		return isRedirectToHttps(url, response) ? response.url.replace(/\/*(\?.*)?$/, "") : url;
	});
}

/** Lists the share's root with its credentials. */
export async function testWebDavShare(
	httpClient: HttpClient,
	share: WebDavShare,
	signal?: AbortSignal,
): Promise<void> {
	try {
		await listWebDavDirectory(httpClient, getResourceLocation(share, ""), signal);
	} catch (error) {
		if (getErrorCode(error) !== "not_found") {
			throw error;
		}
		const code = new URL(share.baseUrl).pathname === "/" ? "not_webdav" : "directory_not_found";
		throw new AppError(code, `PROPFIND found no directory at baseUrl=${share.baseUrl}`);
	}
}

/** A player sends fixed headers, so it cannot answer a Digest challenge. */
function isDigestOnly({ status, headers }: HttpResponse): boolean {
	const challenges = headers.get("WWW-Authenticate") ?? "";
	return (
		status === UNAUTHORIZED_STATUS &&
		/(^|,)\s*Digest\b/i.test(challenges) &&
		!/(^|,)\s*Basic\b/i.test(challenges)
	);
}

/** Credentials follow no redirect to another origin, so the same host's HTTPS address is stored. */
function isRedirectToHttps(requestUrl: string, { status, url }: HttpResponse): boolean {
	const [requested, answering] = [new URL(requestUrl), new URL(url)];
	return (
		(status === MULTI_STATUS || status === UNAUTHORIZED_STATUS) &&
		answering.origin !== requested.origin &&
		answering.hostname === requested.hostname &&
		answering.protocol === "https:"
	);
}
