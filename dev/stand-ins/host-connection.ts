import { createObservableStore, type ObservableStore } from "~/services/observable-store";
import {
	CONTROL_URL_STORAGE_KEY,
	type DeviceState,
	type HostState,
	INITIAL_DEVICE_STATE,
} from "../servers/host-state";

export interface HostConnection {
	/** Follows the control page. */
	device: ObservableStore<DeviceState>;
	/** The servers that a scenario can connect to at startup: none if no host is running. */
	servers: HostState["servers"];
}

/** Observes the stand-in host. Without one, the device keeps its initial state. */
export async function connectToHost(): Promise<HostConnection> {
	const device = createObservableStore(INITIAL_DEVICE_STATE);
	const controlUrl =
		sessionStorage.getItem(CONTROL_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_CONTROL_URL;
	if (!controlUrl) {
		return { device, servers: {} };
	}
	return new Promise((resolve) => {
		const events = new EventSource(`${controlUrl}/events`);
		events.addEventListener("message", (event) => {
			const state: HostState = JSON.parse(event.data);
			device.update(state.device);
			resolve({ device, servers: getAvailableServers(state) });
		});
		events.addEventListener("error", () => resolve({ device, servers: {} }));
	});
}

function getAvailableServers({ device, servers }: HostState): HostState["servers"] {
	const entries = device.connection === "offline" ? [] : Object.entries(servers);
	return Object.fromEntries(entries.filter(([, server]) => server.faultMode === "none"));
}
