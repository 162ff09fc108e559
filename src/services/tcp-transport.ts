export const LOOPBACK_HOST = "127.0.0.1";

export interface TcpSocket {
	/** Resolves once the system has taken `bytes`, and rejects if the socket closes first. */
	write(bytes: Uint8Array): Promise<void>;
	onData(listener: (bytes: Uint8Array) => void): void;
	/** `listener` runs once, whichever side closes the socket and also after a socket error. */
	onClose(listener: () => void): void;
	close(): void;
}

export interface TcpListener {
	readonly port: number;
	isOpen(): boolean;
	close(): void;
}

export interface TcpTransport {
	/** Rejects with the `AppError` code `unreachable` or `timeout`. */
	connect(host: string, port: number, timeoutMs: number): Promise<TcpSocket>;
	/** Listens on a free port of `LOOPBACK_HOST`. */
	listenOnLoopback(onConnection: (socket: TcpSocket) => void): Promise<TcpListener>;
}
