import type { WritableStore } from "~/services/observable-store";
import { type DeviceState, type FaultMode, getServerState, type HostState } from "./host-state";

/** The operations of the control page. Tests call them directly. */
export interface HostControls<ServerName extends string = string> {
	setFaultMode(serverName: ServerName, faultMode: FaultMode): void;
	setLatency(latencyMs: number): void;
	updateDevice(changes: Partial<DeviceState>): void;
}

export function createHostControls(store: WritableStore<HostState>): HostControls {
	return {
		setFaultMode(serverName, faultMode) {
			const state = store.getSnapshot();
			const server = { ...getServerState(state, serverName), faultMode };
			store.update({ servers: { ...state.servers, [serverName]: server } });
		},
		setLatency: (latencyMs) => store.update({ latencyMs }),
		updateDevice: (changes) =>
			store.update({ device: { ...store.getSnapshot().device, ...changes } }),
	};
}
