/** Encrypted messages and their transform header (MS-SMB2 2.2.41 and 3.1.4.3). */
import { concatBytes } from "@noble/hashes/utils.js";
import type { AeadAlgorithm, AeadParameters, CryptoPrimitives } from "~/services/crypto-primitives";
import {
	createProtocolError,
	encodeUint16,
	encodeUint32,
	encodeUint64,
	FieldReader,
} from "../protocol/wire-format";

const TRANSFORM_PROTOCOL_ID = 0x424d53fd;
const AUTH_TAG_OFFSET = 4;
const AUTH_TAG_BYTES = 16;
/** The associated data is the rest of the header, and starts with the nonce. */
const ASSOCIATED_DATA_OFFSET = 20;
const ASSOCIATED_DATA_BYTES = 32;
const CCM_NONCE_BYTES = 11;
const GCM_NONCE_BYTES = 12;
const FLAG_ENCRYPTED = 1;

export interface MessageCipher {
	encryptMessage(message: Uint8Array): Uint8Array;
	/** Throws if the message fails authentication. */
	decryptMessage(message: Uint8Array): Uint8Array;
}

export interface CipherKeys {
	encryptionKey: Uint8Array;
	decryptionKey: Uint8Array;
}

export function isEncryptedMessage(message: Uint8Array): boolean {
	return new FieldReader(message).readUint32(0) === TRANSFORM_PROTOCOL_ID;
}

export function createMessageCipher(
	crypto: CryptoPrimitives,
	algorithm: AeadAlgorithm,
	{ encryptionKey, decryptionKey }: CipherKeys,
	sessionId: Uint8Array,
): MessageCipher {
	const nonceBytes = algorithm.endsWith("gcm") ? GCM_NONCE_BYTES : CCM_NONCE_BYTES;
	let messageCount = 0;

	function getParameters(key: Uint8Array, associatedData: Uint8Array): AeadParameters {
		return { algorithm, key, associatedData, nonce: associatedData.subarray(0, nonceBytes) };
	}

	return {
		encryptMessage(message) {
			messageCount += 1;
			const associatedData = concatBytes(
				encodeUint64(messageCount), // A counter never repeats a nonce under the session's key.
				encodeUint64(0), // The rest of the Nonce field
				encodeUint32(message.length),
				encodeUint16(0), // Reserved
				encodeUint16(FLAG_ENCRYPTED),
				sessionId,
			);
			const { authTag, ciphertext } = crypto.encryptAead(
				getParameters(encryptionKey, associatedData),
				message,
			);
			return concatBytes(encodeUint32(TRANSFORM_PROTOCOL_ID), authTag, associatedData, ciphertext);
		},
		decryptMessage(message) {
			const header = new FieldReader(message);
			const associatedData = header.readBytes(ASSOCIATED_DATA_OFFSET, ASSOCIATED_DATA_BYTES);
			try {
				return crypto.decryptAead(getParameters(decryptionKey, associatedData), {
					authTag: header.readBytes(AUTH_TAG_OFFSET, AUTH_TAG_BYTES),
					ciphertext: message.subarray(ASSOCIATED_DATA_OFFSET + ASSOCIATED_DATA_BYTES),
				});
			} catch (cause) {
				throw createProtocolError(`Response failed decryption with algorithm=${algorithm}`, {
					cause,
				});
			}
		},
	};
}
