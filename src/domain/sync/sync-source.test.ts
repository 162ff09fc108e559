import { describe, expect, it } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { createTestContext } from "~test/factories/context";
import { addFakeSource, createSourceItem } from "~test/factories/sources";
import { listStoredTitles, listStoredVideos } from "~test/factories/stored-items";
import { syncSource } from "./sync-source";

describe("syncSource", () => {
	it("links an episode to its series", async () => {
		const context = await createTestContext();

		const { itemsByKey } = await addFakeSource(context, [
			createSourceItem("Show", { kind: "series" }),
			createSourceItem("Pilot", { kind: "episode", seriesKey: "Show" }),
		]);

		expect(await getMediaEntry(context.database, itemsByKey.Pilot.id)).toMatchObject({
			seriesTitle: "Show",
		});
	});

	it("hides an item that is no longer listed", async () => {
		const context = await createTestContext();
		const { source, client } = await addFakeSource(context, [
			createSourceItem("A"),
			createSourceItem("B"),
		]);
		client.items.pop();

		await syncSource(context, source.id);

		expect(await listStoredTitles(context)).toEqual(["A"]);
	});

	it("keeps the id of an item that returns", async () => {
		const context = await createTestContext();
		const { source, client, itemsByKey } = await addFakeSource(context, [createSourceItem("A")]);
		const removedItems = client.items.splice(0);
		await syncSource(context, source.id);
		client.items = removedItems;

		await syncSource(context, source.id);

		expect(await listStoredVideos(context)).toMatchObject([{ id: itemsByKey.A.id }]);
	});
});
