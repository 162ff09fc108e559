import { describe, expect, it, onTestFinished } from "vitest";
import { AppError } from "~/models/app-error";
import { createMemoryReader } from "~/services/memory-reader";
import type { RangeReader } from "~/services/range-reader";
import { nodeSmbPlatform } from "~test/fakes/node-smb-platform";
import { encodeAscii } from "../protocol/wire-format";
import { createRangeServer, type RangeServer } from "./range-server";

const FILE_PATH = "#1/[G] 100% a+b é.MP4";

async function openDigitReader(): Promise<RangeReader> {
	return createMemoryReader(encodeAscii("0123456789"));
}

function createTestServer(openReader = openDigitReader): RangeServer {
	const server = createRangeServer(nodeSmbPlatform, openReader);
	onTestFinished(server.close);
	return server;
}

async function fetchFile(init: RequestInit): Promise<Response> {
	return fetch(await createTestServer().getFileUrl(FILE_PATH), init);
}

describe("createRangeServer", () => {
	it("identifies a file by a 128-bit token and its extension", async () => {
		expect(await createTestServer().getFileUrl(FILE_PATH)).toMatch(
			/^http:\/\/127\.0\.0\.1:\d+\/[0-9a-f]{32}\.mp4$/,
		);
	});

	it.each([
		["bytes=2-4", 206, "bytes 2-4/10", "234"],
		["bytes=0-0", 206, "bytes 0-0/10", "0"],
		["bytes=7-", 206, "bytes 7-9/10", "789"],
		["bytes=-2", 206, "bytes 8-9/10", "89"],
		["bytes=8-99", 206, "bytes 8-9/10", "89"],
		["bytes=10-", 416, "bytes */10", ""],
		["bytes=-0", 416, "bytes */10", ""],
		["bytes=5-2", 200, null, "0123456789"],
		["bytes=0-1,4-5", 200, null, "0123456789"],
	])("answers Range: %s with status %i", async (range, status, contentRange, body) => {
		const response = await fetchFile({ headers: { range } });

		expect([response.status, response.headers.get("content-range"), await response.text()]).toEqual(
			[status, contentRange, body],
		);
	});

	it("answers HEAD with the size and the media type", async () => {
		const response = await fetchFile({ method: "HEAD" });

		expect(Object.fromEntries(response.headers)).toMatchObject({
			"accept-ranges": "bytes",
			"content-length": "10",
			"content-type": "video/mp4",
		});
	});

	it("refuses other methods", async () => {
		expect((await fetchFile({ method: "DELETE" })).status).toBe(405);
	});

	it("closes the connection of an oversized request", async () => {
		await expect(fetchFile({ headers: { padding: "x".repeat(9000) } })).rejects.toThrow(
			"fetch failed",
		);
	});

	it("does not serve a file by its path", async () => {
		const url = await createTestServer().getFileUrl("film.mp4");

		expect((await fetch(new URL("/film.mp4", url))).status).toBe(404);
	});

	it.each([
		["not_found", 404],
		["unreachable", 502],
	] as const)("maps the error %s to status %i", async (code, status) => {
		const server = createTestServer(() => Promise.reject(new AppError(code, "Open failed")));

		expect((await fetch(await server.getFileUrl(FILE_PATH))).status).toBe(status);
	});

	it("listens again after its listener has closed", async () => {
		const server = createTestServer();
		await server.getFileUrl(FILE_PATH);

		server.close();

		expect((await fetch(await server.getFileUrl(FILE_PATH))).status).toBe(200);
	});
});
