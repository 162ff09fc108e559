/** Derives a session's signing and encryption keys for its dialect (MS-SMB2 3.2.5.3.1). */
import type { AeadAlgorithm, CryptoPrimitives } from "~/services/crypto-primitives";
import { Dialect } from "../protocol/dialect";
import { encodeAscii, encodeUint32 } from "../protocol/wire-format";
import { createCmac } from "./cmac";
import { createMessageCipher, type MessageCipher } from "./encryption";
import { createMessageSigner, type MessageSigner } from "./signing";

const PREAUTH_HASH_BYTES = 64;
const AES_128_KEY_BYTES = 16;
const AES_256_KEY_BYTES = 32;

/** SMB 3.1.1 uses the preauthentication hash as the context of every key. */
const KEY_INPUTS = {
	signing: { smb311Label: "SMBSigningKey", smb30Label: "SMB2AESCMAC", smb30Context: "SmbSign" },
	encryption: {
		smb311Label: "SMBC2SCipherKey",
		smb30Label: "SMB2AESCCM",
		smb30Context: "ServerIn ",
	},
	decryption: {
		smb311Label: "SMBS2CCipherKey",
		smb30Label: "SMB2AESCCM",
		smb30Context: "ServerOut",
	},
};

export interface SessionParameters {
	dialect: number;
	cipherAlgorithm: AeadAlgorithm | null;
	sessionId: Uint8Array;
	sessionKey: Uint8Array;
	preauthMessages: Uint8Array[];
}

export interface SessionSecurity {
	signer: MessageSigner;
	cipher: MessageCipher | null;
}

export function createSessionSecurity(
	crypto: CryptoPrimitives,
	session: SessionParameters,
): SessionSecurity {
	const { dialect, cipherAlgorithm, sessionId, sessionKey } = session;
	if (dialect === Dialect.SMB_2_1) {
		return {
			signer: createMessageSigner((message) => crypto.computeHmac("sha256", sessionKey, message)),
			cipher: null,
		};
	}
	const signingKey = deriveKey(crypto, session, "signing", AES_128_KEY_BYTES);
	const cipherKeyBytes = cipherAlgorithm?.startsWith("aes-256")
		? AES_256_KEY_BYTES
		: AES_128_KEY_BYTES;
	const cipherKeys = {
		encryptionKey: deriveKey(crypto, session, "encryption", cipherKeyBytes),
		decryptionKey: deriveKey(crypto, session, "decryption", cipherKeyBytes),
	};
	return {
		signer: createMessageSigner(createCmac(crypto, signingKey)),
		cipher: cipherAlgorithm && createMessageCipher(crypto, cipherAlgorithm, cipherKeys, sessionId),
	};
}

/** SP 800-108 in counter mode with HMAC-SHA256, whose integers are big-endian (3.1.4.2). */
function deriveKey(
	crypto: CryptoPrimitives,
	{ dialect, sessionKey, preauthMessages }: SessionParameters,
	purpose: keyof typeof KEY_INPUTS,
	keyBytes: number,
): Uint8Array {
	const { smb311Label, smb30Label, smb30Context } = KEY_INPUTS[purpose];
	const isSmb311 = dialect === Dialect.SMB_3_1_1;
	const digest = crypto.computeHmac(
		"sha256",
		sessionKey,
		encodeUint32(1).reverse(), // Counter
		encodeAscii(`${isSmb311 ? smb311Label : smb30Label}\0`),
		Uint8Array.of(0), // Separator
		isSmb311 ? computePreauthHash(crypto, preauthMessages) : encodeAscii(`${smb30Context}\0`),
		encodeUint32(keyBytes * 8).reverse(),
	);
	return digest.subarray(0, keyBytes);
}

function computePreauthHash(crypto: CryptoPrimitives, messages: Uint8Array[]): Uint8Array {
	return messages.reduce(
		(hash, message) => crypto.computeHash("sha512", hash, message),
		new Uint8Array(PREAUTH_HASH_BYTES),
	);
}
