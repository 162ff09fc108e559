import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

const DIGEST_LENGTH_BYTES = 8;

/** `artworkPath` includes the image's version, so a changed image gets a new file. */
export function getArtworkFileName(artworkPath: string): string {
	const digest = sha256(utf8ToBytes(artworkPath)).subarray(0, DIGEST_LENGTH_BYTES);
	return `artwork-${bytesToHex(digest)}.jpg`;
}
