import { splitFileName } from "~/formats/file-names/file-name";
import type { RangeReader } from "~/services/range-reader";
import type { TcpSocket } from "~/services/tcp-transport";
import {
	type ByteRange,
	type HttpRequest,
	parseByteRange,
	writeResponseHeader,
} from "./http-messages";

// 1 MiB in flight sustains 400 Mbit/s at a 20 ms round trip, and is all that a seek discards.
const BLOCK_BYTES = 256 * 1024;
const READ_AHEAD_BLOCK_COUNT = 4;

/** AVPlayer selects its parser by media type. The other consumers inspect the content. */
const MEDIA_TYPE_BY_EXTENSION = new Map([
	["3gp", "video/3gpp"],
	["m4v", "video/mp4"],
	["mov", "video/quicktime"],
	["mp4", "video/mp4"],
	["ts", "video/mp2t"],
]);

export async function writeFileResponse(
	socket: TcpSocket,
	request: HttpRequest,
	reader: RangeReader,
): Promise<void> {
	const { sizeBytes } = reader;
	const requestedRange = parseByteRange(request.rangeHeader, sizeBytes);
	const { startOffset, endOffset } = requestedRange ?? { startOffset: 0, endOffset: sizeBytes };
	if (requestedRange && startOffset >= endOffset) {
		return writeResponseHeader(socket, 416, { "Content-Range": `bytes */${sizeBytes}` });
	}
	const { extension } = splitFileName(request.target);
	await writeResponseHeader(socket, requestedRange ? 206 : 200, {
		"Accept-Ranges": "bytes",
		"Content-Type": MEDIA_TYPE_BY_EXTENSION.get(extension) ?? "application/octet-stream",
		"Content-Length": endOffset - startOffset,
		...(requestedRange && {
			"Content-Range": `bytes ${startOffset}-${endOffset - 1}/${sizeBytes}`,
		}),
	});
	if (request.method === "GET") {
		await writeBody(socket, reader, { startOffset, endOffset });
	}
}

/** Each write waits for the player, and rejects once it has disconnected, which ends the reads. */
async function writeBody(
	socket: TcpSocket,
	reader: RangeReader,
	{ startOffset, endOffset }: ByteRange,
): Promise<void> {
	const pendingBlocks: Promise<Uint8Array>[] = [];
	let offset = startOffset;

	function takeNextBlock(): Promise<Uint8Array> | undefined {
		while (offset < endOffset && pendingBlocks.length < READ_AHEAD_BLOCK_COUNT) {
			const pendingBlock = reader.readRange(offset, Math.min(BLOCK_BYTES, endOffset - offset));
			pendingBlock.catch(() => socket.close());
			pendingBlocks.push(pendingBlock);
			offset += BLOCK_BYTES;
		}
		return pendingBlocks.shift();
	}

	try {
		for (let block = takeNextBlock(); block; block = takeNextBlock()) {
			await socket.write(await block);
		}
	} finally {
		// The caller closes the reader next, so no read may remain in flight.
		await Promise.allSettled(pendingBlocks);
	}
}
