import { beforeEach, describe, expect, it } from "vitest";
import { getSource, listSourceSummaries, updateSource } from "~/database/source-repository";
import { createWebDavServer, type WebDavServer } from "~dev/servers/webdav-server";
import { createTestContext, type TestContext } from "~test/factories/context";
import { listStoredVideos } from "~test/factories/stored-items";
import { syncSource } from "../sync/sync-source";
import { connectWebDav, type WebDavConnectionRequest } from "./connect-webdav";

let context: TestContext;
let server: WebDavServer;

beforeEach(async () => {
	context = await createTestContext();
	server = createWebDavServer();
	context.network.mountServer("http://nas", server.app.fetch);
});

async function connectAndSync(overrides: Partial<WebDavConnectionRequest> = {}) {
	const source = await connectWebDav(context, {
		address: "nas/dav/",
		...server.login,
		name: "",
		...overrides,
	});
	await syncSource(context, source.id);
	return source;
}

async function listVideoTitles(): Promise<string[]> {
	return (await listStoredVideos(context)).map(({ title }) => title).sort();
}

describe("adding a share", () => {
	it("lists the share's videos", async () => {
		await connectAndSync();

		expect(await listVideoTitles()).toEqual([
			"Day #2 100% sun",
			"Red Country",
			"Slow Water",
			"京都の夜",
		]);
	});

	it("lists the rest of a share with a forbidden directory", async () => {
		server.forbiddenPaths.push("Trips");

		await connectAndSync();

		expect(await listVideoTitles()).toEqual(["Red Country", "Slow Water"]);
	});

	it.each([
		["nas/dav", "nas"],
		["nas/dav/Films", "Films"],
	])("names the share at %s %s", async (address, expectedName) => {
		expect((await connectAndSync({ address })).name).toBe(expectedName);
	});

	it("probes HTTPS and then HTTP without credentials", async () => {
		await connectAndSync();

		const probes = context.network.requests
			.slice(0, 2)
			.map(({ url, headers }) => [url, headers.get("Authorization")]);
		expect(probes).toEqual([
			["https://nas/dav/", null],
			["http://nas/dav/", null],
		]);
	});

	it("stores the HTTPS address that its host redirects to", async () => {
		context.network.mountServer("http://nas", () => Response.redirect("https://nas/dav/", 301));
		context.network.mountServer("https://nas", server.app.fetch);

		expect((await connectAndSync({ address: "http://nas/dav" })).baseUrl).toBe("https://nas/dav");
	});

	it("keeps credentials in the address out of the database", async () => {
		const { username, password } = server.login;

		const source = await connectAndSync({
			address: `http://${username}:${password}@nas/dav`,
			username: "",
			password: "",
		});

		expect(source).toMatchObject({ baseUrl: "http://nas/dav", name: "nas", username });
	});

	it.each([
		[{ password: "wrong" }, "auth_failed"],
		[{ address: "nas/dav/Missing" }, "directory_not_found"],
		[{ address: "nas" }, "not_webdav"],
		[{ address: "other-nas/dav" }, "unreachable"],
	])("rejects %j with %s", async (overrides, code) => {
		await expect(connectAndSync(overrides)).rejects.toMatchObject({ code });
	});

	it.each([
		[{ status: 200 }, "not_webdav"],
		[{ status: 401, headers: { "WWW-Authenticate": 'Digest realm="Basic files"' } }, "digest_only"],
		[
			{ status: 401, headers: { "WWW-Authenticate": 'Digest realm="a", Basic realm="a"' } },
			"auth_failed",
		],
	])("rejects a server that answers %j with %s", async (responseOptions, code) => {
		context.network.mountServer("http://nas", () => new Response("<html>", responseOptions));

		await expect(connectAndSync()).rejects.toMatchObject({ code });
	});

	it("stores no source after a failed test", async () => {
		await Promise.allSettled([connectAndSync({ password: "wrong" })]);

		expect(await listSourceSummaries(context.database)).toEqual([]);
	});
});

describe("editing a share", () => {
	it("keeps the saved password when the field is blank", async () => {
		const source = await connectAndSync();

		await connectAndSync({ source, password: "" });

		expect([...context.secureStore.secrets.values()]).toEqual([server.login.password]);
	});

	it.each(["http://other-nas", "http://nas:8080"])(
		"asks for the password again at %s",
		async (origin) => {
			const source = await connectAndSync();
			context.network.mountServer(origin, server.app.fetch);

			await expect(
				connectAndSync({ source, address: `${origin}/dav`, password: "" }),
			).rejects.toMatchObject({ code: "password_required" });
		},
	);

	it("keeps the items, and so their history, at a new host", async () => {
		const source = await connectAndSync();
		const expectedIds = (await listStoredVideos(context)).map(({ id }) => id);
		context.network.mountServer("http://other-nas", server.app.fetch);

		await connectAndSync({ source, address: "other-nas/dav" });

		expect((await listStoredVideos(context)).map(({ id }) => id)).toEqual(expectedIds);
	});

	it("clears auth_failed when signing in again", async () => {
		const { id } = await connectAndSync();
		await updateSource(context.database, id, { status: "auth_failed" });

		const source = await connectAndSync({ source: await getSource(context.database, id) });

		expect(source.status).toBe("ok");
	});
});
