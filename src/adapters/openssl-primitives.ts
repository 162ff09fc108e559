import type { CryptoPrimitives } from "~/services/crypto-primitives";

const AES_BLOCK_BYTES = 16;
const AEAD_OPTIONS = { authTagLength: 16 };

interface Digest {
	update(data: Uint8Array): unknown;
	digest(): Uint8Array;
}

interface CipherContext {
	update(data: Uint8Array): Uint8Array;
	final(): Uint8Array;
	setAutoPadding(isEnabled: boolean): unknown;
	setAAD(data: Uint8Array, options: { plaintextLength: number }): unknown;
}

interface Cipher extends CipherContext {
	getAuthTag(): Uint8Array;
}

interface Decipher extends CipherContext {
	setAuthTag(authTag: Uint8Array): unknown;
}

/** The part of the `node:crypto` API in use. react-native-quick-crypto implements it on a phone. */
export interface OpenSslBinding {
	randomBytes(lengthBytes: number): Uint8Array;
	createHash(algorithm: string): Digest;
	createHmac(algorithm: string, key: Uint8Array): Digest;
	createCipheriv(algorithm: string, key: Uint8Array, iv: Uint8Array, options?: object): Cipher;
	createDecipheriv(algorithm: string, key: Uint8Array, iv: Uint8Array, options: object): Decipher;
}

export function createOpenSslPrimitives(binding: OpenSslBinding): CryptoPrimitives {
	return {
		createRandomBytes: (lengthBytes) => binding.randomBytes(lengthBytes),
		computeHash: (algorithm, ...parts) => digestParts(binding.createHash(algorithm), parts),
		computeHmac: (algorithm, key, ...parts) =>
			digestParts(binding.createHmac(algorithm, key), parts),
		computeCbcMac(key, ...parts) {
			const cipher = binding.createCipheriv("aes-128-cbc", key, new Uint8Array(AES_BLOCK_BYTES));
			cipher.setAutoPadding(false);
			const lastBlock = new Uint8Array(AES_BLOCK_BYTES);
			for (const part of parts.filter(({ length }) => length > 0)) {
				lastBlock.set(cipher.update(part).subarray(-AES_BLOCK_BYTES));
			}
			cipher.final();
			return lastBlock;
		},
		encryptAead({ algorithm, key, nonce, associatedData }, plaintext) {
			const cipher = binding.createCipheriv(algorithm, key, nonce, AEAD_OPTIONS);
			cipher.setAAD(associatedData, { plaintextLength: plaintext.length });
			const ciphertext = cipher.update(plaintext);
			cipher.final();
			return { ciphertext, authTag: cipher.getAuthTag() };
		},
		decryptAead({ algorithm, key, nonce, associatedData }, { ciphertext, authTag }) {
			const decipher = binding.createDecipheriv(algorithm, key, nonce, AEAD_OPTIONS);
			// CCM needs the tag before the associated data.
			decipher.setAuthTag(authTag);
			decipher.setAAD(associatedData, { plaintextLength: ciphertext.length });
			const plaintext = decipher.update(ciphertext);
			decipher.final();
			return plaintext;
		},
	};
}

function digestParts(digest: Digest, parts: Uint8Array[]): Uint8Array {
	for (const part of parts) {
		digest.update(part);
	}
	return digest.digest();
}
