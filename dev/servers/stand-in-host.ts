import { createObservableStore, type ObservableStore } from "~/services/observable-store";
import { createControlApp } from "./control-app";
import { createGateway } from "./gateway";
import { createHostControls, type HostControls } from "./host-controls";
import {
	getServerState,
	type HostState,
	INITIAL_DEVICE_STATE,
	type ServerState,
} from "./host-state";
import { startLoopbackServer } from "./loopback-server";
import { createStandInServers, type StandInServer } from "./stand-in-servers";

type StandInServers = ReturnType<typeof createStandInServers>;
type ServerName = keyof StandInServers;

interface HostOptions {
	/** The servers take the ports that follow it. Without it, every port is ephemeral. */
	controlPort?: number;
	latencyMs?: number;
}

export interface StandInHost extends HostControls<ServerName> {
	controlUrl: string;
	servers: StandInServers;
	state: ObservableStore<HostState>;
	/** Returns the address that a user types for the server. */
	getUrl(serverName: ServerName): string;
	close(): Promise<void>;
}

/** Starts the control page and every stand-in server, each on its own loopback origin. */
export async function startStandInHost({
	controlPort,
	latencyMs = 0,
}: HostOptions = {}): Promise<StandInHost> {
	const servers = createStandInServers();
	const store = createObservableStore<HostState>({
		device: INITIAL_DEVICE_STATE,
		latencyMs,
		servers: {},
	});
	const controls = createHostControls(store);
	const controlListener = await startLoopbackServer(
		createControlApp(store, controls).fetch,
		controlPort,
	);
	const listeners = [controlListener];

	for (const [name, standIn] of Object.entries<StandInServer>(servers)) {
		const { app, title, login, addressScheme = "http", addressPath = "" } = standIn;
		const gateway = createGateway(app, () => ({
			faultMode: getServerState(store.getSnapshot(), name).faultMode,
			latencyMs: store.getSnapshot().latencyMs,
		}));
		const listener = await startLoopbackServer(
			gateway.fetch,
			controlPort && controlPort + listeners.length,
		);
		const server: ServerState = {
			title,
			login,
			url: listener.origin.replace("http", addressScheme) + addressPath,
			faultMode: "none",
		};
		listeners.push(listener);
		store.update({ servers: { ...store.getSnapshot().servers, [name]: server } });
	}

	return {
		...controls,
		controlUrl: controlListener.origin,
		servers,
		state: store,
		getUrl: (serverName) => getServerState(store.getSnapshot(), serverName).url,
		async close() {
			await Promise.all(listeners.map((listener) => listener.close()));
		},
	};
}
