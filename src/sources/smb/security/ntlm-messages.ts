/** The three NTLM messages (MS-NLMP 2.2.1) and their attribute list (2.2.2.1). */
import { concatBytes } from "@noble/hashes/utils.js";
import {
	areBytesEqual,
	createProtocolError,
	encodeAscii,
	encodeUint16,
	encodeUint32,
	encodeUtf16,
	FieldReader,
	NO_BYTES,
} from "../protocol/wire-format";

const NTLM_SIGNATURE = encodeAscii("NTLMSSP\0");
const MessageType = { NEGOTIATE: 1, CHALLENGE: 2, AUTHENTICATE: 3 } as const;

/** 2.2.2.5 */
export const NtlmFlag = {
	UNICODE: 0x00000001,
	REQUEST_TARGET: 0x00000004,
	SIGN: 0x00000010,
	NTLM: 0x00000200,
	ANONYMOUS: 0x00000800,
	ALWAYS_SIGN: 0x00008000,
	EXTENDED_SESSION_SECURITY: 0x00080000,
	TARGET_INFO: 0x00800000,
	VERSION: 0x02000000,
	KEY_128_BIT: 0x20000000,
} as const;

export const AttributeId = { END_OF_LIST: 0, FLAGS: 6, TIMESTAMP: 7 } as const;

export const CHALLENGE_BYTES = 8;
export const MIC_OFFSET = 72;
const MIC_BYTES = 16;
const NEGOTIATE_MESSAGE_BYTES = 40;
const ATTRIBUTE_HEADER_BYTES = 4;

const REQUESTED_FLAGS =
	NtlmFlag.UNICODE |
	NtlmFlag.REQUEST_TARGET |
	NtlmFlag.SIGN |
	NtlmFlag.NTLM |
	NtlmFlag.ALWAYS_SIGN |
	NtlmFlag.EXTENDED_SESSION_SECURITY |
	NtlmFlag.TARGET_INFO |
	NtlmFlag.VERSION |
	NtlmFlag.KEY_128_BIT;

/** Product version 6.1, which is informational, and NTLM revision 15 (2.2.2.10). */
const VERSION = Uint8Array.of(6, 1, 0, 0, 0, 0, 0, 15);

export const NTLM_NEGOTIATE_MESSAGE: Uint8Array = concatBytes(
	NTLM_SIGNATURE,
	encodeUint32(MessageType.NEGOTIATE),
	encodeUint32(REQUESTED_FLAGS),
	encodeDescriptors([NO_BYTES, NO_BYTES], NEGOTIATE_MESSAGE_BYTES), // DomainName, Workstation
	VERSION,
);

export type NtlmAttributes = Map<number, Uint8Array>;

export interface NtlmChallenge {
	/** The flags that both sides support. */
	flags: number;
	serverChallenge: Uint8Array;
	attributes: NtlmAttributes;
}

export interface AuthenticateFields {
	flags: number;
	lmResponse: Uint8Array;
	ntResponse: Uint8Array;
	domain: string;
	username: string;
}

export function decodeChallengeMessage(bytes: Uint8Array): NtlmChallenge {
	const message = new FieldReader(bytes);
	const signature = message.readBytes(0, NTLM_SIGNATURE.length);
	const messageType = message.readUint32(8);
	if (!areBytesEqual(signature, NTLM_SIGNATURE) || messageType !== MessageType.CHALLENGE) {
		throw createProtocolError(`Not an NTLM challenge: messageType=${messageType}`);
	}
	const targetInfoBytes = message.readUint16(40);
	const targetInfoOffset = message.readUint32(44);
	return {
		flags: message.readUint32(20) & REQUESTED_FLAGS,
		serverChallenge: message.readBytes(24, CHALLENGE_BYTES),
		attributes: decodeAttributes(message.readBytes(targetInfoOffset, targetInfoBytes)),
	};
}

/** Leaves the MIC field zero. */
export function encodeAuthenticateMessage(fields: AuthenticateFields): Uint8Array {
	const payloads = [
		fields.lmResponse,
		fields.ntResponse,
		encodeUtf16(fields.domain),
		encodeUtf16(fields.username),
		NO_BYTES, // Workstation
		NO_BYTES, // EncryptedRandomSessionKey
	];
	return concatBytes(
		NTLM_SIGNATURE,
		encodeUint32(MessageType.AUTHENTICATE),
		encodeDescriptors(payloads, MIC_OFFSET + MIC_BYTES),
		encodeUint32(fields.flags),
		VERSION,
		new Uint8Array(MIC_BYTES),
		...payloads,
	);
}

export function encodeAttributes(attributes: NtlmAttributes): Uint8Array {
	const pairs = [...attributes, [AttributeId.END_OF_LIST, NO_BYTES] as const];
	return concatBytes(
		...pairs.flatMap(([id, value]) => [encodeUint16(id), encodeUint16(value.length), value]),
	);
}

function decodeAttributes(bytes: Uint8Array): NtlmAttributes {
	const reader = new FieldReader(bytes);
	const attributes: NtlmAttributes = new Map();
	let offset = 0;
	while (offset < bytes.length && reader.readUint16(offset) !== AttributeId.END_OF_LIST) {
		const value = reader.readBytes(offset + ATTRIBUTE_HEADER_BYTES, reader.readUint16(offset + 2));
		attributes.set(reader.readUint16(offset), value);
		offset += ATTRIBUTE_HEADER_BYTES + value.length;
	}
	return attributes;
}

/** Encodes Len, MaxLen and BufferOffset for `payloads`, which are contiguous from `startOffset`. */
function encodeDescriptors(payloads: Uint8Array[], startOffset: number): Uint8Array {
	const fields: Uint8Array[] = [];
	let offset = startOffset;
	for (const { length } of payloads) {
		fields.push(encodeUint16(length), encodeUint16(length), encodeUint32(offset));
		offset += length;
	}
	return concatBytes(...fields);
}
