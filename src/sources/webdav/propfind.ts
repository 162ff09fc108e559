import { parseDirectoryListing } from "~/formats/webdav/directory-listing";
import { AppError } from "~/models/app-error";
import type { FileTreeEntry } from "~/services/file-tree";
import type { HttpClient } from "~/services/http/http-client";
import { createBasicAuthorization, type HttpRequest } from "~/services/http/http-request";
import { getResponseText } from "~/services/http/http-response";
import type { StreamLocation } from "~/services/stream-location";

export const MULTI_STATUS = 207;
/** How a server without WebDAV rejects the method. */
export const UNKNOWN_METHOD_STATUSES = [400, 405, 501];

/** Naming the properties halves the response of servers that otherwise add locks and quotas. */
const PROPFIND_BODY =
	'<?xml version="1.0" encoding="utf-8"?><d:propfind xmlns:d="DAV:"><d:prop>' +
	"<d:resourcetype/><d:getcontentlength/><d:getlastmodified/></d:prop></d:propfind>";

export interface WebDavShare {
	/** Without a trailing slash. */
	baseUrl: string;
	/** Both are empty for anonymous access. */
	username: string;
	password: string;
}

/** `path` keeps the server's Unicode form: servers do not find a decomposed name by its composed one. */
export function getResourceLocation(
	{ baseUrl, username, password }: WebDavShare,
	path: string,
): StreamLocation {
	const url = `${baseUrl}/${path.split("/").map(encodeURIComponent).join("/")}`;
	return username || password
		? { url, headers: { Authorization: createBasicAuthorization(username, password) } }
		: { url };
}

export function createPropfindRequest(
	{ url, headers }: StreamLocation,
	depth: "0" | "1",
): HttpRequest {
	return {
		// Apache redirects a directory's URL without the slash.
		url: url.endsWith("/") ? url : `${url}/`,
		method: "PROPFIND",
		headers: { ...headers, Depth: depth, "Content-Type": "application/xml; charset=utf-8" },
		body: PROPFIND_BODY,
	};
}

export async function listWebDavDirectory(
	httpClient: HttpClient,
	location: StreamLocation,
	signal?: AbortSignal,
): Promise<FileTreeEntry[]> {
	const response = await httpClient.sendRequest({
		...createPropfindRequest(location, "1"),
		acceptedStatuses: UNKNOWN_METHOD_STATUSES,
		signal,
	});
	if (response.status !== MULTI_STATUS) {
		throw new AppError("not_webdav", `PROPFIND returned status=${response.status}`);
	}
	return parseDirectoryListing(getResponseText(response), new URL(response.url).pathname);
}
