import { describe, expect, it } from "vitest";
import { listPinnedFolderEntries } from "~/database/pinned-folder-repository";
import { createTestContext } from "~test/factories/context";
import { addFakeSource, createSourceItem } from "~test/factories/sources";
import { setFolderPinned } from "./pinned-folders";

async function createPinnedFolders(pinOrder: string[]) {
	const context = await createTestContext();
	const folders = pinOrder.toSorted().map((key) => createSourceItem(key, { kind: "folder" }));
	const { source, itemsByKey } = await addFakeSource(context, folders);
	const sourceId = source.id;
	for (const key of pinOrder) {
		await setFolderPinned(context, { sourceId, folderId: itemsByKey[key].id, isPinned: true });
	}
	const listTitles = async () =>
		(await listPinnedFolderEntries(context.database)).map(({ item }) => item.title);
	return { context, sourceId, itemsByKey, listTitles };
}

describe("setFolderPinned", () => {
	it("keeps the order in which folders were pinned", async () => {
		const { listTitles } = await createPinnedFolders(["C", "A", "B"]);

		expect(await listTitles()).toEqual(["C", "A", "B"]);
	});

	it("unpins a folder", async () => {
		const { context, sourceId, itemsByKey, listTitles } = await createPinnedFolders(["A", "B"]);

		await setFolderPinned(context, { sourceId, folderId: itemsByKey.A.id, isPinned: false });

		expect(await listTitles()).toEqual(["B"]);
	});
});
