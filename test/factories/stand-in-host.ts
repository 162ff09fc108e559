import { onTestFinished } from "vitest";
import { type StandInHost, startStandInHost } from "~dev/servers/stand-in-host";

/** Starts the stand-in servers on ephemeral ports until the current test ends. */
export async function startTestHost(): Promise<StandInHost> {
	const host = await startStandInHost();
	onTestFinished(host.close);
	return host;
}
