import { createHash } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { eq, sql } from "drizzle-orm";
import { findDownload } from "~/database/download-repository";
import { mediaItems } from "~/database/schema/media-items";
import type { AppContext } from "~/domain/app-context";
import { connectSmb } from "~/domain/connections/connect-smb";
import { enqueueDownloads } from "~/domain/downloads/download-queue";
import { addLink } from "~/domain/links/add-link";
import { syncSource } from "~/domain/sync/sync-source";
import type { DownloadChoice } from "~/models/download";
import type { MediaItem } from "~/models/media-item";
import { readWholeFile } from "~/services/range-reader";
import { FakeFileServer } from "../fakes/fake-file-server";
import { createTestContext, type TestContext } from "./context";
import { createSmbRequest } from "./smb";

export const FILE_SERVER_URL = "https://files.test";
export const VIDEO_SIZE_BYTES = 10_000;
/** Where a fault of `FakeFileServer` ends a video of `VIDEO_SIZE_BYTES`. */
export const FAULT_OFFSET = 4000;

/** Returns pseudorandom bytes, so that a misplaced range cannot equal the right one. */
export function createVideoBytes(seed: string, sizeBytes = VIDEO_SIZE_BYTES): Uint8Array {
	return new Uint8Array(createHash("shake128", { outputLength: sizeBytes }).update(seed).digest());
}

export function mountFileServer(context: TestContext): FakeFileServer {
	const server = new FakeFileServer();
	context.network.mountServer(FILE_SERVER_URL, server.handleRequest);
	return server;
}

/** Puts a file on `server` and saves a link to it. */
export async function addLinkedVideo(
	context: AppContext,
	server: FakeFileServer,
	title: string,
	{ path = `/${encodeURIComponent(title)}.mkv`, bytes = createVideoBytes(path) } = {},
) {
	server.writeFile(path, bytes);
	const address = FILE_SERVER_URL + path;
	const source = await addLink(context, { address, title, sourceName: "Links" });
	return { item: await syncNewestItem(context, source.id), path, bytes };
}

/** Connects a network share that holds one file. */
export async function addSharedVideo(
	context: TestContext,
	path: string,
	content: Uint8Array | string,
): Promise<MediaItem> {
	context.smbServer.files.writeFile(path, content);
	const source = await connectSmb(context, createSmbRequest());
	return syncNewestItem(context, source.id);
}

/** Syncs the source and returns the item that was stored last. */
export async function syncNewestItem(context: AppContext, sourceId: string): Promise<MediaItem> {
	await syncSource(context, sourceId);
	const [item] = await context.database
		.select()
		.from(mediaItems)
		.where(eq(mediaItems.sourceId, sourceId))
		.orderBy(sql`rowid desc`);
	if (!item) {
		throw new Error(`Source id=${sourceId} has no item`);
	}
	return item;
}

export async function waitUntilQueueIdle({ downloadQueue }: AppContext): Promise<void> {
	do {
		await Promise.all([...downloadQueue.transfers.values()].map((transfer) => transfer.settled));
		await downloadQueue.mutex.waitForUnlock();
	} while (downloadQueue.transfers.size > 0 || downloadQueue.mutex.isLocked());
}

/** Queues `item` and waits until its attempt has ended. */
export async function downloadVideo(context: AppContext, item: MediaItem, choice?: DownloadChoice) {
	await enqueueDownloads(context, { mediaIds: [item.id], choice });
	await waitUntilQueueIdle(context);
	return findDownload(context.database, { mediaId: item.id });
}

/** Queues `item` and waits until its transfer stalls at `FAULT_OFFSET`. */
export async function startStalledDownload(
	context: AppContext,
	server: FakeFileServer,
	item: MediaItem,
): Promise<void> {
	server.setFault("stall");
	await enqueueDownloads(context, { mediaIds: [item.id] });
	while (!server.isStalled) {
		await setImmediate();
	}
}

/** Waits for the queue, and returns the video file of `item`. Returns null unless its download is done. */
export async function readDownloadedBytes(
	context: AppContext,
	item: MediaItem,
): Promise<Uint8Array | null> {
	await waitUntilQueueIdle(context);
	const download = await findDownload(context.database, { mediaId: item.id, states: ["done"] });
	return download?.localPath
		? readWholeFile(context.fileStorage.openReader(download.localPath))
		: null;
}

/** Returns a new context with a link to one video on a file server. */
export async function createLinkFixture(serverOptions: Partial<FakeFileServer> = {}) {
	const context = await createTestContext();
	const server = Object.assign(mountFileServer(context), serverOptions);
	return { context, server, ...(await addLinkedVideo(context, server, "Harbour")) };
}
