import { concatBytes } from "@noble/hashes/utils.js";
import type { TcpSocket, TcpTransport } from "~/services/tcp-transport";
import { Dialect } from "~/sources/smb/protocol/dialect";
import { encodeFrame } from "~/sources/smb/protocol/framing";
import { Command, HEADER_BYTES } from "~/sources/smb/protocol/header";
import { Status } from "~/sources/smb/protocol/status";
import {
	encodeAscii,
	encodeUint16,
	encodeUint32,
	encodeUtf16,
	FieldReader,
} from "~/sources/smb/protocol/wire-format";
import { encodeResponseToken } from "~/sources/smb/security/spnego";
import { nodeSmbPlatform } from "./node-smb-platform";

export const FAKE_FILE_CONTENT = encodeAscii("video bytes");

/** Returns the TCP chunks to send in place of the response `message`. */
export type ResponseFilter = (message: Uint8Array, command: number) => Uint8Array[];

export interface FakeSmbOptions {
	fileNames?: string[];
	filterResponse?: ResponseFilter;
}

type Reply = [status: number, body: Uint8Array];

/** Returns `sizeBytes` zeros with each field written at its offset. */
function encodeStructure(
	sizeBytes: number,
	fieldByOffset: Record<number, Uint8Array> = {},
): Uint8Array {
	const bytes = new Uint8Array(sizeBytes);
	for (const [offset, field] of Object.entries(fieldByOffset)) {
		bytes.set(field, Number(offset));
	}
	return bytes;
}

function encodeNegotiateBody(): Uint8Array {
	const encryptionContext = concatBytes(...[2, 4, 0, 0, 1, 2].map(encodeUint16));
	const fields = encodeStructure(64, {
		4: encodeUint16(Dialect.SMB_3_1_1),
		6: encodeUint16(1), // NegotiateContextCount
		32: encodeUint32(65_536), // MaxReadSize
		60: encodeUint32(HEADER_BYTES + 64), // NegotiateContextOffset
	});
	return concatBytes(fields, encryptionContext);
}

function encodeChallengeToken(): Uint8Array {
	const targetInfo = concatBytes(
		encodeUint16(1),
		encodeUint16(6),
		encodeUtf16("NAS"),
		encodeUint32(0),
	);
	const fields = encodeStructure(48, {
		0: encodeAscii("NTLMSSP\0\x02"),
		40: encodeUint16(targetInfo.length),
		44: encodeUint32(48),
	});
	return encodeResponseToken(concatBytes(fields, targetInfo), null);
}

/** Encodes 8 fixed bytes, with the offset and length of `buffer` at `descriptorOffset`. */
function encodeBufferBody(descriptorOffset: number, buffer: Uint8Array): Uint8Array {
	const descriptor = concatBytes(encodeUint16(HEADER_BYTES + 8), encodeUint16(buffer.length));
	return concatBytes(encodeStructure(8, { [descriptorOffset]: descriptor }), buffer);
}

function encodeDirectoryEntries(fileNames: string[]): Uint8Array {
	const entries = fileNames.map(encodeUtf16).map((name, index) =>
		encodeStructure(64 + name.length, {
			0: encodeUint32(index === fileNames.length - 1 ? 0 : 64 + name.length), // NextEntryOffset
			60: encodeUint32(name.length),
			64: name,
		}),
	);
	return concatBytes(...entries);
}

/** The replies to each command, which repeat in a cycle. */
function createReplies(fileNames: string[]): Record<number, Reply[]> {
	return {
		[Command.NEGOTIATE]: [[Status.SUCCESS, encodeNegotiateBody()]],
		[Command.SESSION_SETUP]: [
			[Status.MORE_PROCESSING_REQUIRED, encodeBufferBody(4, encodeChallengeToken())],
			[Status.SUCCESS, encodeStructure(8, { 2: encodeUint16(1) })], // SessionFlags: guest
		],
		[Command.TREE_CONNECT]: [[Status.SUCCESS, encodeStructure(16, { 2: encodeUint16(1) })]],
		[Command.CREATE]: [
			[Status.SUCCESS, encodeStructure(88, { 48: encodeUint32(FAKE_FILE_CONTENT.length) })],
		],
		[Command.QUERY_DIRECTORY]: [
			[Status.SUCCESS, encodeBufferBody(2, encodeDirectoryEntries(fileNames))],
			[Status.NO_MORE_FILES, encodeStructure(9)],
		],
		[Command.READ]: [[Status.SUCCESS, encodeBufferBody(2, FAKE_FILE_CONTENT)]],
		[Command.CLOSE]: [[Status.SUCCESS, encodeStructure(60)]],
	};
}

export function replaceStatus(message: Uint8Array, status: number): Uint8Array {
	return encodeStructure(message.length, { 0: message, 8: encodeUint32(status) });
}

function encodeResponse(request: FieldReader, [status, body]: Reply): Uint8Array {
	const header = encodeStructure(HEADER_BYTES, {
		0: request.readBytes(0, HEADER_BYTES),
		16: encodeUint32(1), // Flags: server to client
	});
	return replaceStatus(concatBytes(header, body), status);
}

function createServerSocket({
	fileNames = ["film.mkv"],
	filterResponse,
}: FakeSmbOptions): TcpSocket {
	const repliesByCommand = createReplies(fileNames);
	const dataListeners: ((bytes: Uint8Array) => void)[] = [];
	const closed = Promise.withResolvers<void>();
	return {
		async write(frame) {
			const request = new FieldReader(frame.subarray(4));
			const command = request.readUint16(12);
			const replies = repliesByCommand[command] ?? [];
			const reply = replies.shift() ?? [Status.NOT_SUPPORTED, encodeStructure(9)];
			replies.push(reply);
			const response = encodeResponse(request, reply);
			for (const chunk of filterResponse?.(response, command) ?? [encodeFrame(response)]) {
				for (const listener of dataListeners) {
					queueMicrotask(() => listener(chunk));
				}
			}
		},
		onData: (listener) => dataListeners.push(listener),
		onClose: (listener) => closed.promise.then(listener),
		close: closed.resolve,
	};
}

/** An in-memory server with a guest session. It is unsigned, so altered bytes reach every decoder. */
export function createFakeSmbTransport(options: FakeSmbOptions): TcpTransport {
	return { ...nodeSmbPlatform.tcp, connect: async () => createServerSocket(options) };
}
