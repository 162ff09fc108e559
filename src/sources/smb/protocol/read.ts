/** READ (MS-SMB2 2.2.19 and 2.2.20). */
import { concatBytes } from "@noble/hashes/utils.js";
import { AppError } from "~/models/app-error";
import type { FileHandle } from "./file-handle";
import { Command, HEADER_BYTES } from "./header";
import { assertStatus, Status } from "./status";
import { createProtocolError, encodeUint16, encodeUint32, encodeUint64 } from "./wire-format";

const REQUEST_STRUCTURE_SIZE = 49;
const RESPONSE_DATA_OFFSET = HEADER_BYTES + 16;

/** Reads exactly `lengthBytes`, with all requests in flight at once as far as credits allow. */
export async function readFileRange(
	handle: FileHandle,
	offsetBytes: number,
	lengthBytes: number,
): Promise<Uint8Array> {
	const { maxReadBytes } = handle.connection;
	if (lengthBytes <= maxReadBytes) {
		return readBlock(handle, offsetBytes, lengthBytes);
	}
	const pendingBlocks: Promise<Uint8Array>[] = [];
	for (let start = 0; start < lengthBytes; start += maxReadBytes) {
		pendingBlocks.push(
			readBlock(handle, offsetBytes + start, Math.min(maxReadBytes, lengthBytes - start)),
		);
	}
	return concatBytes(...(await Promise.all(pendingBlocks)));
}

/** Repeats the request for the remainder after a short read, which scarce credits cause. */
async function readBlock(
	handle: FileHandle,
	offsetBytes: number,
	lengthBytes: number,
): Promise<Uint8Array> {
	const data = await requestRead(handle, offsetBytes, lengthBytes);
	if (data.length === lengthBytes) {
		return data;
	}
	return concatBytes(
		data,
		await readBlock(handle, offsetBytes + data.length, lengthBytes - data.length),
	);
}

async function requestRead(
	{ connection, fileId }: FileHandle,
	offsetBytes: number,
	lengthBytes: number,
): Promise<Uint8Array> {
	const response = await connection.sendRequest({
		command: Command.READ,
		payloadBytes: lengthBytes,
		encodeBody: (payloadBytes) =>
			concatBytes(
				encodeUint16(REQUEST_STRUCTURE_SIZE),
				Uint8Array.of(RESPONSE_DATA_OFFSET, 0), // Padding, Flags
				encodeUint32(payloadBytes),
				encodeUint64(offsetBytes),
				fileId,
				encodeUint32(1), // MinimumCount
				encodeUint32(0), // Channel
				encodeUint32(0), // RemainingBytes
				encodeUint32(0), // ReadChannelInfoOffset, ReadChannelInfoLength
				Uint8Array.of(0), // The buffer must not be empty.
			),
	});
	if (response.status === Status.END_OF_FILE) {
		throw new AppError("unreadable_file", `File was truncated before offsetBytes=${offsetBytes}`);
	}
	assertStatus(response);
	const dataOffset = response.body.readUint8(2);
	const dataBytes = response.body.readUint32(4);
	if (dataBytes === 0 || dataBytes > lengthBytes) {
		throw createProtocolError(`READ of lengthBytes=${lengthBytes} returned dataBytes=${dataBytes}`);
	}
	return response.message.readBytes(dataOffset, dataBytes);
}
