import { describe, expect, it } from "vitest";
import { createBrowseScope } from "~test/factories/browse-scope";
import { createTestContext } from "~test/factories/context";
import { addFakeSource, createSourceItem } from "~test/factories/sources";
import { listPlayOrderIds } from "./play-order";

/** `videoIds` is in name order. */
async function createShuffledScope(videoCount: number) {
	const context = await createTestContext();
	const items = Array.from({ length: videoCount }, (_, index) => createSourceItem(String(index)));
	const { source, itemsByKey } = await addFakeSource(context, items);
	const scope = createBrowseScope(source.id, { playOrder: "shuffle" });
	return { context, scope, videoIds: items.map(({ key }) => itemsByKey[key].id) };
}

describe("listPlayOrderIds", () => {
	it("follows the sort order if playOrder is sequential", async () => {
		const { context, scope, videoIds } = await createShuffledScope(12);

		const ids = await listPlayOrderIds(context, { ...scope, playOrder: "sequential" }, videoIds[5]);

		expect(ids).toEqual(videoIds);
	});

	it.each([0, 1, 2, 30])("shuffles %i videos into a permutation", async (videoCount) => {
		const { context, scope, videoIds } = await createShuffledScope(videoCount);

		const ids = await listPlayOrderIds(context, scope, videoIds.at(-1));

		expect(ids.toSorted()).toEqual(videoIds.toSorted());
	});

	it("starts a shuffle at firstId", async () => {
		const { context, scope, videoIds } = await createShuffledScope(30);

		const [firstId] = await listPlayOrderIds(context, scope, videoIds[7]);

		expect(firstId).toBe(videoIds[7]);
	});

	it("returns another shuffle each time", async () => {
		const { context, scope } = await createShuffledScope(30);

		expect(await listPlayOrderIds(context, scope)).not.toEqual(
			await listPlayOrderIds(context, scope),
		);
	});
});
