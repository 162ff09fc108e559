import { z } from "zod";
import type { HttpAddress } from "~/formats/addresses/http-address";
import { AppError, getErrorCode } from "~/models/app-error";
import type { ServerType } from "~/models/server-type";
import type { HttpClient } from "~/services/http/http-client";
import { type HttpResponse, parseJsonResponse } from "~/services/http/http-response";
import { probeAddress } from "../../probe-address";

const INFO_PATH = "/System/Info/Public";
const EMBY_PREFIX = "/emby";
const DEFAULT_PORT = "8096";
const WEB_CLIENT_PATTERN = /\/web(\/(index\.html)?)?$/i;
/** A web server that is something else answers an unknown path with one of these. */
const OTHER_SERVER_CODES = ["auth_failed", "forbidden", "invalid_response", "not_found"];

const publicInfoSchema = z.union([
	z.object({
		Id: z.string(),
		Version: z.string(),
		ServerName: z.string().nullish(),
		ProductName: z.string().nullish(),
	}),
	// Jellyfin answers in camel case while it is starting.
	z.object({ startupWizardCompleted: z.literal(false) }),
]);

export interface IdentifiedServer {
	type: ServerType;
	baseUrl: string;
	name: string;
}

/** Finds the media server at `address` and its type, without sending credentials. */
export async function identifyServer(
	httpClient: HttpClient,
	address: HttpAddress,
	signal?: AbortSignal,
): Promise<IdentifiedServer> {
	try {
		return await probeAddress(address, (url) => findServer(httpClient, url, signal));
	} catch (error) {
		const defaultPortUrl = getDefaultPortUrl(address);
		const errorCode = getErrorCode(error);
		if (defaultPortUrl && (errorCode === "unreachable" || errorCode === "not_a_media_server")) {
			return findServer(httpClient, defaultPortUrl, signal).catch(() => Promise.reject(error));
		}
		throw error;
	}
}

/** Returns null unless `address` is a local host typed without a scheme or port. */
function getDefaultPortUrl({ url, fallbackUrl }: HttpAddress): string | null {
	if (fallbackUrl === null || new URL(url).port !== "" || new URL(fallbackUrl).port !== "") {
		return null;
	}
	const { origin } = new URL(fallbackUrl);
	return fallbackUrl.replace(origin, `${origin}:${DEFAULT_PORT}`);
}

async function findServer(
	httpClient: HttpClient,
	url: string,
	signal?: AbortSignal,
): Promise<IdentifiedServer> {
	const rootUrl = removeWebClientPath(url);
	// A reverse proxy may forward only the paths below Emby's prefix.
	for (const candidateUrl of new Set([rootUrl, appendEmbyPrefix(rootUrl)])) {
		try {
			return parseServer(await requestPublicInfo(httpClient, candidateUrl, signal), candidateUrl);
		} catch (error) {
			if (!OTHER_SERVER_CODES.includes(getErrorCode(error))) {
				throw error;
			}
		}
	}
	throw new AppError("not_a_media_server", `${new URL(url).origin} does not serve ${INFO_PATH}`);
}

async function requestPublicInfo(
	httpClient: HttpClient,
	baseUrl: string,
	signal?: AbortSignal,
): Promise<HttpResponse> {
	const request = { headers: { Accept: "application/json" }, signal };
	const response = await httpClient.sendRequest({ ...request, url: baseUrl + INFO_PATH });
	if (!WEB_CLIENT_PATTERN.test(response.url)) {
		return response;
	}
	// Jellyfin redirects a path without its configured prefix to `<prefix>/web/`.
	return httpClient.sendRequest({ ...request, url: removeWebClientPath(response.url) + INFO_PATH });
}

function parseServer(response: HttpResponse, requestedUrl: string): IdentifiedServer {
	const info = parseJsonResponse(response, publicInfoSchema);
	if (!("Id" in info)) {
		throw new AppError("server_error", "The server is starting");
	}
	// A redirect moves the address that receives the password, but never from HTTPS to HTTP.
	const isDowngrade = requestedUrl.startsWith("https:") && !response.url.startsWith("https:");
	const followsRedirect = response.url.endsWith(INFO_PATH) && !isDowngrade;
	const baseUrl = followsRedirect ? response.url.slice(0, -INFO_PATH.length) : requestedUrl;
	const name = info.ServerName?.trim() || new URL(baseUrl).hostname;
	return info.ProductName?.includes("Jellyfin")
		? { type: "server_a", baseUrl, name }
		: { type: "server_b", baseUrl: appendEmbyPrefix(baseUrl), name };
}

function removeWebClientPath(url: string): string {
	const { origin, pathname } = new URL(url);
	return origin + pathname.replace(WEB_CLIENT_PATTERN, "").replace(/\/$/, "");
}

function appendEmbyPrefix(url: string): string {
	return new URL(url).pathname.toLowerCase().endsWith(EMBY_PREFIX) ? url : url + EMBY_PREFIX;
}
