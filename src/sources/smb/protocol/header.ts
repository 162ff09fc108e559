/** The SMB2 packet header (MS-SMB2 2.2.1). */
import { concatBytes } from "@noble/hashes/utils.js";
import {
	createProtocolError,
	encodeUint16,
	encodeUint32,
	encodeUint64,
	FieldReader,
} from "./wire-format";

export const HEADER_BYTES = 64;
export const SIGNATURE_OFFSET = 48;
export const SIGNATURE_BYTES = 16;
export const SESSION_ID_BYTES = 8;

const PROTOCOL_ID = 0x424d53fe;
const FLAG_SERVER_TO_CLIENT = 0x1;
const FLAG_SIGNED = 0x8;

export const Command = {
	NEGOTIATE: 0x00,
	SESSION_SETUP: 0x01,
	TREE_CONNECT: 0x03,
	CREATE: 0x05,
	CLOSE: 0x06,
	READ: 0x08,
	QUERY_DIRECTORY: 0x0e,
} as const;

export interface RequestHeader {
	command: number;
	creditCharge: number;
	creditRequest: number;
	isSigned: boolean;
	messageId: number;
	treeId: number;
	sessionId: Uint8Array;
}

export interface SmbResponse {
	status: number;
	command: number;
	grantedCredits: number;
	isSigned: boolean;
	messageId: number;
	treeId: number;
	sessionId: Uint8Array;
	/** The whole message. The buffer offsets in `body` are relative to its start. */
	message: FieldReader;
	body: FieldReader;
}

export function encodeRequest(header: RequestHeader, body: Uint8Array): Uint8Array {
	return concatBytes(
		encodeUint32(PROTOCOL_ID),
		encodeUint16(HEADER_BYTES),
		encodeUint16(header.creditCharge),
		encodeUint32(0), // ChannelSequence, Reserved
		encodeUint16(header.command),
		encodeUint16(header.creditRequest),
		encodeUint32(header.isSigned ? FLAG_SIGNED : 0),
		encodeUint32(0), // NextCommand
		encodeUint64(header.messageId),
		encodeUint32(0), // Reserved
		encodeUint32(header.treeId),
		header.sessionId,
		new Uint8Array(SIGNATURE_BYTES),
		body,
	);
}

export function decodeResponse(bytes: Uint8Array): SmbResponse {
	const message = new FieldReader(bytes);
	const header = new FieldReader(message.readBytes(0, HEADER_BYTES));
	const protocolId = header.readUint32(0);
	const flags = header.readUint32(16);
	if (protocolId !== PROTOCOL_ID || (flags & FLAG_SERVER_TO_CLIENT) === 0) {
		throw createProtocolError(`Not an SMB2 response: protocolId=${protocolId}, flags=${flags}`);
	}
	return {
		status: header.readUint32(8),
		command: header.readUint16(12),
		grantedCredits: header.readUint16(14),
		isSigned: (flags & FLAG_SIGNED) !== 0,
		messageId: header.readUint64(24),
		treeId: header.readUint32(36),
		sessionId: header.readBytes(40, SESSION_ID_BYTES),
		message,
		body: new FieldReader(bytes.subarray(HEADER_BYTES)),
	};
}
