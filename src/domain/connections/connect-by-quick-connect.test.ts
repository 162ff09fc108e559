import { describe, expect, it, vi } from "vitest";
import { approveQuickConnect } from "~dev/servers/media-server/routes/quick-connect-routes";
import { type MountedServer, mountMediaServer, SERVER_URL } from "~test/factories/media-servers";
import { connectByQuickConnect } from "./connect-by-quick-connect";

function startConnection(
	{ context }: MountedServer,
	onCode: (code: string) => void,
	signal = new AbortController().signal,
) {
	return connectByQuickConnect(context, { address: SERVER_URL, signal, onCode });
}

describe("connectByQuickConnect", () => {
	it("saves the source for the user who approves the code", async () => {
		const server = await mountMediaServer("jellyfin");

		const source = await startConnection(server, (code) => approveQuickConnect(server.state, code));

		expect(source).toMatchObject({ type: "server_a", username: "family" });
	});

	it("keeps polling through a lost connection", async () => {
		const server = await mountMediaServer("jellyfin");
		const { networkMonitor } = server.context;
		vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
		const pendingSource = startConnection(server, (code) => {
			networkMonitor.update({ isConnected: false });
			approveQuickConnect(server.state, code);
		});
		await vi.advanceTimersByTimeAsync(5000);

		networkMonitor.update({ isConnected: true });
		await vi.advanceTimersByTimeAsync(2000);

		expect((await pendingSource).status).toBe("ok");
	});

	it("reports an expired code", async () => {
		const server = await mountMediaServer("jellyfin");

		const result = startConnection(server, () => server.state.quickConnectBySecret.clear());

		await expect(result).rejects.toMatchObject({ code: "quick_connect_expired" });
	});

	it.each(["jellyfin", "emby"] as const)("reports that %s does not offer it", async (product) => {
		const server = await mountMediaServer(product);
		server.state.policy.isQuickConnectEnabled = false;

		await expect(startConnection(server, vi.fn())).rejects.toMatchObject({
			code: "quick_connect_unavailable",
		});
	});

	it("stops when its signal aborts", async () => {
		const server = await mountMediaServer("jellyfin");
		const controller = new AbortController();

		const result = startConnection(server, () => controller.abort(), controller.signal);

		await expect(result).rejects.toMatchObject({ name: "AbortError" });
	});
});
