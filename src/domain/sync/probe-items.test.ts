import { describe, expect, it, vi } from "vitest";
import { updateMediaItem } from "~/database/media-item-repository";
import { createFolderContext } from "~test/factories/local-folders";
import { createMp4 } from "~test/factories/mp4";
import { listStoredVideos } from "~test/factories/stored-items";
import { ensureItemProbed } from "./probe-items";
import { syncSource } from "./sync-source";

describe("probeSourceItems", () => {
	it("continues after an unreadable file", async () => {
		const { context, tree, runSync } = await createFolderContext([]);
		tree.writeFile("A.mp4");
		tree.errorCodesByPath.set("A.mp4", "forbidden");
		tree.writeFile("B.mp4", createMp4({ durationSec: 42 }));

		await runSync();

		expect(await listStoredVideos(context)).toMatchObject([
			{ durationSec: null },
			{ durationSec: 42 },
		]);
	});

	it("lists and probes 100 files with one write each", async () => {
		const { context, tree, runSync } = await createFolderContext([]);
		for (let index = 0; index < 100; index++) {
			tree.writeFile(`Clip ${index}.mp4`);
		}
		const onItemWrite = vi.fn();
		context.database.subscribeToWrites(
			({ tableName }) => tableName === "media_items" && onItemWrite(),
		);

		await runSync();

		expect(onItemWrite).toHaveBeenCalledTimes(2);
	});

	it("keeps the duration that playback measured when a sidecar is added", async () => {
		const { context, tree, runSync } = await createFolderContext(["Tape.avi"]);
		const [item] = await listStoredVideos(context);
		await updateMediaItem(context.database, item.id, { durationSec: 90 });
		tree.writeFile("Tape.jpg");

		await runSync();

		expect(await listStoredVideos(context)).toMatchObject([{ durationSec: 90 }]);
	});
});

describe("ensureItemProbed", () => {
	it("probes only the requested item during playback", async () => {
		const { context, source, tree } = await createFolderContext([]);
		context.workQueues.yieldToPlayback();
		tree.writeFile("A.mp4");
		tree.writeFile("B.mp4");
		await syncSource(context, source.id);
		const [, visibleItem] = await listStoredVideos(context);

		await ensureItemProbed(context, visibleItem);

		expect(tree.openedPaths).toEqual(["B.mp4"]);
	});
});
