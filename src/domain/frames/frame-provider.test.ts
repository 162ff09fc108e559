import { describe, expect, it, vi } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { createFakeEngine } from "~test/fakes/fake-engine";
import { openFrameProvider } from "./open-frame-provider";

async function openLocalFrames() {
	const context = await createTestContext();
	const entry = await getMediaEntry(context.database, (await importVideo(context)).id);
	const request = {
		entry,
		stream: { url: "file:///Beach.mp4" },
		engine: createFakeEngine(),
		durationSec: 600,
	};
	const listExtractedTimes = () =>
		context.thumbnailGenerator.requests
			.filter(({ stream }) => stream === request.stream)
			.map(({ timeSec }) => timeSec);
	return {
		context,
		request,
		listExtractedTimes,
		provider: await openFrameProvider(context, request),
	};
}

async function openServerFrames(thumbs) {
	const { context, client, itemsByKey } = await createSourceContext([createSourceItem("Film")]);
	client.getTimeThumbs = async () => thumbs;
	const entry = await getMediaEntry(context.database, itemsByKey.Film.id);
	return openFrameProvider(context, {
		entry,
		stream: { url: "fake://", session: {} },
		engine: createFakeEngine(),
		durationSec: 600,
	});
}

function createTimeThumbs() {
	return {
		intervalSec: 10,
		frameCount: 60,
		columnCount: 5,
		rowCount: 4,
		readSheet: vi.fn(async () => new Uint8Array(8)),
	};
}

describe("frames of a local video", () => {
	it("extracts a frame once for concurrent requests", async () => {
		const { provider, listExtractedTimes } = await openLocalFrames();

		await Promise.all([provider.loadFrame(30), provider.loadFrame(30)]);

		expect(listExtractedTimes()).toEqual([30]);
	});

	it("extracts a frame through the engine that has the stream loaded", async () => {
		const { provider, request } = await openLocalFrames();
		const generateThumbnail = vi.fn(async () => undefined);
		request.engine.findThumbnailGenerator = () => ({ generateThumbnail });

		await provider.loadFrame(30);

		expect(generateThumbnail).toHaveBeenCalledWith(expect.objectContaining({ timeSec: 30 }));
	});

	it("does not count the temporary file of an interrupted write as cached", async () => {
		const { context, request, provider } = await openLocalFrames();
		const temporaryPath = `${provider.source.cacheDirectory}/30.jpg.tmp` as const;
		await context.fileStorage.writeFile(temporaryPath, new Uint8Array(8));

		const reopenedProvider = await openFrameProvider(context, request);

		expect(reopenedProvider.isCached(30)).toBe(false);
	});

	it("drops a queued request that was aborted", async () => {
		const { provider, listExtractedTimes } = await openLocalFrames();
		const controller = new AbortController();
		const requests = [
			provider.loadFrame(10),
			provider.loadFrame(20),
			provider.loadFrame(30, controller.signal),
			provider.loadFrame(40),
		];

		controller.abort();

		await Promise.all(requests);
		expect(listExtractedTimes()).toEqual([10, 20, 40]);
	});

	it("finds the nearest frame that an earlier playback cached", async () => {
		const { context, request, provider } = await openLocalFrames();
		await Promise.all([provider.loadFrame(10), provider.loadFrame(300)]);

		const reopenedProvider = await openFrameProvider(context, request);

		expect(reopenedProvider.findNearestCachedIndex(200)).toBe(300);
	});

	it("maps the end of the video to its last second", async () => {
		const { provider } = await openLocalFrames();

		expect(provider.getFrameIndex(600)).toBe(599);
	});
});

describe("frames of a server video", () => {
	it("locates a time in its sheet", async () => {
		const provider = await openServerFrames(createTimeThumbs());

		expect(provider.locateFrame(provider.getFrameIndex(275))).toEqual({
			uri: expect.stringMatching(/\/1\.jpg$/),
			columnIndex: 2,
			rowIndex: 1,
		});
	});

	it("reads a sheet once for all of its frames", async () => {
		const thumbs = createTimeThumbs();
		const provider = await openServerFrames(thumbs);

		await Promise.all([provider.loadFrame(20), provider.loadFrame(39)]);

		expect(thumbs.readSheet.mock.calls).toEqual([[1]]);
	});

	it("has no provider without time thumbnails", async () => {
		expect(await openServerFrames(null)).toBeNull();
	});
});
