import { eq } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { mediaItems } from "~/database/schema/media-items";
import { createTestContext } from "~test/factories/context";
import {
	addLinkedVideo,
	addSharedVideo,
	createLinkFixture,
	createVideoBytes,
	downloadVideo,
	FAULT_OFFSET,
	FILE_SERVER_URL,
	readDownloadedBytes,
	VIDEO_SIZE_BYTES,
} from "~test/factories/downloads";
import { startTestHost } from "~test/factories/stand-in-host";
import type { FakeFileServer } from "~test/fakes/fake-file-server";
import { connectWebDav } from "../connections/connect-webdav";
import { syncSource } from "../sync/sync-source";
import { resumeDownloads, resumeInterruptedDownloads } from "./download-queue";
import { planDownload } from "./plan-download";

const RESERVE_BYTES = 200_000_000;

async function createInterruptedFixture(serverOptions?: Partial<FakeFileServer>) {
	const fixture = await createLinkFixture(serverOptions);
	fixture.server.setFault("reset");
	await downloadVideo(fixture.context, fixture.item);
	fixture.server.setFault(null);
	return fixture;
}

describe("an interrupted download", () => {
	it.each(["reset", "close"] as const)("is paused after a %s at 40 percent", async (fault) => {
		const { context, server, item } = await createLinkFixture();
		server.setFault(fault);

		expect(await downloadVideo(context, item)).toMatchObject({
			state: "paused",
			bytesDone: FAULT_OFFSET,
		});
	});

	it.each([
		["continues if the server supports ranges", {}, FAULT_OFFSET],
		["restarts if the server ignores Range", { supportsRanges: false }, 0],
		["restarts if the server has no validator", { hasEntityTag: false }, 0],
		["restarts if the length is unknown", { supportsRanges: false, hasLength: false }, 0],
	])("%s", async (_name, serverOptions, expectedOffset) => {
		const { context, server, item, bytes } = await createInterruptedFixture(serverOptions);

		await resumeInterruptedDownloads(context);

		expect(await readDownloadedBytes(context, item)).toEqual(bytes);
		expect(server.startOffsets).toEqual([0, expectedOffset]);
	});

	it("restarts if the file was replaced by one of the same size", async () => {
		const { context, server, item, path } = await createInterruptedFixture();
		const newBytes = createVideoBytes("replacement");
		server.writeFile(path, newBytes);

		await resumeInterruptedDownloads(context);

		expect(await readDownloadedBytes(context, item)).toEqual(newBytes);
	});

	it("restarts if the file is replaced between the probe and the transfer", async () => {
		const { context, server, item, path } = await createInterruptedFixture();
		const newBytes = createVideoBytes("replacement");
		context.network.mountServer(FILE_SERVER_URL, (request) => {
			if (request.headers.get("Range") === `bytes=${FAULT_OFFSET}-`) {
				server.writeFile(path, newBytes);
			}
			return server.handleRequest(request);
		});

		await resumeInterruptedDownloads(context);

		expect(await readDownloadedBytes(context, item)).toEqual(newBytes);
	});
});

describe("the space rule", () => {
	it.each([
		[0, { state: "failed", error: "not_enough_space", bytesDone: 0 }],
		[1, { state: "done" }],
	])("with %i bytes above bytesTotal plus 200 MB gives %o", async (spareBytes, expectedStatus) => {
		const { context, item } = await createLinkFixture();
		context.fileStorage.freeSpaceBytes = VIDEO_SIZE_BYTES + RESERVE_BYTES + spareBytes;

		expect(await downloadVideo(context, item)).toMatchObject(expectedStatus);
	});

	it("counts the partial file as free space", async () => {
		const { context, item, bytes } = await createInterruptedFixture();
		context.fileStorage.freeSpaceBytes = VIDEO_SIZE_BYTES - FAULT_OFFSET + RESERVE_BYTES + 1;

		await resumeDownloads(context, {});

		expect(await readDownloadedBytes(context, item)).toEqual(bytes);
	});

	it("fails a transfer during which the disk fills up", async () => {
		const { context, server, item } = await createLinkFixture();
		server.setFault("stall");
		vi.spyOn(context.fileStorage, "getFreeSpaceBytes")
			.mockResolvedValueOnce(64e9)
			.mockResolvedValue(0);

		expect(await downloadVideo(context, item)).toMatchObject({
			state: "failed",
			error: "not_enough_space",
		});
	});
});

describe("a link", () => {
	it("is refused before it is queued if it is an HLS stream", async () => {
		const { context, server } = await createLinkFixture();
		const bytes = new TextEncoder().encode("#EXTM3U\n");
		const { item } = await addLinkedVideo(context, server, "Live", { path: "/live", bytes });

		await expect(planDownload(context, { item })).rejects.toMatchObject({
			code: "download_is_stream",
		});
	});

	it("is planned without options if its check times out", async () => {
		const { context, item } = await createLinkFixture();
		const timeout = new AbortController();
		vi.spyOn(AbortSignal, "timeout").mockReturnValueOnce(timeout.signal);
		context.network.mountServer(FILE_SERVER_URL, () => new Promise(() => timeout.abort()));

		expect(await planDownload(context, { item })).toEqual({ mediaIds: [item.id], options: [] });
	});

	it("fails if it now leads to a web page", async () => {
		const { context, server, item, path } = await createLinkFixture();
		server.writeFile(path, new TextEncoder().encode("<!doctype html>Sign in"));

		expect(await downloadVideo(context, item)).toMatchObject({
			state: "failed",
			error: "link_is_web_page",
		});
	});

	it("fails if its file was deleted", async () => {
		const { context, server, item, path } = await createLinkFixture();
		server.deleteFile(path);

		expect(await downloadVideo(context, item)).toMatchObject({
			state: "failed",
			error: "not_found",
		});
	});
});

describe("a file on a WebDAV share", () => {
	it("downloads with the share's credentials", async () => {
		const host = await startTestHost();
		const context = await createTestContext();
		const source = await connectWebDav(context, {
			address: host.getUrl("webdav"),
			name: "",
			...host.servers.webdav.login,
		});
		await syncSource(context, source.id);
		const [movie] = await context.database
			.select()
			.from(mediaItems)
			.where(eq(mediaItems.kind, "movie"));

		expect(await downloadVideo(context, movie)).toMatchObject({ state: "done" });
	});
});

describe("a file on a network share", () => {
	it("is copied range by range", async () => {
		const context = await createTestContext();
		const bytes = createVideoBytes("share", 2_500_000);
		const item = await addSharedVideo(context, "Harbour.mkv", bytes);

		await downloadVideo(context, item);

		expect(
			Buffer.compare((await readDownloadedBytes(context, item)) ?? new Uint8Array(), bytes),
		).toBe(0);
	});

	it("downloads its target if it is a STRM file", async () => {
		const { context, path, bytes } = await createLinkFixture();
		const item = await addSharedVideo(context, "Harbour.strm", FILE_SERVER_URL + path);

		await downloadVideo(context, item);

		expect(await readDownloadedBytes(context, item)).toEqual(bytes);
	});
});
