import { AppError } from "~/models/app-error";
import type { HttpClient } from "~/services/http/http-client";
import { getResourceSizeBytes, PARTIAL_CONTENT_STATUS } from "~/services/http/http-response";
import type { StreamLocation } from "~/services/stream-location";
import { findContentError, isHlsPlaylist, requestFirstBytes } from "~/sources/sniff-content";

interface HttpFileInfo {
	sizeBytes: number | null;
	/** A value for `If-Range`. Null if the server has none, or ignores ranges. */
	validator: string | null;
}

/** Reads the file's headers. Rejects if its first bytes show that it is not a video file. */
export async function probeHttpFile(
	httpClient: HttpClient,
	location: StreamLocation,
	signal: AbortSignal,
): Promise<HttpFileInfo> {
	const response = await requestFirstBytes(httpClient, location, { signal });
	const errorCode = isHlsPlaylist(response) ? "download_is_stream" : findContentError(response);
	if (errorCode) {
		throw new AppError(
			errorCode,
			`The download returned status=${response.status} and no video file`,
		);
	}
	const { status, headers } = response;
	const sizeBytes = getResourceSizeBytes(response);
	if (status === PARTIAL_CONTENT_STATUS) {
		return { sizeBytes, validator: getValidator(headers) };
	}
	// `Content-Length` counts encoded bytes, and the file receives decoded ones.
	return { sizeBytes: headers.has("Content-Encoding") ? null : sizeBytes, validator: null };
}

/** `If-Range` takes a strong entity tag or a date (RFC 9110, section 13.1.5). */
function getValidator(headers: Headers): string | null {
	const entityTag = headers.get("ETag");
	return entityTag && !entityTag.startsWith("W/") ? entityTag : headers.get("Last-Modified");
}
