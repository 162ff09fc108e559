import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";

const LOOPBACK_ADDRESS = "127.0.0.1";
const EPHEMERAL_PORT = 0;

export interface LoopbackServer {
	origin: string;
	close(): Promise<void>;
}

/** Serves `handleRequest` on `preferredPort`, or on an ephemeral port if that is absent or in use. */
export async function startLoopbackServer(
	handleRequest: Parameters<typeof getRequestListener>[0],
	preferredPort = EPHEMERAL_PORT,
): Promise<LoopbackServer> {
	const server = createServer(getRequestListener(handleRequest, { overrideGlobalObjects: false }));
	const listenOnPort = (port: number): Promise<unknown> =>
		once(server.listen(port, LOOPBACK_ADDRESS), "listening");
	await listenOnPort(preferredPort).catch(() => listenOnPort(EPHEMERAL_PORT));

	return {
		origin: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
		async close() {
			server.close().closeAllConnections();
			await once(server, "close");
		},
	};
}
