import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

const DIGEST_LENGTH_BYTES = 8;

/** Returns a digest of `reference` that is safe in a file name. */
export function createCacheKey(reference: string): string {
	return bytesToHex(sha256(utf8ToBytes(reference)).subarray(0, DIGEST_LENGTH_BYTES));
}
