import { describe, expect, it, vi } from "vitest";
import { setItemsDeletedAt } from "~/database/listing-repository";
import { getMediaEntry } from "~/database/media-entry-repository";
import { AppError } from "~/models/app-error";
import { createTestContext } from "~test/factories/context";
import { addFakeSource, createSourceContext, createSourceItem } from "~test/factories/sources";
import { listStoredTitles, listStoredVideos } from "~test/factories/stored-items";
import { cancelSync, syncSource } from "./sync-source";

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
		const { context, source, client } = await createSourceContext([
			createSourceItem("A"),
			createSourceItem("B"),
		]);
		client.items.pop();

		await syncSource(context, source.id);

		expect(await listStoredTitles(context)).toEqual(["A"]);
	});

	it("deletes nothing when the listing fails after its first page", async () => {
		const { context, source, client } = await createSourceContext([createSourceItem("A")]);
		client.listItems = async function* () {
			yield { items: [createSourceItem("B")] };
			throw new AppError("timeout", "The second page timed out");
		};

		await Promise.allSettled([syncSource(context, source.id)]);

		expect(await listStoredTitles(context)).toEqual(["A", "B"]);
	});

	it("stores nothing after it is cancelled", async () => {
		const { context, source, client } = await createSourceContext([createSourceItem("A")]);
		client.listItems = async function* () {
			yield { items: [createSourceItem("B")] };
			cancelSync(context, source.id);
			yield { items: [createSourceItem("C")] };
		};

		await syncSource(context, source.id);

		expect(await listStoredTitles(context)).toEqual(["A", "B"]);
	});

	it("joins a running sync", async () => {
		const { context, source, client } = await createSourceContext([]);
		const listItems = vi.spyOn(client, "listItems");

		await Promise.all([syncSource(context, source.id), syncSource(context, source.id)]);

		expect(listItems).toHaveBeenCalledOnce();
	});

	it("publishes the number of videos found", async () => {
		const { context, source } = await createSourceContext([
			createSourceItem("Folder", { kind: "folder" }),
			createSourceItem("A"),
		]);
		const onStateChange = vi.fn();
		context.syncs.states.subscribe((states) => onStateChange(states[source.id]));

		await syncSource(context, source.id);

		expect(onStateChange).toHaveBeenCalledWith({
			isScanning: true,
			foundCount: 1,
			errorCode: null,
			skippedEntries: [],
		});
	});

	it("restores a soft-deleted item that is listed as unchanged", async () => {
		const { context, source, client, itemsByKey } = await createSourceContext([
			createSourceItem("A"),
		]);
		await setItemsDeletedAt(context.database, [itemsByKey.A.id], new Date());
		client.listItems = async function* () {
			yield { items: [], unchangedKeys: ["A"] };
		};

		await syncSource(context, source.id);

		expect(await listStoredTitles(context)).toEqual(["A"]);
	});

	it("keeps the id of an item that returns", async () => {
		const { context, source, client, itemsByKey } = await createSourceContext([
			createSourceItem("A"),
		]);
		const removedItems = client.items.splice(0);
		await syncSource(context, source.id);
		client.items = removedItems;

		await syncSource(context, source.id);

		expect(await listStoredVideos(context)).toMatchObject([{ id: itemsByKey.A.id }]);
	});
});
