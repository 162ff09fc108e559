import { describe, expect, it } from "vitest";
import { deleteDownloadRow, findDownload } from "~/database/download-repository";
import {
	addLinkedVideo,
	downloadVideo,
	FAULT_OFFSET,
	FILE_SERVER_URL,
	mountFileServer,
	readDownloadedBytes,
	startStalledDownload,
} from "~test/factories/downloads";
import { launchProcess } from "~test/fakes/fake-process";
import { createFakeServices } from "~test/fakes/fake-services";
import { getDownloadOverview } from "./download-overview";

async function createFixture() {
	const services = createFakeServices();
	const { context, terminate } = await launchProcess(services);
	const server = mountFileServer(context);

	async function restartApp() {
		await terminate();
		return (await launchProcess(services)).context;
	}

	return { context, server, restartApp, ...(await addLinkedVideo(context, server, "Harbour")) };
}

describe("restoreDownloadQueue", () => {
	it("continues a row that is still downloading", async () => {
		const { context, server, item, bytes, restartApp } = await createFixture();
		await startStalledDownload(context, server, item);

		const newContext = await restartApp();
		server.setFault(null);

		expect(await readDownloadedBytes(newContext, item)).toEqual(bytes);
		expect(server.startOffsets).toEqual([0, FAULT_OFFSET]);
	});

	it("does not wait for a server that never answers", async () => {
		const { context, server, item, restartApp } = await createFixture();
		await startStalledDownload(context, server, item);
		context.network.mountServer(FILE_SERVER_URL, () => new Promise(() => undefined));

		const { queue } = await getDownloadOverview(await restartApp());

		expect(queue).toMatchObject([{ download: { bytesDone: FAULT_OFFSET } }]);
	});

	it("fails a finished download whose file is missing", async () => {
		const { context, item, restartApp } = await createFixture();
		await downloadVideo(context, item);
		context.fileStorage.files.clear();

		const { database } = await restartApp();

		expect(await findDownload(database, {})).toMatchObject({
			state: "failed",
			error: "download_missing",
			bytesDone: 0,
		});
	});

	it("deletes files that have no row", async () => {
		const { context, item, restartApp } = await createFixture();
		await downloadVideo(context, item);
		await deleteDownloadRow(context.database, item.id);

		await restartApp();

		expect(context.fileStorage.files.size).toBe(0);
	});
});
