/** CREATE and CLOSE (MS-SMB2 2.2.13 to 2.2.16). */
import { concatBytes } from "@noble/hashes/utils.js";
import type { SmbConnection } from "./connection";
import { Command, HEADER_BYTES } from "./header";
import { assertStatus } from "./status";
import { encodeUint16, encodeUint32, encodeUint64, encodeUtf16 } from "./wire-format";

const CREATE_STRUCTURE_SIZE = 57;
const CREATE_BUFFER_OFFSET = HEADER_BYTES + 56;
const CLOSE_STRUCTURE_SIZE = 24;
const FILE_ID_BYTES = 16;
const IMPERSONATION_LEVEL = 2;
/** FILE_READ_DATA (FILE_LIST_DIRECTORY on a directory) and FILE_READ_ATTRIBUTES. */
const READ_ONLY_ACCESS = 0x81;
/** Other clients may read, write and delete the file while it is open. */
const SHARE_ALL_ACCESS = 0x7;
const DISPOSITION_OPEN_EXISTING = 1;
const CREATE_OPTIONS = { directory: 0x01, file: 0x40 };

export interface FileHandle {
	connection: SmbConnection;
	fileId: Uint8Array;
	sizeBytes: number;
	modifiedAtMs: number;
}

/** `path` is slash-separated and relative to the share. */
export async function openHandle(
	connection: SmbConnection,
	path: string,
	kind: keyof typeof CREATE_OPTIONS,
): Promise<FileHandle> {
	const name = encodeUtf16(path.split("/").filter(Boolean).join("\\"));
	const response = await connection.sendRequest({
		command: Command.CREATE,
		encodeBody: () =>
			concatBytes(
				encodeUint16(CREATE_STRUCTURE_SIZE),
				Uint8Array.of(0, 0), // SecurityFlags, RequestedOplockLevel
				encodeUint32(IMPERSONATION_LEVEL),
				encodeUint64(0), // SmbCreateFlags
				encodeUint64(0), // Reserved
				encodeUint32(READ_ONLY_ACCESS),
				encodeUint32(0), // FileAttributes
				encodeUint32(SHARE_ALL_ACCESS),
				encodeUint32(DISPOSITION_OPEN_EXISTING),
				encodeUint32(CREATE_OPTIONS[kind]),
				encodeUint16(CREATE_BUFFER_OFFSET),
				encodeUint16(name.length),
				encodeUint64(0), // CreateContextsOffset, CreateContextsLength
				name,
				encodeUint16(0), // The buffer must not be empty, even for the share's root.
			),
	});
	assertStatus(response);
	return {
		connection,
		modifiedAtMs: response.body.readFileTimeMs(24),
		sizeBytes: response.body.readUint64(48),
		fileId: response.body.readBytes(64, FILE_ID_BYTES),
	};
}

/** Never rejects: the server releases the handles of a lost connection itself (3.3.7.1). */
export async function closeHandle({ connection, fileId }: FileHandle): Promise<void> {
	const pendingResponse = connection.sendRequest({
		command: Command.CLOSE,
		encodeBody: () =>
			concatBytes(
				encodeUint16(CLOSE_STRUCTURE_SIZE),
				encodeUint16(0), // Flags
				encodeUint32(0), // Reserved
				fileId,
			),
	});
	await Promise.allSettled([pendingResponse]);
}
