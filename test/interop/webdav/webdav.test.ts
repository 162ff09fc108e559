import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { connectWebDav, type WebDavConnectionRequest } from "~/domain/connections/connect-webdav";
import { cancelSync } from "~/domain/sync/sync-source";
import { createHttpClient } from "~/services/http/http-client";
import type { WebDavShare } from "~/sources/webdav/propfind";
import { createWebDavFileTree } from "~/sources/webdav/webdav-file-tree";
import { createTestContext } from "~test/factories/context";
import { describeFileTreeContract, writeContractFiles } from "../file-tree-contract";
import { type RunningWebDavServer, startNginx, startRclone } from "./webdav-servers";

const sharedDirectory = mkdtempSync(join(tmpdir(), "webdav-share-"));

beforeAll(() => writeContractFiles(sharedDirectory));
afterAll(() => rmSync(sharedDirectory, { recursive: true }));

/** Connects as a user who types the address without a scheme. */
async function connectToShare(
	{ baseUrl, ...login }: WebDavShare,
	overrides: Partial<WebDavConnectionRequest> = {},
) {
	const context = await createTestContext();
	const source = await connectWebDav(context, {
		address: baseUrl.replace("http://", ""),
		name: "",
		...login,
		...overrides,
	});
	cancelSync(context, source.id);
	return source;
}

describe.each([
	["rclone", startRclone],
	["nginx", startNginx],
])("WebDAV on %s", (_serverName, startServer) => {
	let server: RunningWebDavServer;

	beforeAll(async () => {
		server = await startServer(sharedDirectory);
		return server.stop;
	});

	describeFileTreeContract(() =>
		createWebDavFileTree(createHttpClient(fetch), async () => server.share),
	);

	it("falls back from HTTPS and signs in with a non-ASCII password", async () => {
		expect((await connectToShare(server.share)).baseUrl).toBe(server.share.baseUrl);
	});

	it("reports a wrong password", async () => {
		await expect(connectToShare(server.share, { password: "wrong" })).rejects.toMatchObject({
			code: "auth_failed",
		});
	});

	it.each([
		["/dav/missing", "directory_not_found"],
		["/", "not_webdav"],
	])("reports the path %s as %s", async (path, code) => {
		const address = new URL(path, server.share.baseUrl).href;

		await expect(connectToShare(server.share, { address })).rejects.toMatchObject({ code });
	});
});

it("reports a self-signed certificate instead of falling back to HTTP", async () => {
	const server = await startRclone(sharedDirectory, { hasSelfSignedCertificate: true });
	onTestFinished(server.stop);

	await expect(connectToShare(server.share)).rejects.toMatchObject({ code: "certificate_invalid" });
});
