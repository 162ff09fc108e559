/** Track compression: RFC 9559, section 5.1.4.1.31. */
import { concatBytes } from "@noble/hashes/utils.js";
import { Unzlib } from "fflate";
import { MAX_PAYLOAD_BYTES } from "../byte-range";
import { findChild, findChildren, findUint } from "./ebml";
import { ElementId } from "./element-ids";

export const EncodingScope = { frames: 0x1, codecPrivate: 0x2 } as const;
const Algorithm = { zlib: 0, headerStripping: 3 } as const;
const ENCRYPTION_TYPE = 1;
/** zlib expands by at most 1032 times, so one chunk inflates to about 4 MB at most. */
const INFLATE_CHUNK_BYTES = 4096;

/** Returns null for corrupt `data`. */
export type ContentDecoder = (data: Uint8Array) => Uint8Array | null;

/** Returns null if the TrackEntry `entry` is encrypted or uses another algorithm in `scope`. */
export function createContentDecoder(entry: Uint8Array, scope: number): ContentDecoder | null {
	const [encoding, ...furtherEncodings] = findChildren(
		findChild(entry, ElementId.ContentEncodings),
		ElementId.ContentEncoding,
	).filter(
		(child) => (findUint(child, ElementId.ContentEncodingScope) ?? EncodingScope.frames) & scope,
	);
	if (!encoding) {
		return (data) => data;
	}
	if (
		furtherEncodings.length > 0 ||
		findUint(encoding, ElementId.ContentEncodingType) === ENCRYPTION_TYPE
	) {
		return null;
	}
	const compression = findChild(encoding, ElementId.ContentCompression);
	switch (findUint(compression, ElementId.ContentCompAlgo) ?? Algorithm.zlib) {
		case Algorithm.zlib:
			return inflateData;
		case Algorithm.headerStripping:
			return (data) => concatBytes(findChild(compression, ElementId.ContentCompSettings), data);
		default:
			return null;
	}
}

/** Returns null if `data` is corrupt or inflates to more than `MAX_PAYLOAD_BYTES`. */
function inflateData(data: Uint8Array): Uint8Array | null {
	const chunks: Uint8Array[] = [];
	let sizeBytes = 0;
	const stream = new Unzlib((chunk) => {
		chunks.push(chunk);
		sizeBytes += chunk.length;
	});
	try {
		for (
			let offset = 0;
			offset < data.length && sizeBytes <= MAX_PAYLOAD_BYTES;
			offset += INFLATE_CHUNK_BYTES
		) {
			const endOffset = offset + INFLATE_CHUNK_BYTES;
			stream.push(data.subarray(offset, endOffset), endOffset >= data.length);
		}
	} catch {
		return null;
	}
	return sizeBytes <= MAX_PAYLOAD_BYTES ? concatBytes(...chunks) : null;
}
