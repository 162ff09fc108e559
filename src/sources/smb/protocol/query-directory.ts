/** QUERY_DIRECTORY (MS-SMB2 2.2.33 and 2.2.34) with FileDirectoryInformation (MS-FSCC 2.4.10). */
import { concatBytes } from "@noble/hashes/utils.js";
import type { FileTreeEntry } from "~/services/file-tree";
import { BYTES_PER_CREDIT } from "./credit-window";
import type { FileHandle } from "./file-handle";
import { Command, HEADER_BYTES } from "./header";
import { assertStatus, Status } from "./status";
import {
	createProtocolError,
	encodeUint16,
	encodeUint32,
	encodeUtf16,
	FieldReader,
} from "./wire-format";

const REQUEST_STRUCTURE_SIZE = 33;
const REQUEST_BUFFER_OFFSET = HEADER_BYTES + 32;
const FILE_DIRECTORY_INFORMATION = 1;
const SEARCH_PATTERN = encodeUtf16("*");
const ENTRY_NAME_OFFSET = 64;
const ATTRIBUTE_HIDDEN = 0x02;
const ATTRIBUTE_DIRECTORY = 0x10;

export interface DirectoryEntry extends FileTreeEntry {
	isHidden: boolean;
}

/** Returns the directory's next page of entries, or an empty array after the last page. */
export async function queryDirectoryPage({
	connection,
	fileId,
}: FileHandle): Promise<DirectoryEntry[]> {
	const response = await connection.sendRequest({
		command: Command.QUERY_DIRECTORY,
		encodeBody: () =>
			concatBytes(
				encodeUint16(REQUEST_STRUCTURE_SIZE),
				Uint8Array.of(FILE_DIRECTORY_INFORMATION, 0), // FileInformationClass, Flags
				encodeUint32(0), // FileIndex
				fileId,
				encodeUint16(REQUEST_BUFFER_OFFSET),
				encodeUint16(SEARCH_PATTERN.length),
				encodeUint32(BYTES_PER_CREDIT), // OutputBufferLength
				SEARCH_PATTERN,
			),
	});
	// Windows answers NO_SUCH_FILE for an empty drive root, which has no "." entry.
	if (response.status === Status.NO_MORE_FILES || response.status === Status.NO_SUCH_FILE) {
		return [];
	}
	assertStatus(response);
	const bufferOffset = response.body.readUint16(2);
	const bufferBytes = response.body.readUint32(4);
	return decodeEntries(new FieldReader(response.message.readBytes(bufferOffset, bufferBytes)));
}

function decodeEntries(buffer: FieldReader): DirectoryEntry[] {
	const entries: DirectoryEntry[] = [];
	for (let offset = 0; offset < buffer.bytes.length;) {
		// NextEntryOffset is 0 in the last entry.
		const entryBytes = buffer.readUint32(offset) || buffer.bytes.length - offset;
		const attributes = buffer.readUint32(offset + 56);
		const nameBytes = buffer.readUint32(offset + 60);
		if (entryBytes < ENTRY_NAME_OFFSET + nameBytes) {
			throw createProtocolError(`nameBytes=${nameBytes} does not fit in entryBytes=${entryBytes}`);
		}
		entries.push({
			name: buffer.readUtf16(offset + ENTRY_NAME_OFFSET, nameBytes),
			isDirectory: (attributes & ATTRIBUTE_DIRECTORY) !== 0,
			isHidden: (attributes & ATTRIBUTE_HIDDEN) !== 0,
			modifiedAtMs: buffer.readFileTimeMs(offset + 24),
			sizeBytes: buffer.readUint64(offset + 40),
		});
		offset += entryBytes;
	}
	return entries;
}
