import crypto from "node:crypto";
import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { createOpenSslPrimitives } from "~/adapters/openssl-primitives";
import { AppError } from "~/models/app-error";
import { LOOPBACK_HOST, type TcpSocket, type TcpTransport } from "~/services/tcp-transport";
import { startForegroundTimer } from "~/services/timer";
import type { SmbPlatform } from "~/sources/smb/connect-share";

function wrapSocket(socket: Socket): TcpSocket {
	socket.setNoDelay().on("error", () => socket.destroy());
	return {
		write: (bytes) =>
			new Promise((resolve, reject) =>
				socket.write(bytes, (error) => (error ? reject(error) : resolve())),
			),
		onData: (listener) => socket.on("data", listener),
		onClose: (listener) => socket.once("close", listener),
		close: () => socket.destroy(),
	};
}

const nodeTcpTransport: TcpTransport = {
	async connect(host, port) {
		const socket = connect({ host, port });
		await once(socket, "connect").catch((cause) => {
			throw new AppError("unreachable", `Connecting to port=${port} failed`, { cause });
		});
		return wrapSocket(socket);
	},
	async listenOnLoopback(onConnection) {
		const server = createServer((socket) => onConnection(wrapSocket(socket)));
		await once(server.listen(0, LOOPBACK_HOST), "listening");
		return {
			port: (server.address() as AddressInfo).port,
			isOpen: () => server.listening,
			close: () => server.close(),
		};
	},
};

export const nodeSmbPlatform: SmbPlatform = {
	tcp: nodeTcpTransport,
	crypto: createOpenSslPrimitives(crypto),
	startTimer: startForegroundTimer,
};
