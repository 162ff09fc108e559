import { describe, expect, it } from "vitest";
import { addChannel } from "~test/factories/channels";
import { createTestContext } from "~test/factories/context";
import { addFakeSource, createSourceItem } from "~test/factories/sources";
import { removeSource } from "../sources/remove-source";
import { syncSource } from "../sync/sync-source";
import {
	createChannel,
	getChannelDraft,
	listChannelSummaries,
	saveChannelDraft,
	setChannelMembership,
} from "./channels";

async function createChannelAcrossSources() {
	const context = await createTestContext();
	const first = await addFakeSource(context, [createSourceItem("A")]);
	const second = await addFakeSource(context, [createSourceItem("B")]);
	const channelId = await addChannel(context, [first.itemsByKey.A, second.itemsByKey.B]);

	async function listEntryTitles(): Promise<string[]> {
		return (await getChannelDraft(context, channelId)).entries.map(({ item }) => item.title);
	}

	return { context, channelId, first, listEntryTitles };
}

describe("createChannel", () => {
	it("trims a name before it checks the length", async () => {
		const context = await createTestContext();

		await createChannel(context, ` ${"x".repeat(40)} `);

		expect(await listChannelSummaries(context)).toMatchObject([{ name: "x".repeat(40) }]);
	});

	it.each(["", "   ", "x".repeat(41)])("rejects the name %j", async (name) => {
		await expect(createChannel(await createTestContext(), name)).rejects.toThrow(/too_(small|big)/);
	});
});

describe("channel entries", () => {
	it("ignores an item that the channel already has", async () => {
		const { context, channelId, first, listEntryTitles } = await createChannelAcrossSources();

		await setChannelMembership(context, {
			channelId,
			mediaId: first.itemsByKey.A.id,
			isMember: true,
		});

		expect(await listEntryTitles()).toEqual(["A", "B"]);
	});

	it("stores the order of a saved draft", async () => {
		const { context, channelId, listEntryTitles } = await createChannelAcrossSources();
		const draft = await getChannelDraft(context, channelId);

		await saveChannelDraft(context, { ...draft, entries: draft.entries.toReversed() });

		expect(await listEntryTitles()).toEqual(["B", "A"]);
	});

	it("loses only the entries of a removed source", async () => {
		const { context, first, listEntryTitles } = await createChannelAcrossSources();

		await removeSource(context, first.source.id);

		expect(await listEntryTitles()).toEqual(["B"]);
	});

	it("keeps the entry of an item that was soft-deleted during a save", async () => {
		const { context, channelId, first, listEntryTitles } = await createChannelAcrossSources();
		const listedItems = first.client.items.splice(0, 1, createSourceItem("C"));
		await syncSource(context, first.source.id);

		await saveChannelDraft(context, await getChannelDraft(context, channelId));
		first.client.items = listedItems;
		await syncSource(context, first.source.id);

		expect(await listEntryTitles()).toEqual(["A", "B"]);
	});
});
