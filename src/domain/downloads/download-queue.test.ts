import { describe, expect, it } from "vitest";
import { listDownloads } from "~/database/download-repository";
import type { NetworkState } from "~/services/network-monitor";
import type { TestContext } from "~test/factories/context";
import {
	addLinkedVideo,
	createLinkFixture,
	downloadVideo,
	FAULT_OFFSET,
	FILE_SERVER_URL,
	readDownloadedBytes,
	startStalledDownload,
	waitUntilQueueIdle,
} from "~test/factories/downloads";
import { removeLink } from "../links/edit-link";
import { removeSource } from "../sources/remove-source";
import {
	deleteDownloads,
	enqueueDownloads,
	pauseDownloads,
	resumeDownloads,
	resumeInterruptedDownloads,
	retryInterruptedDownloads,
	setWifiOnly,
} from "./download-queue";

async function listStates({ database }: TestContext): Promise<string[]> {
	return (await listDownloads(database)).map((download) => download.state);
}

function changeNetwork(context: TestContext, changes: Partial<NetworkState>): Promise<void> {
	context.networkMonitor.update(changes);
	return resumeInterruptedDownloads(context);
}

describe("enqueueDownloads", () => {
	it("runs the first two downloads and queues the rest", async () => {
		const { context, server, item } = await createLinkFixture();
		const second = await addLinkedVideo(context, server, "Second");
		const third = await addLinkedVideo(context, server, "Third");
		server.setFault("stall");

		await enqueueDownloads(context, { mediaIds: [item.id, second.item.id, third.item.id] });

		expect(await listStates(context)).toEqual(["downloading", "downloading", "queued"]);
	});

	it("stores two videos titled Pilot and one titled A/B as three files", async () => {
		const { context, server } = await createLinkFixture();
		const videos = [];
		for (const [index, title] of ["Pilot", "Pilot", "A/B"].entries()) {
			videos.push(await addLinkedVideo(context, server, title, { path: `/${index}/Pilot.mkv` }));
		}

		await enqueueDownloads(context, { mediaIds: videos.map(({ item }) => item.id) });

		for (const { item, bytes } of videos) {
			expect(await readDownloadedBytes(context, item)).toEqual(bytes);
		}
	});

	it("does not fetch a finished download again", async () => {
		const { context, server, item } = await createLinkFixture();
		await downloadVideo(context, item);

		await downloadVideo(context, item);

		expect(server.startOffsets).toEqual([0]);
	});
});

describe("pauseDownloads", () => {
	it("keeps the partial file for the next attempt", async () => {
		const { context, server, item, bytes } = await createLinkFixture();
		await startStalledDownload(context, server, item);
		await pauseDownloads(context, {});
		server.setFault(null);

		await resumeDownloads(context, {});

		expect(await readDownloadedBytes(context, item)).toEqual(bytes);
		expect(server.startOffsets).toEqual([0, FAULT_OFFSET]);
	});

	it("does not wait for a server that never answers", async () => {
		const { context, item } = await createLinkFixture();
		context.network.mountServer(FILE_SERVER_URL, () => new Promise(() => undefined));
		await enqueueDownloads(context, { mediaIds: [item.id] });

		await pauseDownloads(context, {});

		expect(await listStates(context)).toEqual(["paused"]);
	});

	it("persists across a reconnection", async () => {
		const { context, server, item } = await createLinkFixture();
		await startStalledDownload(context, server, item);
		await pauseDownloads(context, {});
		await changeNetwork(context, { isConnected: false });

		await changeNetwork(context, { isConnected: true });

		expect(await listStates(context)).toEqual(["paused"]);
	});
});

describe("the Wi-Fi setting", () => {
	it("pauses a transfer when the phone moves to mobile data", async () => {
		const { context, server, item } = await createLinkFixture();
		await startStalledDownload(context, server, item);

		await changeNetwork(context, { isWifi: false });

		expect(await listStates(context)).toEqual(["paused"]);
	});

	it.each([
		["Wi-Fi returns", (context: TestContext) => changeNetwork(context, { isWifi: true })],
		["it is turned off", (context: TestContext) => setWifiOnly(context, false)],
	])("holds a new download until %s", async (_name, allowTransfers) => {
		const { context, item, bytes } = await createLinkFixture();
		await changeNetwork(context, { isWifi: false });
		expect(await downloadVideo(context, item)).toMatchObject({ state: "paused", bytesDone: 0 });

		await allowTransfers(context);

		expect(await readDownloadedBytes(context, item)).toEqual(bytes);
	});
});

describe("retryInterruptedDownloads", () => {
	it("stops after five attempts that add nothing", async () => {
		const { context, server, item } = await createLinkFixture();
		server.setFault("reset");
		await downloadVideo(context, item);

		for (let retryCount = 0; retryCount < 10; retryCount++) {
			await retryInterruptedDownloads(context);
			await waitUntilQueueIdle(context);
		}

		expect(server.startOffsets).toEqual([0, ...Array(5).fill(FAULT_OFFSET)]);
	});
});

describe("a running download", () => {
	it.each(["deleteDownloads", "removeLink", "removeSource"] as const)(
		"leaves no row or file after %s",
		async (workflowName) => {
			const { context, server, item } = await createLinkFixture();
			await startStalledDownload(context, server, item);
			const workflows = {
				deleteDownloads: () => deleteDownloads(context, { mediaId: item.id }),
				removeLink: () => removeLink(context, item),
				removeSource: () => removeSource(context, item.sourceId),
			};

			await workflows[workflowName]();
			server.setFault(null);
			await waitUntilQueueIdle(context);

			expect(await listStates(context)).toEqual([]);
			expect(context.fileStorage.files.size).toBe(0);
		},
	);
});
