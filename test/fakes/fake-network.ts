import { createHttpClient } from "~/services/http/http-client";
import type { NetworkState } from "~/services/network-monitor";
import { createObservableStore } from "~/services/observable-store";

type RequestHandler = (request: Request) => Response | Promise<Response>;

/** The network members of `AppServices`. Requests reach mounted handlers and loopback, nothing else. */
export function createFakeNetworkServices() {
	const handlersByOrigin = new Map<string, RequestHandler>();
	const requests: Request[] = [];
	const secrets = new Map<string, string>();
	const networkMonitor = createObservableStore<NetworkState>({ isConnected: true, isWifi: true });

	async function fetchResponse(url: string, options: RequestInit): Promise<Response> {
		const { origin, hostname } = new URL(url);
		const request = new Request(url, options);
		const handleRequest = handlersByOrigin.get(origin) ?? (hostname === "127.0.0.1" ? fetch : null);
		requests.push(request);
		if (!handleRequest || !networkMonitor.getSnapshot().isConnected) {
			throw new TypeError("fetch failed");
		}
		return handleRequest(request);
	}

	return {
		httpClient: createHttpClient(fetchResponse),
		localNetworkPermission: {
			requestPermission: async (): Promise<boolean> => true,
			waitForOpenPrompt: async (): Promise<boolean> => false,
		},
		network: {
			fetchResponse,
			/** Every request so far, in order. */
			requests,
			mountServer(origin: string, handler: RequestHandler): void {
				handlersByOrigin.set(origin, handler);
			},
		},
		networkMonitor,
		secureStore: {
			secrets,
			getSecret: async (key: string) => secrets.get(key) ?? null,
			async setSecret(key: string, secret: string) {
				secrets.set(key, secret);
			},
			async deleteSecret(key: string) {
				secrets.delete(key);
			},
		},
	};
}
