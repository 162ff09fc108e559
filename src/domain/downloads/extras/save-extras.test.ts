import { describe, expect, it, vi } from "vitest";
import { downloadVideo, waitUntilQueueIdle } from "~test/factories/downloads";
import { addMediaServer } from "~test/factories/media-servers";
import { getDownloadDirectory } from "../download-paths";
import {
	deleteDownloads,
	resumeInterruptedDownloads,
	retryInterruptedDownloads,
} from "../download-queue";

const EXTRA_ROUTES = ["/Images/", "/Trickplay/", "/MediaSegments/", "/Subtitles/", "/Attachments/"];

/** Downloads a film while the server answers requests for `failingRoutes` with `status`. */
async function createFinishedDownload(failingRoutes: string[], status = 500) {
	const { context, getEntry, interceptRequests } = await addMediaServer("jellyfin");
	const { item } = await getEntry("Low Tide");
	interceptRequests(({ url }) =>
		failingRoutes.some((route) => url.includes(route)) ? new Response(null, { status }) : undefined,
	);
	await downloadVideo(context, item);
	const onLaterRequest = vi.fn();
	interceptRequests(onLaterRequest);

	async function listFileNames(): Promise<string[]> {
		const directory = getDownloadDirectory(item.sourceId, item.id);
		const files = await context.fileStorage.listFiles(directory);
		return files.map(({ path }) => path.slice(directory.length)).toSorted();
	}
	return { context, onLaterRequest, listFileNames };
}

describe("the extras of a finished download", () => {
	it.each(EXTRA_ROUTES)("are completed on reconnection after %s failed", async (route) => {
		const expectedFileNames = await (await createFinishedDownload([])).listFileNames();
		const { context, listFileNames } = await createFinishedDownload([route]);

		await resumeInterruptedDownloads(context);
		await waitUntilQueueIdle(context);

		expect(await listFileNames()).toEqual(expectedFileNames);
	});

	it.each([
		{ reason: "they are complete", failingRoutes: [] },
		{ reason: "the server does not have them", failingRoutes: EXTRA_ROUTES },
	])("are not requested again if $reason", async ({ failingRoutes }) => {
		const { context, onLaterRequest } = await createFinishedDownload(failingRoutes, 404);

		await resumeInterruptedDownloads(context);
		await waitUntilQueueIdle(context);

		expect(onLaterRequest).not.toHaveBeenCalled();
	});

	it("are not requested again by the retry timer", async () => {
		const { context, onLaterRequest } = await createFinishedDownload(EXTRA_ROUTES);

		await retryInterruptedDownloads(context);
		await waitUntilQueueIdle(context);

		expect(onLaterRequest).not.toHaveBeenCalled();
	});

	it("leave no file if the download is deleted during their retry", async () => {
		const { context, listFileNames } = await createFinishedDownload(EXTRA_ROUTES);
		await resumeInterruptedDownloads(context);

		await deleteDownloads(context, {});
		await waitUntilQueueIdle(context);

		expect(await listFileNames()).toEqual([]);
	});
});
