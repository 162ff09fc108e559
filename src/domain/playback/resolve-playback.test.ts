import { describe, expect, it } from "vitest";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { addFakeSource, createSourceItem } from "~test/factories/sources";
import { resolvePlayback } from "./resolve-playback";
import { saveProgress } from "./save-progress";

describe("resolvePlayback", () => {
	it.each([
		{ requestedSec: undefined, expectedSec: 1200 },
		{ requestedSec: 0, expectedSec: 0 },
	])(
		"starts at $expectedSec s when startPositionSec=$requestedSec",
		async ({ requestedSec, expectedSec }) => {
			const context = await createTestContext();
			const item = await importVideo(context, { durationSec: 3600 });
			await saveProgress(context, item, { positionSec: 1200, durationSec: 3600 });

			const playback = await resolvePlayback(context, {
				mediaId: item.id,
				startPositionSec: requestedSec,
			});

			expect(playback.startPositionSec).toBe(expectedSec);
		},
	);

	it.each([
		{ contentType: undefined, expectedCodecs: ["dts"] },
		{ contentType: "hls", expectedCodecs: undefined },
	])(
		"has audioCodecs=$expectedCodecs when contentType=$contentType",
		async ({ contentType, expectedCodecs }) => {
			const context = await createTestContext();
			const formats = [{ container: "mkv", audioTracks: [{ codec: "dts" }] }];
			const { client, itemsByKey } = await addFakeSource(context, [
				createSourceItem("Film", { formats }),
			]);
			client.getStreamUrl = async () => ({ url: "https://nas.test/film", contentType });

			const { stream } = await resolvePlayback(context, { mediaId: itemsByKey.Film.id });

			expect(stream.audioCodecs).toEqual(expectedCodecs);
		},
	);

	it("follows the document directory when its path changes", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		context.fileStorage.rootUri = "file:///updated-container";

		const playback = await resolvePlayback(context, { mediaId: item.id });

		expect(playback.stream.url).toMatch(/^file:\/\/\/updated-container\/documents\//);
	});

	it("rejects with not_found when the file is missing", async () => {
		const context = await createTestContext();
		const item = await importVideo(context);
		context.fileStorage.files.clear();

		await expect(resolvePlayback(context, { mediaId: item.id })).rejects.toMatchObject({
			code: "not_found",
		});
	});
});
