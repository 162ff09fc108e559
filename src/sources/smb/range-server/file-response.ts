import { splitFileName } from "~/formats/file-names/file-name";
import type { RangeReader } from "~/services/range-reader";
import type { TcpSocket } from "~/services/tcp-transport";
import { copyRange } from "./copy-range";
import { parseByteRange, type RangeRequest, writeResponseHeader } from "./http-messages";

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
	request: RangeRequest,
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
		await copyRange(reader, { startOffset, endOffset }, (block) => socket.write(block));
	}
}
