import { Hono } from "hono";
import { describe, expect, it } from "vitest";
import { parseHttpAddress } from "~/formats/addresses/http-address";
import { createMediaServer } from "~dev/servers/media-server/media-server";
import { createFakeNetworkServices } from "~test/fakes/fake-network";
import { identifyServer } from "./identify-server";

type Handler = (request: Request) => Response | Promise<Response>;

const jellyfin = createMediaServer("jellyfin").app;
const emby = createMediaServer("emby").app;
const prefixedJellyfin = new Hono()
	.route("/jellyfin", jellyfin)
	.get("/jellyfin/web/", (context) => context.html("<html></html>"))
	.all("*", (context) => context.redirect("/jellyfin/web/"));

function identifyAddress(address: string, handlersByOrigin: Record<string, Handler>) {
	const { httpClient, network } = createFakeNetworkServices();
	for (const [origin, handler] of Object.entries(handlersByOrigin)) {
		network.mountServer(origin, handler);
	}
	return identifyServer(httpClient, parseHttpAddress(address));
}

describe("identifyServer", () => {
	it.each([
		["nas:8096", "http://nas:8096", jellyfin],
		[" 192.168.1.20 ", "http://192.168.1.20:8096", jellyfin],
		["https://media.example/", "https://media.example", jellyfin],
		["media.example/web/", "https://media.example", jellyfin],
		["https://media.example/web/index.html#/home.html", "https://media.example", jellyfin],
		["https://media.example/jellyfin/", "https://media.example/jellyfin", prefixedJellyfin],
		["https://media.example", "https://media.example/jellyfin", prefixedJellyfin],
		["nas:8096", "http://nas:8096/emby", emby],
		["nas:8096/emby/", "http://nas:8096/emby", emby],
		["http://emby", "http://emby/emby", emby],
	])("resolves %j to %s", async (address, baseUrl, app) => {
		const server = await identifyAddress(address, { [new URL(baseUrl).origin]: app.fetch });

		expect(server.baseUrl).toBe(baseUrl);
	});

	it.each([
		{ app: jellyfin, type: "server_a", name: "Living room" },
		{ app: emby, type: "server_b", name: "Attic" },
	])("detects $type", async ({ app, type, name }) => {
		const server = await identifyAddress("nas:8096", { "http://nas:8096": app.fetch });

		expect(server).toMatchObject({ type, name });
	});

	it("adopts a redirect to HTTPS", async () => {
		const server = await identifyAddress("http://media.example", {
			"http://media.example": ({ url }) => Response.redirect(url.replace("http:", "https:")),
			"https://media.example": jellyfin.fetch,
		});

		expect(server.baseUrl).toBe("https://media.example");
	});

	it("does not adopt a redirect to HTTP", async () => {
		const server = await identifyAddress("https://media.example", {
			"https://media.example": ({ url }) => Response.redirect(url.replace("https:", "http:")),
			"http://media.example": jellyfin.fetch,
		});

		expect(server.baseUrl).toBe("https://media.example");
	});

	it.each<[string, string, Handler]>([
		["a web page", "not_a_media_server", () => new Response("<html></html>")],
		["another JSON API", "not_a_media_server", () => Response.json({ status: "ok" })],
		["a login prompt", "not_a_media_server", () => new Response(null, { status: 401 })],
		["a starting server", "server_error", () => Response.json({ startupWizardCompleted: false })],
		["status 503", "server_error", () => new Response(null, { status: 503 })],
		[
			"an untrusted certificate",
			"certificate_invalid",
			() => Promise.reject(new Error("self-signed certificate")),
		],
	])("reports %s as %s", async (_description, code, handler) => {
		const result = identifyAddress("media.example", { "https://media.example": handler });

		await expect(result).rejects.toMatchObject({ code });
	});
});
