export type HashAlgorithm = "md5" | "sha256" | "sha512";

export type AeadAlgorithm = "aes-128-ccm" | "aes-128-gcm" | "aes-256-ccm" | "aes-256-gcm";

export interface AeadParameters {
	algorithm: AeadAlgorithm;
	key: Uint8Array;
	nonce: Uint8Array;
	associatedData: Uint8Array;
}

export interface AeadMessage {
	ciphertext: Uint8Array;
	/** 16 bytes. */
	authTag: Uint8Array;
}

/** Native primitives. In JavaScript they would limit a signed SMB stream to about 12 Mbit/s. */
export interface CryptoPrimitives {
	createRandomBytes(lengthBytes: number): Uint8Array;
	computeHash(algorithm: HashAlgorithm, ...parts: Uint8Array[]): Uint8Array;
	computeHmac(algorithm: HashAlgorithm, key: Uint8Array, ...parts: Uint8Array[]): Uint8Array;
	/** Returns the last AES-128-CBC block of `parts`, with a zero IV and no padding. */
	computeCbcMac(key: Uint8Array, ...parts: Uint8Array[]): Uint8Array;
	encryptAead(parameters: AeadParameters, plaintext: Uint8Array): AeadMessage;
	/** Throws if `message.authTag` does not match. */
	decryptAead(parameters: AeadParameters, message: AeadMessage): Uint8Array;
}
