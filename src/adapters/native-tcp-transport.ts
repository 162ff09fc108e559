import { AppState } from "react-native";
import TcpSockets from "react-native-tcp-socket";
import { AppError } from "~/models/app-error";
import {
	LOOPBACK_HOST,
	type TcpListener,
	type TcpSocket,
	type TcpTransport,
} from "~/services/tcp-transport";

const LOOPBACK_CONNECT_TIMEOUT_MS = 1000;

type ConnectionListener = (socket: TcpSocket) => void;

export const nativeTcpTransport: TcpTransport = { connect: connectSocket, listenOnLoopback };

function connectSocket(host: string, port: number, timeoutMs: number): Promise<TcpSocket> {
	return new Promise((resolve, reject) => {
		const socket = TcpSockets.createConnection({ host, port, connectTimeout: timeoutMs }, () => {
			clearTimeout(timer);
			if (!socket.destroyed) {
				resolve(wrapSocket(socket.setNoDelay(true)));
			}
		});
		// `connectTimeout` excludes name resolution, and its error has no code to identify it by.
		const timer = setTimeout(() => {
			reject(new AppError("timeout", `Connecting to port=${port} exceeded timeoutMs=${timeoutMs}`));
			socket.destroy();
		}, timeoutMs);
		socket.once("error", (cause) => {
			clearTimeout(timer);
			reject(new AppError("unreachable", `Connecting to port=${port} failed`, { cause }));
		});
	});
}

function wrapSocket(socket: TcpSockets.Socket): TcpSocket {
	let isClosed = false;
	// iOS never reports the writes that are pending when a socket closes.
	const pendingWriteRejectors = new Set<(error: Error) => void>();
	const closed = new Promise<void>((resolve) => {
		function handleClose(): void {
			isClosed = true;
			for (const rejectWrite of pendingWriteRejectors) {
				rejectWrite(new Error("Socket closed during a write"));
			}
			resolve();
		}
		// `end` precedes `close`. Android has released the socket by then, and a write would crash.
		socket.once("end", handleClose).once("close", handleClose).once("error", handleClose);
	});

	return {
		write: (bytes) =>
			new Promise((resolve, reject) => {
				if (isClosed) {
					throw new Error("Socket closed before a write");
				}
				pendingWriteRejectors.add(reject);
				socket.write(bytes, undefined, (error) => {
					pendingWriteRejectors.delete(reject);
					return error ? reject(error) : resolve();
				});
			}),
		// `data` is a string only after `setEncoding`.
		onData: (listener) => socket.on("data", (data) => listener(data as Uint8Array)),
		onClose: (listener) => void closed.then(listener),
		close() {
			if (!isClosed) {
				socket.destroy();
			}
		},
	};
}

function startServer(port: number, onConnection: ConnectionListener): Promise<TcpSockets.Server> {
	return new Promise((resolve, reject) => {
		const server = TcpSockets.createServer({ noDelay: true }, (socket) =>
			onConnection(wrapSocket(socket)),
		);
		server.once("error", reject);
		server.listen({ host: LOOPBACK_HOST, port }, () => resolve(server));
	});
}

function stopServer(server: TcpSockets.Server): void {
	// Android throws on its executor thread if a server is closed twice.
	if (server.listening) {
		server.close();
	}
}

async function listenOnLoopback(onConnection: ConnectionListener): Promise<TcpListener> {
	let server = await startServer(0, onConnection);
	const port = Number(server.address()?.port);

	// iOS reclaims a suspended app's listening socket without an event (Apple TN2277). A paused
	// player still holds its URL, so the replacement binds the same port.
	async function restoreServer(): Promise<void> {
		try {
			(await connectSocket(LOOPBACK_HOST, port, LOOPBACK_CONNECT_TIMEOUT_MS)).close();
		} catch {
			stopServer(server);
			// If the port is taken, the stopped server stays and `isOpen` reports it.
			server = await startServer(port, onConnection).catch(() => server);
		}
	}
	const subscription = AppState.addEventListener("change", (state) => {
		if (state === "active") {
			void restoreServer();
		}
	});

	return {
		port,
		isOpen: () => server.listening,
		close() {
			subscription.remove();
			stopServer(server);
		},
	};
}
