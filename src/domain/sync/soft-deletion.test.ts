import { describe, expect, it } from "vitest";
import { listBookmarks } from "~/database/bookmark-repository";
import { addChannel } from "~test/factories/channels";
import { storeProgress } from "~test/factories/progress";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { addBookmark } from "../bookmarks/bookmarks";
import { getChannelPlaylist } from "../channels/playlist";
import { setFavourite } from "../library/favourites";
import { setFolderPinned } from "../library/pinned-folders";
import { getHomeRows } from "../recommendations/home-rows";
import { getPickPage } from "../recommendations/picks";
import { syncSource } from "./sync-source";

const ITEMS = [
	createSourceItem("Trips", { kind: "folder" }),
	createSourceItem("Beach", { parentKey: "Trips" }),
];

/** Puts a folder or its video into every list, then removes both from the source. */
async function createSoftDeletedFolder() {
	const { context, source, client, itemsByKey } = await createSourceContext(ITEMS);
	const { Trips: folder, Beach: video } = itemsByKey;
	const channelId = await addChannel(context, [folder]);
	await setFolderPinned(context, {
		sourceId: folder.sourceId,
		folderId: folder.id,
		isPinned: true,
	});
	await setFavourite(context, { mediaId: video.id, isFavourite: true });
	await storeProgress(context, video, { positionSec: 200 });
	await addBookmark(context, { mediaId: video.id, name: "Wave", timeSec: 12 });
	client.items = [];
	await syncSource(context, source.id);

	async function restoreItems(): Promise<void> {
		client.items = ITEMS;
		await syncSource(context, source.id);
	}
	return { context, channelId, video, restoreItems };
}

describe.each([
	["Continue", async ({ context }) => (await getHomeRows(context)).continueEntries],
	["Favourites", async ({ context }) => (await getHomeRows(context)).favouriteEntries],
	["Pinned folders", async ({ context }) => (await getHomeRows(context)).pinnedEntries],
	["Recently added", async ({ context }) => (await getHomeRows(context)).recentlyAddedEntries],
	[
		"Pick for me",
		async ({ context }) => (await getPickPage(context, { budgetMinutes: 20, offset: 0 })).picks,
	],
	[
		"a channel",
		async ({ context, channelId }) => (await getChannelPlaylist(context, channelId)).videoIds,
	],
])("%s", (_name, listEntries) => {
	it("omits a soft-deleted item", async () => {
		expect(await listEntries(await createSoftDeletedFolder())).toEqual([]);
	});

	it("lists an item that returns", async () => {
		const fixture = await createSoftDeletedFolder();

		await fixture.restoreItems();

		expect(await listEntries(fixture)).toHaveLength(1);
	});
});

describe("a video that returns", () => {
	it("has its bookmarks", async () => {
		const { context, video, restoreItems } = await createSoftDeletedFolder();

		await restoreItems();

		expect(await listBookmarks(context.database, video.id)).toMatchObject([{ name: "Wave" }]);
	});
});
