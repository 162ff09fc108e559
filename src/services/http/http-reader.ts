import { AppError } from "~/models/app-error";
import type { RangeReader } from "../range-reader";
import type { StreamLocation } from "../stream-location";
import type { HttpClient } from "./http-client";
import { getResourceSizeBytes, type HttpResponse, PARTIAL_CONTENT_STATUS } from "./http-response";

/** Covers a container's header or a whole sidecar file, which then need no second request. */
const FIRST_RANGE_BYTES = 64 * 1024;
const RANGE_NOT_SATISFIABLE_STATUS = 416;

/** Reads `location` by range. The size comes from the first GET, because some servers reject HEAD. */
export async function openHttpReader(
	httpClient: HttpClient,
	location: StreamLocation,
	signal?: AbortSignal,
): Promise<RangeReader> {
	function requestRange(startOffset: number, endOffset: number): Promise<HttpResponse> {
		return httpClient.sendRequest({
			url: location.url,
			headers: { ...location.headers, Range: `bytes=${startOffset}-${endOffset - 1}` },
			signal,
			maxBodyBytes: endOffset - startOffset,
			allowsTruncation: true,
			acceptedStatuses: [RANGE_NOT_SATISFIABLE_STATUS],
		});
	}

	const firstResponse = await requestRange(0, FIRST_RANGE_BYTES);
	const sizeBytes = getFileSizeBytes(firstResponse);

	return {
		sizeBytes,
		async readRange(offsetBytes, lengthBytes) {
			const endOffset = Math.min(offsetBytes + lengthBytes, sizeBytes);
			if (endOffset <= Math.max(offsetBytes, firstResponse.body.length)) {
				return firstResponse.body.slice(offsetBytes, endOffset);
			}
			const { status, body } = await requestRange(offsetBytes, endOffset);
			const startsAtOffset = status === PARTIAL_CONTENT_STATUS || offsetBytes === 0;
			if (!startsAtOffset || body.length < endOffset - offsetBytes) {
				throw new AppError(
					"range_unsupported",
					`Range offsetBytes=${offsetBytes} returned status=${status} with ${body.length} bytes`,
				);
			}
			return body;
		},
		close: () => Promise.resolve(),
	};
}

function getFileSizeBytes(response: HttpResponse): number {
	const { status, body } = response;
	// Only an empty file has no byte at offset 0.
	if (status === RANGE_NOT_SATISFIABLE_STATUS) {
		return 0;
	}
	if (status !== PARTIAL_CONTENT_STATUS && body.length < FIRST_RANGE_BYTES) {
		return body.length;
	}
	const sizeBytes = getResourceSizeBytes(response);
	if (sizeBytes === null) {
		throw new AppError("range_unsupported", `Response status=${status} has no size header`);
	}
	return sizeBytes;
}
