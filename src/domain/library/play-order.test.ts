import { describe, expect, it } from "vitest";
import { createBrowseScope } from "~test/factories/browse-scope";
import { createTestContext } from "~test/factories/context";
import { addFakeSource, createSourceItem } from "~test/factories/sources";
import { findFirstClipId, listPlayOrderIds } from "./play-order";

/** `videoIds` is in name order. */
async function createShuffledScope(videoCount: number) {
	const context = await createTestContext();
	const items = Array.from({ length: videoCount }, (_, index) => createSourceItem(String(index)));
	const { source, itemsByKey } = await addFakeSource(context, items);
	const scope = createBrowseScope(source.id, { playOrder: "shuffle" });
	return { context, scope, videoIds: items.map(({ key }) => itemsByKey[key].id) };
}

describe("findFirstClipId", () => {
	it("returns the first clip of the sort order if playOrder is sequential", async () => {
		const { context, scope, videoIds } = await createShuffledScope(12);

		expect(await findFirstClipId(context, { ...scope, playOrder: "sequential" })).toBe(videoIds[0]);
	});

	it("varies if playOrder is shuffle", async () => {
		const { context, scope } = await createShuffledScope(30);

		const ids = await Promise.all(
			Array.from({ length: 10 }, () => findFirstClipId(context, scope)),
		);

		expect(new Set(ids).size).toBeGreaterThan(1);
	});

	it("returns null for a shuffle of 0 videos", async () => {
		const { context, scope } = await createShuffledScope(0);

		expect(await findFirstClipId(context, scope)).toBeNull();
	});
});

describe("listPlayOrderIds", () => {
	it("follows the sort order if playOrder is sequential", async () => {
		const { context, scope, videoIds } = await createShuffledScope(12);

		const ids = await listPlayOrderIds(context, { ...scope, playOrder: "sequential" });

		expect(ids).toEqual(videoIds);
	});

	it.each([0, 1, 2, 30])("shuffles %i videos into a permutation", async (videoCount) => {
		const { context, scope, videoIds } = await createShuffledScope(videoCount);

		const ids = await listPlayOrderIds(context, scope);

		expect(ids.toSorted()).toEqual(videoIds.toSorted());
	});

	it("returns another shuffle each time", async () => {
		const { context, scope } = await createShuffledScope(30);

		expect(await listPlayOrderIds(context, scope)).not.toEqual(
			await listPlayOrderIds(context, scope),
		);
	});
});
