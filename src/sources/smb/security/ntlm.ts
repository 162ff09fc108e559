/** NTLMv2 authentication (MS-NLMP 3.1.5.1.2 and 3.3.2). */
import { concatBytes } from "@noble/hashes/utils.js";
import type { CryptoPrimitives } from "~/services/crypto-primitives";
import type { SmbCredentials } from "~/services/smb-share";
import {
	encodeAscii,
	encodeFileTime,
	encodeUint32,
	encodeUtf16,
	NO_BYTES,
} from "../protocol/wire-format";
import { computeMd4 } from "./md4";
import {
	AttributeId,
	CHALLENGE_BYTES,
	decodeChallengeMessage,
	encodeAttributes,
	encodeAuthenticateMessage,
	MIC_OFFSET,
	NTLM_NEGOTIATE_MESSAGE,
	type NtlmAttributes,
	NtlmFlag,
} from "./ntlm-messages";

const ATTRIBUTE_FLAG_HAS_MIC = 0x2;
const LM_RESPONSE_BYTES = 24;
const SIGNATURE_VERSION = 1;
const CHECKSUM_BYTES = 8;
const SIGNING_KEY_CONSTANT = encodeAscii(
	"session key to client-to-server signing key magic constant\0",
);

export interface NtlmAuthentication {
	message: Uint8Array;
	/** Null for an anonymous user. */
	sessionKey: Uint8Array | null;
}

/** Returns the AUTHENTICATE message. An empty `username` authenticates anonymously. */
export function answerNtlmChallenge(
	crypto: CryptoPrimitives,
	{ username, password, domain }: SmbCredentials,
	challengeMessage: Uint8Array,
): NtlmAuthentication {
	const { flags, serverChallenge, attributes } = decodeChallengeMessage(challengeMessage);
	if (username === "") {
		return { message: encodeAnonymousMessage(flags), sessionKey: null };
	}
	const passwordHash = computeMd4(encodeUtf16(password));
	const identity = encodeUtf16(convertToUpperCase(username) + domain);
	const responseKey = crypto.computeHmac("md5", passwordHash, identity);
	const clientChallenge = encodeClientChallenge(crypto, attributes);
	const proof = crypto.computeHmac("md5", responseKey, serverChallenge, clientChallenge);
	const sessionKey = crypto.computeHmac("md5", responseKey, proof);
	const message = encodeAuthenticateMessage({
		flags,
		lmResponse: new Uint8Array(LM_RESPONSE_BYTES),
		ntResponse: concatBytes(proof, clientChallenge),
		domain,
		username,
	});
	const mic = crypto.computeHmac(
		"md5",
		sessionKey,
		NTLM_NEGOTIATE_MESSAGE,
		challengeMessage,
		message,
	);
	message.set(mic, MIC_OFFSET);
	return { message, sessionKey };
}

/** Returns the signature of the session's first message, without key exchange (3.4.4.2). */
export function signNtlmMessage(
	crypto: CryptoPrimitives,
	sessionKey: Uint8Array,
	message: Uint8Array,
): Uint8Array {
	const signingKey = crypto.computeHash("md5", sessionKey, SIGNING_KEY_CONSTANT);
	const sequenceNumber = encodeUint32(0);
	const checksum = crypto.computeHmac("md5", signingKey, sequenceNumber, message);
	return concatBytes(
		encodeUint32(SIGNATURE_VERSION),
		checksum.subarray(0, CHECKSUM_BYTES),
		sequenceNumber,
	);
}

function encodeAnonymousMessage(flags: number): Uint8Array {
	return encodeAuthenticateMessage({
		flags: flags | NtlmFlag.ANONYMOUS,
		lmResponse: Uint8Array.of(0),
		ntResponse: NO_BYTES,
		domain: "",
		username: "",
	});
}

/** NTLMv2_CLIENT_CHALLENGE (2.2.2.7). */
function encodeClientChallenge(crypto: CryptoPrimitives, attributes: NtlmAttributes): Uint8Array {
	return concatBytes(
		Uint8Array.of(1, 1, 0, 0), // RespType, HiRespType, Reserved1
		encodeUint32(0), // Reserved2
		attributes.get(AttributeId.TIMESTAMP) ?? encodeFileTime(Date.now()),
		crypto.createRandomBytes(CHALLENGE_BYTES),
		encodeUint32(0), // Reserved3
		encodeAttributes(
			new Map(attributes).set(AttributeId.FLAGS, encodeUint32(ATTRIBUTE_FLAG_HAS_MIC)),
		),
		encodeUint32(0), // Padding
	);
}

/** Maps each UTF-16 code unit to one code unit, as Windows does: "ß" does not become "SS". */
function convertToUpperCase(text: string): string {
	return text
		.split("")
		.map((codeUnit) => (codeUnit.toUpperCase().length === 1 ? codeUnit.toUpperCase() : codeUnit))
		.join("");
}
