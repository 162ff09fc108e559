import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";
import { setTimeout } from "node:timers/promises";
import { LOOPBACK_HOST } from "~/services/tcp-transport";

const POLL_INTERVAL_MS = 25;
const STARTUP_TIMEOUT_MS = 30_000;

export async function findFreePort(): Promise<number> {
	const server = createServer().listen(0, LOOPBACK_HOST);
	await once(server, "listening");
	const { port } = server.address() as AddressInfo;
	await once(server.close(), "close");
	return port;
}

/** Resolves once a server accepts connections on the loopback `port`. */
export async function waitForPort(port: number): Promise<void> {
	const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
	while (!(await isPortOpen(port))) {
		if (Date.now() > deadlineMs) {
			throw new Error(`Nothing listens on port=${port} after timeoutMs=${STARTUP_TIMEOUT_MS}`);
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
}

async function isPortOpen(port: number): Promise<boolean> {
	const socket = connect(port, LOOPBACK_HOST);
	const [attempt] = await Promise.allSettled([once(socket, "connect")]);
	socket.destroy();
	return attempt.status === "fulfilled";
}
