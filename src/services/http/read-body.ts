import { concatBytes } from "@noble/hashes/utils.js";
import { AppError } from "~/models/app-error";
import { describeRequest, type HttpRequest } from "./http-request";

const DEFAULT_MAX_BODY_BYTES = 64 * 1024 * 1024;

/** Reads `body` within the size limit of `request`, calling `onChunk` whenever data arrives. */
export async function readBody(
	body: Response["body"],
	request: HttpRequest,
	onChunk: () => void,
): Promise<Uint8Array> {
	const { maxBodyBytes = DEFAULT_MAX_BODY_BYTES, allowsTruncation } = request;
	const reader = body?.getReader();
	const chunks: Uint8Array[] = [];
	let sizeBytes = 0;

	while (reader && !(allowsTruncation && sizeBytes >= maxBodyBytes)) {
		const { done, value: chunk } = await reader.read();
		if (done) {
			break;
		}
		onChunk();
		chunks.push(chunk);
		sizeBytes += chunk.length;
		if (sizeBytes > maxBodyBytes && !allowsTruncation) {
			throw new AppError(
				"too_large",
				`${describeRequest(request)} exceeded maxBodyBytes=${maxBodyBytes}`,
			);
		}
	}
	return concatBytes(...chunks).subarray(0, maxBodyBytes);
}
