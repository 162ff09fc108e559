/** The SPNEGO tokens that carry NTLM messages (RFC 4178 4.2), in DER. */
import { concatBytes, hexToBytes } from "@noble/hashes/utils.js";
import { FieldReader, NO_BYTES } from "../protocol/wire-format";

const Tag = {
	OCTET_STRING: 0x04,
	OBJECT_IDENTIFIER: 0x06,
	SEQUENCE: 0x30,
	INITIAL_CONTEXT_TOKEN: 0x60,
	NEG_TOKEN_INIT: 0xa0,
	NEG_TOKEN_RESP: 0xa1,
	MECHANISM_TYPES: 0xa0,
	MECHANISM_TOKEN: 0xa2,
	MECHANISM_LIST_MIC: 0xa3,
} as const;

const LONG_LENGTH_FLAG = 0x80;
/** 1.3.6.1.5.5.2 */
const SPNEGO_OID = encodeElement(Tag.OBJECT_IDENTIFIER, hexToBytes("2b0601050502"));
/** 1.3.6.1.4.1.311.2.2.10 */
const NTLM_OID = encodeElement(Tag.OBJECT_IDENTIFIER, hexToBytes("2b06010401823702020a"));

export const MECHANISM_LIST: Uint8Array = encodeElement(Tag.SEQUENCE, NTLM_OID);

export function encodeInitialToken(ntlmMessage: Uint8Array): Uint8Array {
	const fields = encodeElement(
		Tag.SEQUENCE,
		encodeElement(Tag.MECHANISM_TYPES, MECHANISM_LIST),
		encodeOctetField(Tag.MECHANISM_TOKEN, ntlmMessage),
	);
	return encodeElement(
		Tag.INITIAL_CONTEXT_TOKEN,
		SPNEGO_OID,
		encodeElement(Tag.NEG_TOKEN_INIT, fields),
	);
}

export function encodeResponseToken(
	ntlmMessage: Uint8Array,
	mechanismListMic: Uint8Array | null,
): Uint8Array {
	const fields = encodeElement(
		Tag.SEQUENCE,
		encodeOctetField(Tag.MECHANISM_TOKEN, ntlmMessage),
		mechanismListMic ? encodeOctetField(Tag.MECHANISM_LIST_MIC, mechanismListMic) : NO_BYTES,
	);
	return encodeElement(Tag.NEG_TOKEN_RESP, fields);
}

/** Returns the NTLM message in a NegTokenResp. */
export function decodeResponseToken(token: Uint8Array): Uint8Array {
	const tagPath = [Tag.NEG_TOKEN_RESP, Tag.SEQUENCE, Tag.MECHANISM_TOKEN, Tag.OCTET_STRING];
	return tagPath.reduce(findElementContent, token);
}

function encodeOctetField(tag: number, octets: Uint8Array): Uint8Array {
	return encodeElement(tag, encodeElement(Tag.OCTET_STRING, octets));
}

function encodeElement(tag: number, ...children: Uint8Array[]): Uint8Array {
	const content = concatBytes(...children);
	return concatBytes(Uint8Array.of(tag), encodeLength(content.length), content);
}

/** A security buffer holds at most 65,535 bytes, so two length octets suffice. */
function encodeLength(length: number): Uint8Array {
	if (length < LONG_LENGTH_FLAG) {
		return Uint8Array.of(length);
	}
	const octets = length > 0xff ? [length >>> 8, length] : [length];
	return Uint8Array.of(LONG_LENGTH_FLAG | octets.length, ...octets);
}

/** Returns the content of the first of `elements` that has `tag`, and throws if none has it. */
function findElementContent(elements: Uint8Array, tag: number): Uint8Array {
	const reader = new FieldReader(elements);
	let offset = 0;
	while (true) {
		const firstOctet = reader.readUint8(offset + 1);
		const isLongForm = firstOctet >= LONG_LENGTH_FLAG;
		const lengthOctets = reader.readBytes(
			offset + 2,
			isLongForm ? firstOctet - LONG_LENGTH_FLAG : 0,
		);
		const contentBytes = isLongForm
			? lengthOctets.reduce((length, octet) => length * 256 + octet, 0)
			: firstOctet;
		const contentOffset = offset + 2 + lengthOctets.length;
		if (reader.readUint8(offset) === tag) {
			return reader.readBytes(contentOffset, contentBytes);
		}
		offset = contentOffset + contentBytes;
	}
}
