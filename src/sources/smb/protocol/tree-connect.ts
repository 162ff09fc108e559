/** TREE_CONNECT (MS-SMB2 2.2.9 and 2.2.10). */
import { concatBytes } from "@noble/hashes/utils.js";
import { AppError } from "~/models/app-error";
import type { SmbLocation } from "~/services/smb-share";
import type { SmbConnection } from "./connection";
import { Command, HEADER_BYTES } from "./header";
import { assertStatus } from "./status";
import { encodeUint16, encodeUtf16 } from "./wire-format";

const REQUEST_STRUCTURE_SIZE = 9;
const REQUEST_BUFFER_OFFSET = HEADER_BYTES + 8;
const SHARE_TYPE_DISK = 1;
const SHARE_FLAG_ENCRYPT_DATA = 0x8000;

export async function connectTree(
	connection: SmbConnection,
	{ host, shareName }: SmbLocation,
): Promise<void> {
	const path = encodeUtf16(`\\\\${host}\\${shareName}`);
	const response = await connection.sendRequest({
		command: Command.TREE_CONNECT,
		encodeBody: () =>
			concatBytes(
				encodeUint16(REQUEST_STRUCTURE_SIZE),
				encodeUint16(0), // Flags
				encodeUint16(REQUEST_BUFFER_OFFSET),
				encodeUint16(path.length),
				path,
			),
	});
	assertStatus(response);
	const shareType = response.body.readUint8(2);
	const shareFlags = response.body.readUint32(4);
	if (shareType !== SHARE_TYPE_DISK) {
		throw new AppError("share_not_found", `Share is a printer or a pipe: shareType=${shareType}`);
	}
	connection.treeId = response.treeId;
	connection.isEncryptionRequired ||= (shareFlags & SHARE_FLAG_ENCRYPT_DATA) !== 0;
}
