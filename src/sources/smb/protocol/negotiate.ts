/** NEGOTIATE (MS-SMB2 2.2.3 and 2.2.4). */
import { concatBytes } from "@noble/hashes/utils.js";
import { AppError } from "~/models/app-error";
import type { AeadAlgorithm, CryptoPrimitives } from "~/services/crypto-primitives";
import type { SmbConnection } from "./connection";
import { BYTES_PER_CREDIT } from "./credit-window";
import { Dialect } from "./dialect";
import { Command, HEADER_BYTES, type SmbResponse } from "./header";
import { assertStatus, Status } from "./status";
import { createProtocolError, encodeUint16, encodeUint32 } from "./wire-format";

export const SIGNING_ENABLED = 0x1;
export const SIGNING_REQUIRED = 0x2;

const REQUEST_STRUCTURE_SIZE = 36;
const CAPABILITY_LARGE_MTU = 0x04;
const CAPABILITY_ENCRYPTION = 0x40;
const CLIENT_GUID_BYTES = 16;
const CONTEXT_PREAUTH_INTEGRITY = 1;
const CONTEXT_ENCRYPTION = 2;
const CONTEXT_HEADER_BYTES = 8;
const CONTEXT_ALIGNMENT_BYTES = 8;
const HASH_SHA_512 = 1;
const SALT_BYTES = 32;
const MAX_READ_BYTES = 1024 * 1024;

const DIALECTS: number[] = Object.values(Dialect);
/** In order of preference (2.2.3.1.2). */
const CIPHER_BY_ID = new Map<number, AeadAlgorithm>([
	[2, "aes-128-gcm"],
	[1, "aes-128-ccm"],
	[4, "aes-256-gcm"],
	[3, "aes-256-ccm"],
]);

export interface Negotiation {
	dialect: number;
	cipherAlgorithm: AeadAlgorithm | null;
	/** The request and the response, for the preauthentication hash. */
	messages: Uint8Array[];
}

export async function negotiateDialect(
	connection: SmbConnection,
	crypto: CryptoPrimitives,
): Promise<Negotiation> {
	const response = await connection.sendRequest({
		command: Command.NEGOTIATE,
		encodeBody: () => encodeNegotiateRequest(crypto),
	});
	if (response.status === Status.NOT_SUPPORTED) {
		throw new AppError("outdated_smb", "Server supports no dialect from 2.1 to 3.1.1");
	}
	assertStatus(response);
	const dialect = response.body.readUint16(4);
	const capabilities = response.body.readUint32(24);
	const maxReadBytes = response.body.readUint32(32);
	if (!DIALECTS.includes(dialect) || maxReadBytes === 0) {
		throw createProtocolError(`Server chose dialect=${dialect} and maxReadBytes=${maxReadBytes}`);
	}
	connection.supportsMultiCredit = (capabilities & CAPABILITY_LARGE_MTU) !== 0;
	connection.maxReadBytes = Math.min(
		maxReadBytes,
		connection.supportsMultiCredit ? MAX_READ_BYTES : BYTES_PER_CREDIT,
	);
	const smb30Cipher = capabilities & CAPABILITY_ENCRYPTION ? "aes-128-ccm" : null;
	return {
		dialect,
		cipherAlgorithm: dialect === Dialect.SMB_3_1_1 ? findSelectedCipher(response) : smb30Cipher,
		messages: [response.requestMessage, response.message.bytes],
	};
}

function encodeNegotiateRequest(crypto: CryptoPrimitives): Uint8Array {
	const contexts = [
		encodeContext(CONTEXT_PREAUTH_INTEGRITY, [
			encodeUint16(1), // HashAlgorithmCount
			encodeUint16(SALT_BYTES),
			encodeUint16(HASH_SHA_512),
			crypto.createRandomBytes(SALT_BYTES),
		]),
		encodeContext(
			CONTEXT_ENCRYPTION,
			[CIPHER_BY_ID.size, ...CIPHER_BY_ID.keys()].map(encodeUint16),
		),
	];
	const contextOffset = alignOffset(HEADER_BYTES + REQUEST_STRUCTURE_SIZE + DIALECTS.length * 2);
	const fields = concatBytes(
		encodeUint16(REQUEST_STRUCTURE_SIZE),
		encodeUint16(DIALECTS.length),
		encodeUint16(SIGNING_ENABLED),
		encodeUint16(0), // Reserved
		encodeUint32(CAPABILITY_LARGE_MTU | CAPABILITY_ENCRYPTION),
		crypto.createRandomBytes(CLIENT_GUID_BYTES),
		encodeUint32(contextOffset),
		encodeUint16(contexts.length),
		encodeUint16(0), // Reserved2
		...DIALECTS.map(encodeUint16),
	);
	return contexts.reduce(appendAligned, fields);
}

function encodeContext(contextType: number, fields: Uint8Array[]): Uint8Array {
	const data = concatBytes(...fields);
	return concatBytes(encodeUint16(contextType), encodeUint16(data.length), encodeUint32(0), data);
}

function alignOffset(offset: number): number {
	return Math.ceil(offset / CONTEXT_ALIGNMENT_BYTES) * CONTEXT_ALIGNMENT_BYTES;
}

function appendAligned(body: Uint8Array, context: Uint8Array): Uint8Array {
	return concatBytes(body, new Uint8Array(alignOffset(body.length) - body.length), context);
}

function findSelectedCipher({ body, message }: SmbResponse): AeadAlgorithm | null {
	const contextCount = body.readUint16(6);
	let offset = body.readUint32(60);
	for (let index = 0; index < contextCount; index++) {
		const dataOffset = offset + CONTEXT_HEADER_BYTES;
		if (message.readUint16(offset) === CONTEXT_ENCRYPTION) {
			const cipherId = message.readUint16(dataOffset + 2);
			return CIPHER_BY_ID.get(cipherId) ?? null;
		}
		const dataBytes = message.readUint16(offset + 2);
		offset = alignOffset(dataOffset + dataBytes);
	}
	return null;
}
