import { bytesToHex } from "@noble/hashes/utils.js";
import { splitFileName } from "~/formats/file-names/file-name";
import { getErrorCode } from "~/models/app-error";
import type { RangeReader } from "~/services/range-reader";
import { LOOPBACK_HOST, type TcpSocket } from "~/services/tcp-transport";
import type { SmbPlatform } from "../connect-share";
import { LazyResource } from "../lazy-resource";
import { writeFileResponse } from "./file-response";
import { readRequest, writeResponseHeader } from "./http-messages";

const TOKEN_BYTES = 16;

export interface RangeServer {
	getFileUrl(path: string): Promise<string>;
	close(): void;
}

/**
 * Serves files over loopback HTTP to the native player, thumbnailer and downloader. Other apps on
 * the phone can reach the port, so a file is served only under its own random token.
 */
export function createRangeServer(
	{ tcp, crypto }: SmbPlatform,
	openReader: (path: string) => Promise<RangeReader>,
): RangeServer {
	const targetByPath = new Map<string, string>();
	const pathByTarget = new Map<string, string>();
	const listener = new LazyResource(() => tcp.listenOnLoopback(handleConnection));

	function registerPath(path: string): string {
		const token = bytesToHex(crypto.createRandomBytes(TOKEN_BYTES));
		const target = `/${token}.${encodeURIComponent(splitFileName(path).extension)}`;
		targetByPath.set(path, target);
		pathByTarget.set(target, path);
		return target;
	}

	function handleConnection(socket: TcpSocket): void {
		// Once the header is sent, closing the socket early is HTTP's only way to report a failure.
		const closeSocket = (): void => socket.close();
		handleRequest(socket).then(closeSocket, closeSocket);
	}

	async function handleRequest(socket: TcpSocket): Promise<void> {
		const request = await readRequest(socket);
		if (!request) {
			return;
		}
		const path = pathByTarget.get(request.target);
		if (path === undefined) {
			return writeResponseHeader(socket, 404);
		}
		if (request.method !== "GET" && request.method !== "HEAD") {
			return writeResponseHeader(socket, 405, { Allow: "GET, HEAD" });
		}
		return openReader(path).then(
			(reader) => writeFileResponse(socket, request, reader).finally(() => reader.close()),
			(error) => writeResponseHeader(socket, getErrorCode(error) === "not_found" ? 404 : 502),
		);
	}

	return {
		async getFileUrl(path) {
			const { port } = await listener.getValue();
			return `http://${LOOPBACK_HOST}:${port}${targetByPath.get(path) ?? registerPath(path)}`;
		},
		close: () => listener.close(),
	};
}
