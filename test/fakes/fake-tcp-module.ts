import { type AddressInfo, connect, createServer, type Server, type Socket } from "node:net";

/** The size of the read buffer in TcpSocketClient.java. */
const MAX_EVENT_BYTES = 16_384;

type EventSender = (eventName: string, event: object) => void;

/** The native module of react-native-tcp-socket on Node sockets: data crosses it as base64. */
export class FakeTcpModule {
	private readonly sockets = new Map<number, Socket>();
	private readonly servers = new Map<number, Server>();
	private acceptedCount = 0;

	constructor(private readonly sendEvent: EventSender) {}

	connect(id: number, host: string, port: number): void {
		this.addSocket(
			id,
			connect(port, host, () => this.sendEvent("connect", { id, connection: {} })),
		);
	}

	listen(id: number, { host, port }: { host: string; port: number }): void {
		const server = createServer((socket) => {
			this.acceptedCount += 1;
			const socketId = -this.acceptedCount;
			this.addSocket(socketId, socket);
			this.sendEvent("connection", { id, info: { id: socketId, connection: {} } });
		});
		this.servers.set(id, server);
		server.on("error", (error) => this.sendEvent("error", { id, error: error.message }));
		server.listen(port, host, () => {
			const localPort = (server.address() as AddressInfo).port;
			this.sendEvent("listening", { id, connection: { localAddress: host, localPort } });
		});
	}

	/** As on iOS, a failed write gets no `written` event. */
	write(id: number, base64: string, msgId: number): void {
		this.sockets.get(id)?.write(base64, "base64", (error) => {
			if (!error) {
				this.sendEvent("written", { id, msgId });
			}
		});
	}

	setNoDelay(id: number, noDelay: boolean): void {
		this.sockets.get(id)?.setNoDelay(noDelay);
	}

	end(id: number): void {
		this.destroy(id);
	}

	destroy(id: number): void {
		this.sockets.get(id)?.destroy();
	}

	close(id: number): void {
		this.servers.get(id)?.close();
	}

	/** Closes every listening socket without an event, as iOS does to a suspended app. */
	reclaimServers(): void {
		for (const server of this.servers.values()) {
			server.close();
		}
	}

	private addSocket(id: number, socket: Socket): void {
		this.sockets.set(id, socket);
		socket.on("data", (chunk: Buffer) => {
			for (let offset = 0; offset < chunk.length; offset += MAX_EVENT_BYTES) {
				this.sendEvent("data", {
					id,
					data: chunk.toString("base64", offset, offset + MAX_EVENT_BYTES),
				});
			}
		});
		socket.on("end", () => this.sendEvent("end", { id }));
		socket.on("error", (error) => this.sendEvent("error", { id, error: error.message }));
		socket.on("close", () => this.sendEvent("close", { id }));
	}
}

/** react-native-quick-base64, with Node's native codec in place of the library's. */
export const fakeQuickBase64 = {
	toByteArray: (base64: string): Uint8Array => new Uint8Array(Buffer.from(base64, "base64")),
	fromByteArray: (bytes: Uint8Array): string =>
		Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString("base64"),
};
