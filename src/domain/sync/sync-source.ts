import {
	getStoredItemsByKey,
	type MediaItemRow,
	type StoredItem,
	softDeleteMediaItems,
	upsertMediaItems,
} from "~/database/media-item-repository";
import { getSource, updateSource } from "~/database/source-repository";
import { createSortKey, normalizeForSearch } from "~/formats/text/collation";
import type { SourceItem } from "~/services/source-client";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";
import { probeSourceItems } from "./probe-items";

/** Writes the source's listing to the database. Only a complete listing soft-deletes items. */
export async function syncSource(context: AppContext, sourceId: string): Promise<void> {
	const { database } = context;
	const client = await getSourceClient(context, sourceId);
	const storedItems = await getStoredItemsByKey(database, sourceId);
	const unlistedKeys = new Set(storedItems.keys());
	let { syncCursor } = await getSource(database, sourceId);

	for await (const page of client.listItems({ syncCursor })) {
		const rows: MediaItemRow[] = [];
		for (const item of page.items) {
			const stored = storedItems.get(item.key);
			if (stored?.revision !== item.revision || stored.deletedAt) {
				const id = stored?.id ?? context.createUuid();
				storedItems.set(item.key, { id, revision: item.revision, deletedAt: null });
				rows.push({ ...createRow(item, storedItems), id, sourceId });
			}
			unlistedKeys.delete(item.key);
		}
		await upsertMediaItems(database, rows);
		for (const key of page.unchangedKeys ?? []) {
			unlistedKeys.delete(key);
		}
		syncCursor = page.syncCursor ?? syncCursor;
	}

	await softDeleteMediaItems(database, sourceId, [...unlistedKeys]);
	await updateSource(database, sourceId, { status: "ok", lastSyncAt: new Date(), syncCursor });
	await probeSourceItems(context, sourceId);
}

function createRow(
	{ parentKey, seriesKey, ...item }: SourceItem,
	storedItems: Map<string, StoredItem>,
): Omit<MediaItemRow, "id" | "sourceId"> {
	return {
		...item,
		parentId: parentKey && storedItems.get(parentKey)?.id,
		seriesId: seriesKey && storedItems.get(seriesKey)?.id,
		sortKey: createSortKey(item.title),
		searchText: normalizeForSearch(item.title),
		formats: item.formats ?? [],
		needsProbe: item.formats === undefined,
	};
}
