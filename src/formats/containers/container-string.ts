const UTF8_DECODER = new TextDecoder();

/** Decodes a UTF-8 string that can be terminated or padded with null bytes. */
export function decodeString(bytes: Uint8Array): string {
	const terminatorIndex = bytes.indexOf(0);
	return UTF8_DECODER.decode(terminatorIndex === -1 ? bytes : bytes.subarray(0, terminatorIndex));
}
