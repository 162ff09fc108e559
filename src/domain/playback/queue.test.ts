import { describe, expect, it } from "vitest";
import { updateSourceStatus } from "~/database/source-repository";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { addFakeSeries } from "~test/factories/series";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { findAdjacentEntries, findFirstEntry } from "./queue";

async function createLibrary() {
	const { context, source, itemsByKey } = await createSourceContext([createSourceItem("Remote")]);
	await updateSourceStatus(context.database, source.id, "unreachable");
	return {
		context,
		unavailableItem: itemsByKey.Remote,
		firstItem: await importVideo(context, { name: "First.mp4" }),
		lastItem: await importVideo(context, { name: "Last.mp4" }),
	};
}

describe("findFirstEntry", () => {
	it("skips an unavailable entry at the start of a queue", async () => {
		const { context, unavailableItem, lastItem } = await createLibrary();

		const entry = await findFirstEntry(context, unavailableItem.id, [
			unavailableItem.id,
			lastItem.id,
		]);

		expect(entry.item.title).toBe("Last");
	});
});

describe("findAdjacentEntries", () => {
	it("skips unavailable and deleted entries in a queue of 100,000 ids", async () => {
		const { context, unavailableItem, firstItem, lastItem } = await createLibrary();
		const deletedIds = Array.from({ length: 100_000 }, (_, index) => `deleted-${index}`);

		const entries = await findAdjacentEntries(context, firstItem, [
			firstItem.id,
			unavailableItem.id,
			...deletedIds,
			lastItem.id,
		]);

		expect(entries).toMatchObject({ previousEntry: null, nextEntry: { item: { title: "Last" } } });
	});

	it.each([
		{ key: "S1E2", expectedTitles: ["S1E1", "S2E1"] },
		{ key: "S2E1", expectedTitles: ["S1E2", undefined] },
		{ key: "S0E1", expectedTitles: [undefined, undefined] },
	])("finds $expectedTitles around $key in its series", async ({ key, expectedTitles }) => {
		const context = await createTestContext();
		const { itemsByKey } = await addFakeSeries(context, ["S0E1", "S1E1", "S1E2", "S2E1"]);

		const { previousEntry, nextEntry } = await findAdjacentEntries(context, itemsByKey[key]);

		expect([previousEntry?.item.title, nextEntry?.item.title]).toEqual(expectedTitles);
	});
});
