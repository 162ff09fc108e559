import type { Fetch } from "~/services/http/http-client";
import type { NetworkMonitor, NetworkState } from "~/services/network-monitor";
import { createObservableStore, type ObservableStore } from "~/services/observable-store";
import { encodeHeadersInUrl } from "../servers/header-parameter";
import type { DeviceState } from "../servers/host-state";

/** A browser drops these from a request, and links set them. */
const FORBIDDEN_HEADER_PATTERN = /^(cookie|origin|referer|user-agent)$/i;

export function createPreviewNetworkMonitor(device: ObservableStore<DeviceState>): NetworkMonitor {
	const store = createObservableStore(getNetworkState(device.getSnapshot()));
	device.subscribe((state) => store.update(getNetworkState(state)));
	return store;
}

function getNetworkState({ connection }: DeviceState): NetworkState {
	return { isConnected: connection !== "offline", isWifi: connection === "wifi" };
}

/** Returns a `fetch` that fails while the device is offline and reports redirects as a phone does. */
export function createBrowserFetch(networkMonitor: NetworkMonitor): Fetch {
	return async (url, options) => {
		if (!networkMonitor.getSnapshot().isConnected) {
			throw new TypeError("The device is offline");
		}
		// A browser hides the target of a manual redirect, but tells where a followed one ended.
		const response = await fetch(encodeForbiddenHeaders(url, options.headers), {
			...options,
			redirect: "follow",
			cache: "no-store",
		});
		return response.redirected ? Response.redirect(response.url, 307) : response;
	};
}

function encodeForbiddenHeaders(url: string, headers: Record<string, string> = {}): string {
	const forbiddenHeaders = Object.entries(headers).filter(([name]) =>
		FORBIDDEN_HEADER_PATTERN.test(name),
	);
	return encodeHeadersInUrl({ url, headers: Object.fromEntries(forbiddenHeaders) });
}
