/** What the control page sets. The host, the preview and the tests share these types. */
import { z } from "zod";

export const faultModeSchema = z.enum(["none", "slow", "hanging", "unreachable", "refusing"]);

export const deviceStateSchema = z.object({
	connection: z.enum(["wifi", "cellular", "offline"]),
	isLowOnSpace: z.boolean(),
	hasFolderGrant: z.boolean(),
});

export type FaultMode = z.infer<typeof faultModeSchema>;
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const INITIAL_DEVICE_STATE: DeviceState = {
	connection: "wifi",
	isLowOnSpace: false,
	hasFolderGrant: true,
};

/** The `sessionStorage` key under which a test passes its host's control URL to the preview. */
export const CONTROL_URL_STORAGE_KEY = "stand-in-control-url";

export interface Login {
	username: string;
	password: string;
}

export interface ServerState {
	title: string;
	/** What a user types into the app's form. */
	url: string;
	login?: Login;
	faultMode: FaultMode;
}

export interface HostState {
	device: DeviceState;
	/** Added to every response of every server. */
	latencyMs: number;
	servers: Record<string, ServerState>;
}

export function getServerState({ servers }: HostState, serverName: string): ServerState {
	const server = servers[serverName];
	if (!server) {
		throw new Error(`No stand-in server has serverName=${serverName}`);
	}
	return server;
}
