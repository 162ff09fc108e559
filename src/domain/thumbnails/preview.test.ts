import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { getPreviewUri } from "./preview";

describe("getPreviewUri", () => {
	it("takes the frame at 15% of the duration", async () => {
		const context = await createTestContext();
		const item = await importVideo(context, { durationSec: 200 });

		await getPreviewUri(context, item);

		expect(context.thumbnailGenerator.requests).toMatchObject([{ timeSec: 30 }]);
	});

	it("reuses the cached frame", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		await getPreviewUri(context, item);

		await getPreviewUri(context, item);

		expect(context.thumbnailGenerator.requests).toHaveLength(1);
	});

	it("generates a new frame after the file has changed", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		await getPreviewUri(context, item);

		await getPreviewUri(context, { ...item, addedAt: new Date(0) });

		expect(context.thumbnailGenerator.requests).toHaveLength(2);
	});

	it("refuses an HLS stream", async () => {
		const { context, client, itemsByKey } = await createSourceContext([createSourceItem("Film")]);
		client.getStreamUrl = async () => ({ url: "fake://master.m3u8", contentType: "hls" });

		await expect(getPreviewUri(context, itemsByKey.Film)).rejects.toMatchObject({
			code: "unsupported_format",
		});
	});

	it("generates nothing for an aborted request", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);

		await Promise.allSettled([getPreviewUri(context, item, AbortSignal.abort())]);

		expect(context.thumbnailGenerator.requests).toEqual([]);
	});
});
